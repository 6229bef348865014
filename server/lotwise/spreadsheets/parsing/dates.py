"""Expiry dates in their usual English, Spanish and French spellings."""

import re
from calendar import monthrange
from datetime import date, timedelta
from typing import Literal, get_args

from babel.dates import get_month_names

from lotwise.spreadsheets.parsing.cells import Cell, fold_label, format_cell
from lotwise.spreadsheets.parsing.errors import InvalidValueError

DateOrder = Literal["day_first", "month_first"]

YEAR_RANGE = range(1990, 2200)
SERIAL_EPOCH = date(1899, 12, 30)
MAX_DATE_LENGTH = 60
TIME_PATTERN = re.compile(r"[T ,]+\d{1,2}:\d\d.*")
TOKEN_PATTERN = re.compile(r"[0-9]+|[^\W0-9_]+")
IGNORED_TOKENS = {"de", "del", "of", "st", "nd", "rd", "th", "er"}
MONTH_NUMBERS = {
    fold_label(name): number
    for locale in ("en", "es", "fr")
    for width in ("wide", "abbreviated")
    for number, name in get_month_names(width, locale=locale).items()
} | {"fev": 2, "set": 9}


def list_date_readings(cell: Cell) -> dict[DateOrder, date]:
    """Return the value of `cell` under each order of day and month for which it is a date."""
    readings: dict[DateOrder, date] = {}
    for order in get_args(DateOrder):
        try:
            reading = cell if isinstance(cell, date) else parse_text(format_cell(cell), order)
        except (ValueError, OverflowError):
            continue
        if reading.year in YEAR_RANGE:
            readings[order] = reading
    return readings


def parse_expiry_date(cell: Cell, date_order: DateOrder) -> date:
    """Parse a date. A month without a day means the last day of that month."""
    readings = list_date_readings(cell)
    if not readings:
        raise InvalidValueError("invalid_date")
    if date_order not in readings:
        raise InvalidValueError("inconsistent_date_order")
    return readings[date_order]


def parse_text(text: str, order: DateOrder) -> date:
    if len(text) > MAX_DATE_LENGTH:
        raise ValueError(f"date must have at most {MAX_DATE_LENGTH} characters, got {len(text)}")
    tokens = [fold_label(token) for token in TOKEN_PATTERN.findall(TIME_PATTERN.sub("", text))]
    numbers = [token for token in tokens if token.isdecimal()]
    words = [token for token in tokens if not token.isdecimal() and token not in IGNORED_TOKENS]
    match words, numbers:
        case [], [serial] if len(serial) == 5:
            return SERIAL_EPOCH + timedelta(days=int(serial))
        case [], [digits] if len(digits) == 8:
            return date.fromisoformat(digits)
        case [], [year, month] if len(year) == 4:
            return build_date(year, month)
        case [], [month, year]:
            return build_date(year, month)
        case [], [year, month, day] if len(year) == 4:
            return build_date(year, month, day)
        case [], [day, month, year] if order == "day_first":
            return build_date(year, month, day)
        case [], [month, day, year]:
            return build_date(year, month, day)
        case [month], [year]:
            return build_date(year, month)
        case [month], [year, day] if len(year) == 4:
            return build_date(year, month, day)
        case [month], [day, year]:
            return build_date(year, month, day)
    raise ValueError(f"text must be a date, got {text!r}")


def build_date(year: str, month: str, day: str | None = None) -> date:
    year_number = 2000 + int(year) if len(year) == 2 else int(year)
    month_number = MONTH_NUMBERS.get(month) or int(month)
    day_number = int(day) if day else monthrange(year_number, month_number)[1]
    return date(year_number, month_number, day_number)
