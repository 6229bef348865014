from fastapi import APIRouter

from lotwise.auth import service
from lotwise.auth.dependencies import PASSWORD_CHECK_SLOT, SignedInUser
from lotwise.auth.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
    ProfileResponse,
    ProfileUpdateRequest,
)
from lotwise.core.dependencies import AppDatabase, AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/login", dependencies=[PASSWORD_CHECK_SLOT])
def log_in(body: LoginRequest, database: AppDatabase, settings: AppSettings) -> LoginResponse:
    return service.log_in(database, settings, body)


@router.post("/auth/logout", status_code=204)
def log_out(user: SignedInUser, database: AppDatabase) -> None:
    service.log_out(database, user)


@router.post("/auth/password", status_code=204, dependencies=[PASSWORD_CHECK_SLOT])
def change_password(body: PasswordChangeRequest, user: SignedInUser, database: AppDatabase) -> None:
    service.change_password(database, user, body)


@router.get("/profile")
async def get_profile(user: SignedInUser) -> ProfileResponse:
    return service.build_profile(user)


@router.patch("/profile")
def update_profile(
    body: ProfileUpdateRequest, user: SignedInUser, database: AppDatabase
) -> ProfileResponse:
    return service.update_profile(database, user, body)
