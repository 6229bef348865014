"""The API of the contract and browser tests: the development API, and a way to get accounts."""

from uuid import UUID, uuid4

from fastapi import FastAPI
from passlib.hash import bcrypt_sha256
from sqlmodel import Session

from dev.app import create_dev_app
from dev.backdating import backdate_movements
from lotwise.auth import accounts
from lotwise.core.dependencies import AppDatabase
from lotwise.models.organization import Center, Organization
from lotwise.models.user import Role

PASSWORD = "correct horse battery"
# The lowest cost, because every test signs in.
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)  # type: ignore[no-untyped-call]
CENTER_NAMES = ["Riverside Dental", "Northgate Medical"]


def create_testing_app() -> FastAPI:
    app = create_dev_app()
    app.add_api_route("/test/organizations", create_organization, methods=["POST"])
    app.add_api_route("/test/backdate", backdate_movements, methods=["POST"])
    return app


def create_organization(database: AppDatabase) -> dict[str, object]:
    """Create two empty centers and a user per role. Staff belongs to the first center only."""
    organization = Organization(name="Riverside Group")
    centers = [
        Center(organization_id=organization.id, name=name, type="clinic", time_zone="Europe/Madrid")
        for name in CENTER_NAMES
    ]
    with database.create_owner_session() as session:
        session.add(organization)
        session.flush()
        session.add_all(centers)
        users = {
            "admin": create_user(session, organization.id, "admin", centers),
            "manager": create_user(session, organization.id, "manager", centers),
            "staff": create_user(session, organization.id, "staff", centers[:1]),
        }
        session.commit()
    return {
        "centers": [{"id": center.id, "name": center.name} for center in centers],
        "users": users,
    }


def create_user(
    session: Session, organization_id: UUID, role: Role, centers: list[Center]
) -> dict[str, str]:
    user = accounts.create_user(
        session,
        organization_id=organization_id,
        email=f"{role}-{uuid4().hex[:8]}@clinic.example",
        display_name=f"Test {role}",
        password_hash=PASSWORD_HASH,
    )
    for center in centers:
        accounts.set_role(session, user=user, center_id=center.id, role=role)
    return {"email": user.email, "password": PASSWORD}
