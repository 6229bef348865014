"""Who can undo which movement. The history's `can_undo` and the reversal share this rule."""

from typing import get_args

from lotwise.auth.context import CenterContext
from lotwise.core.clock import get_local_date
from lotwise.core.errors import ApiError, ConflictError, ForbiddenError
from lotwise.models.stock import DiscardReason
from lotwise.stock.schemas import MovementResponse

# Entries and exits have no reason.
REVERSIBLE_REASONS = (None, *get_args(DiscardReason))


def find_reversal_error(context: CenterContext, movement: MovementResponse) -> ApiError | None:
    if movement.reason not in REVERSIBLE_REASONS or movement.delivery_note_id:
        return ConflictError("not_reversible", "This cannot be undone. Correct it with a count.")
    if movement.is_reversed:
        return ConflictError("already_reversed", "This has already been undone")
    if context.center.has_role("manager"):
        return None
    posting_date = get_local_date(movement.created_at, context.center.time_zone)
    if movement.user_id != context.user.id or posting_date != context.today:
        return ForbiddenError("reversal_forbidden", "You can undo only what you recorded today")
    return None
