"""The access with which a WebSocket was opened, and whether it still holds."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlmodel import select

from lotwise.auth.tokens import authenticate_token
from lotwise.core.clock import get_utc_now
from lotwise.core.database import Database
from lotwise.core.settings import Settings
from lotwise.core.statements import match_any_id
from lotwise.models.user import LoginSession, Role, center_roles
from lotwise.notifications.schemas import SubscribeMessage


class LiveAccess(NamedTuple):
    login_session_id: UUID
    center_id: UUID
    role: Role


def authorize_subscription(
    database: Database, settings: Settings, message: SubscribeMessage
) -> LiveAccess:
    user = authenticate_token(database, settings, message.token)
    center = user.get_center(message.center_id)
    assert user.login_session_id is not None
    return LiveAccess(user.login_session_id, center.id, center.role)


def find_valid_access(database: Database, candidates: Collection[LiveAccess]) -> set[LiveAccess]:
    """Return the `candidates` whose login session is active and whose role is unchanged."""
    login_session_ids = {access.login_session_id for access in candidates}
    with database.create_owner_session() as session:
        rows = session.exec(
            select(LoginSession.id, center_roles.c.center_id, center_roles.c.role)
            .join(center_roles, center_roles.c.user_id == LoginSession.user_id)
            .where(match_any_id(LoginSession.id, login_session_ids))
            .where(LoginSession.expires_at > get_utc_now())
        )
        return {LiveAccess(*row) for row in rows}.intersection(candidates)
