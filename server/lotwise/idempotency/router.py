from typing import Annotated

from fastapi import APIRouter, Path

from lotwise.auth.dependencies import StaffContext
from lotwise.idempotency import service
from lotwise.idempotency.schemas import KEY_PATTERN, IdempotencyKeyResponse

router = APIRouter(tags=["idempotency"])


@router.get("/idempotency-keys/{key}")
def get_idempotency_key(
    key: Annotated[str, Path(pattern=KEY_PATTERN)], context: StaffContext
) -> IdempotencyKeyResponse:
    """Tell whether a write that got no answer was applied, without repeating it."""
    return IdempotencyKeyResponse(is_used=service.is_key_used(context, key))
