"""Pasted coordinates, special characters and limits."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chimeway.geocoding.coordinates import parse_coordinates
from chimeway.geocoding.router import MAX_QUERY_LENGTH


def test_returns_pasted_coordinates_as_that_point(search):
    (result,) = search("52.09, 5.12")
    assert (result["lat"], result["lon"], result["featureType"]) == (52.09, 5.12, "coordinates")


def test_describes_pasted_coordinates_by_the_nearest_address(search, town):
    point = town.to_coordinate((0, 20))
    assert search(f"{point['lat']}, {point['lon']}")[0]["address"] == "Torstraße 10, Mitte, 10119 Berlin"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("52.09,5.12", (52.09, 5.12)),
        (" (52.09 5.12) ", (52.09, 5.12)),
        ("52,09 5,12", (52.09, 5.12)),
        ("−30.5, −51.25", (-30.5, -51.25)),
        ("30.5° S, 51.25° W", (-30.5, -51.25)),
        ("52°05'24.0\"N 5°07'12.0\"E", (52.09, 5.12)),
        ("52° 5′ 24″ N, 5° 7′ 12″ E", (52.09, 5.12)),
        ("N 52° 05.400 E 005° 07.200", (52.09, 5.12)),
        ("geo:52.09,5.12?z=17", (52.09, 5.12)),
        ("https://maps.example/place/@52.09,5.12,17z", (52.09, 5.12)),
        ("https://maps.example/#map=17/52.09/5.12", (52.09, 5.12)),
    ],
)
def test_parses_coordinate_formats(text, expected):
    point = parse_coordinates(text)
    assert (point.lat, point.lon) == pytest.approx(expected)


@pytest.mark.parametrize(
    "text", ["91.0, 5.12", "52.09, 181.0", "10 12", "52,09", "Torstraße 10, 12", "nan, nan"]
)
def test_rejects_text_that_is_not_a_point(text):
    assert parse_coordinates(text) is None


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_parses_any_formatted_point(lat, lon):
    point = parse_coordinates(f"{lat:.6f}, {lon:.6f}")
    assert (point.lat, point.lon) == pytest.approx((lat, lon), abs=1e-6)


@pytest.mark.parametrize(
    "text", ["", " ", "t", "%%", "__", "*:*", "\\\\", "''", "\0\0", "a & !b", "#street:*|zq"]
)
def test_does_not_interpret_wildcards_or_operators(search, text):
    assert "Torstraße" not in [result["name"] for result in search(text)]


@pytest.mark.parametrize(
    "text", ["100% O'Neill", '"O’Neill"', "oneill\0", "\x1b\to'neill\r\n", "o'neill'; --"]
)
def test_finds_a_name_despite_quotes_and_control_characters(search, text):
    assert search(text)[0]["name"] == "100% O'Neill"


@pytest.mark.parametrize(
    "text", ["a " * 100, "1 " * 100, "ab1" * 66, "农" * 200, "ﷺ" * 200, "㌖" * 200, ("㌖" * 11 + " ") * 16]
)
def test_answers_repetitive_queries_of_the_maximum_length(client, town, text):
    assert client.get("/search", params={"q": text}).status_code == 200


@settings(max_examples=150)
@given(st.text(max_size=30) | st.text("torsaße 10.,'\\%_:*&|!()#@^=\0农号д²٣", max_size=30))
def test_answers_any_text(client, town, text):
    assert client.get("/search", params={"q": text}).status_code == 200


def test_refuses_a_query_over_the_length_limit(client):
    response = client.get("/search", params={"q": "a" * (MAX_QUERY_LENGTH + 1)})
    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("bias", [{"lat": 52}, {"lon": 5}, {"lat": 91, "lon": 5}, {"lat": "nan", "lon": 5}])
def test_refuses_an_invalid_bias_point(client, bias):
    assert client.get("/search", params={"q": "tor", **bias}).status_code == 422


@pytest.mark.parametrize(
    "bias", [{"lat": 90, "lon": 180}, {"lat": -90, "lon": -180}, {"lat": 1e-300, "lon": 0}]
)
def test_accepts_extreme_bias_points(client, town, bias):
    assert client.get("/search", params={"q": "Bornkamp", **bias}).json()["results"][0]["name"] == "Bornkamp"
