"""Parses coordinates that are pasted into the search field."""

import re
import unicodedata

from chimeway.schemas import Coordinate

DECIMAL = r"[-+]?\d{1,3}\.\d+"
COMMA_DECIMAL = r"[-+]?\d{1,3},\d+"
NUMBER = r"[-+]?\d{1,3}(?:\.\d+)?"
DECIMAL_PAIRS = [
    re.compile(pattern)
    for pattern in (
        rf"^(?!\d+,\d+$)[(\[]?({NUMBER})°? ?[,;] ?({NUMBER})°?[)\]]?$",
        rf"^[(\[]?({DECIMAL})°?[ /]+({DECIMAL})°?[)\]]?$",
        rf"^[(\[]?({COMMA_DECIMAL})[,;]? ({COMMA_DECIMAL})[)\]]?$",
        rf"^(?:geo:|https?://.*?[@=/])({DECIMAL})(?:,|/|%2C|&m?lon=)({DECIMAL})",
    )
]
ANGLE = r"(\d{1,3}(?:\.\d+)?)[° ]*?(?:[° ](\d{1,2}(?:\.\d+)?)['′’ ]*?(?:['′’ ](\d{1,2}(?:\.\d+)?)[\"′'”]*)?)?"
HEMISPHERE_PAIRS = [
    re.compile(rf"{ANGLE} ?[NS][,; ]*{ANGLE} ?[EW]"),
    re.compile(rf"[NS] ?{ANGLE}[,; ]*[EW] ?{ANGLE}"),
]


def parse_coordinates(text: str) -> Coordinate | None:
    """Return the point that `text` gives in decimal degrees, with hemisphere letters or as a map link."""
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    normalized = " ".join(unicodedata.normalize("NFKC", visible_text).replace("−", "-").split())
    pair = _parse_decimal_pair(normalized) or _parse_hemisphere_pair(normalized.upper())
    if pair is None or abs(pair[0]) > 90 or abs(pair[1]) > 180:
        return None
    return Coordinate(lat=pair[0], lon=pair[1])


def _parse_decimal_pair(text: str) -> tuple[float, float] | None:
    for pattern in DECIMAL_PAIRS:
        if match := pattern.match(text):
            return float(match[1].replace(",", ".")), float(match[2].replace(",", "."))
    return None


def _parse_hemisphere_pair(text: str) -> tuple[float, float] | None:
    for pattern in HEMISPHERE_PAIRS:
        if match := pattern.fullmatch(text):
            parts = [float(part) for part in match.groups("0")]
            lat, lon = (
                degrees + minutes / 60 + seconds / 3600
                for degrees, minutes, seconds in (parts[:3], parts[3:])
            )
            return -lat if "S" in text else lat, -lon if "W" in text else lon
    return None
