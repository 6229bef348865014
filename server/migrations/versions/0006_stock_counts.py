"""Create stock counts."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("final_product_count", sa.Integer(), nullable=True),
        sa.Column("final_counted_product_count", sa.Integer(), nullable=True),
        sa.Column("final_difference_count", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "\"status\" IN ('open', 'posted', 'cancelled')", name=op.f("ck_stock_counts_status")
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_stock_counts_center_id")
        ),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["users.id"], name=op.f("fk_stock_counts_closed_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_stock_counts_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_counts")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_stock_counts_center_id_id")),
    )
    op.create_table(
        "stock_count_products",
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("stock_count_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_stock_count_products_center_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "stock_count_id"],
            ["stock_counts.center_id", "stock_counts.id"],
            name=op.f("fk_stock_count_products_center_id_stock_count_id"),
        ),
        sa.PrimaryKeyConstraint(
            "center_id", "stock_count_id", "product_id", name=op.f("pk_stock_count_products")
        ),
    )
    op.create_index(
        op.f("ix_stock_count_products_center_id_product_id"),
        "stock_count_products",
        ["center_id", "product_id"],
        unique=True,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        op.f("ix_stock_count_products_product_id"), "stock_count_products", ["product_id"]
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("stock_count_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("lot", sa.String(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("recorded_quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("counted_quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("counted_by", sa.Uuid(), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "counted_quantity >= 0", name=op.f("ck_stock_count_lines_counted_quantity")
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_stock_count_lines_center_id_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "stock_count_id"],
            ["stock_counts.center_id", "stock_counts.id"],
            name=op.f("fk_stock_count_lines_center_id_stock_count_id"),
        ),
        sa.ForeignKeyConstraint(
            ["counted_by"], ["users.id"], name=op.f("fk_stock_count_lines_counted_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_count_lines")),
        sa.UniqueConstraint(
            "center_id",
            "stock_count_id",
            "product_id",
            "lot",
            "expiry_date",
            name="uq_stock_count_lines_lot",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_stock_count_lines_product_id"), "stock_count_lines", ["product_id"])

    create_center_policy("stock_counts")
    create_center_policy("stock_count_products")
    create_center_policy("stock_count_lines")
