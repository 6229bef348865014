from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from benchmarks.dataset import PRODUCT_COUNTS, load_dataset
from benchmarks.scenario import Scenario
from dev.databases import create_database, drop_database, replace_database_name
from dev.recording_publisher import RecordingPublisher
from lotwise.main import create_app
from tests.support.tenant import Tenant


@pytest.fixture(scope="module")
def scenario(settings):
    """The benchmark's small dataset, which needs a database of its own."""
    database_url = replace_database_name(settings.database_url, f"lotwise_test_{uuid4().hex}")
    create_database(database_url)
    app = create_app(
        settings.model_copy(update={"database_url": database_url}), RecordingPublisher()
    )
    try:
        with TestClient(app) as http_client:
            tenant = Tenant(http_client, app.state.database, settings)
            yield Scenario(tenant, load_dataset(tenant, PRODUCT_COUNTS["small"]))
    finally:
        drop_database(database_url)
