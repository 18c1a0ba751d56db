import pytest
import shapely

from chimeway.regions.importer import import_region
from chimeway.regions.versions import remove_region
from dev.demo_town.sites import SITES, VENUES
from dev.demo_town.town import CENTER_LAT, CENTER_LON, create_features, write_town

CENTER = {"lat": CENTER_LAT, "lon": CENTER_LON}
PLACE_NAMES = [place.name for place in (*SITES, *VENUES)]


@pytest.fixture(scope="module")
def features():
    return create_features()


@pytest.fixture(scope="module")
def imported_town(tmp_path_factory):
    extract_path = tmp_path_factory.mktemp("town") / "town.osm.pbf"
    write_town(extract_path)
    yield import_region("demo town", [extract_path])
    remove_region("demo town")


def find_place(client, name):
    result = client.get("/search", params={"q": name, **CENTER}).json()["results"][0]
    assert result["name"] == name
    return {"lat": result["lat"], "lon": result["lon"]}


def test_generation_is_repeatable(features):
    assert create_features() == features


def test_roads_span_at_least_8_km(features):
    west, south, east, north = shapely.total_bounds(
        [item.geometry for item in features if "highway" in item.tags]
    )
    assert min(east - west, north - south) >= 8000


def test_roundabouts_are_closed_and_clockwise(features):
    rings = [item.geometry for item in features if item.tags.get("junction") == "roundabout"]
    assert len(rings) >= 6
    assert all(ring.is_ring and not shapely.is_ccw(ring) for ring in rings)


def test_only_bridges_cross_the_river(features):
    [river] = [item.geometry for item in features if "waterway" in item.tags]
    crossings = [item for item in features if "highway" in item.tags and item.geometry.intersects(river)]
    assert len(crossings) >= 6
    assert {item.tags.get("bridge") for item in crossings} == {"yes"}


def test_every_named_place_can_be_found_and_reached(client, imported_town):
    statuses = {
        name: client.post(
            "/route", json={"origin": CENTER, "destination": find_place(client, name)}
        ).status_code
        for name in PLACE_NAMES
    }
    assert statuses == dict.fromkeys(PLACE_NAMES, 200)


@pytest.mark.parametrize("name", ["Windmill Tea Rooms", "Old Forge Cafe", "Kingfisher Country Park"])
def test_trip_of_about_5_km_has_three_routes(client, imported_town, name):
    routes = client.post("/route", json={"origin": CENTER, "destination": find_place(client, name)}).json()[
        "routes"
    ]
    assert len(routes) == 3
    assert all(4000 < route["distanceM"] < 8000 for route in routes)
