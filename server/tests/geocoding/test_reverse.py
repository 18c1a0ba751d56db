import pytest


@pytest.fixture
def look_up(client, town):
    return lambda position: client.get("/reverse", params=town.to_coordinate(position))


def test_returns_the_nearest_address_with_its_own_point(look_up, town):
    assert look_up((45, 2)).json() == {
        "name": "Torstraße 1",
        "address": "Mitte, 10119 Berlin",
        **{key: pytest.approx(value, abs=1e-6) for key, value in town.to_coordinate((40, 15)).items()},
    }


def test_returns_the_nearest_point_of_a_street_without_addresses(look_up, town):
    location = look_up((350, 6_050)).json()
    assert location["name"] == "Lonely Lane"
    assert {key: location[key] for key in ("lat", "lon")} == pytest.approx(
        town.to_coordinate((350, 6_000)), abs=1e-6
    )


@pytest.mark.parametrize(
    ("position", "expected_name"), [((2_600, 2_400), "Wilhelminapark"), ((4_100, 4_400), "Müggelsee")]
)
def test_returns_the_area_around_the_point(look_up, position, expected_name):
    assert look_up(position).json()["name"] == expected_name


def test_returns_404_when_nothing_is_near(look_up):
    response = look_up((7_000, 4_000))
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    "point", [{"lat": 90, "lon": 180}, {"lat": -90, "lon": 0}, {"lat": 80, "lon": 5e-324}]
)
def test_returns_404_outside_every_region(client, town, point):
    assert client.get("/reverse", params=point).status_code == 404
