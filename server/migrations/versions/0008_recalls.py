"""Create recalls."""

import sqlalchemy as sa
from alembic import op

from lotwise.core.policies import create_center_policy

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "recalls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("lot", sa.String(), nullable=False),
        sa.Column("lot_key", sa.String(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lifted_by", sa.Uuid(), nullable=True),
        sa.Column("lifted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"],
            ["products.center_id", "products.id"],
            name=op.f("fk_recalls_center_id_product_id"),
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_recalls_created_by")),
        sa.ForeignKeyConstraint(["lifted_by"], ["users.id"], name=op.f("fk_recalls_lifted_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recalls")),
        sa.UniqueConstraint("center_id", "id", name=op.f("uq_recalls_center_id_id")),
    )
    op.create_index(op.f("ix_recalls_group_id"), "recalls", ["group_id"])
    op.create_index(
        op.f("ix_recalls_center_id_product_id_lot_key"),
        "recalls",
        ["center_id", "product_id", "lot_key"],
        unique=True,
        postgresql_where=sa.text("lifted_at IS NULL"),
    )

    create_center_policy("recalls", "SELECT, INSERT, UPDATE")
