"""Product reads. The statements are built once, because building one costs more than running it."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, Uuid, all_, any_, bindparam, func, select, true, tuple_
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.barcodes import list_lookup_codes
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import fetch_rows
from lotwise.models.alert import HAS_BELOW_MIN_ALERT
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product, ProductBarcode
from lotwise.products.columns import FILTER_CONDITIONS, SELECT_PRODUCTS, STOCK
from lotwise.products.schemas import ProductCountsResponse, ProductFilter, ProductResponse
from lotwise.products.search import build_search_patterns, build_sort_name

SORT_KEY = (col(Product.sort_name), col(Product.id))

MATCHES_SEARCH = col(Product.search_text).like(
    all_(bindparam("patterns", type_=ARRAY(Text)))
) | col(Product.id).in_(
    select(col(ProductBarcode.product_id)).where(
        col(ProductBarcode.code) == any_(bindparam("codes", type_=ARRAY(Text)))
    )
)

SELECT_PRODUCT = SELECT_PRODUCTS.where(col(Product.id) == bindparam("product_id"))

COUNT_PRODUCTS = (
    select(
        func.count().label("all"),
        *[
            func.count().filter(condition).label(name)
            for name, condition in FILTER_CONDITIONS.items()
        ],
    )
    .join_from(Product, STOCK, true())
    .where(IS_ACTIVE_PRODUCT)
)


@cache
def build_list_statement(
    product_filter: ProductFilter | None, *, has_search: bool, has_ids: bool, has_cursor: bool
) -> Select[Any]:
    statement = SELECT_PRODUCTS.order_by(*SORT_KEY).limit(bindparam("fetch_count"))
    if product_filter == "below_min":
        statement = statement.where(HAS_BELOW_MIN_ALERT)
    elif product_filter:
        statement = statement.where(FILTER_CONDITIONS[product_filter])
    if has_search:
        statement = statement.where(MATCHES_SEARCH)
    if has_ids:
        statement = statement.where(col(Product.id) == any_(bindparam("ids", type_=ARRAY(Uuid))))
    if has_cursor:
        cursor_key = tuple_(bindparam("last_name", type_=Text), bindparam("last_id", type_=Uuid))
        statement = statement.where(tuple_(*SORT_KEY) > cursor_key)
    return statement


def list_products(
    context: CenterContext,
    *,
    page: PageRequest,
    search: str = "",
    product_filter: ProductFilter | None = None,
    ids: Sequence[UUID] = (),
) -> Page[ProductResponse]:
    patterns = build_search_patterns(search)
    last_name, last_id = page.decode_cursor(tuple[str, UUID]) or (None, None)
    statement = build_list_statement(
        product_filter, has_search=bool(patterns), has_ids=bool(ids), has_cursor=bool(last_id)
    )
    parameters = {
        **context.date_parameters,
        "patterns": patterns,
        "codes": list_lookup_codes(search),
        "ids": list(ids),
        "last_name": last_name,
        "last_id": last_id,
        "fetch_count": page.fetch_count,
    }
    rows = fetch_rows(context.session, statement, parameters)
    products = [ProductResponse.model_validate(row) for row in rows]
    return page.build_page(products, lambda product: (build_sort_name(product.name), product.id))


def get_product(context: CenterContext, product_id: UUID) -> ProductResponse:
    parameters = {**context.date_parameters, "product_id": product_id}
    row = context.session.connection().execute(SELECT_PRODUCT, parameters).mappings().first()
    if row is None:
        raise NotFoundError("product", product_id)
    return ProductResponse(**row)


def count_products(context: CenterContext) -> ProductCountsResponse:
    result = context.session.connection().execute(COUNT_PRODUCTS, context.date_parameters)
    return ProductCountsResponse(**result.mappings().one())
