from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, Uuid, column, table
from sqlmodel import Field, SQLModel

from lotwise.core.clock import get_utc_now
from lotwise.models.base import Record, build_choice_check, define_choice_field

Role = Literal["admin", "manager", "staff"]
Language = Literal["en", "es"]


class User(Record, table=True):
    __tablename__ = "users"
    __table_args__ = (build_choice_check("language", Language),)

    organization_id: UUID = Field(foreign_key="organizations.id", index=True)
    email: str = Field(unique=True)
    display_name: str
    expiry_warning_days: int = 30
    language: Language = define_choice_field(default="en")
    # Until the user chooses one, `language` follows the device of the last login.
    is_language_chosen: bool = False
    is_disabled: bool = False
    created_at: datetime = Field(default_factory=get_utc_now)


class Credential(SQLModel, table=True):
    __tablename__ = "credentials"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    password_hash: str


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (build_choice_check("role", Role),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    center_id: UUID = Field(foreign_key="centers.id", primary_key=True, index=True)
    role: Role = define_choice_field()


class LoginSession(Record, table=True):
    __tablename__ = "login_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime


class LoginAttempt(Record, table=True):
    """A password check that failed or is still running."""

    __tablename__ = "login_attempts"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: str
    created_at: datetime = Field(default_factory=get_utc_now)


# A view of each enabled user's effective role per center: the memberships, where an admin of one
# center is admin of every center of that organization. Only the owner engine reads it.
center_roles = table(
    "center_roles", column("user_id", Uuid), column("center_id", Uuid), column("role", Text)
)
