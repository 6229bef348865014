"""Create transfers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from lotwise.core.policies import AUTHORIZED_CENTER_ID, create_policy

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("destination_center_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_product_ids", JSONB(), nullable=True),
        sa.CheckConstraint(
            "\"status\" IN ('in_transit', 'received', 'cancelled')",
            name=op.f("ck_transfers_status"),
        ),
        sa.CheckConstraint("center_id <> destination_center_id", name=op.f("ck_transfers_centers")),
        sa.ForeignKeyConstraint(["center_id"], ["centers.id"], name=op.f("fk_transfers_center_id")),
        sa.ForeignKeyConstraint(["closed_by"], ["users.id"], name=op.f("fk_transfers_closed_by")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_transfers_created_by")),
        sa.ForeignKeyConstraint(
            ["destination_center_id"],
            ["centers.id"],
            name=op.f("fk_transfers_destination_center_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_transfers_center_id_id")),
    )
    op.create_index(
        op.f("ix_transfers_destination_center_id"), "transfers", ["destination_center_id"]
    )
    op.create_table(
        "transfer_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("destination_center_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.String(), nullable=False),
        sa.Column("sku", sa.String(), nullable=False),
        sa.Column("barcodes", JSONB(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("lot", sa.String(), nullable=False),
        sa.Column("lot_key", sa.String(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("recall_group_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_transfer_lines_quantity")),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_transfer_lines_center_id_product_id"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id", "transfer_id"],
            ["transfers.center_id", "transfers.id"],
            name=op.f("fk_transfer_lines_center_id_transfer_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfer_lines")),
    )
    op.create_index(
        op.f("ix_transfer_lines_center_id_product_id"),
        "transfer_lines",
        ["center_id", "product_id"],
    )
    op.create_index(op.f("ix_transfer_lines_transfer_id"), "transfer_lines", ["transfer_id"])

    create_policy(
        "transfers",
        f"{AUTHORIZED_CENTER_ID} IN (center_id, destination_center_id)",
        "SELECT, INSERT, UPDATE",
    )
    create_policy(
        "transfer_lines",
        f"{AUTHORIZED_CENTER_ID} IN (center_id, destination_center_id)",
        "SELECT, INSERT, UPDATE",
    )
