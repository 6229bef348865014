"""The `lotwise` command, with which an administrator manages centers and accounts."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import Session, col, select

from lotwise.auth import accounts
from lotwise.auth.passwords import hash_password
from lotwise.auth.schemas import PasswordInput, UserCreateRequest
from lotwise.centers import service as centers
from lotwise.centers.schemas import CenterCreateRequest, OrganizationCreateRequest
from lotwise.core.commands import exit_on_error
from lotwise.core.database import Database
from lotwise.core.settings import DatabaseSettings, load_settings
from lotwise.models.organization import Center, CenterType, Organization
from lotwise.models.user import Membership, Role, User
from lotwise.spreadsheets.commands import import_products

app = typer.Typer(
    help="Manage Lotwise's organizations, centers and accounts. Needs DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

TextOption = Annotated[str, typer.Option()]
IdOption = Annotated[UUID, typer.Option()]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


@contextmanager
def open_transaction() -> Iterator[Session]:
    database = Database(load_settings(DatabaseSettings).database_url)
    try:
        with exit_on_error(), database.create_owner_session() as session:
            yield session
            session.commit()
    finally:
        database.dispose_engines()


def read_password_hash(*, password_stdin: bool) -> str:
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True)
    return hash_password(PasswordInput(password=password).password)


@app.command()
def create_organization(name: TextOption) -> None:
    """Create an organization and print its id."""
    with open_transaction() as session:
        organization = Organization(name=OrganizationCreateRequest(name=name).name)
        session.add(organization)
    typer.echo(organization.id)


@app.command()
def create_center(
    organization_id: IdOption,
    name: TextOption,
    center_type: Annotated[CenterType, typer.Option("--type")],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/Madrid.")],
    address: TextOption = "",
) -> None:
    """Create a center and print its id."""
    with open_transaction() as session:
        request = CenterCreateRequest(
            organization_id=organization_id,
            name=name,
            type=center_type,
            time_zone=time_zone,
            address=address,
        )
        center = centers.create_center(session, request)
    typer.echo(center.id)


@app.command()
def create_user(
    organization_id: IdOption,
    email: TextOption,
    display_name: TextOption,
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create a user and print its id. Then give it a center with set-role."""
    with open_transaction() as session:
        request = UserCreateRequest(email=email, display_name=display_name)
        user = accounts.create_user(
            session,
            organization_id=organization_id,
            email=request.email,
            display_name=request.display_name,
            password_hash=read_password_hash(password_stdin=password_stdin),
        )
    typer.echo(user.id)


@app.command()
def set_role(email: TextOption, center_id: IdOption, role: Annotated[Role, typer.Option()]) -> None:
    """Add a user to a center, or change the user's role there."""
    with open_transaction() as session:
        user = accounts.get_account(session, email)
        accounts.set_role(session, user=user, center_id=center_id, role=role)


@app.command()
def remove_membership(email: TextOption, center_id: IdOption) -> None:
    """Remove a user from a center. The user's records stay."""
    with open_transaction() as session:
        user = accounts.get_account(session, email)
        accounts.remove_membership(session, user=user, center_id=center_id)


@app.command()
def disable_user(email: TextOption) -> None:
    """Lock an account and end its login sessions."""
    with open_transaction() as session:
        accounts.disable_user(session, accounts.get_account(session, email))


@app.command()
def enable_user(email: TextOption) -> None:
    """Unlock an account."""
    with open_transaction() as session:
        accounts.get_account(session, email).is_disabled = False


@app.command()
def reset_password(email: TextOption, password_stdin: PasswordStdinOption = False) -> None:
    """Set a user's password and end the user's login sessions."""
    with open_transaction() as session:
        password_hash = read_password_hash(password_stdin=password_stdin)
        user = accounts.get_account(session, email)
        accounts.replace_password(session, user_id=user.id, password_hash=password_hash)


@app.command()
def list_centers() -> None:
    """Print id, organization id, name, type and time zone, separated by tabs."""
    with open_transaction() as session:
        for center in session.exec(select(Center).order_by(col(Center.name))):
            fields = (center.id, center.organization_id, center.name, center.type, center.time_zone)
            typer.echo("\t".join(map(str, fields)))


@app.command()
def list_users() -> None:
    """Print id, email, name, status, center id and role, a line per membership."""
    statement = select(User, Membership).outerjoin(Membership).order_by(col(User.email))
    with open_transaction() as session:
        for user, membership in session.exec(statement):
            status = "disabled" if user.is_disabled else "enabled"
            access = (membership.center_id, membership.role) if membership else ("-", "-")
            fields = (user.id, user.email, user.display_name, status, *access)
            typer.echo("\t".join(map(str, fields)))


app.command()(import_products)
