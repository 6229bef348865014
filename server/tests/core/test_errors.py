from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.databases import replace_database_name
from dev.recording_publisher import RecordingPublisher
from lotwise.core.body_limit import MAX_JSON_BYTES
from lotwise.main import create_app
from tests.support.api import create_product, get_total_quantity, read_error


def test_validation_error_names_the_parameter_and_value(staff):
    assert staff.get("/movements", limit=900).json() == {
        "code": "invalid_input",
        "detail": "limit must be at most 500, got 900",
        "params": {"field": "limit"},
    }


def test_unknown_field_is_refused_by_name(staff):
    response = staff.patch("/profile", {"langauge": "es"})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "langauge"})


def test_nul_character_is_refused(staff):
    assert read_error(staff.patch("/profile", {"display_name": "a\x00"})) == (422, "invalid_input")


def test_malformed_json_is_refused(staff):
    response = staff.patch("/profile", content="{", headers={"Content-Type": "application/json"})

    assert response.json()["detail"] == "body must be valid JSON"


def test_malformed_cursor_is_refused(staff):
    assert staff.get("/movements", cursor="nonsense").json()["params"] == {"field": "cursor"}


def test_oversized_body_is_refused(staff):
    response = staff.patch("/profile", {"display_name": "x" * MAX_JSON_BYTES})

    assert read_error(response) == (413, "body_too_large")


def test_unknown_route_has_the_error_shape(staff):
    assert staff.get("/nothing").json() == {
        "code": "not_found",
        "detail": "Not Found",
        "params": {},
    }


def test_health_succeeds_when_the_database_answers(http_client):
    assert http_client.get("/health").json() == {"status": "ok"}


def test_unavailable_database_answers_503(settings):
    database_url = replace_database_name(settings.database_url, "lotwise_missing_database")
    app = create_app(
        settings.model_copy(update={"database_url": database_url}), RecordingPublisher()
    )

    assert read_error(TestClient(app).get("/health")) == (503, "service_unavailable")


def test_failed_commit_is_not_reported_as_success(database, staff):
    product = create_product(staff)

    def fail_commit(connection):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(database.request_engine, "commit", fail_commit)
    response = staff.post("/movements/entry", {"product_id": product["id"], "quantity": 1})
    event.remove(database.request_engine, "commit", fail_commit)

    assert response.status_code == 503
    assert get_total_quantity(staff, product) == "0"
