"""Lets a browser test give its center the history that a forecast needs."""

from datetime import timedelta

from sqlalchemy import update
from sqlmodel import col

from lotwise.auth.dependencies import ManagerContext
from lotwise.core.dependencies import AppDatabase
from lotwise.models.stock import Movement


def backdate_movements(days: int, context: ManagerContext, database: AppDatabase) -> None:
    """Move the center's movements `days` into the past, which only the owner engine can."""
    statement = (
        update(Movement)
        .where(col(Movement.center_id) == context.center.id)
        .values(created_at=col(Movement.created_at) - timedelta(days=days))
    )
    with database.owner_engine.begin() as connection:
        connection.execute(statement)
