from fastapi.testclient import TestClient

from dev.recording_publisher import RecordingPublisher
from lotwise.main import create_app
from tests.support.api import read_json
from tests.support.processes import wait_until
from tests.support.tenant import PASSWORD


def start_logging_api(deployment):
    """Return a user of a real API process. Called in a test, the process writes to its `capfd`."""
    deployment.environment["LOG_LEVEL"] = "debug"
    return deployment.create_tenant(deployment.start_api()).create_user("staff")


def read_log_until(capfd, last_response):
    """Return the log up to the line of `last_response`, which is written after the response."""
    chunks = []

    def has_last_line():
        chunks.extend(capfd.readouterr())
        return last_response.headers["X-Request-Id"] in "".join(chunks)

    wait_until(has_last_line, timeout_seconds=10)
    return "".join(chunks)


def test_each_response_has_its_own_request_id(http_client):
    responses = [http_client.get(path) for path in ["/health", "/products", "/nothing"]]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 3


def test_unexpected_error_is_logged_with_the_request_id_of_its_response(settings, caplog):
    app = create_app(settings, RecordingPublisher())
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    [record] = caplog.records
    assert record.getMessage().startswith("GET /failure 500")
    assert record.request_id == response.headers["X-Request-Id"]


def test_successful_request_is_not_logged_at_warning_level(http_client, caplog):
    http_client.get("/health")

    assert caplog.records == []


def test_log_has_one_line_per_request_with_its_id(capfd, deployment):
    staff = start_logging_api(deployment)
    response = staff.get("/products/by-barcode/A%0AB", secondary_code="C")

    log = read_log_until(capfd, response)

    [line] = [line for line in log.splitlines() if "by-barcode" in line]
    assert f"[{response.headers['X-Request-Id']}]" in line
    assert f"GET /products/by-barcode/A%0AB {response.status_code} " in line


def test_log_holds_no_password_or_token(capfd, deployment):
    staff = start_logging_api(deployment)
    credentials = {"email": staff.email, "password": PASSWORD}
    token = read_json(staff.post("/auth/login", credentials))["token"]
    staff.post("/auth/login", {**credentials, "password": "mistyped-secret"})
    staff.post("/auth/login", {"password": "incomplete-secret"})
    staff.post("/auth/password", {"current_password": PASSWORD, "new_password": "secret"})
    staff.post("/devices", {"token": "ExponentPushToken[secret]"})

    log = read_log_until(capfd, staff.get("/profile", token=token))

    assert "POST /auth/login 200" in log
    assert [text for text in [PASSWORD, token, staff.token, "secret"] if text in log] == []
