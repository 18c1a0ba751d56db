import pytest

from chimeway.database import open_connection

WORLD = "-180,-90,180,90"


@pytest.fixture
def get_hazards(client):
    return lambda bbox=WORLD, **params: client.get("/hazards", params={"bbox": bbox, **params}).json()[
        "hazards"
    ]


def read_pages(client, path, headers=None, **params):
    pages = [client.get(path, params=params, headers=headers).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, params={**params, "cursor": cursor}, headers=headers).json())
    return [[hazard["id"] for hazard in page["hazards"]] for page in pages]


def test_public_report_has_no_field_about_the_reporter(submit_report, get_hazards):
    submit_report()

    assert set(get_hazards()[0]) == {"id", "lat", "lon", "category", "note", "createdAt"}


def test_box_includes_its_edge_and_nothing_beyond(submit_report, get_hazards):
    for lon in (5.1, 5.2, 5.2000001):
        submit_report(lon=lon)

    assert [hazard["lon"] for hazard in get_hazards("5.1,52,5.2,53")] == [5.2, 5.1]


def test_box_without_area_finds_its_point(submit_report, get_hazards):
    submit_report(lat=52.09, lon=5.12)

    assert len(get_hazards("5.12,52.09,5.12,52.09")) == 1


def test_box_crosses_the_antimeridian(submit_report, get_hazards):
    for lon in (179.9, -179.9, 180, 0):
        submit_report(lat=-16.8, lon=lon)

    assert {hazard["lon"] for hazard in get_hazards("179,-17,-179,-16")} == {179.9, -179.9, 180}


@pytest.mark.parametrize(("age", "expected_count"), [("89 days", 1), ("90 days", 0)])
def test_reports_expire_after_90_days(age, expected_count, submit_report, age_reports, get_hazards):
    submit_report()
    age_reports(age)

    assert len(get_hazards(since="2000-01-01T00:00:00Z")) == expected_count


def test_since_excludes_earlier_reports(submit_report, get_hazards):
    submit_report()
    hazard = submit_report().json()

    assert get_hazards(since=hazard["createdAt"]) == [hazard]


def test_pages_run_from_newest_to_oldest(client, submit_report):
    ids = [submit_report().json()["id"] for _ in range(4)]

    assert read_pages(client, "/hazards", bbox=WORLD, limit=2) == [[ids[3], ids[2]], [ids[1], ids[0]]]


def test_pages_merge_both_sides_of_the_antimeridian(client, submit_report):
    ids = [submit_report(lat=0, lon=lon).json()["id"] for lon in (179.9, -179.9, 179.9)]

    assert read_pages(client, "/hazards", bbox="179,-1,-179,1", limit=2) == [[ids[2], ids[1]], [ids[0]]]


def test_pages_hold_each_report_once_when_times_are_equal(client, submit_report):
    ids = [submit_report().json()["id"] for _ in range(5)]
    with open_connection() as connection:
        connection.execute("UPDATE hazard_report SET created_at = now()")

    pages = read_pages(client, "/hazards", bbox=WORLD, limit=2)

    assert sorted(report_id for page in pages for report_id in page) == sorted(ids)


def test_account_pages_hold_only_the_reports_of_the_caller(client, headers, sign_in, submit_report):
    ids = [submit_report().json()["id"] for _ in range(2)]
    submit_report(sign_in())

    assert read_pages(client, "/account/hazards", headers, limit=1) == [[ids[1]], [ids[0]]]


@pytest.mark.parametrize(
    "params",
    [
        {"bbox": ""},
        {"bbox": "5,52,6"},
        {"bbox": "5,52,6,53,7"},
        {"bbox": "5,53,6,52"},
        {"bbox": "nan,52,6,53"},
        {"bbox": "-1e300,-90,1e300,90"},
        {"bbox": "5,52,6,53\0"},
        {"limit": 501},
        {"cursor": "x"},
        {"since": "yesterday"},
    ],
)
def test_invalid_parameter_is_named_in_the_refusal(params, client):
    response = client.get("/hazards", params={"bbox": WORLD, **params})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"query.{next(iter(params))}")


@pytest.mark.parametrize("note", [None, 'A "deep" hole \\ 坑 🚲\n</script>'])
def test_listed_report_equals_the_submitted_one(note, submit_report, get_hazards):
    hazard = submit_report(note=note).json()

    assert get_hazards() == [hazard]
