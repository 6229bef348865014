"""Works out how much of each product to order."""

from decimal import ROUND_CEILING, Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, SQLColumnExpression, func, select
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import fetch_rows
from lotwise.core.text import normalize_search_text
from lotwise.models.alert import HAS_BELOW_MIN_ALERT
from lotwise.models.order import DRAFT_QUANTITY, ON_ORDER_QUANTITY
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock import TOTAL_QUANTITY
from lotwise.orders.schemas import SuggestionResponse

PRODUCT_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    col(Product.id).label("product_id"),
    col(Product.name).label("product_name"),
    col(Product.unit),
)
SUPPLY_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    col(Product.pack_size),
    col(Product.max_level),
    col(Product.supplier_id).label("preferred_supplier_id"),
    TOTAL_QUANTITY.label("total_quantity"),
    ON_ORDER_QUANTITY.label("on_order_quantity"),
)
SORT_KEY = (col(Product.sort_name), col(Product.id))

SELECT_SUGGESTIONS = select(
    *PRODUCT_COLUMNS,
    *SUPPLY_COLUMNS,
    DRAFT_QUANTITY.label("draft_quantity"),
    func.coalesce(col(Product.max_level) - TOTAL_QUANTITY, 0).label("quantity"),
).where(IS_ACTIVE_PRODUCT)

SELECT_LOW_STOCK = SELECT_SUGGESTIONS.where(HAS_BELOW_MIN_ALERT).order_by(*SORT_KEY)


def list_suggestions(context: CenterContext, page: PageRequest) -> Page[SuggestionResponse]:
    """Suggest exactly the maximum less the stock for each product below its minimum."""
    statement = page.paginate_statement(SELECT_LOW_STOCK.order_by(None), SORT_KEY, tuple[str, UUID])
    return page.build_page(
        fetch_suggestions(context, statement),
        lambda item: (normalize_search_text(item.product_name), item.product_id),
    )


def get_product_suggestion(context: CenterContext, product_id: UUID) -> SuggestionResponse:
    """Suggest the product's reorder quantity, or one pack if it needs none."""
    statement = SELECT_SUGGESTIONS.where(col(Product.id) == product_id)
    suggestions = fetch_suggestions(context, statement)
    if not suggestions:
        raise NotFoundError("product", product_id)
    suggestion = suggestions[0]
    suggestion.quantity = get_reorder_quantity(suggestion) or suggestion.pack_size or Decimal(1)
    return suggestion


def get_reorder_quantity(suggestion: SuggestionResponse) -> Decimal:
    """Subtract what is on order or in drafts, and round up to whole packs."""
    shortfall = suggestion.quantity - suggestion.on_order_quantity - suggestion.draft_quantity
    if shortfall <= 0:
        return Decimal(0)
    if suggestion.pack_size is None:
        return shortfall
    pack_count = (shortfall / suggestion.pack_size).to_integral_value(ROUND_CEILING)
    return pack_count * suggestion.pack_size


def fetch_suggestions(context: CenterContext, statement: Executable) -> list[SuggestionResponse]:
    return [
        SuggestionResponse.model_validate(row) for row in fetch_rows(context.session, statement)
    ]
