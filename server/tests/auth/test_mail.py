import socket

import pytest
from fastapi.testclient import TestClient

from chimeway.auth.mail import get_smtp_security
from chimeway.settings import Settings
from dev.mail_catcher import create_inbox_app
from tests.support.accounts import generate_email
from tests.support.sockets import find_free_port


def assert_delivery_fails(client, email):
    response = client.post("/auth/request", json={"email": email})
    assert (response.status_code, response.json()["code"]) == (503, "email_delivery_failed")


def test_refused_smtp_connection_is_reported(client, email, override_settings):
    override_settings(smtp_host="127.0.0.1", smtp_port=find_free_port())

    assert_delivery_fails(client, email)


def test_stalled_smtp_server_times_out(client, email, override_settings):
    with socket.create_server(("127.0.0.1", 0)) as server:
        override_settings(smtp_host="127.0.0.1", smtp_port=server.getsockname()[1], smtp_timeout_s=0.1)

        assert_delivery_fails(client, email)


def test_required_starttls_never_falls_back_to_plain_text(client, email, inbox, override_settings):
    override_settings(smtp_security="starttls")

    assert_delivery_fails(client, email)
    assert not inbox.messages


def test_failed_delivery_keeps_the_previous_code_valid(
    client, email, request_code, verify_code, override_settings
):
    code = request_code(email)
    override_settings(smtp_port=find_free_port())
    assert_delivery_fails(client, email)

    assert verify_code(email, code).status_code == 200


@pytest.mark.parametrize(
    ("host", "port", "expected"),
    [("localhost", 1025, "none"), ("smtp.example.com", 587, "starttls"), ("smtp.example.com", 465, "tls")],
)
def test_remote_smtp_server_is_encrypted_by_default(host, port, expected):
    assert get_smtp_security(Settings(smtp_host=host, smtp_port=port)) == expected


def test_mail_catcher_serves_the_latest_code_of_an_address(email, inbox, request_code):
    expected_code = request_code(email)
    request_code(generate_email())

    response = TestClient(create_inbox_app(inbox)).get("/latest-code", params={"email": email})

    assert response.json() == {"code": expected_code}


def test_mail_catcher_is_readable_from_the_browser_preview(email, inbox, request_code):
    request_code(email)
    origin = "http://localhost:8081"

    response = TestClient(create_inbox_app(inbox)).get("/latest-code", headers={"Origin": origin})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, origin)
