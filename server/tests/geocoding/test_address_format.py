import pytest

from tests.support.osm_file import OsmFile


def create_file(*houses):
    """Each house is a number, a town and a country or None, and stands 2 km east of the previous one."""
    osm_file = OsmFile()
    osm_file.add_way([(0, 0), (2_000 * len(houses), 100)], {"highway": "cycleway"})
    for index, (house_number, town, country) in enumerate(houses):
        tags = {
            "addr:housenumber": house_number,
            "addr:street": "Mill Lane",
            "addr:postcode": "4000",
            "addr:city": town,
        }
        osm_file.add_node((2_000 * index, 20), tags | ({"addr:country": country} if country else {}))
    return osm_file


@pytest.mark.parametrize(
    ("country", "expected"),
    [
        ("GB", ("12 Mill Lane", "Alby 4000")),
        ("fr", ("12 Mill Lane", "4000 Alby")),
        ("DE", ("Mill Lane 12", "4000 Alby")),
        (None, ("Mill Lane 12", "4000 Alby")),
    ],
)
def test_writes_an_address_in_the_order_of_its_country(import_file, search, country, expected):
    import_file(create_file(("12", "Alby", country)))
    result = search("Mill Lane 12")[0]
    assert (result["name"], result["address"]) == expected


def test_an_untagged_address_takes_the_country_of_its_town(import_file, search):
    import_file(
        create_file(("1", "Kehl", "DE"), ("2", "Kehl", "DE"), ("3", "Alby", "FR"), ("4", "Alby", None))
    )
    assert search("Mill Lane 4")[0]["name"] == "4 Mill Lane"


def test_an_untagged_town_takes_the_country_of_its_region(import_file, search):
    import_file(create_file(("1", "Alby", "GB"), ("2", "Bexley", None)))
    assert search("Mill Lane 2")[0]["name"] == "2 Mill Lane"


def test_the_majority_of_a_town_overrides_a_wrong_tag(import_file, search):
    import_file(create_file(("1", "Kehl", "DE"), ("2", "Kehl", "DE"), ("3", "Kehl", "US")))
    assert search("Mill Lane 3")[0]["name"] == "Mill Lane 3"
