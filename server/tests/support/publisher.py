class FakePublisher:
    """Records what would go to Redis."""

    def __init__(self):
        self.events = []
        self.tasks = []

    def publish_event(self, event):
        self.events.append(event)

    def publish_task(self, task_name, message_id, delay_seconds):
        self.tasks.append((task_name, message_id, delay_seconds))

    def clear(self):
        self.events.clear()
        self.tasks.clear()

    def close(self):
        self.clear()
