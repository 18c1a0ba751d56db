import pytest

from chimeway.database import open_connection
from tests.support.accounts import build_report


@pytest.fixture
def headers(sign_in):
    return sign_in()


@pytest.fixture
def submit_report(client, headers):
    return lambda headers=headers, **fields: client.post(
        "/hazards", json=build_report(**fields), headers=headers
    )


@pytest.fixture
def age_reports():
    def subtract_interval(interval):
        with open_connection() as connection:
            connection.execute("UPDATE hazard_report SET created_at = created_at - %s::interval", [interval])

    return subtract_interval
