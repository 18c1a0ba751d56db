"""Reverse lookup: the nearest address, else the nearest street or place."""

import math

from chimeway.geocoding.index import SearchIndex
from chimeway.geocoding.schemas import NamedLocation
from chimeway.schemas import Coordinate
from chimeway.sphere import METRES_PER_DEGREE

MAX_ADDRESS_DISTANCE_M = 100
MAX_FEATURE_DISTANCE_M = 300

# Each query selects by bounding box, and measures in a plane whose longitudes are scaled for the latitude.
POINT = "ST_Point(%(lon)s, %(lat)s, 4326)"
IS_NEAR = f"geometry && ST_Expand({POINT}, %(radius_deg)s / %(lon_scale)s, %(radius_deg)s)"
SCALED_PAIR = "ST_Scale(geometry, %(lon_scale)s, 1), ST_Point(%(lon)s * %(lon_scale)s, %(lat)s, 4326)"

ADDRESS_SQL = f"""
    SELECT name, address, ST_Y(geometry) AS lat, ST_X(geometry) AS lon
    FROM search_address
    WHERE version_id = ANY(%(version_ids)s) AND {IS_NEAR} AND ST_Distance({SCALED_PAIR}) <= %(radius_deg)s
    ORDER BY ST_Distance({SCALED_PAIR}), id
    LIMIT 1
"""
# Of several areas around the point, the smallest is the most specific.
FEATURE_SQL = f"""
    SELECT name, address, ST_Y(point) AS lat, ST_X(point) / %(lon_scale)s AS lon
    FROM (
        SELECT version_id, feature_id, ST_ClosestPoint({SCALED_PAIR}) AS point
        FROM search_shape
        WHERE version_id = ANY(%(version_ids)s) AND {IS_NEAR} AND ST_Distance({SCALED_PAIR}) <= %(radius_deg)s
        ORDER BY ST_Distance({SCALED_PAIR}), ST_Area(geometry)
        LIMIT 1
    ) AS nearest
    JOIN search_feature AS feature ON (feature.version_id, feature.id) = (nearest.version_id, feature_id)
"""


def find_nearest_location(search_index: SearchIndex, point: Coordinate) -> NamedLocation | None:
    parameters = {
        "lat": point.lat,
        "lon": point.lon,
        "lon_scale": math.cos(math.radians(point.lat)),
    }
    for statement, radius_m in ((ADDRESS_SQL, MAX_ADDRESS_DISTANCE_M), (FEATURE_SQL, MAX_FEATURE_DISTANCE_M)):
        if rows := search_index.fetch_rows(
            statement, {**parameters, "radius_deg": radius_m / METRES_PER_DEGREE}
        ):
            return NamedLocation.model_validate(rows[0], from_attributes=True)
    return None
