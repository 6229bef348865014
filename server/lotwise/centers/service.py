from uuid import UUID

from sqlmodel import Session, col, select

from lotwise.auth.context import CenterContext, CurrentUser
from lotwise.auth.schemas import CenterResponse
from lotwise.auth.service import list_user_centers
from lotwise.centers.schemas import CenterCreateRequest, CenterUpdateRequest, UserResponse
from lotwise.core.database import Database
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import get_record
from lotwise.models.organization import Center, Organization
from lotwise.models.user import User
from lotwise.notifications.events import queue_live_event


def create_center(session: Session, request: CenterCreateRequest) -> Center:
    get_record(session, Organization, request.organization_id, resource="organization")
    center = Center(**request.model_dump())
    session.add(center)
    session.flush()
    return center


def list_centers(user: CurrentUser, page: PageRequest) -> Page[CenterResponse]:
    centers = list_user_centers(user)
    if cursor := page.decode_cursor(tuple[str, UUID]):
        centers = [center for center in centers if (center.name, center.id) > cursor]
    return page.build_page(centers, lambda center: (center.name, center.id))


def update_center(
    database: Database, user: CurrentUser, center_id: UUID, request: CenterUpdateRequest
) -> CenterResponse:
    access = user.get_center(center_id)
    access.require_role("admin")
    with database.create_owner_session() as session:
        center = session.get_one(Center, center_id)
        center.sqlmodel_update(request.model_dump(exclude_none=True))
        queue_live_event(session, center_id=center_id, resource="centers", ids=[center_id])
        session.commit()
    return CenterResponse(**center.model_dump(), role=access.role)


def list_users(context: CenterContext, page: PageRequest) -> Page[UserResponse]:
    """List the names in the organization. Former users stay, because their movements do."""
    sort_key = (col(User.display_name), col(User.id))
    statement = page.paginate_statement(select(User), sort_key, tuple[str, UUID])
    users = [UserResponse.model_validate(user) for user in context.session.exec(statement)]
    return page.build_page(users, lambda user: (user.display_name, user.id))
