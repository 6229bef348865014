from datetime import UTC, datetime

import jwt
from sqlmodel import update

from lotwise.auth import accounts
from lotwise.auth.passwords import MAX_FAILED_ATTEMPTS
from lotwise.models.user import LoginSession
from tests.support.api import read_error, read_json
from tests.support.tenant import PASSWORD


def log_in(client, *, email=None, password=PASSWORD, **fields):
    credentials = {"email": email or client.email, "password": password, **fields}
    return client.http_client.post("/auth/login", json=credentials)


def get_profile_with_token(client, token):
    return client.http_client.get("/profile", headers={"Authorization": f"Bearer {token}"})


def disable_account(database, client):
    with database.create_owner_session() as session:
        accounts.disable_user(session, accounts.get_account(session, client.email))
        session.commit()


def test_login_returns_a_token_that_authenticates(staff):
    token = read_json(log_in(staff))["token"]

    assert read_json(get_profile_with_token(staff, token))["email"] == staff.email


def test_login_returns_the_memberships(staff):
    (membership,) = read_json(log_in(staff))["memberships"]

    assert (membership["center"]["name"], membership["role"]) == ("Riverside Dental", "staff")


def test_user_who_never_chose_a_language_gets_that_of_the_device(staff):
    log_in(staff, device_language="es")

    assert read_json(staff.get("/profile"))["language"] == "es"


def test_chosen_language_is_kept_on_a_device_with_another(staff):
    staff.patch("/profile", {"language": "en"})

    assert read_json(log_in(staff, device_language="es"))["profile"]["language"] == "en"


def test_user_without_a_center_logs_in_with_no_memberships(tenant):
    user = tenant.create_user("staff", center_ids=[])

    assert read_json(log_in(user))["memberships"] == []


def test_email_is_trimmed_and_case_insensitive(staff):
    assert log_in(staff, email=f"  {staff.email.upper()} ").status_code == 200


def test_wrong_password_gives_incorrect_credentials(staff):
    response = log_in(staff, password="wrong")

    assert (response.status_code, response.json()["detail"]) == (401, "Incorrect credentials")


def test_unknown_email_gives_the_same_response_as_a_wrong_password(staff):
    unknown_email_response = log_in(staff, email=f"unknown-{staff.email}")

    assert unknown_email_response.json() == log_in(staff, password="wrong").json()


def test_disabled_account_is_reported_after_a_correct_password(database, staff):
    disable_account(database, staff)

    response = log_in(staff)

    assert (response.status_code, response.json()["detail"]) == (403, "Account disabled")


def test_disabled_account_is_not_revealed_to_a_wrong_password(database, staff):
    disable_account(database, staff)

    assert read_error(log_in(staff, password="wrong")) == (401, "incorrect_credentials")


def test_repeated_failures_throttle_even_the_correct_password(staff):
    for _ in range(MAX_FAILED_ATTEMPTS):
        log_in(staff, password="wrong")

    assert read_error(log_in(staff)) == (429, "too_many_attempts")


def test_successful_login_resets_the_failure_count(staff):
    for _ in range(MAX_FAILED_ATTEMPTS - 1):
        log_in(staff, password="wrong")
    log_in(staff)

    assert log_in(staff, password="wrong").status_code == 401


def test_logout_ends_the_login_session(staff):
    staff.post("/auth/logout")

    assert read_error(staff.get("/profile")) == (401, "session_expired")


def test_expired_login_session_is_refused(database, staff):
    with database.create_owner_session() as session:
        session.exec(
            update(LoginSession)
            .where(LoginSession.user_id == staff.user_id)
            .values(expires_at=datetime(2020, 1, 1, tzinfo=UTC))
        )
        session.commit()

    assert read_error(staff.get("/profile")) == (401, "session_expired")


def test_token_signed_with_another_key_is_refused(staff):
    claims = jwt.decode(staff.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_profile_with_token(staff, token).status_code == 401


def test_password_change_sets_the_new_password(staff):
    staff.post("/auth/password", {"current_password": PASSWORD, "new_password": "new password"})

    assert log_in(staff, password="new password").status_code == 200


def test_password_change_ends_only_the_other_login_sessions(staff):
    other_token = read_json(log_in(staff))["token"]

    staff.post("/auth/password", {"current_password": PASSWORD, "new_password": "new password"})

    assert get_profile_with_token(staff, other_token).status_code == 401
    assert staff.get("/profile").status_code == 200


def test_password_change_needs_the_current_password(staff):
    body = {"current_password": "wrong", "new_password": "new password"}

    assert read_error(staff.post("/auth/password", body)) == (422, "incorrect_password")


def test_validation_error_does_not_echo_a_password(staff):
    response = staff.post(
        "/auth/password", {"current_password": PASSWORD, "new_password": "s3cr3t"}
    )

    assert response.status_code == 422
    assert "s3cr3t" not in response.text


def test_profile_update_keeps_omitted_fields(staff):
    staff.patch("/profile", {"expiry_warning_days": 60})

    profile = read_json(staff.get("/profile"))
    assert (profile["expiry_warning_days"], profile["display_name"]) == (60, "Test staff")
