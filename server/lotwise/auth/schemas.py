from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from lotwise.core.schemas import Name, RequestModel, ResponseModel, Storable
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import CenterType
from lotwise.models.user import Language, Role

Password = Annotated[str, StringConstraints(max_length=200), Storable]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200), Storable]
Email = Annotated[
    str, StringConstraints(max_length=320), Storable, AfterValidator(normalize_identifier)
]


class LoginRequest(RequestModel):
    email: Email
    password: Password
    device_language: Language | None = Field(
        default=None, description="Becomes the language of a user who has never chosen one."
    )


class PasswordChangeRequest(RequestModel):
    current_password: Password
    new_password: NewPassword


class ProfileUpdateRequest(RequestModel):
    """An omitted or null field is unchanged."""

    display_name: Name | None = None
    expiry_warning_days: Annotated[int, Field(ge=1, le=365)] | None = None
    language: Language | None = None


class ProfileResponse(ResponseModel):
    user_id: UUID
    email: str
    display_name: str
    expiry_warning_days: int
    language: Language


class CenterResponse(ResponseModel):
    id: UUID
    name: str
    type: CenterType
    address: str
    time_zone: str
    role: Role


class MembershipResponse(ResponseModel):
    center_id: UUID
    role: Role
    center: CenterResponse


class LoginResponse(ResponseModel):
    token: str
    profile: ProfileResponse
    memberships: list[MembershipResponse]


class PasswordInput(RequestModel):
    password: NewPassword


class UserCreateRequest(RequestModel):
    email: Annotated[Email, StringConstraints(pattern=r"^[^@\s]+@[^@\s]+$")]
    display_name: Name
