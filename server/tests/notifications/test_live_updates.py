"""WebSockets on one real API process, while the writes go to another."""

import json
import subprocess
import sys
import time
from contextlib import ExitStack

import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from lotwise.notifications.publisher import LIVE_EVENT_CHANNEL
from tests.support.api import create_product, read_error, record_entry, record_exit
from tests.support.deployment import Deployment
from tests.support.processes import wait_until

# Below the heartbeat interval, so that a missing message fails its test.
TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def deployment(settings):
    with Deployment(settings) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def writing_api(deployment):
    return deployment.start_api()


@pytest.fixture(scope="module")
def socket_url(deployment):
    return f"{deployment.start_api().url.replace('http', 'ws')}/live"


@pytest.fixture
def tenant(deployment, writing_api):
    return deployment.create_tenant(writing_api)


@pytest.fixture
def open_socket(deployment, socket_url):
    wait_until(lambda: deployment.redis.count_subscribers() == 2)
    with ExitStack() as sockets:

        def open_subscribed_socket(client):
            socket = sockets.enter_context(connect(socket_url, proxy=None))
            socket.send(json.dumps({"token": client.token, "center_id": str(client.center_id)}))
            return socket

        yield open_subscribed_socket


@pytest.fixture
def staff_socket(staff, open_socket):
    socket = open_socket(staff)
    assert receive_message(socket)["type"] == "ready"
    return socket


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_change(socket, resource):
    while (message := receive_message(socket)).get("resource") != resource:
        pass
    return message


def receive_close_code(socket):
    """Fail if a message arrives before the socket closes."""
    with pytest.raises(ConnectionClosed) as closed:
        socket.recv(TIMEOUT_SECONDS)
    return closed.value.rcvd.code


def run_command(deployment, *arguments, standard_input=""):
    subprocess.run(
        [sys.executable, "-c", "from lotwise.cli import app; app()", *arguments],
        env=deployment.environment,
        input=standard_input,
        text=True,
        check=True,
    )


def test_exit_on_one_process_reaches_a_user_on_another(manager, staff_socket):
    product = create_product(manager)
    record_entry(manager, product, 5)
    receive_change(staff_socket, "stock")

    record_exit(manager, product, 1)

    assert receive_change(staff_socket, "stock")["ids"] == [product["id"]]


def test_ready_message_dates_the_last_change_of_the_center(manager, staff_socket, open_socket):
    time_before_change = time.monotonic()
    create_product(manager)
    receive_change(staff_socket, "products")

    message = receive_message(open_socket(manager))

    assert message["quiet_seconds"] < time.monotonic() - time_before_change


def test_another_center_gets_no_event(manager, other_center_manager, open_socket):
    other_socket = open_socket(other_center_manager)
    assert receive_message(other_socket)["type"] == "ready"

    record_entry(manager, create_product(manager), 5)
    own_product = create_product(other_center_manager)

    # Events keep their order, so a leaked one would arrive no later than this one.
    assert receive_message(other_socket)["ids"] == [own_product["id"]]


def test_center_of_another_user_is_refused(staff, other_center_manager, open_socket):
    socket = open_socket(staff.in_center(other_center_manager.center_id))

    assert receive_close_code(socket) == 4403


def test_invalid_token_is_refused(staff, open_socket):
    staff.token = "invalid"

    assert receive_close_code(open_socket(staff)) == 4403


@pytest.mark.parametrize("message", ["not json", "{}", b"\x00"])
def test_malformed_first_message_is_refused(socket_url, message):
    with connect(socket_url, proxy=None) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 1008


def test_sign_out_closes_the_socket_before_the_next_event(staff, manager, staff_socket):
    staff.post("/auth/logout")
    create_product(manager)

    assert receive_close_code(staff_socket) == 4403


def test_disabling_the_user_closes_the_socket(deployment, staff, staff_socket):
    run_command(deployment, "disable-user", "--email", staff.email)

    assert receive_close_code(staff_socket) == 4403


def test_password_reset_closes_the_socket(deployment, staff, staff_socket):
    arguments = ["reset-password", "--email", staff.email, "--password-stdin"]

    run_command(deployment, *arguments, standard_input="another long password")

    assert receive_close_code(staff_socket) == 4403


def test_role_change_closes_the_socket(deployment, staff, staff_socket):
    options = ["--email", staff.email, "--center-id", str(staff.center_id), "--role", "manager"]

    run_command(deployment, "set-role", *options)

    assert receive_close_code(staff_socket) == 4403


def test_client_is_told_to_refetch_when_redis_is_back(deployment, staff_socket):
    deployment.redis.stop()
    deployment.redis.start()

    assert receive_message(staff_socket) == {"type": "ready", "quiet_seconds": 0}


def test_events_resume_when_redis_is_back(deployment, manager, staff_socket):
    deployment.redis.stop()
    deployment.redis.start()
    receive_message(staff_socket)

    product = create_product(manager)

    assert receive_change(staff_socket, "products")["ids"] == [product["id"]]


def test_unreadable_event_causes_a_refetch(deployment, staff_socket):
    with Redis.from_url(deployment.redis.url) as redis:
        redis.publish(LIVE_EVENT_CHANNEL, '{"resource": "of_a_newer_version"}')

    assert receive_message(staff_socket) == {"type": "ready", "quiet_seconds": 0}


def test_plain_request_is_told_to_upgrade(http_client):
    assert read_error(http_client.get("/live")) == (426, "upgrade_required")
