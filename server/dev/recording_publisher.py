from uuid import UUID

from lotwise.notifications.publisher import LiveEvent


class RecordingPublisher:
    """Records what would go to Redis."""

    def __init__(self) -> None:
        self.events: list[LiveEvent] = []
        self.tasks: list[tuple[str, UUID, float]] = []

    def publish_event(self, event: LiveEvent) -> None:
        self.events.append(event)

    def publish_task(self, task_name: str, message_id: UUID, delay_seconds: float) -> None:
        self.tasks.append((task_name, message_id, delay_seconds))

    def clear(self) -> None:
        self.events.clear()
        self.tasks.clear()

    def close(self) -> None:
        self.clear()
