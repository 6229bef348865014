import pytest
from pydantic import SecretStr

from tests.support.samples import SampleCenter


@pytest.fixture
def center(tenant, settings, monkeypatch):
    # Orders can then be emailed. The recording publisher starts no task, so nothing is sent.
    monkeypatch.setattr(settings, "smtp_url", SecretStr("smtp://127.0.0.1"))
    monkeypatch.setattr(settings, "email_from", "orders@clinic.example")
    return SampleCenter(tenant)
