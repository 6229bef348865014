"""Create alerts, devices and the outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from lotwise.core.policies import create_center_policy, create_policy

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_alert_tables()
    create_notification_tables()

    create_center_policy("alerts", "SELECT, INSERT, UPDATE")
    # A transfer notifies its other center, so a request may queue a message for any center that
    # the policy of `centers` shows it. It can read none back.
    create_policy("outbox_messages", "center_id IN (SELECT id FROM centers)", "INSERT")


def create_alert_tables() -> None:
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("\"kind\" IN ('below_min', 'expiring')", name="kind"),
        sa.ForeignKeyConstraint(
            ["center_id", "product_id"], ["products.center_id", "products.id"], ondelete="CASCADE"
        ),
    )
    op.create_index(
        "ix_alerts_center_id_product_id_kind",
        "alerts",
        ["center_id", "product_id", "kind"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "expiry_checks",
        sa.Column("center_id", sa.Uuid(), sa.ForeignKey("centers.id"), primary_key=True),
        sa.Column("check_date", sa.Date(), nullable=False),
    )


def create_notification_tables() -> None:
    op.create_table(
        "devices",
        sa.Column("token", sa.String(), primary_key=True),
        sa.Column("login_session_id", sa.Uuid(), nullable=False, unique=True),
        sa.ForeignKeyConstraint(["login_session_id"], ["login_sessions.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("center_id", sa.Uuid(), sa.ForeignKey("centers.id"), nullable=False),
        sa.Column("task_name", sa.String(), nullable=False),
        sa.Column("payload", JSONB(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("\"status\" IN ('pending', 'delivered', 'failed')", name="status"),
    )
    op.create_index(
        "ix_outbox_messages_next_attempt_at",
        "outbox_messages",
        ["next_attempt_at"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "push_tickets",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["outbox_message_id"], ["outbox_messages.id"], ondelete="CASCADE"),
    )
