import pytest

from chimeway.geocoding.importer import build_search_rows
from chimeway.regions.importer import import_region
from chimeway.regions.versions import remove_region
from tests.geocoding.town import TOWN


@pytest.fixture(scope="package")
def town(tmp_path_factory):
    path = TOWN.write(tmp_path_factory.mktemp("search") / "town.osm.pbf")
    import_region("search-town", [path], stages=[build_search_rows])
    yield TOWN
    remove_region("search-town")


@pytest.fixture
def search(client, town):
    """Return a function that searches near `position`, or without a bias point for None."""

    def get_results(text, position=(0, 0)):
        bias = town.to_coordinate(position) if position else {}
        response = client.get("/search", params={"q": text, **bias})
        assert response.status_code == 200
        return response.json()["results"]

    return get_results


@pytest.fixture
def import_file(tmp_path):
    """Return a function that imports an OsmFile as a region, which is removed after the test."""
    names = set()

    def import_named_file(osm_file, name="search-scratch"):
        import_region(name, [osm_file.write(tmp_path / "region.osm.pbf")], stages=[build_search_rows])
        names.add(name)

    yield import_named_file
    for name in names:
        remove_region(name)
