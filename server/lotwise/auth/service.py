"""What users do with their own account."""

from dataclasses import replace
from uuid import UUID

from sqlmodel import col, delete, select, update

from lotwise.auth.accounts import replace_password
from lotwise.auth.context import CurrentUser
from lotwise.auth.passwords import hash_password, verify_password
from lotwise.auth.schemas import (
    CenterResponse,
    LoginRequest,
    LoginResponse,
    MembershipResponse,
    PasswordChangeRequest,
    ProfileResponse,
    ProfileUpdateRequest,
)
from lotwise.auth.tokens import issue_token
from lotwise.auth.users import get_user_by_email
from lotwise.core.database import Database
from lotwise.core.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from lotwise.core.settings import Settings
from lotwise.models.user import Credential, Language, LoginSession, User


def log_in(database: Database, settings: Settings, request: LoginRequest) -> LoginResponse:
    incorrect_credentials = UnauthorizedError("incorrect_credentials", "Incorrect credentials")
    credential = verify_password(database, email=request.email, password=request.password)
    if credential is None:
        raise incorrect_credentials

    with database.create_owner_session() as session:
        # The lock and the hash comparison keep a login that raced a password reset from surviving.
        account = session.exec(
            select(User)
            .join(Credential)
            .where(User.id == credential.user_id)
            .where(Credential.password_hash == credential.password_hash)
            .with_for_update(read=True)
        ).first()
        if account is None:
            raise incorrect_credentials
        if account.is_disabled:
            raise ForbiddenError("account_disabled", "Account disabled")
        token = issue_token(session, settings, user_id=account.id)
        session.commit()

    if request.device_language:
        apply_device_language(database, credential.user_id, request.device_language)
    user = get_user_by_email(database, request.email)
    memberships = [
        MembershipResponse(center_id=center.id, role=center.role, center=center)
        for center in list_user_centers(user)
    ]
    return LoginResponse(token=token, profile=build_profile(user), memberships=memberships)


def apply_device_language(database: Database, user_id: UUID, language: Language) -> None:
    with database.create_owner_session() as session:
        session.exec(
            update(User)
            .where(col(User.id) == user_id, ~col(User.is_language_chosen))
            .values(language=language)
        )
        session.commit()


def log_out(database: Database, user: CurrentUser) -> None:
    with database.create_owner_session() as session:
        session.exec(delete(LoginSession).where(col(LoginSession.id) == user.login_session_id))
        session.commit()


def change_password(database: Database, user: CurrentUser, request: PasswordChangeRequest) -> None:
    """Set the new password and end the user's other login sessions."""
    if not verify_password(database, email=user.email, password=request.current_password):
        raise InvalidInputError(
            "incorrect_password", "The current password is incorrect", field="current_password"
        )
    password_hash = hash_password(request.new_password)
    with database.create_owner_session() as session:
        replace_password(
            session,
            user_id=user.id,
            password_hash=password_hash,
            kept_login_session_id=user.login_session_id,
        )
        session.commit()


def update_profile(
    database: Database, user: CurrentUser, request: ProfileUpdateRequest
) -> ProfileResponse:
    changes = request.model_dump(exclude_none=True)
    with database.create_owner_session() as session:
        account = session.get_one(User, user.id)
        account.sqlmodel_update(changes)
        if request.language:
            account.is_language_chosen = True
        session.commit()
    return build_profile(replace(user, **changes))


def build_profile(user: CurrentUser) -> ProfileResponse:
    return ProfileResponse(
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        expiry_warning_days=user.expiry_warning_days,
        language=user.language,
    )


def list_user_centers(user: CurrentUser) -> list[CenterResponse]:
    centers = [CenterResponse.model_validate(center) for center in user.centers]
    return sorted(centers, key=lambda center: (center.name, center.id))
