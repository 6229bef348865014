from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import lotwise.models  # noqa: F401 (registers the tables)
from lotwise.core.database import build_engine_url
from lotwise.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
