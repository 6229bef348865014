from uuid import uuid4

from lotwise.notifications.events import queue_live_event
from lotwise.notifications.hub import merge_events
from lotwise.notifications.publisher import LiveEvent
from lotwise.notifications.schemas import ChangeMessage

CENTER_ID = uuid4()


def build_event(ids, resource="stock"):
    return LiveEvent(center_id=CENTER_ID, resource=resource, ids=ids)


def test_event_is_published_only_after_the_commit(database, publisher):
    ids = [uuid4()]
    with database.create_owner_session() as session, session.begin():
        queue_live_event(session, center_id=CENTER_ID, resource="stock", ids=ids)
        assert publisher.events == []

    assert publisher.events == [build_event(ids)]


def test_event_of_a_bulk_change_has_no_ids(database, publisher):
    ids = [uuid4() for _ in range(51)]

    with database.create_owner_session() as session, session.begin():
        queue_live_event(session, center_id=CENTER_ID, resource="stock", ids=ids)

    assert publisher.events == [build_event(None)]


def test_events_of_one_resource_merge_into_one_message():
    first_id, second_id = uuid4(), uuid4()

    changes = merge_events([build_event([first_id]), build_event([first_id, second_id])])

    assert changes[CENTER_ID] == [ChangeMessage(resource="stock", ids=[first_id, second_id])]


def test_event_without_ids_covers_the_merged_ones():
    changes = merge_events([build_event([uuid4()]), build_event(None), build_event([uuid4()])])

    assert changes[CENTER_ID] == [ChangeMessage(resource="stock", ids=None)]
