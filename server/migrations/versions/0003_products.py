"""Create products and their barcodes."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("sku", sa.String(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("min_level", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("max_level", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("pack_size", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_sku", sa.String(), nullable=False),
        sa.Column("sku_key", sa.String(), nullable=False),
        sa.Column("sort_name", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "min_level >= 0 AND coalesce(max_level > min_level, min_level = 0)",
            name=op.f("ck_products_levels"),
        ),
        sa.CheckConstraint("pack_size > 0", name=op.f("ck_products_pack_size")),
        sa.ForeignKeyConstraint(["center_id"], ["centers.id"], name=op.f("fk_products_center_id")),
        sa.ForeignKeyConstraint(
            ["supplier_id"],
            ["suppliers.id"],
            name=op.f("fk_products_supplier_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_products_center_id_id")),
    )
    op.create_index(
        op.f("ix_products_center_id_sku_key"),
        "products",
        ["center_id", "sku_key"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_center_id_sort_name_id"),
        "products",
        ["center_id", "sort_name", "id"],
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_index(op.f("ix_products_supplier_id"), "products", ["supplier_id"])
    op.create_table(
        "product_barcodes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("unit_count", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint("unit_count > 0", name=op.f("ck_product_barcodes_unit_count")),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_product_barcodes_center_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_barcodes")),
        sa.UniqueConstraint("center_id", "code", name=op.f("uq_product_barcodes_center_id_code")),
    )
    op.create_index(
        op.f("ix_product_barcodes_center_id_product_id"),
        "product_barcodes",
        ["center_id", "product_id"],
    )

    create_center_policy("products")
    create_center_policy("product_barcodes")
