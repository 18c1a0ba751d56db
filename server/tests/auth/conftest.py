import pytest

from tests.support.accounts import generate_email


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def request_code(client, inbox):
    def request(email):
        assert client.post("/auth/request", json={"email": email}).status_code == 202
        return inbox.find_latest_code()

    return request


@pytest.fixture
def verify_code(client):
    return lambda email, code: client.post("/auth/verify", json={"email": email, "code": code})
