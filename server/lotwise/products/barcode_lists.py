"""Edits of a product's barcodes. A list maps each code to its `unit_count`, first barcode first."""

from decimal import Decimal

from lotwise.barcodes import InvalidBarcodeError, normalize_barcode
from lotwise.core.errors import InvalidInputError
from lotwise.products.schemas import MAX_BARCODE_COUNT, BarcodeRequest, ProductFields

BarcodeList = dict[str, Decimal]


def apply_barcode_fields(barcodes: BarcodeList, fields: ProductFields) -> BarcodeList:
    """Return `barcodes` after the request's `barcode` or `barcodes` field, if it has one."""
    if "barcodes" in fields.model_fields_set and not fields.barcode:
        return build_barcode_list(fields.barcodes)
    if "barcode" in fields.model_fields_set:
        return replace_first_barcode(barcodes, fields.barcode or "")
    return barcodes


def build_barcode_list(inputs: list[BarcodeRequest]) -> BarcodeList:
    barcodes: BarcodeList = {}
    for index, barcode in enumerate(inputs):
        field = f"barcodes.{index}.code"
        code = normalize_code_field(barcode.code, field)
        if code in barcodes:
            raise InvalidInputError(
                "duplicate_barcode", f"Barcode {code} is listed twice", field=field, barcode=code
            )
        barcodes[code] = barcode.unit_count
    return barcodes


def replace_first_barcode(barcodes: BarcodeList, text: str) -> BarcodeList:
    other_barcodes = dict(list(barcodes.items())[1:])
    if not text.strip():
        return other_barcodes
    code = normalize_code_field(text, "barcode")
    return {code: barcodes.get(code, Decimal(1)), **other_barcodes}


def append_barcode(barcodes: BarcodeList, barcode: BarcodeRequest) -> BarcodeList:
    extended_barcodes = {**barcodes, normalize_code_field(barcode.code, "code"): barcode.unit_count}
    if len(extended_barcodes) > MAX_BARCODE_COUNT:
        raise InvalidInputError(
            "too_many_barcodes",
            f"A product can have at most {MAX_BARCODE_COUNT} barcodes",
            field="code",
            limit=MAX_BARCODE_COUNT,
        )
    return extended_barcodes


def normalize_code_field(text: str, field: str) -> str:
    try:
        return normalize_barcode(text)
    except InvalidBarcodeError as error:
        raise InvalidInputError("invalid_barcode", f"{field}: {error}", field=field) from error
