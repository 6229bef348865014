from datetime import timedelta

import pytest
from sqlmodel import select

from lotwise.core.clock import get_utc_now
from lotwise.models.notification import PushTicket
from lotwise.models.user import User
from lotwise.notifications.expo import ExpoPushClient, ExpoRequestError
from lotwise.notifications.push_delivery import process_receipts
from tests.support.processes import find_free_port
from tests.support.pushes import is_device_registered, register_device


def list_recipients(recorder):
    return [push["to"] for push in recorder.pushes]


@pytest.fixture
def read_receipts(database, push_client):
    def read_receipts_after(**duration):
        with database.create_owner_session() as session, session.begin():
            process_receipts(session, push_client, now=get_utc_now() + timedelta(**duration))

    return read_receipts_after


def has_ticket(database, token):
    with database.create_owner_session() as session:
        return session.exec(select(PushTicket).where(PushTicket.token == token)).first() is not None


def test_admin_of_another_center_is_a_recipient(tenant, recorder, send_push):
    admin = tenant.create_user("admin", center_ids=[tenant.create_center("Northgate")])
    token = register_device(admin)

    send_push()

    assert list_recipients(recorder) == [token]


def test_users_outside_the_center_get_nothing(
    other_center_manager, other_organization_admin, recorder, send_push
):
    register_device(other_center_manager)
    register_device(other_organization_admin)

    send_push()

    assert recorder.send_request_count == 0


def test_disabled_manager_gets_nothing(database, manager, recorder, send_push):
    register_device(manager)
    with database.create_owner_session() as session, session.begin():
        session.get_one(User, manager.user_id).is_disabled = True

    send_push()

    assert recorder.pushes == []


def test_token_belongs_to_the_user_who_registered_it_last(manager, staff, recorder, send_push):
    token = register_device(manager)
    staff.post("/devices", {"token": token, "user_id": str(manager.user_id)})

    send_push()

    assert recorder.pushes == []


def test_each_recipient_gets_their_language(tenant, recorder, send_push):
    english_token = register_device(tenant.create_user("manager", language="en"))
    spanish_token = register_device(tenant.create_user("manager", language="es"))

    send_push()

    assert {push["to"]: push["title"] for push in recorder.pushes} == {
        english_token: "Below minimum · Riverside Dental",
        spanish_token: "Bajo mínimo · Riverside Dental",
    }


def test_more_than_100_recipients_take_two_requests(tenant, recorder, send_push):
    for _ in range(101):
        register_device(tenant.create_user("manager"))

    send_push()

    assert (len(recorder.pushes), recorder.send_request_count) == (101, 2)


@pytest.mark.parametrize("status_code", [429, 500, 503])
def test_temporary_failure_is_retried(manager, recorder, send_push, status_code):
    token = register_device(manager)
    recorder.failure_status_codes = [status_code, status_code]

    send_push()

    assert list_recipients(recorder) == [token]


def test_refused_request_is_not_retried(manager, recorder, send_push):
    register_device(manager)
    recorder.failure_status_codes = [400]

    assert (send_push().status, recorder.send_request_count) == ("failed", 1)


def test_network_error_is_retryable():
    client = ExpoPushClient(send_url=f"http://127.0.0.1:{find_free_port()}/send")

    with pytest.raises(ExpoRequestError) as raised:
        client.send_messages([])

    assert raised.value.is_retryable


def test_retry_of_an_error_ticket_notifies_nobody_twice(manager, admin, recorder, send_push):
    working_token = register_device(manager)
    recorder.ticket_errors[register_device(admin)] = "MessageRateExceeded"

    send_push()

    assert (list_recipients(recorder), recorder.send_request_count) == ([working_token], 3)


def test_permanent_ticket_error_is_not_retried(manager, recorder, send_push):
    recorder.ticket_errors[register_device(manager)] = "InvalidCredentials"

    assert (send_push().status, recorder.send_request_count) == ("failed", 1)


def test_tokens_of_two_expo_projects_are_both_notified(manager, admin, recorder, send_push):
    tokens = [register_device(manager), register_device(admin)]
    recorder.projects[tokens[0]] = "@clinic/staging"

    send_push()

    assert sorted(list_recipients(recorder)) == sorted(tokens)


def test_refused_expo_project_does_not_block_the_other(manager, admin, recorder, send_push):
    recorder.projects[register_device(manager)] = "@clinic/staging"
    recorder.protected_projects.add("@clinic/staging")
    token = register_device(admin)

    send_push()

    assert list_recipients(recorder) == [token]


def test_unregistered_device_in_a_receipt_is_removed(
    database, manager, recorder, send_push, read_receipts
):
    token = register_device(manager)
    recorder.receipt_errors[token] = "DeviceNotRegistered"
    send_push()

    read_receipts(minutes=15)

    assert not is_device_registered(database, token)


def test_other_receipt_error_keeps_the_device(
    database, manager, recorder, send_push, read_receipts
):
    token = register_device(manager)
    recorder.receipt_errors[token] = "InvalidCredentials"
    send_push()

    read_receipts(minutes=15)

    assert is_device_registered(database, token)


@pytest.mark.parametrize(("minutes", "is_kept"), [(14, True), (15, False)])
def test_receipt_is_read_after_15_minutes(
    database, manager, send_push, read_receipts, minutes, is_kept
):
    token = register_device(manager)
    send_push()

    read_receipts(minutes=minutes)

    assert has_ticket(database, token) == is_kept


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (25, False)])
def test_missing_receipt_is_requested_for_a_day(
    database, manager, recorder, send_push, read_receipts, hours, is_kept
):
    token = register_device(manager)
    send_push()
    recorder.receipts.clear()

    read_receipts(hours=hours)

    assert has_ticket(database, token) == is_kept
