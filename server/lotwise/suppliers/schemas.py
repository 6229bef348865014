from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

from lotwise.core.schemas import (
    Name,
    NullAsEmpty,
    OptionalText,
    RequestModel,
    ResponseModel,
)


def normalize_optional_email(email: str) -> str:
    """Return `email` in the ASCII form that every SMTP server accepts, or the empty string."""
    if not email:
        return ""
    address = validate_email(
        email, allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return str(address.ascii_email)


OptionalEmail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_optional_email),
    NullAsEmpty,
]


class SupplierCreateRequest(RequestModel):
    name: Name
    tax_id: OptionalText = ""
    email: OptionalEmail = ""
    phone: OptionalText = ""


class SupplierUpdateRequest(RequestModel):
    """An omitted field keeps its value."""

    name: Name | None = None
    tax_id: OptionalText = ""
    email: OptionalEmail = ""
    phone: OptionalText = ""


class SupplierResponse(ResponseModel):
    id: UUID
    name: str
    tax_id: str
    email: str
    phone: str
