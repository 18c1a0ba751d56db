"""A tiny road network that tests describe in metres, import for real, and query over HTTP."""

import math

from chimeway.regions.importer import import_region
from chimeway.routing.importer import build_routing_graph
from tests.support.osm_file import METRES_PER_DEGREE, OsmFile

RIGHT_HAND_ORIGIN = (41.5, -101.5)
LEFT_HAND_ORIGIN = (-31.5, 141.5)
STREET = {"highway": "residential"}
CYCLEWAY = {"highway": "cycleway"}
FOOTWAY = {"highway": "footway"}
MAIN_ROAD = {"highway": "primary"}

# The corridor runs from WEST to EAST. Its middle is either a link under test or a detour.
WEST, LINK_START, LINK_END, EAST = (-200, 0), (0, 0), (200, 0), (400, 0)
DIRECT_LENGTH_M = 600


class Network(OsmFile):
    def __init__(self, client, directory, name, origin):
        super().__init__(*origin)
        self.client = client
        self.directory = directory
        self.name = name
        self.region = None

    def import_ways(self):
        path = self.write(self.directory / f"{self.name}.osm.pbf")
        self.region = import_region(self.name, [path], [build_routing_graph], lambda _: None)

    def post(self, path, body):
        if self.region is None:
            self.import_ways()
        return self.client.post(path, json=body)

    def request_routes(self, origin, destination, heading_deg=None, route_count=3):
        body = {
            "origin": {**self.to_coordinate(origin), "headingDeg": heading_deg},
            "destination": self.to_coordinate(destination),
            "maxRouteCount": route_count,
        }
        return self.post("/route", body)

    def find_routes(self, origin, destination, **options):
        response = self.request_routes(origin, destination, **options)
        assert response.status_code == 200, response.text
        return response.json()["routes"]

    def find_route(self, origin, destination, heading_deg=None):
        (route,) = self.find_routes(origin, destination, heading_deg=heading_deg, route_count=1)
        return route

    def request_match(self, positions):
        coordinates = [[point["lon"], point["lat"]] for point in map(self.to_coordinate, positions)]
        return self.post("/route/match", {"geometry": {"type": "LineString", "coordinates": coordinates}})

    def list_positions(self, route):
        """Return the route's line in whole metres."""
        lon_scale = METRES_PER_DEGREE * math.cos(math.radians(self.origin_lat))
        return [
            (round((lon - self.origin_lon) * lon_scale), round((lat - self.origin_lat) * METRES_PER_DEGREE))
            for lon, lat in route["geometry"]["coordinates"]
        ]

    def add_corridor(self, link_tags, detour_m=300):
        """Add the corridor, whose detour is `detour_m` longer than its link, and return the link's id."""
        self.add_way([WEST, LINK_START], STREET)
        self.add_way([LINK_END, EAST], STREET)
        if detour_m:
            self.add_way([LINK_START, (0, detour_m / 2), (200, detour_m / 2), LINK_END], STREET)
        return self.add_way([LINK_START, (100, 0), LINK_END], link_tags)

    def is_link_used(self, origin=WEST, destination=EAST):
        return (100, 0) in self.list_positions(self.find_route(origin, destination))

    def add_grid(self, size, spacing_m, tags=STREET):
        for line in range(size):
            self.add_way([(line * spacing_m, index * spacing_m) for index in range(size)], tags)
            self.add_way([(index * spacing_m, line * spacing_m) for index in range(size)], tags)


def list_maneuvers(route):
    """Return the manoeuvres between departure and arrival."""
    return [step["maneuver"] for step in route["steps"][1:-1]]


def get_error_code(response):
    assert response.status_code == 422
    return response.json()["code"]
