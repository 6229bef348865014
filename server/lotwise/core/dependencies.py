"""Dependencies that hand out what `create_app` built."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from lotwise.core.database import Database
from lotwise.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
