from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, UniqueConstraint, Uuid, any_, bindparam, text
from sqlmodel import Field, col

from lotwise.core.clock import get_utc_now
from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
)

ACTIVE_ROWS = text("archived_at IS NULL")


class Product(CenterRecord, table=True):
    __tablename__ = "products"
    __table_args__ = (
        build_center_key(),
        Index(None, "center_id", "sku_key", unique=True, postgresql_where=ACTIVE_ROWS),
        Index(None, "center_id", "sort_name", "id", postgresql_where=ACTIVE_ROWS),
        CheckConstraint(
            "min_level >= 0 AND coalesce(max_level > min_level, min_level = 0)", name="levels"
        ),
        CheckConstraint("pack_size > 0", name="pack_size"),
    )

    center_id: UUID = Field(foreign_key="centers.id")
    name: str
    sku: str
    unit: str
    min_level: QuantityColumn = Decimal(0)
    max_level: Decimal | None = Field(default=None, max_digits=15, decimal_places=3)
    pack_size: Decimal | None = Field(default=None, max_digits=15, decimal_places=3)
    supplier_id: UUID | None = Field(
        default=None, foreign_key="suppliers.id", ondelete="SET NULL", index=True
    )
    supplier_sku: str = ""
    # Normal forms of the fields above: an index on an expression is not used under the policies.
    sku_key: str
    sort_name: str
    search_text: str
    created_at: datetime = Field(default_factory=get_utc_now)
    updated_at: datetime = Field(default_factory=get_utc_now)
    archived_at: datetime | None = None


class ProductBarcode(CenterRecord, table=True):
    __tablename__ = "product_barcodes"
    __table_args__ = (
        build_center_reference("product_id", "products", ondelete="CASCADE"),
        UniqueConstraint("center_id", "code"),
        Index(None, "center_id", "product_id"),
        CheckConstraint("unit_count > 0", name="unit_count"),
    )

    product_id: UUID
    code: str
    unit_count: QuantityColumn = Decimal(1)
    position: int = 0


IS_ACTIVE_PRODUCT = col(Product.archived_at).is_(None)
ANY_PRODUCT_ID = any_(bindparam("product_ids", type_=ARRAY(Uuid)))
