"""What the tables have in common.

The tables declare no relationships, so flush a parent row before adding its children.
"""

from decimal import Decimal
from typing import Annotated, Any, get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Text, UniqueConstraint
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

QuantityColumn = Annotated[Decimal, Field(max_digits=15, decimal_places=3)]


def generate_id() -> UUID:
    """Return an id that sorts by creation time, which keeps index inserts local."""
    return uuid7()


class Record(SQLModel):
    id: UUID = Field(default_factory=generate_id, primary_key=True)


class CenterRecord(Record):
    """A row of a table that has the center policy."""

    center_id: UUID


def define_choice_field(**options: Any) -> Any:
    """Declare the column of a `Literal` type. Pair it with `build_choice_check`."""
    return Field(sa_type=Text, **options)


def build_choice_check(column_name: str, choices: Any) -> CheckConstraint:
    values = ", ".join(f"'{value}'" for value in get_args(choices))
    return CheckConstraint(f'"{column_name}" IN ({values})', name=column_name)


def build_center_key() -> UniqueConstraint:
    """The key that `build_center_reference` points to."""
    return UniqueConstraint("center_id", "id")


def build_center_reference(
    column_name: str, table_name: str, *, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """A foreign key that includes the center, because foreign key checks bypass the policies."""
    return ForeignKeyConstraint(
        ["center_id", column_name],
        [f"{table_name}.center_id", f"{table_name}.id"],
        ondelete=ondelete,
    )
