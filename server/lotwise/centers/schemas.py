from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from lotwise.core.schemas import LongText, Name, RequestModel, ResponseModel
from lotwise.models.organization import CenterType

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone such as Europe/Madrid")
    return name


TimeZoneName = Annotated[Name, AfterValidator(validate_time_zone)]


class OrganizationCreateRequest(RequestModel):
    name: Name


class CenterCreateRequest(RequestModel):
    organization_id: UUID
    name: Name
    type: CenterType
    time_zone: TimeZoneName
    address: LongText = ""


class CenterUpdateRequest(RequestModel):
    """An omitted or null field is unchanged."""

    name: Name | None = None
    type: CenterType | None = None
    time_zone: TimeZoneName | None = None
    address: LongText | None = None


class UserResponse(ResponseModel):
    id: UUID
    display_name: str
