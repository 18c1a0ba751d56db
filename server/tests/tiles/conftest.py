import pytest

from chimeway.regions.catalog import list_regions
from chimeway.regions.versions import remove_region
from tests.tiles.support import MapFixture


@pytest.fixture
def town(tmp_path):
    yield MapFixture(tmp_path)
    for region in list_regions():
        if region.name.startswith("tiles "):
            remove_region(region.name)
