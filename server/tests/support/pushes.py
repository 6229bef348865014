"""The push recorder on a loopback port, and the steps that tests of pushes share."""

from contextlib import contextmanager
from threading import Thread
from uuid import uuid4

import uvicorn
from sqlmodel import col, select

from dev.push_recorder import SEND_PATH, create_app
from lotwise.models.notification import Device, OutboxMessage
from lotwise.notifications.push import SEND_PUSH_TASK
from tests.support.api import create_product, record_entry
from tests.support.processes import find_free_port, wait_until


@contextmanager
def serve_push_recorder(recorder):
    """Yield the value for EXPO_PUSH_URL."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(create_app(recorder), port=port, log_config=None))
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}{SEND_PATH}"
    finally:
        server.should_exit = True
        thread.join()


def register_device(client, token=None):
    token = token or f"ExponentPushToken[{uuid4().hex}]"
    response = client.post("/devices", {"token": token})
    assert response.status_code == 204, response.text
    return token


def is_device_registered(database, token):
    with database.create_owner_session() as session:
        return session.get(Device, token) is not None


def list_push_messages(database, center_id):
    with database.create_owner_session() as session:
        return session.exec(
            select(OutboxMessage)
            .where(OutboxMessage.center_id == center_id, OutboxMessage.task_name == SEND_PUSH_TASK)
            .order_by(col(OutboxMessage.id))
        ).all()


def list_queued_pushes(database, center_id):
    """Return the payload of each push of the center, oldest first."""
    return [message.payload for message in list_push_messages(database, center_id)]


def create_product_near_minimum(manager, **fields):
    """Return a product with a minimum of 10 and a stock of 12."""
    product = create_product(manager, min_level=10, max_level=30, **fields)
    record_entry(manager, product, 12)
    return product
