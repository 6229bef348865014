import os
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_database, drop_database, replace_database_name
from dev.recording_publisher import RecordingPublisher
from lotwise.core.clock import get_request_time
from lotwise.core.settings import Settings
from lotwise.main import create_app
from tests.support.api import create_product
from tests.support.centers import create_center_pair
from tests.support.deployment import Deployment
from tests.support.orders import create_supplier
from tests.support.tenant import Tenant


class FakeClock:
    """The time of requests. It starts on 11 January 2027 and ticks a millisecond per request."""

    def __init__(self):
        self.now = datetime(2027, 1, 11, 9, tzinfo=UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)

    async def get_time(self):
        self.advance(milliseconds=1)
        return self.now


@pytest.fixture(scope="session")
def settings():
    cluster_url = os.environ.get("DATABASE_URL", "postgresql:///postgres")
    database_url = replace_database_name(cluster_url, f"lotwise_test_{uuid4().hex}")
    create_database(database_url)
    yield Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
        secret_key="test-secret-key-of-32-characters",
        smtp_url=None,
        email_from=None,
        expo_push_url="http://127.0.0.1/push-is-not-sent-in-tests",
        log_level="WARNING",
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, RecordingPublisher())


@pytest.fixture(scope="session")
def database(app):
    return app.state.database


@pytest.fixture(scope="session")
def http_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def publisher(database):
    recording_publisher = database.session_info["publisher"]
    recording_publisher.clear()
    return recording_publisher


@pytest.fixture
def clock(app):
    fake_clock = FakeClock()
    app.dependency_overrides[get_request_time] = fake_clock.get_time
    yield fake_clock
    del app.dependency_overrides[get_request_time]


@pytest.fixture
def tenant(http_client, database, settings, clock):
    return Tenant(http_client, database, settings)


@pytest.fixture
def staff(tenant):
    return tenant.create_user("staff")


@pytest.fixture
def manager(tenant):
    return tenant.create_user("manager")


@pytest.fixture
def admin(tenant):
    return tenant.create_user("admin")


@pytest.fixture
def other_center_manager(tenant):
    """A manager of only a second center of the same organization."""
    return tenant.create_user("manager", center_ids=[tenant.create_center("Northgate Medical")])


@pytest.fixture
def other_organization_admin(http_client, database, settings):
    return Tenant(http_client, database, settings).create_user("admin")


@pytest.fixture
def product(manager):
    return create_product(manager)


@pytest.fixture
def supplier(manager):
    return create_supplier(manager)


@pytest.fixture
def pair(tenant):
    return create_center_pair(tenant)


@pytest.fixture
def deployment(settings):
    with Deployment(settings) as started_deployment:
        yield started_deployment
