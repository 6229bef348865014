from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from lotwise.core.clock import get_utc_now
from lotwise.models.base import CenterRecord, build_choice_check, define_choice_field

OutboxStatus = Literal["pending", "delivered", "failed"]


class Device(SQLModel, table=True):
    """A push token. It belongs to the login session that registered it last, and ends with it."""

    __tablename__ = "devices"

    token: str = Field(primary_key=True)
    login_session_id: UUID = Field(foreign_key="login_sessions.id", ondelete="CASCADE", unique=True)


class OutboxMessage(CenterRecord, table=True):
    """A push or an email to deliver, stored in the transaction that caused it."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        build_choice_check("status", OutboxStatus),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
    )

    center_id: UUID = Field(foreign_key="centers.id")
    task_name: str
    payload: dict[str, Any] = Field(sa_type=JSONB)
    status: OutboxStatus = define_choice_field(default="pending")
    attempt_count: int = 0
    last_error: str | None = None
    next_attempt_at: datetime = Field(default_factory=get_utc_now)
    created_at: datetime = Field(default_factory=get_utc_now)


class PushTicket(SQLModel, table=True):
    """A message that Expo accepted for one device, kept until its receipt is read."""

    __tablename__ = "push_tickets"

    id: str = Field(primary_key=True)
    outbox_message_id: UUID = Field(
        foreign_key="outbox_messages.id", ondelete="CASCADE", index=True
    )
    token: str
    created_at: datetime = Field(default_factory=get_utc_now)
