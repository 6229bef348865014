"""Recalls a lot in every center that the user manages."""

from itertools import groupby
from uuid import UUID

from lotwise.auth.context import CenterContext, visit_center
from lotwise.core.errors import ConflictError, NotFoundError
from lotwise.models.base import generate_id
from lotwise.products.matching import load_identities
from lotwise.recalls.coverage import build_coverage
from lotwise.recalls.queries import get_recall
from lotwise.recalls.schemas import RecallCoverageResponse, RecallRequest, RecallResponse
from lotwise.recalls.targets import RecallTarget, find_targets
from lotwise.recalls.transit import mark_lines_in_transit
from lotwise.stock.batches import load_products, lock_products
from lotwise.stock.recalled_lots import build_recall_key, load_active_recalls, open_recall


def preview_recall(context: CenterContext, request: RecallRequest) -> RecallCoverageResponse:
    targets = find_request_targets(context, request)
    chosen_targets = choose_targets(targets, request)
    covered = [target for target in targets if target.is_recalled or target in chosen_targets]
    return build_coverage(context, targets, covered=covered)


def create_recall(context: CenterContext, request: RecallRequest) -> RecallResponse:
    """Recall the lot where it is not recalled yet. A repeat extends the first recall."""
    targets = choose_targets(find_request_targets(context, request), request)
    source_key = build_recall_key(request.product_id, request.lot)
    existing_recall = load_active_recalls(context, [request.product_id]).get(source_key)
    group_id = existing_recall.group_id if existing_recall else generate_id()

    opened_count = 0
    for center, center_targets in groupby(targets, key=lambda target: target.center):
        product_ids = [target.product_id for target in center_targets]
        with visit_center(context, center.id) as center_context:
            opened_count += recall_products(center_context, product_ids, request, group_id)

    recall = load_active_recalls(context, [request.product_id])[source_key]
    if opened_count == 0:
        raise ConflictError(
            "lot_already_recalled",
            f"Lot {recall.lot} is already recalled",
            lot=recall.lot,
            recall_id=recall.id,
        )
    return get_recall(context, recall.id)


def find_request_targets(context: CenterContext, request: RecallRequest) -> list[RecallTarget]:
    products = load_identities(context.session, load_products(context, [request.product_id]))
    return find_targets(context, products[request.product_id], lot=request.lot)


def choose_targets(targets: list[RecallTarget], request: RecallRequest) -> list[RecallTarget]:
    """Return the exact and the named matches in the centers that the user manages."""
    managed_targets = [target for target in targets if target.center.has_role("manager")]
    managed_product_ids = {target.product_id for target in managed_targets}
    for product_id in request.additional_product_ids:
        if product_id not in managed_product_ids:
            raise NotFoundError("product", product_id)
    return [
        target
        for target in managed_targets
        if target.is_exact_match or target.product_id in request.additional_product_ids
    ]


def recall_products(
    context: CenterContext, product_ids: list[UUID], request: RecallRequest, group_id: UUID
) -> int:
    """Open the missing recalls in the context's center, and return how many they were."""
    products = lock_products(context, product_ids)
    active_recalls = load_active_recalls(context, products)
    unrecalled_products = [
        product
        for product in products.values()
        if build_recall_key(product.id, request.lot) not in active_recalls
    ]
    for product in unrecalled_products:
        recall = open_recall(
            context, product, lot=request.lot, group_id=group_id, comment=request.comment
        )
        mark_lines_in_transit(context, recall)
    return len(unrecalled_products)
