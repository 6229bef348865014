"""Adds products to their suppliers' drafts, creating a draft where there is none."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from itertools import islice
from uuid import UUID

from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.core.rows import acquire_advisory_lock
from lotwise.core.schemas import MAX_LINE_COUNT
from lotwise.models.order import PurchaseOrder
from lotwise.orders.drafts import create_empty_draft, replace_lines
from lotwise.orders.receipts import get_outstanding_quantities
from lotwise.orders.schemas import AddProductRequest, DraftsBySupplierResponse
from lotwise.orders.suggestions import (
    SELECT_LOW_STOCK,
    fetch_suggestions,
    get_product_suggestion,
    get_reorder_quantity,
)


def add_product(context: CenterContext, request: AddProductRequest) -> PurchaseOrder:
    drafts = lock_drafts(context)
    product = get_product_suggestion(context, request.product_id)
    supplier_id = request.supplier_id or product.preferred_supplier_id
    if supplier_id is None:
        raise InvalidInputError(
            "supplier_required",
            f"Choose a supplier for {product.product_name}",
            field="supplier_id",
        )
    draft = drafts.get(supplier_id) or create_empty_draft(context, supplier_id)
    replace_lines(
        context, draft, merge_lines(context, draft, {request.product_id: request.quantity})
    )
    return draft


def draft_orders_by_supplier(context: CenterContext) -> DraftsBySupplierResponse:
    """Draft what the products below minimum still need. A full draft leaves the rest for later."""
    drafts = lock_drafts(context)
    quantities_by_supplier_id: dict[UUID, dict[UUID, Decimal]] = defaultdict(dict)
    unassigned_product_count = 0
    for suggestion in fetch_suggestions(context, SELECT_LOW_STOCK):
        quantity = get_reorder_quantity(suggestion)
        supplier_id = suggestion.preferred_supplier_id
        if quantity and supplier_id:
            quantities_by_supplier_id[supplier_id][suggestion.product_id] = quantity
        elif quantity:
            unassigned_product_count += 1

    order_ids = []
    for supplier_id, quantities in quantities_by_supplier_id.items():
        draft = drafts.get(supplier_id) or create_empty_draft(context, supplier_id)
        lines = merge_lines(context, draft, quantities)
        replace_lines(context, draft, dict(islice(lines.items(), MAX_LINE_COUNT)))
        order_ids.append(draft.id)
    return DraftsBySupplierResponse(
        order_ids=order_ids,
        unassigned_product_count=unassigned_product_count,
    )


def lock_drafts(context: CenterContext) -> dict[UUID, PurchaseOrder]:
    """Lock the center's drafts, and return each supplier's newest one by supplier id."""
    # A row lock cannot cover a draft that a concurrent request is about to create.
    acquire_advisory_lock(context.session, f"order drafts {context.center.id}")
    drafts = context.session.exec(
        select(PurchaseOrder)
        .where(PurchaseOrder.status == "draft")
        .order_by(col(PurchaseOrder.id))
        .with_for_update(key_share=True)
    )
    return {draft.supplier_id: draft for draft in drafts}


def merge_lines(
    context: CenterContext, draft: PurchaseOrder, added_quantities: Mapping[UUID, Decimal]
) -> dict[UUID, Decimal]:
    quantities = get_outstanding_quantities(context.session, draft)
    for product_id, quantity in added_quantities.items():
        quantities[product_id] = quantities.get(product_id, 0) + quantity
    return quantities
