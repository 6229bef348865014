"""Create batches and movements."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("lot", sa.String(), nullable=False),
        sa.Column("lot_key", sa.String(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_batches_quantity")),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_batches_center_id_product_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_batches_center_id_id")),
    )
    op.create_index(
        op.f("ix_batches_center_id_expiry_date"),
        "batches",
        ["center_id", "expiry_date"],
        postgresql_where=sa.text("quantity > 0"),
    )
    op.create_index(op.f("ix_batches_center_id_lot_key"), "batches", ["center_id", "lot_key"])
    op.create_index(op.f("ix_batches_center_id_product_id"), "batches", ["center_id", "product_id"])
    op.create_index(
        "ix_batches_in_stock",
        "batches",
        ["center_id", "product_id"],
        postgresql_include=["quantity", "expiry_date"],
        postgresql_where=sa.text("quantity > 0"),
    )
    op.create_table(
        "movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("scanned_code", sa.String(), nullable=True),
        sa.Column("serial_number", sa.String(), nullable=True),
        sa.Column("reversed_movement_id", sa.Uuid(), nullable=True),
        sa.Column("delivery_note_id", sa.Uuid(), nullable=True),
        sa.Column("stock_count_id", sa.Uuid(), nullable=True),
        sa.Column("transfer_id", sa.Uuid(), nullable=True),
        sa.Column("recall_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'adjustment') = (reason IS NOT NULL)",
            name=op.f("ck_movements_adjustment_reason"),
        ),
        sa.CheckConstraint(
            "CASE type WHEN 'entry' THEN quantity > 0 WHEN 'exit' THEN quantity < 0 ELSE quantity <> 0 END",
            name=op.f("ck_movements_sign"),
        ),
        sa.CheckConstraint(
            "\"reason\" IN ('expired', 'damaged', 'waste', 'supplier_return', 'reversal', 'lot_correction', 'stock_count', 'opening_stock', 'transfer_sent', 'transfer_received', 'transfer_cancelled', 'recall', 'recall_lifted')",
            name=op.f("ck_movements_reason"),
        ),
        sa.CheckConstraint(
            "\"type\" IN ('entry', 'exit', 'adjustment')", name=op.f("ck_movements_type")
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "batch_id"],
            ["batches.center_id", "batches.id"],
            name=op.f("fk_movements_center_id_batch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "delivery_note_id"],
            ["delivery_notes.center_id", "delivery_notes.id"],
            name=op.f("fk_movements_center_id_delivery_note_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_movements_center_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "recall_id"],
            ["recalls.center_id", "recalls.id"],
            name=op.f("fk_movements_center_id_recall_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "stock_count_id"],
            ["stock_counts.center_id", "stock_counts.id"],
            name=op.f("fk_movements_center_id_stock_count_id"),
        ),
        sa.ForeignKeyConstraint(
            ["reversed_movement_id"],
            ["movements.id"],
            name=op.f("fk_movements_reversed_movement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_movements_transfer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_movements_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movements")),
    )
    op.create_index(op.f("ix_movements_center_id_batch_id"), "movements", ["center_id", "batch_id"])
    op.create_index(
        op.f("ix_movements_center_id_created_at_id"), "movements", ["center_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_movements_center_id_product_id_created_at_id"),
        "movements",
        ["center_id", "product_id", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_movements_delivery_note_id"),
        "movements",
        ["delivery_note_id"],
        postgresql_where=sa.text("delivery_note_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_movements_operation_id"), "movements", ["operation_id"])
    op.create_index(
        op.f("ix_movements_recall_id"),
        "movements",
        ["recall_id"],
        postgresql_where=sa.text("recall_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_movements_reversed_movement_id"),
        "movements",
        ["reversed_movement_id"],
        unique=True,
        postgresql_where=sa.text("reversed_movement_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_movements_transfer_id"),
        "movements",
        ["transfer_id"],
        postgresql_where=sa.text("transfer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_movements_exits",
        "movements",
        ["center_id", "product_id", "created_at"],
        postgresql_include=["quantity"],
        postgresql_where=sa.text("type = 'exit'"),
    )
    op.create_index(
        "ix_movements_reversals",
        "movements",
        ["center_id", "product_id", "created_at"],
        postgresql_where=sa.text("reversed_movement_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_movements_center_id_user_id_created_at"),
        "movements",
        ["center_id", "user_id", "created_at"],
    )
    op.create_index(
        op.f("ix_movements_center_id_type_created_at"),
        "movements",
        ["center_id", "type", "created_at"],
    )

    create_center_policy("batches", "SELECT, INSERT, UPDATE")
    create_center_policy("movements", "SELECT, INSERT")
