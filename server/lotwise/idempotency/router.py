from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import StaffContext
from lotwise.idempotency import service
from lotwise.idempotency.schemas import IdempotencyKeyResponse

router = APIRouter(tags=["idempotency"])


@router.get("/idempotency-keys/{key}")
def get_idempotency_key(key: UUID, context: StaffContext) -> IdempotencyKeyResponse:
    """Tell whether a write that got no answer was applied, without repeating it."""
    return IdempotencyKeyResponse(is_used=service.is_key_used(context, str(key)))
