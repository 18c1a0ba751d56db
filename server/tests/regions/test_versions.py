import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from chimeway.regions import versions
from chimeway.regions.catalog import clear_region_cache, list_regions
from chimeway.regions.errors import RegionError
from chimeway.regions.importer import ALL_STAGES, import_region
from chimeway.regions.models import get_version_directory
from tests.regions.conftest import ORIGIN
from tests.support.region_data import list_stored_data
from tests.support.street_grid import build_trip, create_street_grid


def get_served_version_ids(name):
    clear_region_cache()
    return [region.version_id for region in list_regions() if region.name == name]


@pytest.fixture
def no_retention(monkeypatch):
    monkeypatch.setattr(versions, "RETENTION_S", 0)


@pytest.fixture
def long_retention(monkeypatch):
    monkeypatch.setattr(versions, "RETENTION_S", 3600)


def test_regions_endpoint_describes_an_imported_region(client, grid, grid_path):
    import_region("town", [grid_path], [])
    south_west, north_east = grid.to_coordinate((0, 0)), grid.to_coordinate((1000, 1000))

    region = client.get("/regions").json()["regions"][0]

    assert region["name"] == "town"
    assert region["bbox"] == pytest.approx(
        [south_west["lon"], south_west["lat"], north_east["lon"], north_east["lat"]]
    )


def test_replacement_is_invisible_until_every_stage_has_finished(grid_path):
    old_region = import_region("town", [grid_path], [])
    served_ids = []

    new_region = import_region(
        "town", [grid_path], [lambda _: served_ids.extend(get_served_version_ids("town"))]
    )

    assert served_ids == [old_region.version_id]
    assert get_served_version_ids("town") == [new_region.version_id]


def test_import_skips_a_version_id_whose_directory_exists(grid_path):
    next_id = import_region("town", [grid_path], []).version_id + 1
    get_version_directory(next_id).mkdir()

    region = import_region("town", [grid_path], [])

    assert region.version_id == next_id + 1


def test_search_answers_from_the_replacement(client, grid, grid_path, tmp_path):
    import_region("town", [grid_path])
    import_region("town", [create_street_grid("Forge Street", **ORIGIN).write(tmp_path / "new.osm.pbf")])

    assert client.get("/reverse", params=grid.to_coordinate((120, 0))).json()["name"] == "Forge Street"


def test_failed_stage_leaves_the_old_version_and_none_of_its_own_data(grid_path):
    old_region = import_region("town", [grid_path], [])
    failed_ids = []

    def raise_error(build):
        failed_ids.append(build.version_id)
        raise OSError("No space left on device")

    with pytest.raises(OSError, match="No space"):
        import_region("town", [grid_path], [*ALL_STAGES, raise_error])

    assert get_served_version_ids("town") == [old_region.version_id]
    assert list_stored_data(failed_ids[0]) == []


def test_replaced_version_stays_readable_for_the_retention_period(grid_path, long_retention):
    old_region = import_region("town", [grid_path])
    stored_data = list_stored_data(old_region.version_id)
    import_region("town", [grid_path], [])

    versions.delete_unused_versions()

    assert len(stored_data) > 1
    assert list_stored_data(old_region.version_id) == stored_data


def test_replaced_version_is_deleted_after_the_retention_period(grid_path, no_retention):
    old_region = import_region("town", [grid_path])
    import_region("town", [grid_path], [])

    versions.delete_unused_versions()

    assert list_stored_data(old_region.version_id) == []


def test_deletion_spares_an_import_in_progress(grid_path, no_retention):
    region = import_region("town", [grid_path], [lambda _: versions.delete_unused_versions()])
    assert list_stored_data(region.version_id) == [str(region.version_id)]


def test_removed_region_is_outside_coverage(client, grid, grid_path):
    import_region("town", [grid_path])
    versions.remove_region("town")

    assert client.post("/route", json=build_trip(grid)).json()["code"] == "outside_coverage"


def test_removing_an_unknown_region_is_an_error():
    with pytest.raises(RegionError, match="no region named 'nowhere'"):
        versions.remove_region("nowhere")


@pytest.mark.parametrize("name", ["", "../osm/town.osm.pbf", "a" * 61])
def test_invalid_name_is_refused(grid_path, name):
    with pytest.raises(RegionError, match="must be 1 to 60"):
        import_region(name, [grid_path], [])


def import_concurrently(names, extract_path):
    barrier = threading.Barrier(len(names), timeout=120)
    stages = [lambda _: barrier.wait(), *ALL_STAGES, lambda _: barrier.wait()]
    with ThreadPoolExecutor() as executor:
        return list(executor.map(lambda name: import_region(name, [extract_path], stages), names))


def test_concurrent_imports_of_two_regions_are_both_served(grid_path):
    north, south = import_concurrently(["north", "south"], grid_path)
    assert get_served_version_ids("north") == [north.version_id]
    assert get_served_version_ids("south") == [south.version_id]


def test_concurrent_imports_of_one_region_leave_one_version(grid_path, no_retention):
    regions = import_concurrently(["town", "town"], grid_path)
    versions.delete_unused_versions()

    stored_ids = [region.version_id for region in regions if list_stored_data(region.version_id)]
    assert stored_ids == get_served_version_ids("town")
