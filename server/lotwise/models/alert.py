from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, any_, text
from sqlmodel import Field, SQLModel, col, func, select

from lotwise.models.base import (
    CenterRecord,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)
from lotwise.models.product import Product

AlertKind = Literal["below_min", "expiring"]


class Alert(CenterRecord, table=True):
    __tablename__ = "alerts"
    __table_args__ = (
        build_center_reference("product_id", "products", ondelete="CASCADE"),
        build_choice_check("kind", AlertKind),
        Index(
            None,
            "center_id",
            "product_id",
            "kind",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    product_id: UUID
    kind: AlertKind = define_choice_field()
    # For the kind "expiring": the latest expiry that a digest has announced.
    expiry_date: date | None = None
    created_at: datetime
    resolved_at: datetime | None = None


class ExpiryCheck(SQLModel, table=True):
    """The local date on which the daily expiry job last ran for a center."""

    __tablename__ = "expiry_checks"

    center_id: UUID = Field(foreign_key="centers.id", primary_key=True)
    check_date: date


IS_OPEN_BELOW_MIN_ALERT = (col(Alert.kind) == "below_min") & col(Alert.resolved_at).is_(None)

# Every stock write keeps the alerts current, and reading them saves summing every product's stock.
# As an array, the ids are looked up one by one whatever the planner expects of a LIMIT.
HAS_BELOW_MIN_ALERT = col(Product.id) == any_(
    func.array(select(Alert.product_id).where(IS_OPEN_BELOW_MIN_ALERT).scalar_subquery())
)
