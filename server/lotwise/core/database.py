"""Engines and sessions.

The request engine connects as a role that row-level security applies to. The owner engine bypasses
the policies, and serves only accounts, background jobs, the CLI and migrations.
"""

import logging
import select
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import psycopg
from sqlalchemy import URL, Connection, Engine, event, make_url, text
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session, create_engine

logger = logging.getLogger(__name__)

REQUEST_ROLE = "lotwise_request"
REQUEST_OPTIONS = f"-c role={REQUEST_ROLE}"
REQUEST_POOL_SIZE = 10
OWNER_POOL_SIZE = 4
LOCK_TIMEOUT_SECONDS = 5
SERVER_OPTIONS = f"-c jit=off -c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_SECONDS}s"
# Without these, a query to a host that has gone away blocks its thread for many minutes.
NETWORK_TIMEOUTS = {
    "connect_timeout": 5,
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "tcp_user_timeout": 10_000,
}

SET_SCOPE = text(
    "SELECT set_config('lotwise.user_id', :user_id, true),"
    " set_config('lotwise.center_id', :center_id, true)"
)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool reconnect, without the round trip of `pool_pre_ping`.

    The socket of an idle connection is readable only if the server or a keepalive has closed it.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("the server closed the idle connection")


def create_pooled_engine(database_url: str, *, pool_size: int, options: str = "") -> Engine:
    engine = create_engine(
        build_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        # The connection used last has the most statements prepared.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={**NETWORK_TIMEOUTS, "options": f"{SERVER_OPTIONS} {options}"},
    )
    event.listen(engine, "checkout", reject_closed_connection)
    return engine


class Database:
    def __init__(self, database_url: str, session_info: Mapping[str, object] | None = None) -> None:
        """Every session's `info` starts as a copy of `session_info`."""
        self.session_info = dict(session_info or {})
        self.owner_engine = create_pooled_engine(database_url, pool_size=OWNER_POOL_SIZE)
        # Shares the owner's pool, and saves a single read the BEGIN and COMMIT round trips.
        self.autocommit_engine = self.owner_engine.execution_options(isolation_level="AUTOCOMMIT")
        self.request_engine = create_pooled_engine(
            database_url, pool_size=REQUEST_POOL_SIZE, options=REQUEST_OPTIONS
        )
        # A pool of its own, because every connection of the other may be waiting for this one.
        self.side_engine = create_pooled_engine(database_url, pool_size=1, options=REQUEST_OPTIONS)

    def create_owner_session(self) -> Session:
        return Session(self.owner_engine, expire_on_commit=False, info=self.session_info)

    def create_request_session(self, *, user_id: UUID, center_id: UUID) -> Session:
        """Return a session that sees the rows of `center_id`, if `user_id` belongs to it."""
        session = Session(self.request_engine, expire_on_commit=False, info=self.session_info)
        session.info["side_engine"] = self.side_engine
        set_session_scope(session, user_id=user_id, center_id=center_id)
        return session

    def dispose_engines(self) -> None:
        self.owner_engine.dispose()
        self.request_engine.dispose()
        self.side_engine.dispose()


def set_session_scope(session: Session, *, user_id: UUID, center_id: UUID) -> None:
    """Set the user and center that the policies check, from this statement on."""
    session.flush()
    scope = {"user_id": str(user_id), "center_id": str(center_id)}
    if session.in_transaction() and scope != session.info.get("scope"):
        session.connection().execute(SET_SCOPE, scope)
    session.info["scope"] = scope


@contextmanager
def open_side_transaction(session: Session) -> Iterator[Connection]:
    """Run a short transaction with the scope of request session `session`, and commit it now."""
    with session.info["side_engine"].begin() as connection:
        connection.execute(SET_SCOPE, session.info["scope"])
        yield connection


def commit_session(session: Session) -> None:
    """Commit. After a failure the connection's state is unknown, so it leaves the pool."""
    try:
        session.commit()
    except Exception:
        session.invalidate()
        raise


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction has committed. Its failure is logged, never raised."""
    session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_begin")
def apply_session_scope(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    # The settings are local to a transaction, so a pooled connection never keeps them.
    if scope := session.info.get("scope"):
        connection.execute(SET_SCOPE, scope)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("commit_callbacks", []):
        try:
            callback()
        except Exception:
            logger.exception("commit callback %r failed", callback)


@event.listens_for(Session, "after_soft_rollback")
def discard_commit_callbacks(session: Session, previous_transaction: Any) -> None:
    if previous_transaction.parent is None:
        session.info.pop("commit_callbacks", None)
