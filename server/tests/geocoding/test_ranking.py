"""Which features are returned, in which order, and how they are described."""

import pytest


def test_returns_a_street_of_40_ways_once(search):
    assert [result["name"] for result in search("Splitterweg")] == ["Splitterweg"]


def test_keeps_distant_streets_of_one_name_apart(search):
    assert [result["address"] for result in search("Torstraße")] == ["Mitte, Berlin", "Bélâbre"]


def test_returns_a_station_of_several_objects_once(search):
    assert [result["name"] for result in search("Ostkreuz") if result["featureType"] == "station"] == [
        "Ostkreuz"
    ]


def test_prefers_the_nearer_of_equal_matches(search):
    assert search("Torstraße 10", position=(8_000, 0))[0]["address"] == "36370 Bélâbre"


@pytest.mark.parametrize("text", ["Torstraße 10 Belabre", "Torstraße 10, 36370"])
def test_prefers_a_typed_locality_to_distance(search, text):
    assert search(text)[0]["address"] == "36370 Bélâbre"


def test_prefers_an_important_place_to_a_nearer_minor_one(search):
    assert [result["name"] for result in search("Ostkr")] == ["Ostkreuz", "Ostkreuz Espresso"]


def test_prefers_an_exact_name_to_a_nearer_one_with_a_typo(search):
    assert search("Dorstraße 10", position=(0, 15))[0]["name"] == "Dorstraße 10"


def test_prefers_a_displayed_name_to_another_name_of_a_more_important_place(search):
    assert [result["name"] for result in search("Spoorwegmuseum")] == ["Spoorwegmuseum", "Maliebaan"]


def test_falls_back_to_the_category_that_ends_an_unknown_name(search):
    assert search("railway museum")[0]["name"] == "Spoorwegmuseum"


def test_prefers_a_whole_name_to_the_wrong_category_after_it(search):
    assert search("Wilhelminapark museum")[0]["name"] == "Wilhelminapark"


@pytest.mark.parametrize("text", ["UMC Utrecht", "umcu", "umc"])
def test_finds_an_institution_by_its_initials(search, text):
    assert search(text)[0]["name"] == "Universitair Medisch Centrum Utrecht"


def test_searches_without_a_bias_point(search):
    assert search("Wilhelminapark", position=None)[0]["name"] == "Wilhelminapark"


def test_finds_a_place_from_another_continent(search):
    assert search("Wilhelminaprak", position=(9_000_000, 9_000_000))[0]["name"] == "Wilhelminapark"


@pytest.mark.parametrize("text", ["supermarket", "supermarkets", "superm", "Supermarkt"])
def test_lists_a_category_nearest_first(search, text):
    assert [result["address"] for result in search(text)[:2]] == [
        "Dorstraße, Mitte, Berlin",
        "Torstraße, Bélâbre",
    ]


def test_narrows_a_category_by_locality(search):
    assert [result["address"] for result in search("supermarket belabre")] == ["Torstraße, Bélâbre"]


@pytest.mark.parametrize(
    ("text", "expected_name", "expected_type"),
    [
        ("Berlin", "Berlin", "town"),
        ("Mitte", "Mitte", "neighbourhood"),
        ("10119", "10119", "neighbourhood"),
        ("3581 kj", "3581 KJ", "neighbourhood"),
        ("Bahnhof Ostkreuz", "Ostkreuz", "station"),
        ("wi", "Wilhelminapark", "park"),
        ("mueggelsee", "Müggelsee", "water"),
        ("drinking water", "Drinking water", "water"),
        ("Bornkamp", "Bornkamp", "street"),
    ],
)
def test_gives_each_result_its_feature_type(search, text, expected_name, expected_type):
    result = search(text)[0]
    assert (result["name"], result["featureType"]) == (expected_name, expected_type)


def test_does_not_repeat_a_town_name_as_its_address(search):
    assert search("Berlin")[0]["address"] == "City"


def test_returns_nothing_for_an_unknown_name(search):
    assert search("Xylophonquartz") == []


def test_merges_a_street_with_addresses_that_abbreviate_its_saint(search):
    assert [result["name"] for result in search("Jacobsstraat")] == ["Sint Jacobsstraat"]


@pytest.mark.parametrize("text", ["supermarket near me", "Supermarket nearby?"])
def test_ignores_a_request_for_nearby_results(search, text):
    assert search(text) == search("supermarket") != []


def test_ignores_further_repeats_of_a_word(search):
    assert search("Bornkamp " * 12)[0]["name"] == "Bornkamp"
