from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, Session, SQLModel, col

from lotwise.core.clock import get_utc_now
from lotwise.core.database import open_side_transaction
from lotwise.models.base import Record, build_choice_check, define_choice_field

CenterType = Literal["clinic", "medical_center", "aesthetic_center"]


class Organization(Record, table=True):
    __tablename__ = "organizations"

    name: str
    created_at: datetime = Field(default_factory=get_utc_now)


class Center(Record, table=True):
    __tablename__ = "centers"
    __table_args__ = (build_choice_check("type", CenterType),)

    organization_id: UUID = Field(foreign_key="organizations.id", index=True)
    name: str
    type: CenterType = define_choice_field()
    address: str = ""
    time_zone: str
    created_at: datetime = Field(default_factory=get_utc_now)


class NumberSequence(SQLModel, table=True):
    """A counter of one organization, such as the last order number."""

    __tablename__ = "number_sequences"

    organization_id: UUID = Field(foreign_key="organizations.id", primary_key=True)
    name: str = Field(primary_key=True)
    last_number: int


def allocate_numbers(
    session: Session, *, organization_id: UUID, name: str, count: int = 1
) -> range:
    """Take the next `count` numbers of sequence `name`. A failed request leaves a gap.

    Locked until the request's commit, the sequence would make all centers wait for each other.
    """
    statement = (
        insert(NumberSequence)
        .values(organization_id=organization_id, name=name, last_number=count)
        .on_conflict_do_update(
            index_elements=["organization_id", "name"],
            set_={"last_number": col(NumberSequence.last_number) + count},
        )
        .returning(col(NumberSequence.last_number))
    )
    with open_side_transaction(session) as connection:
        last_number = connection.execute(statement).scalar_one()
    return range(last_number - count + 1, last_number + 1)
