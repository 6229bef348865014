"""SQL building blocks that several features share."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from psycopg import Error as PsycopgError
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Insert,
    Uuid,
    any_,
    bindparam,
    func,
    insert,
    literal,
)
from sqlalchemy import select as select_columns
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, SQLModel, col


@cache
def build_bulk_insert(table_name: str, column_names: tuple[str, ...]) -> Insert:
    table = SQLModel.metadata.tables[table_name]
    arrays = [bindparam(f"{name}_values", type_=ARRAY(table.c[name].type)) for name in column_names]
    source = select_columns(*[func.unnest(array) for array in arrays])
    return insert(table).from_select(column_names, source, include_defaults=False)


def insert_rows(session: Session, model: type[SQLModel], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows` with one statement. All rows have the same keys; no default is applied.

    Row-level security refuses COPY, and one array per column is the next fastest form.
    """
    if not rows:
        return
    column_names = tuple(rows[0])
    parameters = {f"{name}_values": [row[name] for row in rows] for name in column_names}
    session.flush()
    session.connection().execute(
        build_bulk_insert(str(model.__tablename__), column_names), parameters
    )


def match_any_id(column: Any, ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `IN`, but with one array parameter, so the number of `ids` is unlimited."""
    return col(column) == any_(literal(list(ids), ARRAY(Uuid)))


def get_violated_constraint(error: IntegrityError) -> str | None:
    return error.orig.diag.constraint_name if isinstance(error.orig, PsycopgError) else None
