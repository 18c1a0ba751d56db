"""A small extract for tests that need any routable, searchable region."""

from tests.support.osm_file import OsmFile

GRID_POSITIONS_M = range(0, 1001, 250)


def create_street_grid(street_name="Mill Street", **origin):
    """Return a 1 km grid whose southern street is named `street_name`."""
    osm_file = OsmFile(**origin)
    for offset_m in GRID_POSITIONS_M:
        name = {"name": street_name} if offset_m == 0 else {}
        osm_file.add_way([(x, offset_m) for x in GRID_POSITIONS_M], {"highway": "residential", **name})
        osm_file.add_way([(offset_m, y) for y in GRID_POSITIONS_M], {"highway": "residential"})
    return osm_file


def build_trip(osm_file, origin=(0, 0), destination=(1000, 1000)):
    return {"origin": osm_file.to_coordinate(origin), "destination": osm_file.to_coordinate(destination)}
