"""Identifies one tile image: its address, theme and layer, and the region versions that it shows."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from chimeway.regions.models import Region, get_version_directory
from chimeway.tiles.grid import TILE_SIZE_PT, Bounds, Tile, get_coverage, get_metres_per_point
from chimeway.tiles.labels.classes import MAX_LABEL_ZOOM
from chimeway.tiles.labels.collisions import CONFLICT_RANGE_PT
from chimeway.tiles.style import STYLE_VERSION
from chimeway.tiles.themes import Theme


class TileLayer(StrEnum):
    """`base` has no names or symbols, for a map that rotates. `labels` has only those, as an overlay."""

    ALL = "all"
    BASE = "base"
    LABELS = "labels"


@dataclass(frozen=True)
class TileJob:
    tile: Tile
    theme: Theme
    layer: TileLayer
    coverages: dict[int, Bounds]
    """The coverage of each region that can affect the tile, by version id."""
    content_key: str
    """Changes with the style, the theme, the layer and each import of those regions."""

    @property
    def etag(self) -> str:
        return f'"{self.content_key}-{self.tile.zoom}-{self.tile.x}-{self.tile.y}"'

    @property
    def cache_path(self) -> Path:
        """A path within a version's directory, so that deleting the version deletes its tiles."""
        zoom, x, y = self.tile
        return get_version_directory(max(self.coverages)) / f"tiles/{self.content_key}/{zoom}/{x}/{y}.png"


def create_tile_job(
    tile: Tile, theme: Theme, regions: Sequence[Region], layer: TileLayer = TileLayer.ALL
) -> TileJob | None:
    """Return None if `tile` is outside each of `regions`."""
    vicinity = tile.bounds.expand(
        (CONFLICT_RANGE_PT + TILE_SIZE_PT) * get_metres_per_point(min(tile.zoom, MAX_LABEL_ZOOM))
    )
    coverages = {}
    key_parts = [str(STYLE_VERSION), theme.value, layer.value]
    for region in regions:
        coverage = get_region_coverage(region)
        if coverage.intersects(vicinity):
            coverages[region.version_id] = coverage
            key_parts.append(f"{region.version_id}@{region.imported_at.timestamp()}")
    if not any(coverage.intersects(tile.bounds) for coverage in coverages.values()):
        return None
    content_key = hashlib.blake2s(" ".join(key_parts).encode(), digest_size=8).hexdigest()
    return TileJob(tile, theme, layer, coverages, content_key)


def get_region_coverage(region: Region) -> Bounds:
    return get_coverage((region.west, region.south, region.east, region.north))
