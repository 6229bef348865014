"""Quantities written with a decimal point or comma, and any thousands separator."""

import re
import unicodedata
from decimal import Decimal
from typing import Literal

from lotwise.core.quantities import MAX_QUANTITY
from lotwise.spreadsheets.parsing.cells import Cell, format_cell
from lotwise.spreadsheets.parsing.errors import InvalidValueError

DecimalSeparator = Literal["point", "comma"]

MAX_DECIMAL_PLACES = 3
DECIMAL_AND_GROUP_MARKS: dict[DecimalSeparator, tuple[str, str]] = {
    "point": (".", ","),
    "comma": (",", "."),
}
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    separator: re.compile(
        rf"(?P<sign>[-+]?)(?=.?\d)(?P<whole>[1-9]\d{{0,2}}(?:[ '’{group}]\d{{3}})+|\d*)"
        rf"(?:[{mark}](?P<fraction>\d*))?(?P<exponent>[eE][-+]?\d{{1,2}})?",
        re.ASCII,
    )
    for separator, (mark, group) in DECIMAL_AND_GROUP_MARKS.items()
}


def list_number_readings(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `cell` under each decimal separator for which it is a number."""
    text = unicodedata.normalize("NFKC", format_cell(cell))
    readings: dict[DecimalSeparator, Decimal] = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if number := pattern.fullmatch(text):
            whole = "".join(filter(str.isdigit, number["whole"])) or "0"
            readings[separator] = Decimal(
                f"{number['sign']}{whole}.{number['fraction'] or ''}{number['exponent'] or ''}"
            )
    if isinstance(cell, float) and "point" in readings:
        return {"point": readings["point"], "comma": readings["point"]}
    return readings


def parse_quantity(cell: Cell, decimal_separator: DecimalSeparator) -> Decimal:
    """Parse a quantity of zero or more. `decimal_separator` decides only cases like `1,250`."""
    readings = list_number_readings(cell)
    if not readings:
        raise InvalidValueError("invalid_number")
    quantity = readings.get(decimal_separator, next(iter(readings.values())))
    if quantity < 0:
        raise InvalidValueError("negative_number")
    if quantity > MAX_QUANTITY:
        raise InvalidValueError("number_too_large")
    if quantity != round(quantity, MAX_DECIMAL_PLACES):
        raise InvalidValueError("too_many_decimals", limit=MAX_DECIMAL_PLACES)
    return abs(round(quantity, MAX_DECIMAL_PLACES))


def parse_positive_quantity(cell: Cell, decimal_separator: DecimalSeparator) -> Decimal:
    if quantity := parse_quantity(cell, decimal_separator):
        return quantity
    raise InvalidValueError("zero_not_allowed")
