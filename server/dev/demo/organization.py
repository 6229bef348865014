"""The demo clinic group: its centers and its test logins."""

from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from lotwise.auth import accounts
from lotwise.auth.context import CenterContext, open_center_context
from lotwise.auth.passwords import hash_password
from lotwise.auth.users import get_user_by_email
from lotwise.core.clock import get_utc_now
from lotwise.core.database import Database
from lotwise.models.organization import Center, CenterType, Organization
from lotwise.models.user import Role

PASSWORD = "lotwise-demo"

CENTERS: dict[str, tuple[str, CenterType, str]] = {
    "riverside": ("Riverside Dental", "clinic", "Paseo del Río 14, 28005 Madrid"),
    "northgate": ("Northgate Medical", "medical_center", "Avenida Norte 220, 28034 Madrid"),
    "lumen": ("Lumen Aesthetics", "aesthetic_center", "Calle de la Luz 3, 28010 Madrid"),
}
USERS: dict[Role, tuple[str, list[str]]] = {
    "admin": ("Elena Vidal", ["riverside"]),
    "manager": ("Marta Ruiz", ["riverside", "northgate", "lumen"]),
    "staff": ("Daniel Okafor", ["riverside"]),
}


def get_email(role: Role) -> str:
    return f"{role}@lotwise.example"


@dataclass
class Demo:
    """The ids of what has been seeded so far."""

    database: Database
    organization_id: UUID
    # By key of CENTERS.
    center_ids: dict[str, UUID]
    user_ids: dict[Role, UUID]
    # By name.
    supplier_ids: dict[str, UUID] = field(default_factory=dict)
    # By center key and SKU.
    product_ids: dict[tuple[str, str], UUID] = field(default_factory=dict)

    def open_context(
        self, center_key: str, role: Role = "manager", *, days_ago: float = 0
    ) -> AbstractContextManager[CenterContext]:
        return open_center_context(
            self.database,
            user=get_user_by_email(self.database, get_email(role)),
            center_id=self.center_ids[center_key],
            now=get_utc_now() - timedelta(days=days_ago),
        )


def seed_organization(database: Database) -> Demo:
    password_hash = hash_password(PASSWORD)
    organization = Organization(name="Riverside Health Group")
    demo = Demo(database, organization.id, center_ids={}, user_ids={})
    with database.create_owner_session() as session:
        session.add(organization)
        session.flush()
        for center_key, (name, center_type, address) in CENTERS.items():
            center = Center(
                organization_id=organization.id,
                name=name,
                type=center_type,
                address=address,
                time_zone="Europe/Madrid",
            )
            session.add(center)
            demo.center_ids[center_key] = center.id
        for role, (display_name, center_keys) in USERS.items():
            user = accounts.create_user(
                session,
                organization_id=organization.id,
                email=get_email(role),
                display_name=display_name,
                password_hash=password_hash,
            )
            demo.user_ids[role] = user.id
            for center_key in center_keys:
                center_id = demo.center_ids[center_key]
                accounts.set_role(session, user=user, center_id=center_id, role=role)
        session.commit()
    return demo
