"""Reading and locking rows."""

from collections.abc import Mapping
from typing import Any, Literal, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Integer, Row, Select, literal_column
from sqlmodel import Session, SQLModel, func, select

from lotwise.core.errors import NotFoundError

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
RecordT = TypeVar("RecordT", bound=SQLModel)

# PostgreSQL's row locks, from the weakest to the strongest.
RowLock = Literal["key_share", "share", "no_key_update", "update"]
LOCK_OPTIONS: dict[RowLock, dict[str, Any]] = {
    "key_share": {"read": True, "key_share": True},
    "share": {"read": True, "key_share": False},
    "no_key_update": {"read": False, "key_share": True},
    "update": {"read": False, "key_share": False},
}


def get_record(
    session: Session,
    model: type[RecordT],
    record_id: UUID,
    *,
    resource: str,
    lock: RowLock | None = None,
) -> RecordT:
    """Return the record, or raise the `NotFoundError` of `resource`. A `lock` reads it again."""
    record = session.get(
        model,
        record_id,
        with_for_update=LOCK_OPTIONS[lock] if lock else None,
        populate_existing=lock is not None,
    )
    if record is None:
        raise NotFoundError(resource, record_id)
    return record


def fetch_rows(
    session: Session, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[dict[str, Any]]:
    """Return dictionaries, which are cheaper to build and read than ORM objects or `RowMapping`."""
    session.flush()
    result = session.connection().execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def has_row(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Like EXISTS, but the planner cannot turn its lookup per outer row into a join."""
    one = literal_column("1", Integer)
    return select(one).where(*conditions).limit(one).scalar_subquery().is_not(None)


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Wait for the lock `name`, and hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
