import logging
import uuid

import pytest
from websockets.sync.client import connect

from chimeway.database import open_connection
from chimeway.log_format import RedactingFormatter
from tests.api.server import run_api_server
from tests.support.accounts import build_place, build_report, generate_email


@pytest.fixture
def failing_place_table():
    """Make an insert fail with a PostgreSQL message that quotes the whole row."""
    with open_connection() as connection:
        connection.execute("ALTER TABLE place ADD CONSTRAINT failing CHECK (false) NOT VALID")
    yield
    with open_connection() as connection:
        connection.execute("ALTER TABLE place DROP CONSTRAINT failing")


@pytest.mark.usefixtures("failing_place_table", "sign_in")
def test_server_log_holds_no_request_data(public_requests, inbox, capfd):
    email = generate_email()
    with run_api_server(access_log=True) as client:
        client.post("/auth/request", json={"email": email})
        code = inbox.find_latest_code()
        token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        for method, url, body in public_requests:
            client.request(method, url, json=body)
        client.get("/Secret")
        client.post("/hazards", json=build_report(lat=0.00123, note="Secret"))
        client.put(f"/places/{uuid.uuid4()}", json=build_place(name="Secret", lat=0.00123))
        with connect(
            f"ws://{client.base_url.netloc.decode()}/hazards/stream?Secret", proxy=None
        ) as websocket:
            websocket.send(b"Secret\xff", text=True)
        client.get("/health")

    log = "".join(capfd.readouterr())
    assert "GET /tiles/{z}/{x}/{y} 200" in log
    assert "PUT /places/{id} 500" in log
    assert "IntegrityError (SQLSTATE 23514)" in log
    assert [
        value for value in (email, f" {code}", token, "Secret", "0.00123", "32768/") if value in log
    ] == []


def test_library_record_loses_the_exception_message_in_its_arguments():
    error = ExceptionGroup("Secret", [ValueError("Secret")])
    record = logging.LogRecord(
        "celery", logging.ERROR, "", 0, "raised %r", (error,), (type(error), error, None)
    )

    output = RedactingFormatter().format(record)

    assert "ValueError" in output
    assert "Secret" not in output


@pytest.mark.parametrize(
    ("trusted_proxies", "forwarded_values", "expected_statuses"),
    [
        ("[]", ["192.0.2.1", "192.0.2.2"], [400, 429]),
        ('["127.0.0.1"]', ["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", "192.0.2.3"], [400, 429, 400]),
    ],
    ids=["no proxy", "trusted proxy"],
)
def test_client_address_comes_only_from_a_trusted_proxy(trusted_proxies, forwarded_values, expected_statuses):
    body = {"email": generate_email(), "code": "000000"}
    # Another secret gives other rate limit keys, so that earlier tests do not count.
    variables = {"token_secret": uuid.uuid4().hex, "max_code_checks_per_client_per_hour": 1}
    with run_api_server(trusted_proxies=trusted_proxies, **variables) as client:
        responses = [
            client.post("/auth/verify", json=body, headers={"X-Forwarded-For": value})
            for value in forwarded_values
        ]

    assert [response.status_code for response in responses] == expected_statuses
