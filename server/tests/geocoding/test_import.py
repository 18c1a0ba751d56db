"""Imperfect extracts, localities, and several region versions."""

import pytest
from osmium.osm.mutable import Way

from tests.geocoding.town import list_corners
from tests.support.osm_file import OsmFile

MISSING_ID = 999_999


def create_file(street_name="Kowhai Terrace"):
    osm_file = OsmFile(origin_lat=-45.9, origin_lon=170.5)
    osm_file.add_way([(0, 0), (500, 0), (500, 500)], {"highway": "residential", "name": street_name})
    return osm_file


def list_values(results, key):
    return [result[key] for result in results]


def test_imports_an_extract_without_any_name(import_file, client):
    osm_file = OsmFile(origin_lat=-45.9, origin_lon=170.5)
    osm_file.add_way([(0, 0), (500, 0), (500, 500)], {"highway": "cycleway"})
    import_file(osm_file)
    assert client.get("/reverse", params=osm_file.to_coordinate((0, 0))).status_code == 404


def test_keeps_a_way_with_missing_nodes(import_file, search):
    osm_file = create_file()
    osm_file.ways.append(
        Way(id=2, nodes=[MISSING_ID, 1, 2], tags={"highway": "path", "name": "Clipped Walk"})
    )
    import_file(osm_file)
    assert list_values(search("Clipped Walk"), "featureType") == ["street"]


def test_keeps_a_multipolygon_with_a_missing_member(import_file, search):
    osm_file = create_file()
    way_id = osm_file.add_way([(0, 100), (100, 100), (100, 200)], {})
    osm_file.add_relation(
        [("w", way_id, "outer"), ("w", MISSING_ID, "outer")],
        {"type": "multipolygon", "leisure": "park", "name": "Broken Gardens"},
    )
    import_file(osm_file)
    assert list_values(search("Broken Gardens"), "featureType") == ["park"]


def test_finds_a_self_intersecting_area_by_reverse_lookup(import_file, client):
    osm_file = create_file()
    corners = [(0, 900), (200, 1_100), (200, 900), (0, 1_100), (0, 900)]
    osm_file.add_way(corners, {"leisure": "park", "name": "Bowtie Gardens"})
    import_file(osm_file)
    assert (
        client.get("/reverse", params=osm_file.to_coordinate((10, 1_000))).json()["name"] == "Bowtie Gardens"
    )


def test_keeps_a_documented_area_without_a_known_tag(import_file, search):
    osm_file = create_file()
    osm_file.add_way(list_corners(100, 100, 300), {"area": "yes", "wikidata": "Q1", "name": "Totara Field"})
    import_file(osm_file)
    assert list_values(search("Totara Field"), "featureType") == ["attraction"]


def test_drops_a_stray_object(import_file, search):
    osm_file = create_file()
    osm_file.add_node((0, 900_000), {"amenity": "cafe", "name": "Strayaway"})
    import_file(osm_file)
    assert search("Strayaway") == []


def test_keeps_a_name_with_copy_and_tsvector_syntax(import_file, search):
    import_file(create_file('Ko\\whai\'s\t"Terrace":1A {x}'))
    assert list_values(search("kowhai terrace"), "name") == ['Ko\\whai\'s "Terrace":1A {x}']


def test_keeps_a_name_that_normalizes_to_thousands_of_bytes(import_file, search):
    import_file(create_file("Kowhai " + ("㌖" * 11 + " ") * 20))
    assert list_values(search("kowhai"), "featureType") == ["street"]


def test_finds_an_address_whose_street_has_no_way(import_file, search):
    osm_file = create_file()
    osm_file.add_way(list_corners(100, 100, 10), {"addr:place": "Rimu Wharf", "addr:housenumber": "4"})
    import_file(osm_file)
    assert search("Rimu Wharf 4")[0]["name"] == "Rimu Wharf 4"


def test_returns_an_address_of_several_objects_once(import_file, search):
    osm_file = create_file()
    for east_m in (100, 110, 120):
        osm_file.add_node((east_m, 10), {"addr:street": "Kowhai Terrace", "addr:housenumber": "4"})
    import_file(osm_file)
    assert list_values(search("Kowhai Terrace 4"), "featureType") == ["address", "street"]


@pytest.mark.parametrize(
    ("extra_members", "expected"), [([], "Opoho"), ([("w", MISSING_ID, "outer")], "Mornington")]
)
def test_takes_the_town_from_a_boundary_only_if_it_is_complete(import_file, search, extra_members, expected):
    osm_file = create_file()
    osm_file.add_node((510, 10), {"place": "village", "name": "Mornington"})
    osm_file.add_node((-900, -900), {"place": "village", "name": "Opoho"})
    osm_file.add_relation(
        [("w", osm_file.add_way(list_corners(-1_000, -1_000, 1_505), {}), "outer"), *extra_members],
        {"type": "boundary", "boundary": "administrative", "admin_level": "8", "name": "Opoho"},
    )
    import_file(osm_file)
    assert list_values(search("Kowhai Terrace"), "address") == [expected]


def test_finds_a_town_that_only_addresses_name(import_file, search):
    osm_file = create_file()
    for number in range(1, 25):
        tags = {"addr:street": "Kowhai Terrace", "addr:housenumber": str(number), "addr:city": "Waverley"}
        osm_file.add_node((number * 10, 10), tags)
    import_file(osm_file)
    assert list_values(search("Waverley"), "featureType") == ["town"]


def test_serves_only_the_latest_version_of_a_region(import_file, search):
    import_file(create_file("Kowhai Terrace"))
    import_file(create_file("Kowhai Crescent"))
    assert list_values(search("Kowhai"), "name") == ["Kowhai Crescent"]


def test_returns_a_street_of_overlapping_regions_once(import_file, search):
    import_file(create_file(), "search-east")
    import_file(create_file(), "search-west")
    assert list_values(search("Kowhai"), "name") == ["Kowhai Terrace"]


def create_street_through_towns(*house_counts):
    """One continuous street, with 500 m in each of the towns Alby and Bexley."""
    osm_file = create_file()
    for town, west_m, house_count in zip(("Alby", "Bexley"), (1_000, 1_500), house_counts, strict=True):
        osm_file.add_way([(west_m, 0), (west_m + 500, 0)], {"highway": "primary", "name": "Long Road"})
        for number in range(1, house_count + 1):
            tags = {"addr:street": "Long Road", "addr:housenumber": str(number), "addr:city": town}
            osm_file.add_node((west_m + 200 + 20 * number, 15), tags)
    return osm_file


@pytest.mark.parametrize("text", ["Long Road Bexley", "Long Road 8 Bexley"])
def test_finds_the_part_of_a_street_in_the_typed_town(import_file, search, text):
    import_file(create_street_through_towns(8, 5))
    assert list_values(search(text), "address") == ["Bexley"]


def test_keeps_a_street_whole_despite_a_few_houses_of_another_town(import_file, search):
    import_file(create_street_through_towns(8, 2))
    assert list_values(search("Long Road"), "address") == ["Alby"]
