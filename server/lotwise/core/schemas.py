"""Base classes and field types for request and response bodies."""

import re
from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)

MAX_LINE_COUNT = 500
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class RequestModel(BaseModel):
    """Refuses unknown fields, so that a misspelled one is not silently lost."""

    model_config = ConfigDict(extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def reject_null_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


def require_iso_date(value: object) -> object:
    """Refuse the timestamps that Pydantic would read as a date in UTC."""
    if not isinstance(value, date) and not DATE_PATTERN.fullmatch(str(value)):
        raise ValueError("must be a date as YYYY-MM-DD")
    return value


# PostgreSQL cannot store or compare a NUL character, so every text input carries this check.
Storable = AfterValidator(reject_null_character)
NullAsEmpty = BeforeValidator(lambda value: "" if value is None else value)
EmptyAsNull = BeforeValidator(lambda value: None if value == "" else value)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), Storable
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100), Storable]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000), Storable]

# Not trimmed: the check character of an HIBC code can be a space.
ScannedCode = Annotated[str, StringConstraints(min_length=1, max_length=1000), Storable]

OptionalText = Annotated[ShortText, NullAsEmpty]
# A package without a lot has the empty string.
Lot = OptionalText

CalendarDate = Annotated[
    date, Field(ge=date(1990, 1, 1), le=date(2199, 12, 31)), BeforeValidator(require_iso_date)
]
