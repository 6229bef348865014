import pytest

from tests.support.api import read_error
from tests.support.pushes import is_device_registered, register_device


def test_registering_twice_keeps_the_token(database, manager):
    token = register_device(manager)

    register_device(manager, token)

    assert is_device_registered(database, token)


def test_new_token_replaces_the_former_one_of_the_login_session(database, manager):
    former_token = register_device(manager)

    register_device(manager)

    assert not is_device_registered(database, former_token)


def test_sign_out_removes_the_token(database, manager):
    token = register_device(manager)

    manager.post("/auth/logout")

    assert not is_device_registered(database, token)


def test_sign_out_of_the_former_owner_keeps_the_token(database, manager, admin):
    token = register_device(manager)
    register_device(admin, token)

    manager.post("/auth/logout")

    assert is_device_registered(database, token)


def test_registration_requires_a_login_session(http_client):
    assert http_client.post("/devices", json={"token": "ExponentPushToken[a]"}).status_code == 401


@pytest.mark.parametrize("token", ["", " ", "a" * 201, "a\x00b"])
def test_invalid_token_is_refused(manager, token):
    assert read_error(manager.post("/devices", {"token": token})) == (422, "invalid_input")
