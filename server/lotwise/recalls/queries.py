"""Reads the recalls of the context's center."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.models.product import Product
from lotwise.models.recall import Recall
from lotwise.models.user import User
from lotwise.products.matching import load_identities
from lotwise.recalls.coverage import build_coverage
from lotwise.recalls.schemas import RecallResponse, RecallSummaryResponse
from lotwise.recalls.targets import find_targets

Creator, Lifter = aliased(User), aliased(User)

SELECT_RECALLS = (
    select(
        *Recall.metadata.tables["recalls"].columns,
        col(Product.name).label("product_name"),
        col(Creator.display_name).label("created_by_name"),
        col(Lifter.display_name).label("lifted_by_name"),
    )
    .select_from(Recall)
    .join(
        Product,
        (col(Product.center_id) == Recall.center_id) & (col(Product.id) == Recall.product_id),
    )
    .join(Creator, col(Creator.id) == Recall.created_by)
    .outerjoin(Lifter, col(Lifter.id) == Recall.lifted_by)
)


def list_recalls(context: CenterContext, page: PageRequest) -> Page[RecallSummaryResponse]:
    sort_key = (col(Recall.created_at), col(Recall.id))
    statement = page.paginate_statement(
        SELECT_RECALLS, sort_key, tuple[AwareDatetime, UUID], descending=True
    )

    rows = context.session.connection().execute(statement)
    recalls = [RecallSummaryResponse.model_validate(row) for row in rows]
    return page.build_page(recalls, lambda recall: (recall.created_at, recall.id))


def get_recall(context: CenterContext, recall_id: UUID) -> RecallResponse:
    """Return the recall, with the centers in which its lot is recalled now."""
    statement = SELECT_RECALLS.where(col(Recall.id) == recall_id)
    recall = context.session.connection().execute(statement).first()
    if recall is None:
        raise NotFoundError("recall", recall_id)

    product = load_identities(context.session, [recall.product_id])[recall.product_id]
    targets = find_targets(context, product, lot=recall.lot, group_id=recall.group_id)
    coverage = build_coverage(
        context, targets, covered=[target for target in targets if target.is_recalled]
    )
    return RecallResponse(**recall._asdict(), **dict(coverage))
