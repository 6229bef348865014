"""Names what a recall covers, and what it leaves out and why."""

from collections.abc import Sequence

from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.models.organization import Center
from lotwise.recalls.schemas import (
    RecallCoverageResponse,
    RecallTargetResponse,
    UncoveredReason,
    UncoveredResponse,
)
from lotwise.recalls.targets import RecallTarget


def build_coverage(
    context: CenterContext, targets: Sequence[RecallTarget], *, covered: Sequence[RecallTarget]
) -> RecallCoverageResponse:
    """`covered` is a part of `targets`. A center without a target is named by itself."""
    uncovered = [
        UncoveredResponse(
            center_id=target.center.id,
            center_name=target.center.name,
            reason=get_uncovered_reason(target),
            target=build_target_response(target),
        )
        for target in targets
        if target not in covered
    ]
    member_center_ids = {center.id for center in context.user.centers}
    statement = select(Center).where(
        col(Center.id).not_in({target.center.id for target in targets})
    )
    uncovered += [
        UncoveredResponse(
            center_id=center.id,
            center_name=center.name,
            reason="no_match" if center.id in member_center_ids else "not_member",
            target=None,
        )
        for center in context.session.exec(statement)
    ]
    return RecallCoverageResponse(
        covered=sorted(map(build_target_response, covered), key=lambda target: target.center_name),
        uncovered=sorted(uncovered, key=lambda entry: entry.center_name),
    )


def get_uncovered_reason(target: RecallTarget) -> UncoveredReason:
    if not target.center.has_role("manager"):
        return "not_manager"
    return "not_recalled" if target.is_exact_match else "proposed_match"


def build_target_response(target: RecallTarget) -> RecallTargetResponse:
    return RecallTargetResponse(
        center_id=target.center.id,
        center_name=target.center.name,
        product_id=target.product_id,
        product_name=target.product_name,
        unit=target.unit,
        remaining_quantity=target.remaining_quantity,
        withdrawn_quantity=target.withdrawn_quantity,
        is_recalled=target.is_recalled,
    )
