"""Resolves scanned text to a product, with everything that an entry or an exit shows."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.barcodes import (
    InvalidBarcodeError,
    Scan,
    list_lookup_codes,
    merge_scans,
    parse_barcode,
)
from lotwise.core.errors import ApiError, InvalidInputError, NotFoundError
from lotwise.core.rows import fetch_rows
from lotwise.core.text import normalize_identifier
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.products.columns import IS_BARCODE_OF_PRODUCT, SELECT_PRODUCTS
from lotwise.products.documents import OUTSTANDING_ORDER, PENDING_NOTE
from lotwise.products.schemas import OpenDocumentsResponse, ScannedProductResponse, ScanResponse

OPEN_DOCUMENTS = (PENDING_NOTE.label("pending_note"), OUTSTANDING_ORDER.label("open_order"))

ACTIVE_RECALL_ID = (
    select(col(Recall.id))
    .where(
        col(Recall.center_id) == Product.center_id,
        col(Recall.product_id) == Product.id,
        col(Recall.lot_key) == bindparam("lot_key"),
        IS_ACTIVE_RECALL,
    )
    .correlate(Product)
    .scalar_subquery()
)

SELECT_SCANNED_PRODUCT = (
    SELECT_PRODUCTS.add_columns(
        col(ProductBarcode.unit_count), ACTIVE_RECALL_ID.label("recall_id"), *OPEN_DOCUMENTS
    )
    .join(ProductBarcode, IS_BARCODE_OF_PRODUCT)
    # With an array of codes, PostgreSQL would plan this statement again for every scan.
    .where(col(ProductBarcode.code) == bindparam("code"))
)

SELECT_OPEN_DOCUMENTS = (
    select(*OPEN_DOCUMENTS)
    .select_from(Product)
    .where(col(Product.id) == bindparam("product_id"), IS_ACTIVE_PRODUCT)
)


class UnknownBarcodeError(ApiError):
    status_code = 404


def parse_code(code: str) -> Scan:
    try:
        return parse_barcode(code)
    except InvalidBarcodeError as error:
        # `product_code` is set for an in-house number, which can be stored despite the error.
        product_code = next(iter(list_lookup_codes(code)), None)
        raise InvalidInputError(
            "invalid_barcode", f"code: {error}", field="code", product_code=product_code
        ) from error


def get_scanned_product(
    context: CenterContext, *, code: str, secondary_code: str | None = None
) -> ScannedProductResponse:
    lookup_codes = list_lookup_codes(code)
    if not lookup_codes:
        raise build_lookup_error(code)
    try:
        scan = parse_barcode(code)
    except InvalidBarcodeError:
        scan = Scan(format="plain", product_code=lookup_codes[0])
    if secondary_code:
        scan = merge_secondary_code(scan, secondary_code)

    parameters = {
        **context.date_parameters,
        "lot_key": normalize_identifier(scan.lot) if scan.lot else None,
    }
    for lookup_code in lookup_codes:
        rows = fetch_rows(
            context.session, SELECT_SCANNED_PRODUCT, {**parameters, "code": lookup_code}
        )
        if rows:
            return ScannedProductResponse(
                **rows[0],
                scan=ScanResponse.model_validate(scan),
                entry_quantity=scan.get_entry_quantity(rows[0]["unit_count"]),
            )
    raise build_lookup_error(code)


def get_open_documents(context: CenterContext, product_id: UUID) -> OpenDocumentsResponse:
    result = context.session.connection().execute(SELECT_OPEN_DOCUMENTS, {"product_id": product_id})
    row = result.mappings().first()
    if row is None:
        raise NotFoundError("product", product_id)
    return OpenDocumentsResponse(**row)


def merge_secondary_code(scan: Scan, secondary_code: str) -> Scan:
    try:
        return merge_scans(scan, parse_barcode(secondary_code))
    except InvalidBarcodeError as error:
        raise InvalidInputError(
            "label_mismatch", f"secondary_code: {error}", field="secondary_code"
        ) from error


def build_lookup_error(code: str) -> ApiError:
    """Explain why `code` matches no product. A malformed `code` raises its parse error."""
    product_code = parse_code(code).product_code
    if product_code is None:
        return InvalidInputError(
            "missing_product_code", "This barcode has no product code", field="code"
        )
    return UnknownBarcodeError(
        "unknown_barcode", f"No product has the barcode {product_code}", product_code=product_code
    )
