import uuid
from concurrent.futures import ThreadPoolExecutor
from itertools import permutations

import pytest

from chimeway.places import sync
from tests.support.accounts import build_place

LATER_TIME = "2026-05-02T08:00:00Z"


class PlacesClient:
    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def put_place(self, place_id=None, **fields):
        path = f"/places/{place_id or uuid.uuid4()}"
        return self.client.put(path, json=build_place(**fields), headers=self.headers)

    def delete_place(self, place_id):
        return self.client.delete(f"/places/{place_id}", headers=self.headers)

    def get_state(self):
        return self.client.get("/places", headers=self.headers).json()

    def get_names(self):
        return [place["name"] for place in self.get_state()["places"]]


@pytest.fixture
def account(client, sign_in):
    return PlacesClient(client, sign_in())


@pytest.fixture
def other_account(client, sign_in):
    return PlacesClient(client, sign_in())


@pytest.fixture
def place_id():
    return str(uuid.uuid4())


def test_repeated_put_stores_one_place(account, place_id):
    responses = [account.put_place(place_id).json() for _ in range(2)]

    assert responses == [build_place(id=place_id)] * 2
    assert account.get_state() == {"places": [build_place(id=place_id)], "deletedPlaceIds": []}


def test_places_are_listed_by_sort_order(account):
    account.put_place(name="Work", sortOrder=1)
    account.put_place(name="Home", sortOrder=0)

    assert account.get_names() == ["Home", "Work"]


@pytest.mark.parametrize("days", list(permutations([1, 2, 3])))
def test_latest_edit_wins_in_any_order_of_arrival(days, account, place_id):
    for day in days:
        account.put_place(place_id, name=f"Edit {day}", updatedAt=f"2026-05-0{day}T08:00:00Z")

    assert account.get_names() == ["Edit 3"]


def test_stale_put_returns_the_stored_version(account, place_id):
    account.put_place(place_id, name="Current", updatedAt=LATER_TIME)

    assert account.put_place(place_id, name="Stale").json()["name"] == "Current"


def test_times_are_returned_in_utc(account):
    response = account.put_place(updatedAt="2026-05-01T10:00:00.123+02:00")

    assert response.json()["updatedAt"] == "2026-05-01T08:00:00.123000Z"


def test_deletion_is_idempotent_and_listed_for_other_phones(account, place_id):
    account.put_place(place_id)

    assert [account.delete_place(place_id).status_code for _ in range(2)] == [204, 204]
    assert account.get_state() == {"places": [], "deletedPlaceIds": [place_id]}


def test_later_edit_does_not_undo_a_deletion(account, place_id):
    account.put_place(place_id)
    account.delete_place(place_id)

    response = account.put_place(place_id, updatedAt="2999-01-01T00:00:00Z")

    assert (response.status_code, response.json()["code"]) == (410, "place_deleted")
    assert account.get_names() == []


def test_deletion_that_overtakes_the_creation_wins(account, place_id):
    account.delete_place(place_id)

    assert account.put_place(place_id).status_code == 410


def test_oldest_tombstones_are_dropped_past_the_limit(account, monkeypatch):
    monkeypatch.setattr(sync, "MAX_TOMBSTONE_COUNT", 2)
    ids = [str(uuid.uuid4()) for _ in range(3)]
    for place_id in ids:
        account.delete_place(place_id)

    assert set(account.get_state()["deletedPlaceIds"]) == set(ids[1:])


@pytest.mark.parametrize("name", ["Café", "  CAFÉ ", "Cafe\u0301"])
def test_name_is_unique_ignoring_case_spaces_and_composition(name, account):
    account.put_place(name="Café")

    response = account.put_place(name=name)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_name")


def test_name_of_a_deleted_place_can_be_used_again(account, place_id):
    account.put_place(place_id)
    account.delete_place(place_id)

    assert account.put_place().status_code == 200


def test_limit_of_100_places_holds_under_concurrency(account):
    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(lambda index: account.put_place(name=f"Place {index}"), range(108)))

    assert [response.json()["code"] for response in responses if response.is_error] == [
        "place_limit_exceeded"
    ] * 8
    assert len(account.get_names()) == 100


def test_place_can_be_edited_at_the_limit(account, place_id, monkeypatch):
    monkeypatch.setattr(sync, "MAX_PLACE_COUNT", 1)
    account.put_place(place_id)

    assert account.put_place(place_id, name="HOME", updatedAt=LATER_TIME).json()["name"] == "HOME"


def test_account_cannot_read_places_of_another(account, other_account):
    account.put_place()

    assert other_account.get_names() == []


def test_account_cannot_change_or_delete_a_place_of_another(account, other_account, place_id):
    account.put_place(place_id)

    other_account.put_place(place_id, name="Changed", updatedAt=LATER_TIME)
    other_account.delete_place(place_id)

    assert account.get_state() == {"places": [build_place(id=place_id)], "deletedPlaceIds": []}


@pytest.mark.parametrize("name", ["'); DROP TABLE place; --", "100% %(name)s", "🚲" * 60, "תל אביב"])
def test_name_is_stored_verbatim(name, account):
    account.put_place(name=name)

    assert account.get_names() == [name]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 61),
        ("name", "a\0b"),
        ("address", "a\0b"),
        ("lat", 90.1),
        ("sortOrder", 2**31),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("updatedAt", "2026-05-01T08:00:00"),
    ],
)
def test_invalid_field_is_named_in_the_refusal(field, value, account):
    response = account.put_place(**{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}:")
