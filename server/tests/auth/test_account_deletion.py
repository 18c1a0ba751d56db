import uuid

from chimeway.database import fetch_rows
from tests.support.accounts import build_place, build_report


def test_deletion_removes_places_and_tombstones(client, sign_in):
    headers = sign_in()
    ids = [uuid.uuid4(), uuid.uuid4()]
    assert client.put(f"/places/{ids[0]}", json=build_place(), headers=headers).status_code == 200
    client.delete(f"/places/{ids[1]}", headers=headers)

    assert client.delete("/account", headers=headers).status_code == 204

    for table_name in ("place", "place_tombstone"):
        assert not fetch_rows(f"SELECT id FROM {table_name} WHERE id = ANY(%(ids)s)", {"ids": ids})


def test_deletion_keeps_reports_without_account_and_note(client, sign_in):
    headers = sign_in()
    client.post("/hazards", json=build_report(note="Outside my house"), headers=headers)

    client.delete("/account", headers=headers)

    assert fetch_rows("SELECT category, account_id, note FROM hazard_report") == [("pothole", None, None)]


def test_deletion_leaves_reports_of_other_accounts_unchanged(client, sign_in):
    headers = sign_in()
    hazard = client.post("/hazards", json=build_report(note="Deep"), headers=headers).json()

    client.delete("/account", headers=sign_in())

    assert client.get("/account/hazards", headers=headers).json()["hazards"] == [hazard]


def test_old_token_stays_invalid_after_the_address_signs_in_again(client, email, sign_in):
    old_headers = sign_in(email)
    client.delete("/account", headers=old_headers)

    sign_in(email)

    assert client.get("/places", headers=old_headers).status_code == 401
