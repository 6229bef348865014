"""Create purchase orders."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "purchase_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_status", sa.Text(), nullable=True),
        sa.Column("email_recipient", sa.String(), nullable=True),
        sa.CheckConstraint(
            "email_status IN ('queued', 'sent', 'failed')",
            name=op.f("ck_purchase_orders_email_status"),
        ),
        sa.CheckConstraint(
            "\"status\" IN ('draft', 'sent', 'partially_received', 'received', 'cancelled')",
            name=op.f("ck_purchase_orders_status"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_purchase_orders_center_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_purchase_orders_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_purchase_orders_organization_id"),
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_purchase_orders_supplier_id")
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["users.id"], name=op.f("fk_purchase_orders_sent_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_orders")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_purchase_orders_center_id_id")),
        sa.UniqueConstraint(
            "organization_id", "number", name=op.f("uq_purchase_orders_organization_id_number")
        ),
    )
    op.create_index(
        op.f("ix_purchase_orders_center_id_status"), "purchase_orders", ["center_id", "status"]
    )
    op.create_index(
        op.f("ix_purchase_orders_center_id_created_at_id"),
        "purchase_orders",
        ["center_id", "created_at", "id"],
    )
    op.create_index(op.f("ix_purchase_orders_supplier_id"), "purchase_orders", ["supplier_id"])
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("received_quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.CheckConstraint(
            "quantity > 0 AND received_quantity >= 0", name=op.f("ck_order_lines_quantities")
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "order_id"],
            ["purchase_orders.center_id", "purchase_orders.id"],
            name=op.f("fk_order_lines_center_id_order_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_order_lines_center_id_product_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint(
            "center_id",
            "order_id",
            "product_id",
            name=op.f("uq_order_lines_center_id_order_id_product_id"),
        ),
    )
    op.create_index(
        op.f("ix_order_lines_center_id_product_id"), "order_lines", ["center_id", "product_id"]
    )
    op.create_index(
        "ix_order_lines_outstanding",
        "order_lines",
        ["center_id", "product_id"],
        postgresql_where=sa.text("received_quantity < quantity"),
    )

    create_center_policy("purchase_orders")
    create_center_policy("order_lines")
