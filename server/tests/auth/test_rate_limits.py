import uuid

import pytest
from fastapi.testclient import TestClient

from chimeway.redis_client import get_prefixed_key, get_redis
from tests.support.accounts import generate_email
from tests.support.sockets import find_free_port

pytestmark = pytest.mark.usefixtures("inbox")


@pytest.fixture
def create_client(client):
    """Return a function that creates a client at a host of a /64 that no other test uses."""
    network = f"2001:db8:{uuid.uuid4().hex[:4]}:{uuid.uuid4().hex[:4]}"
    return lambda host_number=1: TestClient(client.app, client=(f"{network}::{host_number}", 1))


def request_codes(client, emails):
    return [client.post("/auth/request", json={"email": email}).status_code for email in emails]


@pytest.mark.parametrize("period", ["hour", "day"])
def test_code_requests_are_limited_per_address(period, client, email, override_settings):
    override_settings(**{f"max_code_requests_per_email_per_{period}": 2})

    assert request_codes(client, [email, email.upper(), email, generate_email()]) == [202, 202, 429, 202]


def test_code_requests_are_limited_per_ipv6_network(create_client, override_settings):
    override_settings(max_code_requests_per_client_per_hour=2)

    statuses = [request_codes(create_client(number), [generate_email()]) for number in (1, 2, 3)]

    assert statuses == [[202], [202], [429]]


def test_code_checks_are_limited_per_client(create_client, email, override_settings):
    override_settings(max_code_checks_per_client_per_hour=1)
    create_client().post("/auth/verify", json={"email": generate_email(), "code": "000000"})

    response = create_client().post("/auth/verify", json={"email": email, "code": "000000"})

    assert response.json()["code"] == "rate_limit_exceeded"
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_limit_holds_without_redis(client, email, override_settings):
    override_settings(
        redis_url=f"redis://127.0.0.1:{find_free_port()}", max_code_requests_per_email_per_hour=2
    )

    assert request_codes(client, [email] * 3) == [202, 202, 429]


def test_redis_keys_do_not_hold_the_address(client, email):
    request_codes(client, [email])

    keys = list(get_redis().scan_iter(get_prefixed_key("limits*")))
    assert keys
    assert not any(email.encode() in key for key in keys)
