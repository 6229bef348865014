"""The form in which a product's barcodes are stored and looked up."""

from lotwise.barcodes.gs1 import GTIN_LENGTH, GTIN_PATTERN, is_valid_gtin
from lotwise.barcodes.parser import parse_barcode, remove_reader_affixes
from lotwise.barcodes.scan import InvalidBarcodeError


def normalize_barcode(code: str) -> str:
    """Return the product code to store for scanned or typed text; a stored code maps to itself.

    Raise `InvalidBarcodeError` if `code` is malformed or identifies no product.
    """
    try:
        product_code = parse_barcode(code).product_code
    except InvalidBarcodeError:
        # An in-house code can have the length of a GTIN without a valid check digit.
        if GTIN_PATTERN.fullmatch(text := remove_reader_affixes(code)):
            return text
        raise
    if product_code is None:
        raise InvalidBarcodeError(f"barcode must contain a product code, got {code!r}")
    # One PPN in ten is also a valid GTIN, and must be stored as when it is typed by itself.
    return pad_gtin(product_code)


def list_lookup_codes(code: str) -> list[str]:
    """Return the stored codes that `code` can match, best match first."""
    try:
        product_code = normalize_barcode(code)
    except InvalidBarcodeError:
        return []
    # Over half of all UPC-E codes are also a valid EAN-8.
    text = remove_reader_affixes(code)
    if is_valid_gtin(text) and pad_gtin(text) != product_code:
        return [product_code, pad_gtin(text)]
    return [product_code]


def pad_gtin(text: str) -> str:
    return text.zfill(GTIN_LENGTH) if is_valid_gtin(text) else text
