from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from lotwise.auth.context import CurrentUser
from lotwise.auth.users import build_session_expired_error
from lotwise.core.database import Database
from lotwise.models.notification import Device
from lotwise.models.user import LoginSession


def register_device(database: Database, user: CurrentUser, *, token: str) -> None:
    """Make `token` the one push token of the user's login session, whoever had it before."""
    with database.create_owner_session() as session, session.begin():
        # The lock orders this registration with another one, and with a sign-out.
        login_session_id = session.exec(
            select(LoginSession.id)
            .where(LoginSession.id == user.login_session_id)
            .with_for_update(key_share=True)
        ).first()
        if login_session_id is None:
            raise build_session_expired_error()
        session.exec(delete(Device).where(col(Device.login_session_id) == login_session_id))
        session.exec(
            insert(Device)
            .values(token=token, login_session_id=login_session_id)
            .on_conflict_do_update(
                index_elements=["token"], set_={"login_session_id": login_session_id}
            )
        )
