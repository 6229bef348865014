"""A token is a signed reference to a stored login session."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import Session

from lotwise.auth.context import CurrentUser
from lotwise.auth.users import build_session_expired_error, get_user_by_login_session
from lotwise.core.clock import get_utc_now
from lotwise.core.database import Database
from lotwise.core.settings import Settings
from lotwise.models.user import LoginSession

ALGORITHM = "HS256"
LOGIN_SESSION_DURATION = timedelta(days=7)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def issue_token(session: Session, settings: Settings, *, user_id: UUID) -> str:
    """Store a new login session for `user_id` and return its token."""
    login_session = LoginSession(user_id=user_id, expires_at=get_utc_now() + LOGIN_SESSION_DURATION)
    session.add(login_session)
    claims = {"sub": str(user_id), "sid": str(login_session.id), "exp": login_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def authenticate_token(database: Database, settings: Settings, token: str) -> CurrentUser:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise build_session_expired_error() from None
    return get_user_by_login_session(database, UUID(claims["sid"]))
