"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from pydantic import SecretStr

from lotwise.core.settings import Settings
from lotwise.main import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

# Building the document opens no connection.
UNUSED_SETTINGS = Settings(
    database_url="postgresql://", redis_url="redis://", secret_key=SecretStr("0" * 32)
)

if __name__ == "__main__":
    document = create_app(UNUSED_SETTINGS).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
