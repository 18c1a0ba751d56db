from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from tests.tiles.support import STREET, build_square, create_job

STREET_POSITIONS = [(-150, 0), (150, 0)]


def fetch_layer(client, town, layer):
    response = client.get(town.get_url(), params={"layer": layer})
    return Image.open(BytesIO(response.content)).convert("RGBA")


@pytest.mark.parametrize("zoom", [0, 8, 15, 19])
def test_tile_is_a_512_px_png(client, town, zoom):
    town.import_map()
    response = client.get(town.get_url(zoom=zoom))
    image = Image.open(BytesIO(response.content))
    assert (response.headers["content-type"], image.format, image.size) == ("image/png", "PNG", (512, 512))


def test_each_theme_has_its_own_image_and_etag(client, town):
    town.import_map()
    light, dark = (client.get(town.get_url(), params=params) for params in ({}, {"theme": "dark"}))
    assert light.content != dark.content
    assert light.headers["etag"] != dark.headers["etag"]


def test_base_layer_draws_a_named_street_like_an_unnamed_one(client, town):
    town.add_way(STREET_POSITIONS, {**STREET, "name": "Mill Lane"})
    town.import_map()
    named, base = fetch_layer(client, town, "all"), fetch_layer(client, town, "base")
    del town.ways[-1].tags["name"]
    town.import_map()
    assert named != base == fetch_layer(client, town, "all")


def test_labels_layer_over_the_base_layer_matches_the_whole_tile(client, town):
    town.add_way(STREET_POSITIONS, {**STREET, "name": "Mill Lane"})
    town.import_map()
    whole, base, labels = (fetch_layer(client, town, layer) for layer in ("all", "base", "labels"))
    difference = np.asarray(Image.alpha_composite(base, labels), dtype=int) - np.asarray(whole)
    # The edge of a halo is not anti-aliased in the overlay.
    assert np.abs(difference).max() < 32


def test_labels_layer_is_transparent_without_labels(client, town):
    town.add_way(STREET_POSITIONS, STREET)
    town.import_map()
    assert fetch_layer(client, town, "labels").getbbox() is None


def test_default_layer_is_the_whole_tile(client, town):
    town.import_map()
    default, whole = (client.get(town.get_url(), params=params) for params in ({}, {"layer": "all"}))
    assert default.headers["etag"] == whole.headers["etag"]


def test_matching_etag_gets_304(client, town):
    town.import_map()
    etag = client.get(town.get_url()).headers["etag"]
    response = client.get(town.get_url(), headers={"If-None-Match": f'"other", W/{etag}'})
    assert (response.status_code, response.content) == (304, b"")


def test_second_request_is_served_from_the_cache(client, town):
    town.import_map()
    rendered_content = client.get(town.get_url()).content
    cache_path = create_job(town.find_tile((0, 0), 16)).cache_path
    assert cache_path.read_bytes() == rendered_content
    cache_path.write_bytes(b"cached")
    assert client.get(town.get_url()).content == b"cached"


def test_tile_follows_a_reimport(client, town):
    town.import_map()
    before = client.get(town.get_url())
    town.add_way(build_square((0, 0), 100), {"natural": "water"})
    town.import_map()
    after = client.get(town.get_url(), headers={"If-None-Match": before.headers["etag"]})
    assert after.status_code == 200
    assert after.content != before.content


def test_tile_outside_every_region_gets_404(client, town):
    town.import_map()
    response = client.get(town.get_url((5000, 0)))
    assert (response.status_code, response.json()["code"]) == (404, "outside_coverage")


def test_index_beyond_the_grid_gets_404(client):
    assert client.get("/tiles/2/4/0").status_code == 404


@pytest.mark.parametrize(
    "path",
    ["20/0/0", "-1/0/0", "3/x/0", "3/0/-1", f"3/{10**400}/0", "3/0/0?theme=sepia", "3/0/0?layer=roads"],
)
def test_invalid_address_or_option_gets_422(client, path):
    assert client.get(f"/tiles/{path}").status_code == 422
