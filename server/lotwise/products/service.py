from decimal import Decimal
from typing import Any
from uuid import UUID

from lotwise.alerts.service import evaluate_below_min_alerts
from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError, InvalidInputError
from lotwise.models.product import Product
from lotwise.models.supplier import require_supplier
from lotwise.notifications.events import queue_live_event
from lotwise.products.barcode_lists import BarcodeList, append_barcode, apply_barcode_fields
from lotwise.products.queries import get_product
from lotwise.products.schemas import (
    BarcodeRequest,
    ProductCreateRequest,
    ProductResponse,
    ProductUpdateRequest,
)
from lotwise.products.skus import generate_skus
from lotwise.products.storage import get_barcode_list, lock_product, save_product

NON_COLUMN_FIELDS = {"barcode", "barcodes", "expected_updated_at"}
MANAGER_FIELDS = {"min_level", "max_level", "supplier_id"}


def create_product(context: CenterContext, request: ProductCreateRequest) -> ProductResponse:
    # `apply_changes` fills the blank columns.
    product = Product(
        center_id=context.center.id,
        name=request.name,
        unit=request.unit,
        sku="",
        sku_key="",
        sort_name="",
        search_text="",
        created_at=context.now,
    )
    changes = get_changes(product, request) | {"sku": request.sku}
    apply_changes(context, product, changes, apply_barcode_fields({}, request))
    evaluate_alerts(context, product.id, notify=False)
    return get_product(context, product.id)


def update_product(
    context: CenterContext, product_id: UUID, request: ProductUpdateRequest
) -> ProductResponse:
    product = lock_product(context.session, product_id)
    if request.expected_updated_at not in (None, product.updated_at):
        raise ConflictError(
            "edit_conflict",
            "Someone else changed this product while you were editing it",
            updated_at=product.updated_at,
        )
    changes = get_changes(product, request)
    if "unit" in changes and get_product(context, product_id).has_movements:
        raise ConflictError(
            "unit_locked", "The unit cannot change after the first movement", field="unit"
        )

    barcodes = apply_barcode_fields(get_barcode_list(context.session, product_id), request)
    apply_changes(context, product, changes, barcodes)
    if "min_level" in changes:
        evaluate_alerts(context, product_id, notify=True)
    return get_product(context, product_id)


def link_barcode(
    context: CenterContext, product_id: UUID, request: BarcodeRequest
) -> ProductResponse:
    product = lock_product(context.session, product_id)
    barcodes = append_barcode(get_barcode_list(context.session, product_id), request)
    apply_changes(context, product, {}, barcodes)
    return get_product(context, product_id)


def get_changes(
    product: Product, request: ProductCreateRequest | ProductUpdateRequest
) -> dict[str, Any]:
    """Return the fields of the request that differ from `product`."""
    names = request.model_fields_set - NON_COLUMN_FIELDS
    return {
        name: getattr(request, name)
        for name in names
        if getattr(request, name) != getattr(product, name)
    }


def apply_changes(
    context: CenterContext, product: Product, changes: dict[str, Any], barcodes: BarcodeList
) -> None:
    if changes.keys() & MANAGER_FIELDS:
        context.center.require_role("manager")
    validate_levels(
        changes.get("min_level", product.min_level), changes.get("max_level", product.max_level)
    )
    if supplier_id := changes.get("supplier_id"):
        require_supplier(context.session, supplier_id)
    if changes.get("sku") == "":
        changes = changes | {"sku": generate_skus(context, count=1)[0]}

    save_product(context.session, product, changes=changes, barcodes=barcodes)
    queue_product_event(context, product.id)


def validate_levels(min_level: Decimal, max_level: Decimal | None) -> None:
    """`max_level` may be absent only while `min_level` is 0."""
    is_valid = min_level == 0 if max_level is None else max_level > min_level
    if not is_valid:
        raise InvalidInputError(
            "invalid_levels",
            "The maximum must be greater than the minimum",
            field="max_level",
            min_level=min_level,
            max_level=max_level,
        )


def evaluate_alerts(context: CenterContext, product_id: UUID, *, notify: bool) -> None:
    evaluate_below_min_alerts(
        context.session, center_id=context.center.id, product_ids=[product_id], notify=notify
    )


def queue_product_event(context: CenterContext, product_id: UUID) -> None:
    queue_live_event(
        context.session, center_id=context.center.id, resource="products", ids=[product_id]
    )
