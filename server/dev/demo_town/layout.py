"""The fixed plan of the town: river, railway, main roads, long cycleways and settlements."""

import shapely
from shapely import LineString, Point, Polygon

from dev.demo_town.geometry import (
    Feature,
    Position,
    Tags,
    Way,
    create_curve,
    list_lines,
    list_polygons,
    offset_line,
)

TOWN_NAME = "Bellford"
FRAME = shapely.box(-5600, -4600, 5600, 4600)

# fmt: off
RIVER = create_curve([
    (-5700, -1500), (-4700, -900), (-3900, -1150), (-3000, -750), (-2300, -150), (-1650, -250), (-1000, -620),
    (-300, -520), (350, -560), (900, -250), (1500, -330), (2100, -900), (2900, -950), (3500, -350),
    (4300, -250), (5000, -750), (5700, -650),
])
RAILWAY = create_curve([
    (-5700, 2500), (-3600, 1500), (-1700, 900), (0, 760), (1800, 950), (3700, 1650), (5700, 2100),
])
RING_ROAD = create_curve([
    (1750, 250), (1680, 900), (1230, 1440), (600, 1640), (-200, 1620), (-1050, 1580), (-1620, 1150),
    (-1850, 450), (-1720, -500), (-1400, -1190), (-750, -1500), (100, -1560), (900, -1600), (1500, -1150),
    (1720, -400), (1750, 250),
])
OLD_TOWN_WALL = create_curve([
    (540, 0), (470, 260), (300, 400), (20, 530), (-260, 470), (-520, 380), (-570, 120), (-610, -160),
    (-420, -340), (-160, -330), (120, -380), (430, -270), (540, 0),
], step_m=20)
BUILT_UP_OUTLINE = create_curve([
    (3300, 300), (2700, 1500), (1500, 2100), (500, 2800), (-700, 2350), (-2100, 1900), (-3300, 800),
    (-2900, -500), (-2300, -1800), (-900, -2250), (200, -2750), (1400, -2100), (2500, -1400), (3300, 300),
])

# Each radial road is (name inside the old town, name outside it, tags, control points).
RADIAL_ROADS: list[tuple[str, str, Tags, list[Position]]] = [
    ("High Street", "Eastwold Road", {"highway": "primary", "cycleway": "lane"},
     [(0, 0), (260, 70), (560, 90), (1200, 260), (1900, 330), (3000, 420), (4200, 780), (5700, 700)]),
    ("Northgate", "Beacon Road", {"highway": "secondary", "cycleway": "track"},
     [(0, 0), (50, 240), (150, 520), (260, 1200), (480, 2200), (420, 3300), (800, 4700)]),
    ("Sheep Street", "Thornmere Road", {"highway": "tertiary"},
     [(50, 240), (-180, 270), (-420, 460), (-1000, 1250), (-1800, 2200), (-2900, 3100), (-3700, 4700)]),
    ("Westgate", "Oxmead Road", {"highway": "primary"},
     [(0, 0), (-280, -50), (-620, 30), (-1400, 260), (-2400, 520), (-3500, 350), (-4600, 450), (-5700, 200)]),
    ("Bridge Street", "Southfold Road", {"highway": "secondary", "cycleway": "lane"},
     [(0, 0), (-40, -200), (-110, -540), (-260, -1200), (-150, -2200), (-500, -3400), (-350, -4700)]),
    ("Fish Street", "Fenny Road", {"highway": "tertiary", "cycleway": "lane"},
     [(260, 70), (290, -170), (440, -440), (800, -1050), (1600, -1950), (2900, -2900), (3900, -4700)]),
]
LINK_ROADS: list[tuple[str, Tags, list[Position]]] = [
    ("Moor Road", {"highway": "tertiary"},
     [(-1400, -1190), (-2100, -1800), (-3200, -2600), (-4400, -3100), (-5700, -4100)]),
    ("Windmill Road", {"highway": "tertiary"},
     [(1230, 1440), (1900, 2150), (3000, 2900), (4100, 3900), (4700, 4700)]),
    ("Boundary Lane", {"highway": "unclassified"},
     [(4200, 780), (3900, 2000), (3000, 2900), (1700, 3450), (420, 3300), (-1300, 3500), (-2900, 3100),
      (-4100, 1900), (-4600, 450)]),
    ("Drove Lane", {"highway": "unclassified"},
     [(-4600, 450), (-4350, -900), (-3900, -1900), (-3200, -2600), (-1900, -3350), (-500, -3400),
      (1200, -3500), (2900, -2900), (3900, -1700), (4050, -400), (4200, 780)]),
]
GREENWAYS: list[tuple[str, list[Position]]] = [
    ("Old Tramway", [(-1900, -3350), (-1600, -2550), (-1000, -1900), (-700, -1000), (-800, -300), (-900, 400),
                     (-450, 1300), (-350, 2400), (-1300, 3500)]),
    ("Orchard Greenway", [(1200, -3500), (900, -2400), (1350, -1300), (1150, -350), (900, 500), (850, 1500),
                          (1400, 2600), (1700, 3450)]),
    ("Meadow Cycleway", [(1900, 2150), (2450, 1500), (2650, 200), (2500, -900), (1900, -1900), (600, -2150),
                         (-1000, -2050), (-2300, -1200), (-2750, -300), (-2600, 1000), (-1800, 2200)]),
]
VILLAGES: dict[str, Position] = {
    "Eastwold": (4250, 780), "Beacon End": (420, 3450), "Thornmere": (-2900, 3100), "Oxmead": (-4600, 450),
    "Southfold": (-500, -3500), "Fenny Green": (2900, -2900), "Moorside": (-3250, -2600),
}
SUBURBS: dict[str, Position] = {
    "Old Town": (-150, 220), "Northfield": (-100, 2000), "Millbrook": (2100, 0), "Westcroft": (-2300, 900),
    "Southbank": (200, -1100), "Highfield": (1700, 1600), "Brookvale": (-1700, -1300),
    "Elm Park": (1200, -1850), "Woodside": (-1300, 1700),
}
# fmt: on

