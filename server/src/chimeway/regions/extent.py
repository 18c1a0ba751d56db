"""Measures the area that an extract covers."""

from pathlib import Path

import numpy as np
import osmium


def measure_extent(extract_path: Path) -> tuple[tuple[float, float, float, float], tuple[float, float]]:
    """Return the bounding box and the median (lon, lat) of the extract's highways."""
    ways = (
        osmium.FileProcessor(extract_path)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.KeyFilter("highway"))
    )
    points = np.array(
        [
            (node.lon, node.lat)
            for way in ways
            if isinstance(way, osmium.osm.Way)
            for node in (way.nodes[0], way.nodes[-1])
            if node.location.valid()
        ]
    )
    west, south = points.min(axis=0).tolist()
    east, north = points.max(axis=0).tolist()
    center_lon, center_lat = np.median(points, axis=0).tolist()
    return (west, south, east, north), (center_lon, center_lat)
