"""Tells the center's connected apps which records changed."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session

from lotwise.core.database import run_after_commit
from lotwise.notifications.publisher import LiveEvent, LiveResource, get_publisher

MAX_EVENT_ID_COUNT = 50


def queue_live_event(
    session: Session, *, center_id: UUID, resource: LiveResource, ids: Iterable[UUID]
) -> None:
    """Publish the event once the transaction has committed."""
    event = LiveEvent(center_id=center_id, resource=resource, ids=limit_ids(ids))
    publisher = get_publisher(session)
    run_after_commit(session, lambda: publisher.publish_event(event))


def limit_ids(ids: Iterable[UUID]) -> list[UUID] | None:
    """Return the distinct `ids`, or None if a client should rather refetch the whole resource."""
    distinct_ids = list(dict.fromkeys(ids))
    return distinct_ids if len(distinct_ids) <= MAX_EVENT_ID_COUNT else None
