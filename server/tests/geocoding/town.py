"""The OSM data that the search tests query, in the southern and western hemispheres."""

from tests.support.osm_file import OsmFile

TOWN = OsmFile(origin_lat=-41.3, origin_lon=-72.9)


def add_street(name, north_m, house_numbers=(), east_m=0, tags=None, address_tags=None):
    """Add a 400 m street. Its houses stand 15 m north of it and 40 m apart, from its west end."""
    TOWN.add_way(
        [(east_m, north_m), (east_m + 400, north_m)], {"highway": "residential", "name": name, **(tags or {})}
    )
    for index, house_number in enumerate(house_numbers):
        TOWN.add_node(
            (east_m + 40 * index, north_m + 15),
            {"addr:street": name, "addr:housenumber": house_number, **(address_tags or {})},
        )


def list_corners(east_m, north_m, size_m):
    offsets = [(0, 0), (size_m, 0), (size_m, size_m), (0, size_m), (0, 0)]
    return [(east_m + east, north_m + north) for east, north in offsets]


TOWN.add_node((200, 900), {"place": "city", "name": "Berlin"})
TOWN.add_node((220, 120), {"place": "suburb", "name": "Mitte"})
TOWN.add_node((9_200, 200), {"place": "village", "name": "Bélâbre"})

add_street("Torstraße", 0, ["10", "1", "100", "12;14"], address_tags={"addr:postcode": "10119"})
add_street("Torstraße", 0, ["10"], east_m=9_000, address_tags={"addr:postcode": "36370"})
add_street("Dorstraße", 200, ["10"])
add_street("Bornkamp", 400, ["10", "10e", "10-2", "7 bis", "A12"])
add_street("Schönhauser Allee", 600, ["36"])
add_street("Straße des 17. Juni", 800, ["17", "135"])
add_street("Rue du Sacré-Cœur", 1_000)
add_street("Burgemeester Reigerstraat", 1_200, ["5"], address_tags={"addr:postcode": "3581 KJ"})
add_street("1e Daalsedijk", 1_400)
add_street("2e Daalsedijk", 1_600, ["1"])
add_street("St. Julian's Road", 1_800, ["3"])
add_street("улица Покровка", 2_000, ["10 с1", "10 с2"], tags={"name:en": "Pokrovka Street"})
add_street("שדרות בן גוריון", 2_200, ["170"])
add_street("清华东路", 2_400, ["17", "丁17"])
add_street("Triq Għajn Tuffieħa", 2_600, tags={"alt_name": "Apple Spring Lane;Bay Drive"})
add_street("Sint Jacobsstraat", 2_800, ["5"], address_tags={"addr:street": "St.-Jacobsstraat"})
add_street("Lonely Lane", 6_000)
for segment_index in range(40):
    TOWN.add_way(
        [(100 * segment_index, -1_000), (100 * segment_index + 100, -1_000)],
        {"highway": "tertiary", "name": "Splitterweg"},
    )

TOWN.add_node((100, 2_450), {"amenity": "university", "name": "中国农业大学"})
TOWN.add_node((300, 230), {"shop": "supermarket", "name": "Edeka"})
TOWN.add_node((9_300, 30), {"shop": "supermarket", "name": "Edeka"})
TOWN.add_node((330, 430), {"amenity": "cafe", "name": "Ostkreuz Espresso"})
TOWN.add_node((360, 630), {"amenity": "bar", "name": "100% O'Neill"})
TOWN.add_node((390, 830), {"amenity": "drinking_water"})
TOWN.add_node((2_000, 430), {"railway": "station", "name": "Ostkreuz"})
TOWN.add_node((2_050, 460), {"railway": "station", "name": "Ostkreuz"})
TOWN.add_node((2_000, 480), {"highway": "bus_stop", "name": "S Ostkreuz"})
TOWN.add_node((3_000, 3_500), {"tourism": "museum", "name": "Spoorwegmuseum"})
TOWN.add_node((2_950, 3_500), {"railway": "station", "name": "Maliebaan", "alt_name": "Spoorwegmuseum"})
TOWN.add_node((3_000, 5_000), {"amenity": "hospital", "name": "Universitair Medisch Centrum Utrecht"})
TOWN.add_way(list_corners(2_000, 2_000, 1_000), {"leisure": "park", "name": "Wilhelminapark"})

lake_corners = list_corners(4_000, 4_000, 500)
TOWN.add_relation(
    [("w", TOWN.add_way(part, {}), "outer") for part in (lake_corners[:3], lake_corners[2:])],
    {"type": "multipolygon", "natural": "water", "name": "Müggelsee"},
)
