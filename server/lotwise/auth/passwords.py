"""Password hashing and throttled verification. No connection is held while hashing."""

from datetime import timedelta

from passlib.context import CryptContext
from sqlmodel import col, delete, func, select

from lotwise.core.clock import get_utc_now
from lotwise.core.database import Database
from lotwise.core.errors import TooManyRequestsError
from lotwise.core.rows import acquire_advisory_lock
from lotwise.models.user import Credential, LoginAttempt, User

MAX_FAILED_ATTEMPTS = 10
THROTTLE_WINDOW = timedelta(minutes=15)
# Per process. A hash occupies a core, so a flood of logins must not run many at once.
MAX_CONCURRENT_PASSWORD_CHECKS = 2

# bcrypt_sha256 uses the whole password, where plain bcrypt stops at 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def record_login_attempt(database: Database, email: str) -> None:
    """Count the attempt before the password is checked, so parallel guesses are throttled too."""
    with database.create_owner_session() as session:
        acquire_advisory_lock(session, f"login {email}")
        attempt_count = session.exec(
            select(func.count()).where(
                LoginAttempt.email == email,
                LoginAttempt.created_at > get_utc_now() - THROTTLE_WINDOW,
            )
        ).one()
        if attempt_count >= MAX_FAILED_ATTEMPTS:
            minutes = THROTTLE_WINDOW // timedelta(minutes=1)
            raise TooManyRequestsError(
                "too_many_attempts",
                f"Too many attempts. Try again in {minutes} minutes.",
                minutes=minutes,
            )
        session.add(LoginAttempt(email=email))
        session.commit()


def verify_password(database: Database, *, email: str, password: str) -> Credential | None:
    """Return the credential of `email` if `password` matches it."""
    record_login_attempt(database, email)
    with database.create_owner_session() as session:
        credential = session.exec(select(Credential).join(User).where(User.email == email)).first()

    # An unknown email also costs one hash, so the response time does not reveal it.
    if not password_context.verify(password, credential.password_hash if credential else None):
        return None

    with database.create_owner_session() as session:
        session.exec(delete(LoginAttempt).where(col(LoginAttempt.email) == email))
        session.commit()
    return credential
