from io import BytesIO

import pytest
from PIL import Image

from tests.tiles.support import build_square, create_job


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
    "path", ["20/0/0", "-1/0/0", "3/x/0", "3/0/-1", f"3/{10**400}/0", "3/0/0?theme=sepia"]
)
def test_invalid_address_or_theme_gets_422(client, path):
    assert client.get(f"/tiles/{path}").status_code == 422
