"""Configuration, read from environment variables."""

import re
from email.utils import parseaddr
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]
SMTP_URL_PATTERN = re.compile(r"smtps?://([^/?#]+@)?([\w.-]+|\[[0-9a-f:]+\])(:\d{1,5})?/?")


def validate_database_url(database_url: str) -> str:
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql:// or postgres://")
    return database_url


def validate_smtp_url(smtp_url: SecretStr) -> SecretStr:
    if not SMTP_URL_PATTERN.fullmatch(smtp_url.get_secret_value()):
        raise ValueError(
            "must be smtp[s]://[user:password@]host[:port], with the password percent-encoded"
        )
    return smtp_url


def validate_email_from(email_from: str | None, info: ValidationInfo) -> str | None:
    if info.data.get("smtp_url") and not email_from:
        raise ValueError("is required when SMTP_URL is set")
    if email_from and "@" not in parseaddr(email_from)[1]:
        raise ValueError("must be an address, such as Lotwise <orders@clinic.example>")
    return email_from


class DatabaseSettings(BaseSettings):
    """The settings that migrations and account commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]


class Settings(DatabaseSettings):
    redis_url: Annotated[str, StringConstraints(pattern=r"^rediss?://")]
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: Annotated[SecretStr, AfterValidator(validate_smtp_url)] | None = None
    email_from: Annotated[str | None, AfterValidator(validate_email_from)] = None
    expo_push_url: str = "https://exp.host/--/api/v2/push/send"
    expo_access_token: SecretStr | None = None
    log_level: Annotated[LogLevel, BeforeValidator(str.upper)] = "INFO"


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a message that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid configuration", *problems])) from None
