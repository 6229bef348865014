"""GTIN, GS1 element strings and GS1 Digital Link, parsed with biip."""

import re
from collections.abc import Callable, Iterable
from decimal import Decimal

from biip import ParseError
from biip.checksums import gs1_standard_check_digit
from biip.gs1_digital_link_uris import GS1DigitalLinkURI
from biip.gs1_element_strings import GS1ElementString
from biip.gs1_messages import GS1Message
from biip.upc import Upc

from lotwise.barcodes.scan import GROUP_SEPARATOR, BarcodeFormat, InvalidBarcodeError, Scan

GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
GTIN_LENGTH = 14
UPC_E_LENGTH = 8
EXPIRY_ELEMENT_LENGTH = 8


def is_valid_gtin(text: str) -> bool:
    if not GTIN_PATTERN.fullmatch(text):
        return False
    return gs1_standard_check_digit(text[:-1]) == int(text[-1])


def is_expiry_element(text: str) -> bool:
    """Return whether `text` is AI 17 followed by a valid date."""
    if not re.fullmatch(r"17[0-9]{6}", text):
        return False
    try:
        GS1ElementString.parse(text)
    except ParseError:
        return False
    return True


def parse_gtin(digits: str) -> Scan:
    gtin = expand_upc_e(digits) or digits
    if not is_valid_gtin(gtin):
        raise InvalidBarcodeError(f"GTIN {digits!r} has an invalid check digit")
    return Scan(format="gtin", product_code=gtin.zfill(GTIN_LENGTH))


def parse_element_strings(text: str) -> Scan:
    return parse_with(GS1Message.parse, text.strip(GROUP_SEPARATOR), "gs1")


def parse_bracketed(text: str) -> Scan:
    return parse_with(GS1Message.parse_hri, text, "gs1")


def parse_digital_link(uri: str) -> Scan:
    scheme, separator, remainder = uri.partition(":")
    return parse_with(
        GS1DigitalLinkURI.parse, scheme.lower() + separator + remainder, "digital_link"
    )


def expand_upc_e(digits: str) -> str | None:
    if len(digits) != UPC_E_LENGTH:
        return None
    try:
        return Upc.parse(digits).as_upc_a()
    except ParseError:
        return None


def parse_with(
    parse: Callable[[str], GS1Message | GS1DigitalLinkURI], text: str, barcode_format: BarcodeFormat
) -> Scan:
    try:
        element_strings = parse(text).element_strings
    # biip lets ValueError escape from urlsplit, and IndexError from a truncated date.
    except (ParseError, ValueError, IndexError) as error:
        raise InvalidBarcodeError(f"invalid GS1 data {text!r}: {error}") from error
    return build_scan(element_strings, barcode_format)


def build_scan(element_strings: Iterable[GS1ElementString], barcode_format: BarcodeFormat) -> Scan:
    elements = {element.ai.ai: element for element in element_strings}
    values = {identifier: element.value for identifier, element in elements.items()}

    product_code = values.get("01") or values.get("02")
    if product_code and not is_valid_gtin(product_code):
        raise InvalidBarcodeError(f"GTIN {product_code!r} has an invalid check digit")
    if not values.keys() & {"01", "02", "10", "17", "21"}:
        raise InvalidBarcodeError(
            f"GS1 data must have a GTIN, lot, expiry or serial number, got AIs {sorted(values)}"
        )

    lot = values.get("10")
    expiry_date = elements["17"].date if "17" in elements else None
    quantity = values.get("30") or values.get("37")
    lot_ends_in_expiry = lot is not None and is_expiry_element(lot[-EXPIRY_ELEMENT_LENGTH:])
    return Scan(
        format=barcode_format,
        product_code=product_code,
        lot=lot,
        expiry_date=expiry_date,
        serial_number=values.get("21"),
        quantity=Decimal(quantity) if quantity else None,
        is_package_count="37" in values and "30" not in values,
        is_lot_ambiguous=lot_ends_in_expiry and expiry_date is None,
    )
