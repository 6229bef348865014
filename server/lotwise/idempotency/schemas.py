from pydantic import Field

from lotwise.core.schemas import ResponseModel

KEY_PATTERN = r"^[ -~]{1,200}$"


class IdempotencyKeyResponse(ResponseModel):
    is_used: bool = Field(description="A write of this user in this center succeeded with it.")
