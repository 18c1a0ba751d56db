"""Imports small maps and reads their pixels."""

import itertools
from io import BytesIO

import numpy as np
from PIL import Image

from chimeway.regions.catalog import list_regions
from chimeway.regions.importer import import_region
from chimeway.tiles.grid import TILE_SIZE_PT, TILE_SIZE_PX, find_tile, project_coordinates
from chimeway.tiles.importer import build_map_layers
from chimeway.tiles.job import create_tile_job
from chimeway.tiles.renderer import render_tile
from chimeway.tiles.themes import THEME_COLORS, Theme
from tests.support.osm_file import OsmFile

STREET = {"highway": "residential"}
_longitudes = itertools.count(-150, 0.5)


class MapFixture(OsmFile):
    """A 2 km square of its own in the South Pacific, framed by a street."""

    def __init__(self, directory, origin_lon=None):
        super().__init__(-45.0, next(_longitudes) if origin_lon is None else origin_lon)
        self.directory = directory
        self.add_way(build_square((0, 0), 1000), STREET)

    def import_map(self, name=None):
        path = self.write(self.directory / "map.osm")
        name = name or f"tiles {self.origin_lon}"
        return import_region(name, [path], stages=[build_map_layers], report_progress=lambda _: None)

    def project(self, position):
        coordinate = self.to_coordinate(position)
        return project_coordinates(np.array([[coordinate["lon"], coordinate["lat"]]]))

    def find_tile(self, position, zoom):
        return find_tile(*self.project(position)[0], zoom)

    def get_url(self, position=(0, 0), zoom=16):
        return "/tiles/{}/{}/{}".format(*self.find_tile(position, zoom))

    def read_pixel(self, position, zoom=17, theme=Theme.LIGHT):
        tile = self.find_tile(position, zoom)
        x, y = tile.to_points(self.project(position))[0] * TILE_SIZE_PX / TILE_SIZE_PT
        return render_image(tile, theme).getpixel((int(x), int(y)))


def build_square(center, half_size_m):
    corners = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    return [(center[0] + east * half_size_m, center[1] + north * half_size_m) for east, north in corners]


def create_job(tile, theme=Theme.LIGHT):
    return create_tile_job(tile, theme, list_regions())


def render_image(tile, theme=Theme.LIGHT):
    return Image.open(BytesIO(render_tile(create_job(tile, theme)))).convert("RGBA")


def get_color(role, theme=Theme.LIGHT):
    return (*THEME_COLORS[theme][role].to_bytes(3), 255)
