"""Create delivery notes and their attachments."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "delivery_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("note_number", sa.String(), nullable=False),
        sa.Column("note_number_key", sa.String(), nullable=False),
        sa.Column("note_date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_by", sa.Uuid(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "\"status\" IN ('pending', 'verified', 'rejected')",
            name=op.f("ck_delivery_notes_status"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "order_id"],
            ["purchase_orders.center_id", "purchase_orders.id"],
            name=op.f("fk_delivery_notes_center_id_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_delivery_notes_center_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_delivery_notes_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_delivery_notes_supplier_id")
        ),
        sa.ForeignKeyConstraint(
            ["verified_by"], ["users.id"], name=op.f("fk_delivery_notes_verified_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_notes")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_delivery_notes_center_id_id")),
        sa.UniqueConstraint(
            "supplier_id",
            "note_number_key",
            name=op.f("uq_delivery_notes_supplier_id_note_number_key"),
        ),
    )
    op.create_index(
        op.f("ix_delivery_notes_center_id_order_id"), "delivery_notes", ["center_id", "order_id"]
    )
    op.create_index(
        op.f("ix_delivery_notes_center_id_status"), "delivery_notes", ["center_id", "status"]
    )
    op.create_table(
        "delivery_note_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("expected_quantity", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("received_quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("lot", sa.String(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("check", sa.Text(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.CheckConstraint(
            "\"check\" IN ('unchecked', 'ok', 'discrepancy')",
            name=op.f("ck_delivery_note_lines_check"),
        ),
        sa.CheckConstraint(
            "received_quantity >= 0", name=op.f("ck_delivery_note_lines_received_quantity")
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "note_id"],
            ["delivery_notes.center_id", "delivery_notes.id"],
            name=op.f("fk_delivery_note_lines_center_id_note_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_delivery_note_lines_center_id_product_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_note_lines")),
    )
    op.create_index(
        op.f("ix_delivery_note_lines_center_id_note_id"),
        "delivery_note_lines",
        ["center_id", "note_id"],
    )
    op.create_index(
        op.f("ix_delivery_note_lines_center_id_product_id"),
        "delivery_note_lines",
        ["center_id", "product_id"],
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id", "note_id"],
            ["delivery_notes.center_id", "delivery_notes.id"],
            name=op.f("fk_attachments_center_id_note_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_attachments_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_center_id_note_id"), "attachments", ["center_id", "note_id"]
    )

    create_center_policy("delivery_notes")
    create_center_policy("delivery_note_lines")
    create_center_policy("attachments")
