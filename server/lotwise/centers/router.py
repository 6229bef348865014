from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import SignedInUser, StaffContext
from lotwise.auth.schemas import CenterResponse
from lotwise.centers import service
from lotwise.centers.schemas import CenterUpdateRequest, UserResponse
from lotwise.core.dependencies import AppDatabase
from lotwise.core.pagination import Page, Pagination

router = APIRouter(tags=["centers"])


@router.get("/centers")
async def list_centers(user: SignedInUser, page: Pagination) -> Page[CenterResponse]:
    return service.list_centers(user, page)


@router.patch("/centers/{center_id}")
def update_center(
    center_id: UUID, body: CenterUpdateRequest, user: SignedInUser, database: AppDatabase
) -> CenterResponse:
    return service.update_center(database, user, center_id, body)


@router.get("/users")
def list_users(context: StaffContext, page: Pagination) -> Page[UserResponse]:
    return service.list_users(context, page)
