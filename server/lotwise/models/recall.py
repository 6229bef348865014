from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, col

from lotwise.models.base import CenterRecord, build_center_key, build_center_reference, generate_id


class Recall(CenterRecord, table=True):
    """The recall of one product's lot in one center. It is active until `lifted_at` is set."""

    __tablename__ = "recalls"
    __table_args__ = (
        build_center_key(),
        build_center_reference("product_id", "products"),
        Index(
            None,
            "center_id",
            "product_id",
            "lot_key",
            unique=True,
            postgresql_where=text("lifted_at IS NULL"),
        ),
    )

    # Shared by the recalls that one action opened in several centers.
    group_id: UUID = Field(default_factory=generate_id, index=True)
    product_id: UUID
    lot: str
    lot_key: str
    comment: str = ""
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    lifted_by: UUID | None = Field(default=None, foreign_key="users.id")
    lifted_at: datetime | None = None


IS_ACTIVE_RECALL = col(Recall.lifted_at).is_(None)