RIVER_HALF_WIDTH_M = 27
RIVER_PATH_OFFSET_M = 62
RAILWAY_PATH_OFFSET_M = 26
VILLAGE_RADIUS_M = 340
STATION_POSITION = RAILWAY.interpolate(RAILWAY.project(Point(330, 760)))

OLD_TOWN = Polygon(OLD_TOWN_WALL)
INNER_TOWN = Polygon(RING_ROAD)
WATER = RIVER.buffer(RIVER_HALF_WIDTH_M)
BUILT_UP_AREA = shapely.union_all(
    [Polygon(BUILT_UP_OUTLINE), *(Point(center).buffer(VILLAGE_RADIUS_M) for center in VILLAGES.values())]
)
CORRIDORS = RIVER.buffer(RIVER_PATH_OFFSET_M - 1) | RAILWAY.buffer(RAILWAY_PATH_OFFSET_M - 1)
"""The strips along the river and the railway, which hold no street or building."""


def create_main_ways() -> list[Way]:
    ring_tags = {"highway": "primary", "name": "Ring Road", "maxspeed": "40 mph"}
    ways = [
        Way(RING_ROAD, ring_tags),
        Way(OLD_TOWN_WALL, {"highway": "residential", "name": "Town Walls"}),
        Way(offset_line(RAILWAY, RAILWAY_PATH_OFFSET_M), {"highway": "unclassified", "name": "Station Road"}),
    ]
    for inner_name, outer_name, tags, positions in RADIAL_ROADS:
        curve = create_curve(positions)
        inner_tags = {"highway": "living_street", "name": inner_name}
        ways += [Way(line, inner_tags) for line in list_lines(curve & OLD_TOWN)]
        ways += [Way(line, tags | {"name": outer_name}) for line in list_lines(curve - OLD_TOWN)]
    for name, tags, positions in LINK_ROADS:
        ways += [
            Way(line, tags | {"name": name}) for line in list_lines(create_curve(positions) - INNER_TOWN)
        ]
    cycleways: list[tuple[str, LineString]] = [
        ("Riverside Way", offset_line(RIVER, RIVER_PATH_OFFSET_M)),
        ("Towpath", offset_line(RIVER, -RIVER_PATH_OFFSET_M)),
        ("Railway Path", offset_line(RAILWAY, -RAILWAY_PATH_OFFSET_M)),
        *((name, create_curve(positions)) for name, positions in GREENWAYS),
    ]
    ways += [
        Way(line, {"highway": "cycleway", "name": name, "surface": "asphalt"}) for name, line in cycleways
    ]
    return [Way(line, dict(way.tags)) for way in ways for line in list_lines(way.line & FRAME)]


def create_districts(main_ways: list[Way]) -> list[Polygon]:
    """Return the areas that the main ways enclose."""
    boundaries = [FRAME.boundary, *(way.line for way in main_ways)]
    edges = list_lines(shapely.union_all(boundaries, grid_size=0.01))
    districts = list_polygons(shapely.polygonize(edges))
    return [district for district in districts if (district & CORRIDORS).area < district.area / 2]


def create_landscape() -> list[Feature]:
    station_tags = {"railway": "station", "public_transport": "station", "name": f"{TOWN_NAME} Station"}
    return [
        Feature(RIVER.buffer(RIVER_PATH_OFFSET_M + 8) & FRAME, {"landuse": "grass"}),
        Feature(WATER & FRAME, {"natural": "water", "water": "river"}),
        Feature(RIVER & FRAME, {"waterway": "river", "name": "River Wend"}),
        Feature(RAILWAY & FRAME, {"railway": "rail", "usage": "main"}),
        Feature(STATION_POSITION, station_tags),
        Feature(Point(60, -90), {"place": "town", "name": TOWN_NAME, "population": "64000"}),
        *(Feature(Point(center), {"place": "village", "name": name}) for name, center in VILLAGES.items()),
        *(Feature(Point(center), {"place": "suburb", "name": name}) for name, center in SUBURBS.items()),
    ]
