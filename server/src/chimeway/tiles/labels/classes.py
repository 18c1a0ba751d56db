"""Which names are labelled, from which zoom, and in which type."""

from typing import NamedTuple

from osmium.osm import TagList

from chimeway.tiles.layers import BUILDING, Layer

MAX_LABEL_ZOOM = 18
"""Higher zooms reuse the positions of this one."""
MAX_NAME_LENGTH = 48


class LabelClass(NamedTuple):
    min_zoom: int
    max_zoom: int
    size_pt: float
    color: str
    weight: str = "Medium"
    padding_pt: float = 4
    symbol: str | None = None

    def get_size_pt(self, zoom: int) -> float:
        """Text grows by a half point per zoom, over the first three zooms after `min_zoom`."""
        return self.size_pt + 0.5 * min(zoom - self.min_zoom, 3)


# In priority order: a label is dropped where it would collide with one of an earlier class.
LABEL_CLASSES = {
    "city": LabelClass(4, 14, 14, "place_text", "Bold", padding_pt=8),
    "town": LabelClass(8, 14, 11.5, "place_text", padding_pt=10),
    "suburb": LabelClass(11, 14, 10.5, "district_text", padding_pt=12),
    "village": LabelClass(11, 15, 10.5, "place_text", padding_pt=10),
    "island": LabelClass(12, 15, 10, "district_text", "MediumItalic", padding_pt=8),
    "station": LabelClass(14, 18, 9.5, "station_text", symbol="station"),
    "quarter": LabelClass(13, 14, 10, "district_text", padding_pt=12),
    "lake": LabelClass(9, 18, 9.5, "water_text", "MediumItalic"),
    "park": LabelClass(12, 18, 9, "park_text", padding_pt=6),
    "river": LabelClass(13, 18, 10, "water_text", "MediumItalic"),
    "main_road": LabelClass(13, 18, 9.5, "road_text"),
    "campus": LabelClass(14, 18, 9.5, "district_text", padding_pt=8),
    "tertiary_road": LabelClass(14, 18, 9.5, "road_text"),
    "metro_station": LabelClass(15, 18, 9.5, "station_text", symbol="station"),
    "street": LabelClass(15, 18, 10, "road_text"),
    "cycleway": LabelClass(15, 18, 9.5, "park_text"),
    "canal": LabelClass(15, 18, 10, "water_text", "MediumItalic"),
    "hamlet": LabelClass(14, 16, 10, "district_text", padding_pt=12),
    "landmark": LabelClass(16, 18, 9.5, "district_text", padding_pt=8, symbol="dot"),
    "bicycle_shop": LabelClass(17, 18, 9.5, "park_text", symbol="bicycle"),
    "path": LabelClass(16, 18, 9.5, "road_text"),
    "building": LabelClass(16, 18, 9, "district_text", padding_pt=8),
}

LINE_LABEL_CLASSES = {
    **dict.fromkeys(["primary", "secondary"], "main_road"),
    "tertiary": "tertiary_road",
    **dict.fromkeys(["street", "pedestrian"], "street"),
    **dict.fromkeys(["service", "track", "footway", "shared_path"], "path"),
    **dict.fromkeys(["canal", "stream"], "canal"),
    "cycleway": "cycleway",
    "river": "river",
}

AREA_LABEL_CLASSES = {"water": "lake", "park": "park", "wood": "park", "plaza": "campus", "campus": "campus"}

SETTLEMENTS = ("city", "town", "village")

POINT_LABEL_CLASSES: dict[str, dict[str, str]] = {
    "place": {
        **{place: place for place in (*SETTLEMENTS, "suburb", "quarter", "hamlet", "island")},
        "neighbourhood": "hamlet",
    },
    "railway": dict.fromkeys(["station", "halt"], "station"),
    "shop": {"bicycle": "bicycle_shop"},
    "tourism": dict.fromkeys(["museum", "attraction"], "landmark"),
    "amenity": dict.fromkeys(["hospital", "townhall", "theatre", "library", "ferry_terminal"], "landmark"),
}


def get_label_text(tags: TagList) -> str | None:
    text = " ".join((tags.get("name") or "").split())
    return text if 0 < len(text) <= MAX_NAME_LENGTH else None


def classify_point_label(tags: TagList) -> str | None:
    for key, classes in POINT_LABEL_CLASSES.items():
        if label_class := classes.get(tags.get(key) or ""):
            is_metro = label_class == "station" and tags.get("station") == "subway"
            return "metro_station" if is_metro else label_class
    return None


def classify_area_label(layer: Layer | None, tags: TagList) -> str | None:
    # A river is labelled along its centre line, and a settlement at its node.
    if tags.get("water") in ("river", "canal") or "waterway" in tags or tags.get("place") in SETTLEMENTS:
        return None
    point_class = classify_point_label(tags)
    if layer is None:
        return point_class
    return AREA_LABEL_CLASSES.get(layer.name) or point_class or ("building" if layer == BUILDING else None)


def get_population(tags: TagList) -> int:
    population = tags.get("population") or ""
    return int(population) if population.isdecimal() else 0
