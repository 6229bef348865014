"""Drops the database that DATABASE_URL names."""

from dev.databases import drop_database
from lotwise.core.settings import DatabaseSettings, load_settings

if __name__ == "__main__":
    drop_database(load_settings(DatabaseSettings).database_url)
