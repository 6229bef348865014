"""The Pharmacy Product Number, in an ISO/IEC 15434 format 06 envelope."""

import re
from datetime import date

from lotwise.barcodes.dates import parse_date, parse_month_end
from lotwise.barcodes.scan import GROUP_SEPARATOR, InvalidBarcodeError, Scan

ENVELOPE_HEADER = "[)>\x1e06"
ENVELOPE_TRAILER_CHARACTERS = "\x1e\x04"
# A data identifier is up to three digits and a letter.
FIELD_PATTERN = re.compile(r"(?P<identifier>[0-9]{0,3}[A-Z])(?P<value>[ -~]+)")
PRODUCT_CODE_PATTERN = re.compile(r"[0-9A-Z]{2,20}[0-9]{2}")


def parse_ppn(text: str) -> Scan:
    content = text.removeprefix(ENVELOPE_HEADER).rstrip(ENVELOPE_TRAILER_CHARACTERS)
    matches = map(FIELD_PATTERN.fullmatch, content.split(GROUP_SEPARATOR))
    values = {match["identifier"]: match["value"] for match in matches if match}

    product_code = values.get("9N", "")
    if not PRODUCT_CODE_PATTERN.fullmatch(product_code):
        raise InvalidBarcodeError(f"field 9N must be a PPN, got {product_code!r}")
    if calculate_check_digits(product_code[:-2]) != product_code[-2:]:
        raise InvalidBarcodeError(f"PPN {product_code!r} has invalid check digits")
    return Scan(
        format="ppn",
        product_code=product_code,
        lot=values.get("1T"),
        expiry_date=parse_expiry_date(values["D"]) if "D" in values else None,
        serial_number=values.get("S"),
    )


def calculate_check_digits(data: str) -> str:
    weighted_sum = sum(weight * ord(character) for weight, character in enumerate(data, start=2))
    return f"{weighted_sum % 97:02}"


def parse_expiry_date(digits: str) -> date:
    if digits[4:] == "00":
        return parse_month_end(digits[:4], "%y%m")
    return parse_date(digits, "%y%m%d")
