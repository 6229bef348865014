"""Loads a user together with the centers that the user belongs to, in one query."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlmodel import col, func

from lotwise.auth.context import CenterAccess, CurrentUser
from lotwise.core.database import Database
from lotwise.core.errors import NotFoundError, UnauthorizedError
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import Center
from lotwise.models.user import LoginSession, User, center_roles

USER_COLUMNS: list[Any] = [
    User.id,
    User.organization_id,
    User.email,
    User.display_name,
    User.expiry_warning_days,
    User.language,
]
CENTER_COLUMNS: list[Any] = [
    Center.id,
    Center.name,
    Center.type,
    Center.address,
    Center.time_zone,
    center_roles.c.role,
]

SELECT_USER = (
    select(*USER_COLUMNS, *CENTER_COLUMNS)
    .select_from(User)
    .outerjoin(center_roles, center_roles.c.user_id == User.id)
    .outerjoin(Center, col(Center.id) == center_roles.c.center_id)
    .where(~col(User.is_disabled))
    .order_by(col(Center.id))
)
SELECT_USER_BY_EMAIL = SELECT_USER.where(col(User.email) == bindparam("email"))
SELECT_USER_BY_LOGIN_SESSION = SELECT_USER.join(
    LoginSession, col(LoginSession.user_id) == User.id
).where(
    col(LoginSession.id) == bindparam("login_session_id"),
    col(LoginSession.expires_at) > func.now(),
)


def find_user(database: Database, statement: Select[Any], **parameters: Any) -> CurrentUser | None:
    with database.autocommit_engine.connect() as connection:
        rows = connection.execute(statement, parameters).all()
    if not rows:
        return None
    center_index = len(USER_COLUMNS)
    user_fields = dict(zip((column.key for column in USER_COLUMNS), rows[0], strict=False))
    return CurrentUser(
        **user_fields,
        centers=tuple(CenterAccess(*row[center_index:]) for row in rows if row[center_index]),
        login_session_id=parameters.get("login_session_id"),
    )


def get_user_by_email(database: Database, email: str) -> CurrentUser:
    user = find_user(database, SELECT_USER_BY_EMAIL, email=normalize_identifier(email))
    if user is None:
        raise NotFoundError("user", email)
    return user


def get_user_by_login_session(database: Database, login_session_id: UUID) -> CurrentUser:
    user = find_user(database, SELECT_USER_BY_LOGIN_SESSION, login_session_id=login_session_id)
    if user is None:
        raise build_session_expired_error()
    return user


def build_session_expired_error() -> UnauthorizedError:
    return UnauthorizedError("session_expired", "Your session has expired. Sign in again.")
