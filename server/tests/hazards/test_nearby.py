import random
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
import shapely

from chimeway.hazards import nearby
from chimeway.hazards.cells import compute_cell_keys, list_cells_along
from chimeway.hazards.nearby import Report, get_report_cache, load_hazards
from chimeway.hazards.schemas import HazardCategory
from chimeway.hazards.tasks import delete_expired_reports
from chimeway.sphere import METRES_PER_DEGREE

LON = 5.1
MERIDIAN = [(LON, 52.0), (LON, 52.3)]
MARGIN_M = 26.0


@pytest.fixture
def submit_report(submit_report):
    return lambda *headers, **fields: submit_report(*headers, **{"lat": 52.1, "lon": LON, **fields})


def find_reports(line=MERIDIAN):
    get_report_cache().refresh_blocks()
    return get_report_cache().find_reports_along(np.array(line, np.float64), MARGIN_M)


def find_hazards():
    return load_hazards([Report(*fields) for fields in find_reports().tolist()])


def test_new_report_appears_in_a_cached_block(submit_report):
    submit_report(lat=52.01)
    find_reports()

    submit_report(lat=52.02)

    assert sorted(find_reports()["lat"]) == [52.01, 52.02]


def test_expired_report_is_absent(submit_report, age_reports):
    submit_report()
    age_reports("90 days")

    assert len(find_reports()) == 0


def test_pruned_report_leaves_the_cache(submit_report, age_reports):
    submit_report(lat=52.01)
    find_reports()
    age_reports("91 days")
    submit_report(lat=52.02)

    delete_expired_reports()

    assert list(find_reports()["lat"]) == [52.02]


def test_cache_is_empty_after_the_last_report_is_pruned(submit_report, age_reports):
    submit_report()
    find_reports()
    age_reports("91 days")

    delete_expired_reports()

    assert len(find_reports()) == 0


def test_reporter_keys_group_reports_by_account(sign_in, submit_report):
    for lat in (52.01, 52.02):
        submit_report(lat=lat)
    submit_report(sign_in(), lat=52.03)

    reports = find_reports()

    keys = dict(zip(reports["lat"], reports["reporter_key"], strict=True))
    assert keys[52.01] == keys[52.02] != keys[52.03]


@pytest.mark.parametrize("note", [None, "Deep hole"])
@pytest.mark.parametrize("category", HazardCategory)
def test_loaded_hazard_equals_the_stored_one(submit_report, category, note):
    expected = submit_report(category=category, note=note).json()

    (hazard,) = find_hazards()

    assert hazard.model_dump(mode="json", by_alias=True) == expected


def test_loaded_hazard_has_no_note_after_account_deletion(client, headers, submit_report):
    submit_report(note="Outside my house")
    assert find_hazards()[0].note == "Outside my house"

    client.delete("/account", headers=headers)

    assert find_hazards()[0].note is None


def test_line_crosses_the_antimeridian(submit_report):
    for lon in (179.95, 180, -180, -179.95, 0):
        submit_report(lat=-16.8, lon=lon)

    reports = find_reports([(179.9, -16.8), (-179.9, -16.8)])

    assert sorted(reports["lon"]) == [-180, -179.95, 179.95, 180]


def test_cells_along_a_line_hold_every_point_within_the_margin():
    generator = np.random.default_rng(1)
    for _ in range(50):
        coordinates = generator.uniform(-0.01, 0.01, (3, 2))
        points = generator.uniform(-0.011, 0.011, (2000, 2))
        distances_m = shapely.LineString(coordinates).distance(shapely.points(points)) * METRES_PER_DEGREE
        lons, lats = points[distances_m <= MARGIN_M].T.copy()

        assert set(compute_cell_keys(lons, lats)) <= set(list_cells_along(coordinates, MARGIN_M))


def test_lookups_match_a_linear_scan_while_blocks_are_evicted(submit_report, monkeypatch):
    monkeypatch.setattr(nearby, "MAX_CACHED_BLOCK_COUNT", 20)
    generator = random.Random(1)
    # Every second value lies on a block's edge.
    values = [index / 20 for index in range(-6, 7)]
    points = []
    for _ in range(30):
        points.append((generator.choice(values), generator.choice(values)))
        submit_report(lon=points[-1][0], lat=points[-1][1])
        _, line_lat = generator.choice(points)

        reports = find_reports([(values[0], line_lat), (values[-1], line_lat)])

        expected = [(lon, lat) for lon, lat in points if lat == line_lat]
        assert sorted(reports[["lon", "lat"]].tolist()) == sorted(expected)


def test_no_report_is_missed_or_doubled_under_concurrency(sign_in, submit_report):
    def submit_and_look_up(headers):
        for _ in range(10):
            submit_report(headers)
            find_reports()

    with ThreadPoolExecutor(6) as pool:
        list(pool.map(submit_and_look_up, [sign_in() for _ in range(6)]))

    numbers = find_reports()["sequence_number"]
    assert len(numbers) == len(set(numbers)) == 60
