"""Order emails through a real API process, Redis, Celery worker and SMTP server."""

import pytest
from aiosmtpd.controller import Controller

from dev.email_recorder import EmailRecorder
from tests.support.api import read_json
from tests.support.orders import get_order, post_order_action
from tests.support.processes import find_free_port, wait_until


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def start_smtp_server(deployment, smtp_port, tmp_path):
    def start_server():
        recorder = EmailRecorder(tmp_path)
        controller = Controller(recorder, hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
        controller.start()
        deployment.callback(controller.stop)

    return start_server


@pytest.fixture
def tenant(deployment, smtp_port):
    deployment.environment["SMTP_URL"] = f"smtp://127.0.0.1:{smtp_port}"
    deployment.environment["EMAIL_FROM"] = "orders@lotwise.example"
    return deployment.create_tenant(deployment.start_api())


def wait_for_email_outcome(client, order):
    wait_until(lambda: get_order(client, order)["email_status"] != "queued")
    return get_order(client, order)["email_status"]


def test_repeated_send_delivers_one_email_with_the_pdf(
    deployment, manager, draft, start_smtp_server, tmp_path
):
    start_smtp_server()
    deployment.start_worker()

    for _ in range(2):
        read_json(post_order_action(manager, draft, "send"))
        assert wait_for_email_outcome(manager, draft) == "sent"

    (email_directory,) = tmp_path.iterdir()
    assert "To: orders@norte.example" in (email_directory / "message.txt").read_text()
    assert (email_directory / "PO-0001.pdf").read_bytes().startswith(b"%PDF")


def test_order_stays_sent_when_its_email_fails(deployment, manager, draft):
    deployment.start_worker()

    read_json(post_order_action(manager, draft, "send"))

    assert wait_for_email_outcome(manager, draft) == "failed"
    assert get_order(manager, draft)["status"] == "sent"


def test_resend_delivers_an_email_that_failed_while_smtp_was_down(
    deployment, manager, draft, start_smtp_server, tmp_path
):
    deployment.start_worker()
    read_json(post_order_action(manager, draft, "send"))
    wait_until(lambda: get_order(manager, draft)["email_status"] == "failed")
    start_smtp_server()

    read_json(post_order_action(manager, draft, "resend"))

    assert wait_for_email_outcome(manager, draft) == "sent"
    assert len(list(tmp_path.iterdir())) == 1


def test_order_cancelled_before_delivery_is_not_emailed(
    deployment, manager, draft, start_smtp_server, tmp_path
):
    start_smtp_server()
    read_json(post_order_action(manager, draft, "send"))
    read_json(post_order_action(manager, draft, "cancel"))

    deployment.start_worker()

    assert wait_for_email_outcome(manager, draft) is None
    assert list(tmp_path.iterdir()) == []
