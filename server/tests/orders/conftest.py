import pytest
from pydantic import SecretStr

from tests.support.orders import create_order, create_sent_order


@pytest.fixture
def draft(manager, supplier, product):
    return create_order(manager, supplier, (product, 10))


@pytest.fixture
def sent_order(manager, supplier, product):
    return create_sent_order(manager, supplier, (product, 10))


@pytest.fixture
def email_settings(settings, monkeypatch):
    """Make the API queue emails. Only a worker connects to the SMTP server."""
    monkeypatch.setattr(settings, "smtp_url", SecretStr("smtp://127.0.0.1"))
    monkeypatch.setattr(settings, "email_from", "orders@lotwise.example")
