"""Format detection."""

import re

from lotwise.barcodes import gs1, hibc, ppn
from lotwise.barcodes.scan import GROUP_SEPARATOR, InvalidBarcodeError, Scan

MAX_CODE_LENGTH = 500

SYMBOLOGY_IDENTIFIER_PATTERN = re.compile(r"\][A-Za-z][0-9]")
GS1_SYMBOLOGY_IDENTIFIERS = ("]C1", "]d2", "]e0", "]J1", "]Q3")
DIGITAL_LINK_PATTERN = re.compile(r"https?://.*/01/[0-9]+([/?#]|$)", re.IGNORECASE)
BRACKETED_PATTERN = re.compile(r"\([0-9]{2,4}\)")
LEADING_GTIN_PATTERN = re.compile(r"0[12][0-9]{14}")


def parse_barcode(code: str) -> Scan:
    """Parse scanned or typed text. Raise `InvalidBarcodeError` if it violates its format."""
    if len(code) > MAX_CODE_LENGTH:
        raise InvalidBarcodeError(
            f"code must have at most {MAX_CODE_LENGTH} characters, got {len(code)}"
        )
    text = remove_reader_affixes(code)
    has_gs1_marker = code.lstrip(" ").startswith(GS1_SYMBOLOGY_IDENTIFIERS) or (
        GROUP_SEPARATOR in text
    )

    if text.startswith(ppn.ENVELOPE_HEADER):
        return ppn.parse_ppn(text)
    if text.startswith("+"):
        return hibc.parse_hibc(text)
    if DIGITAL_LINK_PATTERN.match(text):
        return gs1.parse_digital_link(text)
    if BRACKETED_PATTERN.match(text):
        return gs1.parse_bracketed(text)
    if gs1.GTIN_PATTERN.fullmatch(text) and not has_gs1_marker:
        return gs1.parse_gtin(text)
    starts_with_expiry = gs1.is_expiry_element(text[: gs1.EXPIRY_ELEMENT_LENGTH])
    if has_gs1_marker or LEADING_GTIN_PATTERN.match(text) or starts_with_expiry:
        return gs1.parse_element_strings(text)
    if not text or not text.isprintable():
        raise InvalidBarcodeError(f"code must be non-empty printable text, got {code!r}")
    return Scan(format="plain", product_code=text)


def remove_reader_affixes(code: str) -> str:
    """Remove line ends, padding and the symbology identifier."""
    # str.strip() without arguments would also remove the GS and RS control characters.
    text = code.strip("\r\n\t").lstrip(" ")
    if identifier := SYMBOLOGY_IDENTIFIER_PATTERN.match(text):
        text = text[identifier.end() :]
    # A trailing space can be the check character of a HIBC code.
    return text if text.startswith("+") else text.strip(" \r\n\t")
