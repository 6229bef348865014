from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from starlette.convertors import PathConvertor, register_url_convertor

from lotwise.auth.dependencies import ManagerContext, SignedInUser, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.core.schemas import EmptyAsNull, LongText, ScannedCode
from lotwise.idempotency.dependencies import Idempotency
from lotwise.products import deletion, queries, scanning, service
from lotwise.products.schemas import (
    BarcodeRequest,
    OpenDocumentsResponse,
    ProductCountsResponse,
    ProductCreateRequest,
    ProductFilter,
    ProductResponse,
    ProductUpdateRequest,
    ScannedProductResponse,
    ScanResponse,
)

MAX_ID_COUNT = 100


class ScannedTextConvertor(PathConvertor):
    """Like `path`, and also matches the line ends that a reader appends."""

    regex = "(?s:.*)"


register_url_convertor("scanned_text", ScannedTextConvertor())

router = APIRouter(tags=["products"])


@router.get("/barcodes/parse")
def parse_barcode(code: ScannedCode, user: SignedInUser) -> ScanResponse:
    return ScanResponse.model_validate(scanning.parse_code(code))


@router.get("/products")
def list_products(
    context: StaffContext,
    page: Pagination,
    search: LongText = "",
    product_filter: Annotated[ProductFilter | None, EmptyAsNull, Query(alias="filter")] = None,
    ids: Annotated[list[UUID] | None, Query(max_length=MAX_ID_COUNT)] = None,
) -> Page[ProductResponse]:
    return queries.list_products(
        context, page=page, search=search, product_filter=product_filter, ids=ids or ()
    )


@router.post("/products", status_code=201)
def create_product(
    body: ProductCreateRequest, context: StaffContext, idempotency: Idempotency
) -> ProductResponse:
    return idempotency.run_once(ProductResponse, lambda: service.create_product(context, body))


@router.get("/products/counts")
def count_products(context: StaffContext) -> ProductCountsResponse:
    return queries.count_products(context)


@router.get("/products/by-barcode/{code:scanned_text}")
def get_scanned_product(
    code: ScannedCode, context: StaffContext, secondary_code: ScannedCode | None = None
) -> ScannedProductResponse:
    """`secondary_code` is another barcode of the same package, which adds its lot and expiry."""
    return scanning.get_scanned_product(context, code=code, secondary_code=secondary_code)


@router.get("/products/{product_id}")
def get_product(product_id: UUID, context: StaffContext) -> ProductResponse:
    return queries.get_product(context, product_id)


@router.patch("/products/{product_id}")
def update_product(
    product_id: UUID, body: ProductUpdateRequest, context: StaffContext
) -> ProductResponse:
    """Changing `min_level`, `max_level` or `supplier_id` requires the manager role."""
    return service.update_product(context, product_id, body)


@router.delete("/products/{product_id}", status_code=204)
def delete_product(product_id: UUID, context: ManagerContext) -> None:
    deletion.archive_product(context, product_id)


@router.post("/products/{product_id}/barcodes", status_code=201)
def link_barcode(
    product_id: UUID, body: BarcodeRequest, context: StaffContext, idempotency: Idempotency
) -> ProductResponse:
    return idempotency.run_once(
        ProductResponse, lambda: service.link_barcode(context, product_id, body)
    )


@router.get("/products/{product_id}/open-documents")
def get_open_documents(product_id: UUID, context: StaffContext) -> OpenDocumentsResponse:
    return scanning.get_open_documents(context, product_id)
