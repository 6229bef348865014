import pytest

from lotwise.core.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://127.0.0.1/lotwise")
    monkeypatch.setenv("REDIS_URL", "redis://127.0.0.1")
    monkeypatch.setenv("SECRET_KEY", "x" * 32)


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_missing_variable_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://host/db"),
        ("SECRET_KEY", "short"),
        ("SMTP_URL", "mail.example"),
        ("SMTP_URL", "smtp://user:not/encoded@mail.example"),
        ("EMAIL_FROM", "Purchasing"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


def test_smtp_url_needs_a_sender_address(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "smtp://127.0.0.1")
    monkeypatch.delenv("EMAIL_FROM", raising=False)

    with pytest.raises(SystemExit, match="EMAIL_FROM"):
        load_settings(Settings)
