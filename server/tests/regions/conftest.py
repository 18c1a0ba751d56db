import pytest

from chimeway.regions import versions
from chimeway.regions.catalog import clear_region_cache, list_regions
from tests.support.street_grid import create_street_grid

# Apart from the regions of other test packages.
ORIGIN = {"origin_lat": -41.3, "origin_lon": 174.8}


@pytest.fixture(autouse=True)
def remove_new_regions():
    clear_region_cache()
    existing_names = {region.name for region in list_regions()}
    yield
    clear_region_cache()
    for name in {region.name for region in list_regions()} - existing_names:
        versions.remove_region(name)


@pytest.fixture
def grid():
    return create_street_grid(**ORIGIN)


@pytest.fixture
def grid_path(grid, tmp_path):
    return grid.write(tmp_path / "grid.osm.pbf")
