from pydantic import Field

from lotwise.core.schemas import ResponseModel


class IdempotencyKeyResponse(ResponseModel):
    is_used: bool = Field(description="A write of this user in this center succeeded with it.")
