import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from chimeway.database import fetch_rows
from tests.support.sockets import find_free_port


def count_reports():
    return fetch_rows("SELECT count(*) FROM hazard_report")[0][0]


def test_repeated_id_returns_the_first_report(submit_report):
    first = submit_report(note="Deep")

    repeated = submit_report(id=first.json()["id"], note="Changed")

    assert (first.status_code, repeated.status_code) == (201, 200)
    assert repeated.json() == first.json()


def test_concurrent_repeats_store_one_report(submit_report):
    report_id = str(uuid.uuid4())

    with ThreadPoolExecutor(8) as pool:
        statuses = list(pool.map(lambda _: submit_report(id=report_id).status_code, range(8)))

    assert sorted(statuses) == [200] * 7 + [201]


def test_another_account_cannot_take_over_a_report(client, sign_in, submit_report):
    other_headers = sign_in()

    submit_report(other_headers, id=submit_report().json()["id"])

    assert client.get("/account/hazards", headers=other_headers).json()["hazards"] == []


def test_limit_of_30_a_day_holds_under_concurrency(submit_report):
    with ThreadPoolExecutor(12) as pool:
        statuses = list(pool.map(lambda _: submit_report().status_code, range(45)))

    assert sorted(statuses) == [201] * 30 + [429] * 15
    assert count_reports() == 30


def test_blank_note_is_stored_as_null(submit_report):
    assert submit_report(note="  ").json()["note"] is None


def test_note_of_140_characters_is_stored_verbatim(submit_report):
    assert submit_report(note="🕳" * 140).json()["note"] == "🕳" * 140


@pytest.mark.parametrize(
    "fields",
    [{"note": "x" * 141}, {"note": "a\0"}, {"category": "ice"}, {"lon": 181}, {"lat": True}, {"id": "1"}],
)
def test_invalid_report_is_refused(fields, submit_report):
    assert submit_report(**fields).json()["code"] == "invalid_request"
    assert count_reports() == 0


def test_report_is_stored_without_redis(submit_report, override_settings):
    override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert submit_report().status_code == 201
    assert count_reports() == 1


class TestAtDailyLimit:
    @pytest.fixture(autouse=True)
    def stored_id(self, submit_report, override_settings):
        override_settings(max_reports_per_day=1)
        return submit_report().json()["id"]

    def test_refusal_says_when_to_retry(self, submit_report):
        response = submit_report()

        assert (response.status_code, response.json()["code"]) == (429, "daily_limit_exceeded")
        assert 0 < int(response.headers["Retry-After"]) <= 24 * 3600

    def test_repeated_id_still_succeeds(self, stored_id, submit_report):
        assert submit_report(id=stored_id).status_code == 200

    def test_another_account_is_unaffected(self, sign_in, submit_report):
        assert submit_report(sign_in()).status_code == 201

    def test_limit_resets_on_the_next_day(self, age_reports, submit_report):
        age_reports("1 day")

        assert submit_report().status_code == 201
