"""Who is acting, in which center and when: the first argument of every center-scoped service."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlmodel import Session

from lotwise.core.clock import get_local_date, get_utc_now
from lotwise.core.database import Database, set_session_scope
from lotwise.core.errors import ForbiddenError
from lotwise.models.organization import CenterType
from lotwise.models.user import Language, Role

ROLE_RANKS: dict[Role, int] = {"staff": 0, "manager": 1, "admin": 2}


@dataclass(frozen=True)
class CenterAccess:
    """A center, with the user's role in it."""

    id: UUID
    name: str
    type: CenterType
    address: str
    time_zone: str
    role: Role

    def has_role(self, minimum_role: Role) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]

    def require_role(self, minimum_role: Role) -> None:
        if not self.has_role(minimum_role):
            allowed_users = "administrators" if minimum_role == "admin" else "managers"
            raise ForbiddenError(f"{minimum_role}_required", f"Only {allowed_users} can do this")


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    organization_id: UUID
    email: str
    display_name: str
    expiry_warning_days: int
    language: Language
    # In id order, which is the order for visiting several centers in one transaction.
    centers: tuple[CenterAccess, ...]
    # None when a command acts for the user.
    login_session_id: UUID | None = None

    def get_center(self, center_id: UUID) -> CenterAccess:
        for center in self.centers:
            if center.id == center_id:
                return center
        raise ForbiddenError("center_forbidden", "You do not have access to this center")


@dataclass(frozen=True)
class CenterContext:
    session: Session
    user: CurrentUser
    center: CenterAccess
    now: datetime

    @property
    def today(self) -> date:
        """The date in the center's time zone. A batch is expired if its expiry is earlier."""
        return get_local_date(self.now, self.center.time_zone)

    @property
    def expiry_warning_date(self) -> date:
        """The last expiry date that counts as expiring soon for this user."""
        return self.today + timedelta(days=self.user.expiry_warning_days)

    @property
    def date_parameters(self) -> dict[str, date]:
        """The values for a prebuilt statement that compares expiry dates."""
        return {"today": self.today, "expiry_warning_date": self.expiry_warning_date}


@contextmanager
def visit_center(context: CenterContext, center_id: UUID) -> Iterator[CenterContext]:
    """Act in another center of the user, in the same transaction.

    After an exception the scope is not restored, because the transaction must be rolled back.
    """
    center = context.user.get_center(center_id)
    set_session_scope(context.session, user_id=context.user.id, center_id=center_id)
    yield replace(context, center=center)
    set_session_scope(context.session, user_id=context.user.id, center_id=context.center.id)


@contextmanager
def open_center_context(
    database: Database, *, user: CurrentUser, center_id: UUID, now: datetime | None = None
) -> Iterator[CenterContext]:
    """Run one transaction for `user` outside a request, under the same policies."""
    center = user.get_center(center_id)
    with database.create_request_session(user_id=user.id, center_id=center_id) as session:
        yield CenterContext(session, user, center, now or get_utc_now())
        session.commit()
