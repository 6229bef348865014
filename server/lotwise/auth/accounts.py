"""What an administrator does to accounts. Each function takes an owner session."""

from uuid import UUID

from sqlmodel import Session, col, delete, select

from lotwise.core.errors import ConflictError, InvalidInputError, NotFoundError
from lotwise.core.rows import get_record
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import Center, Organization
from lotwise.models.user import Credential, LoginAttempt, LoginSession, Membership, Role, User


def find_account(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == normalize_identifier(email))).first()


def get_account(session: Session, email: str) -> User:
    user = find_account(session, email)
    if user is None:
        raise NotFoundError("user", email)
    return user


def create_user(
    session: Session, *, organization_id: UUID, email: str, display_name: str, password_hash: str
) -> User:
    get_record(session, Organization, organization_id, resource="organization")
    if find_account(session, email):
        raise ConflictError("duplicate_email", f"a user with email {email} already exists")
    user = User(
        organization_id=organization_id,
        email=normalize_identifier(email),
        display_name=display_name,
    )
    session.add(user)
    session.flush()
    session.add(Credential(user_id=user.id, password_hash=password_hash))
    return user


def set_role(session: Session, *, user: User, center_id: UUID, role: Role) -> None:
    center = get_record(session, Center, center_id, resource="center")
    if center.organization_id != user.organization_id:
        raise InvalidInputError(
            "organization_mismatch",
            f"center {center_id} is not in the organization of user {user.email}",
        )
    session.merge(Membership(user_id=user.id, center_id=center_id, role=role))


def remove_membership(session: Session, *, user: User, center_id: UUID) -> None:
    membership = session.get(Membership, (user.id, center_id))
    if membership is None:
        raise NotFoundError("membership", f"of {user.email} in center {center_id}")
    session.delete(membership)


def disable_user(session: Session, user: User) -> None:
    user.is_disabled = True
    session.exec(delete(LoginSession).where(col(LoginSession.user_id) == user.id))


def replace_password(
    session: Session,
    *,
    user_id: UUID,
    password_hash: str,
    kept_login_session_id: UUID | None = None,
) -> None:
    """Store `password_hash`, lift the login throttle and end the user's login sessions."""
    session.get_one(Credential, user_id).password_hash = password_hash
    email = session.get_one(User, user_id).email
    session.exec(delete(LoginAttempt).where(col(LoginAttempt.email) == email))
    session.exec(
        delete(LoginSession).where(
            col(LoginSession.user_id) == user_id, col(LoginSession.id) != kept_login_session_id
        )
    )
