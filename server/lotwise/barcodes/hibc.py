"""The HIBC Supplier Labeling Standard."""

import re
from dataclasses import replace
from datetime import date
from decimal import Decimal

from lotwise.barcodes.dates import parse_date, parse_month_end
from lotwise.barcodes.scan import InvalidBarcodeError, Scan

CHARACTER_SET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%"
# Labeler code, product number and unit of measure.
PRIMARY_PATTERN = re.compile(r"[A-Z][A-Z0-9]{3}[A-Z0-9]{1,18}[0-9]")
# A quantity is flag 8 with two digits, or flag 9 with five.
DATED_SECONDARY_PATTERN = re.compile(
    r"\$\$(?P<serial_flag>\+)?(?P<quantity>8[0-9]{2}|9[0-9]{5})?(?P<remainder>.*)"
)
# Maps the date flag to the date's `strptime` format and digit count.
DATE_FORMATS = {
    "2": ("%m%d%y", 6),
    "3": ("%y%m%d", 6),
    "4": ("%y%m%d%H", 8),
    "5": ("%y%j", 5),
    "6": ("%y%j%H", 7),
}
NO_DATE_FLAG = "7"


def calculate_check_character(data: str) -> str:
    return CHARACTER_SET[sum(map(CHARACTER_SET.index, data)) % len(CHARACTER_SET)]


def parse_hibc(text: str) -> Scan:
    """Parse a primary, secondary or concatenated code, from its `+` to its check character."""
    if not set(text) <= set(CHARACTER_SET):
        raise InvalidBarcodeError(f"HIBC code {text!r} has a character outside Code 39")
    data, check_character = text[:-1], text[-1]
    if calculate_check_character(data) != check_character:
        raise InvalidBarcodeError(f"HIBC code {text!r} has an invalid check character")

    content = data.removeprefix("+")
    if re.match(r"[$0-9]", content):
        return replace(parse_secondary(content[:-1]), link_character=content[-1])

    primary, _, secondary = content.partition("/")
    if not PRIMARY_PATTERN.fullmatch(primary):
        raise InvalidBarcodeError(f"invalid HIBC primary data {primary!r}")
    if not secondary:
        return Scan(format="hibc", product_code=primary, link_character=check_character)
    return replace(parse_secondary(secondary), product_code=primary)


def parse_secondary(secondary: str) -> Scan:
    first_field, *supplemental_fields = secondary.split("/")
    scan = parse_first_field(first_field)
    for field in supplemental_fields:
        if field.startswith("S"):
            scan = replace(scan, serial_number=field[1:] or None)
        elif field.startswith("14D"):
            scan = replace(scan, expiry_date=parse_date(field[3:], "%Y%m%d"))
        elif re.fullmatch(r"Q[0-9]{1,5}", field):
            scan = replace(scan, quantity=Decimal(field[1:]))
        elif not field.startswith("16D"):
            raise InvalidBarcodeError(f"unknown HIBC supplemental field {field!r}")
    return scan


def parse_first_field(field: str) -> Scan:
    if match := DATED_SECONDARY_PATTERN.fullmatch(field):
        expiry_date, identifier = split_expiry_date(match["remainder"])
        quantity = Decimal(match["quantity"][1:]) if match["quantity"] else None
        scan = Scan(format="hibc", expiry_date=expiry_date, quantity=quantity)
        if match["serial_flag"]:
            return replace(scan, serial_number=identifier or None)
        return replace(scan, lot=identifier or None)
    if field.startswith("$+"):
        return Scan(format="hibc", serial_number=field[2:] or None)
    if field.startswith("$"):
        return Scan(format="hibc", lot=field[1:] or None)
    return Scan(format="hibc", expiry_date=parse_date(field[:5], "%y%j"), lot=field[5:] or None)


def split_expiry_date(data: str) -> tuple[date | None, str]:
    """Return the date at the start of `data` and the lot or serial number that follows it."""
    date_flag, remainder = data[:1], data[1:]
    if date_flag in ("", NO_DATE_FLAG):
        return None, remainder
    if date_flag in DATE_FORMATS:
        date_format, digit_count = DATE_FORMATS[date_flag]
        return parse_date(remainder[:digit_count], date_format), remainder[digit_count:]
    # MMYY has no flag: its first digit is 0 or 1.
    return parse_month_end(data[:4], "%m%y"), data[4:]
