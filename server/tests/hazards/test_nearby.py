import random
from concurrent.futures import ThreadPoolExecutor

from chimeway.hazards import nearby
from chimeway.hazards.nearby import find_nearby_hazards
from chimeway.hazards.tasks import delete_expired_reports

BOX = (5.0, 52.0, 5.3, 52.3)


def test_new_report_appears_in_a_cached_cell(submit_report):
    submit_report(lat=52.01)
    find_nearby_hazards(*BOX)

    submit_report(lat=52.02)

    assert sorted(find_nearby_hazards(*BOX).lats) == [52.01, 52.02]


def test_expired_report_is_absent(submit_report, age_reports):
    submit_report()
    age_reports("90 days")

    assert len(find_nearby_hazards(*BOX)) == 0


def test_pruned_report_leaves_the_cache(submit_report, age_reports):
    submit_report(lat=52.01)
    find_nearby_hazards(*BOX)
    age_reports("91 days")
    submit_report(lat=52.02)

    delete_expired_reports()

    assert list(find_nearby_hazards(*BOX).lats) == [52.02]


def test_reporter_keys_group_reports_by_account(sign_in, submit_report):
    for lat in (52.01, 52.02):
        submit_report(lat=lat)
    submit_report(sign_in(), lat=52.03)

    hazards = find_nearby_hazards(*BOX)

    keys = dict(zip(hazards.lats, hazards.reporter_keys, strict=True))
    assert keys[52.01] == keys[52.02] != keys[52.03]


def test_loaded_hazard_has_no_note_after_account_deletion(client, headers, submit_report):
    submit_report(note="Outside my house")
    assert find_nearby_hazards(*BOX).load_hazards([0])[0].note == "Outside my house"

    client.delete("/account", headers=headers)

    assert find_nearby_hazards(*BOX).load_hazards([0])[0].note is None


def test_box_crosses_the_antimeridian(submit_report):
    for lon in (179.95, -179.95, 0):
        submit_report(lat=-16.8, lon=lon)

    assert sorted(find_nearby_hazards(179.9, -17, -179.9, -16).lons) == [-179.95, 179.95]


def test_lookups_match_a_linear_scan_while_cells_are_evicted(submit_report, monkeypatch):
    monkeypatch.setattr(nearby, "MAX_CACHED_CELL_COUNT", 20)
    generator = random.Random(1)
    # Every second value lies on a cell's edge.
    values = [index / 20 for index in range(-6, 7)]
    points = []
    for _ in range(30):
        points.append((generator.choice(values), generator.choice(values)))
        submit_report(lat=points[-1][0], lon=points[-1][1])
        (west, east), (south, north) = (sorted(generator.choices(values, k=2)) for _ in range(2))

        hazards = find_nearby_hazards(west, south, east, north)

        expected = [(lat, lon) for lat, lon in points if south <= lat <= north and west <= lon <= east]
        assert sorted(zip(hazards.lats, hazards.lons, strict=True)) == sorted(expected)


def test_no_report_is_missed_or_doubled_under_concurrency(sign_in, submit_report):
    def submit_and_look_up(headers):
        for _ in range(10):
            submit_report(headers)
            find_nearby_hazards(*BOX)

    with ThreadPoolExecutor(6) as pool:
        list(pool.map(submit_and_look_up, [sign_in() for _ in range(6)]))

    numbers = find_nearby_hazards(*BOX).sequence_numbers
    assert len(numbers) == len(set(numbers)) == 60
