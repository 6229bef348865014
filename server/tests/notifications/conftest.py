from functools import partial

import pytest

from dev.push_recorder import PushRecorder
from lotwise.notifications.expo import ExpoPushClient
from lotwise.notifications.messages import BelowMinSummaryPush
from lotwise.notifications.outbox import deliver_outbox_message
from lotwise.notifications.push import queue_push
from lotwise.notifications.push_delivery import deliver_push
from tests.support.pushes import list_push_messages, serve_push_recorder


@pytest.fixture
def recorder():
    return PushRecorder()


@pytest.fixture
def push_client(recorder):
    with serve_push_recorder(recorder) as send_url:
        yield ExpoPushClient(send_url=send_url)


@pytest.fixture
def send_push(database, tenant, push_client):
    """Queue a push, run its task more often than it may be tried, and return its outbox row."""

    def send_push_now():
        with database.create_owner_session() as session, session.begin():
            push = BelowMinSummaryPush(product_count=2)
            queue_push(session, center_id=tenant.center_id, push=push)
        message_id = list_push_messages(database, tenant.center_id)[-1].id
        deliver = partial(deliver_push, client=push_client)
        for _ in range(4):
            deliver_outbox_message(database, message_id, deliver=deliver, retry_delays=(0, 0))
        return list_push_messages(database, tenant.center_id)[-1]

    return send_push_now
