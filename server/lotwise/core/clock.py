"""The current time, as a dependency that tests can override."""

from datetime import UTC, date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


async def get_request_time() -> datetime:
    return get_utc_now()


RequestTime = Annotated[datetime, Depends(get_request_time)]
