"""Assertions on error responses."""

JSON_HEADERS = {"Content-Type": "application/json"}


def get_error(response):
    """Return the status and the error code, and check that the body is `{code, message}`."""
    assert response.headers["Content-Type"] == "application/json"
    assert set(response.json()) == {"code", "message"}
    return response.status_code, response.json()["code"]
