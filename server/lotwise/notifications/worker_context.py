"""What the worker's entry point hands to the Celery tasks of every feature."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import cast

from celery import Celery, current_app
from sqlmodel import Session

from lotwise.core.database import Database
from lotwise.core.settings import Settings
from lotwise.notifications.expo import ExpoPushClient


@dataclass(frozen=True)
class WorkerContext:
    settings: Settings
    database: Database
    push_client: ExpoPushClient


class WorkerApp(Celery):
    context: WorkerContext


def get_worker_context() -> WorkerContext:
    return cast(WorkerApp, current_app).context


@contextmanager
def open_job_session() -> Iterator[Session]:
    """Run one transaction on the owner engine, which sees the rows of every center."""
    with get_worker_context().database.create_owner_session() as session, session.begin():
        yield session
