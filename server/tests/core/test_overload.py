"""A request that cannot proceed gets 503, and does not delay unrelated requests."""

from asyncio import Semaphore
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

from sqlmodel import select

from dev.databases import connect_to_cluster
from lotwise.auth.passwords import MAX_CONCURRENT_PASSWORD_CHECKS, password_context
from lotwise.models.product import Product
from tests.support.api import create_product, get_total_quantity, read_error
from tests.support.processes import wait_until

# More than the 40 threads that serve synchronous routes.
FLOOD_SIZE = 50


@contextmanager
def flood_logins(http_client, monkeypatch):
    """Send FLOOD_SIZE logins whose password checks block, and yield the checks that started."""
    started_checks = []
    release = Event()

    def verify_after_release(password, password_hash):
        started_checks.append(password)
        release.wait()
        return False

    monkeypatch.setattr(password_context, "verify", verify_after_release)
    with ThreadPoolExecutor(FLOOD_SIZE) as executor:
        for _ in range(FLOOD_SIZE):
            body = {"email": f"{uuid4()}@clinic.example", "password": "guess"}
            executor.submit(http_client.post, "/auth/login", json=body)
        try:
            wait_until(lambda: len(started_checks) >= MAX_CONCURRENT_PASSWORD_CHECKS)
            yield started_checks
        finally:
            release.set()


def test_flood_of_logins_leaves_threads_for_other_requests(http_client, staff, monkeypatch):
    with flood_logins(http_client, monkeypatch) as started_checks:
        assert staff.get("/products").status_code == 200
        assert len(started_checks) == MAX_CONCURRENT_PASSWORD_CHECKS


def test_request_that_gets_no_connection_in_time_answers_503(app, staff, monkeypatch):
    monkeypatch.setattr(app.state.request_limiter, "semaphore", Semaphore(0))
    monkeypatch.setattr(app.state.request_limiter, "timeout_seconds", 0.01)

    response = staff.get("/products")

    assert read_error(response) == (503, "service_unavailable")
    assert "Retry-After" in response.headers


def test_write_that_gets_no_lock_in_time_answers_503_and_changes_nothing(database, staff):
    product = create_product(staff)

    with database.create_owner_session() as session:
        session.exec(select(Product).where(Product.id == product["id"]).with_for_update())
        response = staff.post("/movements/entry", {"product_id": product["id"], "quantity": 1})

    assert read_error(response) == (503, "service_unavailable")
    assert get_total_quantity(staff, product) == "0"


def test_first_request_after_a_database_restart_succeeds(settings, database, staff):
    create_product(staff)
    with connect_to_cluster(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [database.owner_engine.url.database],
        )

    assert staff.get("/products").status_code == 200
