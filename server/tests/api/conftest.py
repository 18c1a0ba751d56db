import pytest

from chimeway.regions.catalog import clear_region_cache
from chimeway.regions.importer import import_region
from chimeway.regions.versions import delete_unused_versions, remove_region
from tests.support.street_grid import create_street_grid


@pytest.fixture(scope="package")
def region(tmp_path_factory):
    """Serve a grid of streets at 0°, 0°, where generated coordinates often fall."""
    osm_file = create_street_grid("Secret Lane", origin_lat=0, origin_lon=0)
    yield import_region("api", [osm_file.write(tmp_path_factory.mktemp("api") / "grid.osm.pbf")])
    remove_region("api")
    delete_unused_versions()
    clear_region_cache()


@pytest.fixture
def public_requests(region):
    """Requests that succeed without a token, as (method, URL, body)."""
    origin, destination = {"lat": 0.00123, "lon": 0.00012}, {"lat": 0.00456, "lon": 0.00451}
    clear_region_cache()
    return [
        ("POST", "/route", {"origin": origin, "destination": destination}),
        ("GET", "/search?q=Secret&lat=0.00123&lon=0.00012", None),
        ("GET", "/reverse?lat=0.00123&lon=0.00012", None),
        ("GET", "/tiles/16/32768/32767", None),
        ("GET", "/hazards?bbox=0,0.00123,1,1", None),
    ]
