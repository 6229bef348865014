from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IdempotencyRecord(SQLModel, table=True):
    __tablename__ = "idempotency_records"

    center_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    response_json: str
    created_at: datetime = Field(index=True)
