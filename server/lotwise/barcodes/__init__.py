"""Parsing of the barcodes on medical packages. Pure functions, without database access."""

from lotwise.barcodes.parser import MAX_CODE_LENGTH, parse_barcode
from lotwise.barcodes.product_codes import list_lookup_codes, normalize_barcode
from lotwise.barcodes.scan import BarcodeFormat, InvalidBarcodeError, Scan, merge_scans

__all__ = [
    "MAX_CODE_LENGTH",
    "BarcodeFormat",
    "InvalidBarcodeError",
    "Scan",
    "list_lookup_codes",
    "merge_scans",
    "normalize_barcode",
    "parse_barcode",
]
