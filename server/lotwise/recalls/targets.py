"""Finds, in each of the user's centers, the products that a recall of a lot may concern."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, select, union
from sqlmodel import col, func

from lotwise.auth.context import CenterAccess, CenterContext, visit_center
from lotwise.core.rows import AnySelect
from lotwise.core.text import normalize_identifier
from lotwise.models.product import Product
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.models.stock import IS_BATCH_OF_PRODUCT, IS_IN_STOCK, Batch, Movement
from lotwise.products.matching import ProductIdentity, find_matches

LOT_KEY = bindparam("lot_key", type_=Text)
IS_BATCH_OF_LOT = col(Batch.lot_key) == LOT_KEY
IS_IN_GROUP = col(Recall.group_id) == bindparam("group_id", type_=Uuid)
IS_ACTIVE_RECALL_OF_LOT = (
    (col(Recall.center_id) == Product.center_id)
    & (col(Recall.product_id) == Product.id)
    & (col(Recall.lot_key) == LOT_KEY)
    & IS_ACTIVE_RECALL
)
REMAINING_QUANTITY = (
    select(func.coalesce(func.sum(Batch.quantity), 0))
    .where(IS_BATCH_OF_PRODUCT, IS_BATCH_OF_LOT)
    .correlate(Product)
    .scalar_subquery()
)
WITHDRAWN_QUANTITY = (
    select(-func.coalesce(func.sum(Movement.quantity), 0))
    .where(col(Movement.recall_id) == Recall.id)
    .scalar_subquery()
)
# A product that matches nothing but holds the lot may be the same item without a barcode.
TARGET_IDS = union(
    select(func.unnest(bindparam("matched_ids", type_=ARRAY(Uuid)))),
    select(col(Batch.product_id)).where(IS_BATCH_OF_LOT, IS_IN_STOCK),
    select(col(Recall.product_id)).where(IS_IN_GROUP),
)
SELECT_TARGETS: AnySelect = (
    select(
        col(Product.id).label("product_id"),
        col(Product.name).label("product_name"),
        col(Product.unit),
        REMAINING_QUANTITY.label("remaining_quantity"),
        WITHDRAWN_QUANTITY.label("withdrawn_quantity"),
        col(Recall.id).is_not(None).label("is_recalled"),
    )
    .outerjoin(Recall, IS_ACTIVE_RECALL_OF_LOT)
    .where(col(Product.id) == any_(func.array(TARGET_IDS.scalar_subquery())))
    .order_by(col(Product.sort_name), col(Product.id))
)


@dataclass(frozen=True)
class RecallTarget:
    center: CenterAccess
    product_id: UUID
    product_name: str
    unit: str
    remaining_quantity: Decimal
    withdrawn_quantity: Decimal
    is_recalled: bool
    is_exact_match: bool


def find_targets(
    context: CenterContext, source: ProductIdentity, *, lot: str, group_id: UUID | None = None
) -> list[RecallTarget]:
    """Return the targets in center order. `group_id` adds the products of an existing recall."""
    targets = []
    for center in context.user.centers:
        with visit_center(context, center.id):
            matches = find_matches(context.session, [source])[source.id]
            parameters = {
                "matched_ids": [match.product.id for match in matches],
                "lot_key": normalize_identifier(lot),
                "group_id": group_id,
            }
            rows = context.session.connection().execute(SELECT_TARGETS, parameters).all()
        exact_ids = {source.id} | {match.product.id for match in matches if match.kind == "exact"}
        targets += [
            RecallTarget(center=center, is_exact_match=row.product_id in exact_ids, **row._asdict())
            for row in rows
        ]
    return targets
