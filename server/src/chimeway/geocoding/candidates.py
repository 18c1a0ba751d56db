"""The SQL of forward search: candidate features, their addresses, and corrections of mistyped words."""

import math
from typing import NamedTuple

from chimeway.geocoding.house_numbers import get_base_number
from chimeway.geocoding.index import SearchIndex
from chimeway.geocoding.query import Query
from chimeway.geocoding.text import is_unspaced
from chimeway.geocoding.tsquery import (
    build_filter_tsquery,
    build_name_prefix_tsquery,
    build_whole_name_tsquery,
)
from chimeway.schemas import Coordinate
from chimeway.sphere import METRES_PER_DEGREE

CANDIDATE_LIMIT = 40
MAX_SHORT_QUERY_LENGTH = 2
# The score falls by DISTANCE_WEIGHT * ln(1 + distance / DISTANCE_SCALE_M).
DISTANCE_WEIGHT = 0.6
DISTANCE_SCALE_M = 700


class Candidate(NamedTuple):
    name: str
    address: str
    lat: float
    lon: float
    category: str
    importance: float
    search_names: str
    context: str
    addresses: list[tuple[str, str, str, float, float]] | None
    """The house key, name, address, lat and lon of each address that has a number of the query."""


# The ORDER BY estimates the score of `ranking`, which then orders the candidates exactly.
CANDIDATES_SQL = """
    SELECT name, address, lat, lon, category, importance, search_names, context, (
        SELECT json_agg(json_build_array(house_key, name, address, ST_Y(geometry), ST_X(geometry)))
        FROM search_address
        WHERE cardinality(%(base_numbers)s::text[]) > 0
            AND version_id = ANY(%(version_ids)s) AND version_id = feature.version_id
            AND street_id = feature.street_id AND split_part(house_key, ' ', 1) = ANY(%(base_numbers)s)
    )
    FROM (
        SELECT * FROM search_feature
        WHERE version_id = ANY(%(version_ids)s) AND lexemes @@ %(filter)s::tsquery
        ORDER BY importance
            + CASE
                WHEN lexemes @@ %(whole_name)s::tsquery THEN 2
                WHEN lexemes @@ %(name_prefix)s::tsquery THEN 1
                ELSE 0
            END
            - %(distance_weight)s * ln(1 + %(scale)s * sqrt(
                (lat - %(lat)s) * (lat - %(lat)s) + (lon - %(lon)s) * (lon - %(lon)s) * %(squared_lon_scale)s
            )) DESC
        LIMIT %(limit)s
    ) AS feature
"""


def fetch_candidates(search_index: SearchIndex, query: Query, bias: Coordinate | None) -> list[Candidate]:
    # Two letters start a word in a fifth of a city's names, but far fewer names start with them.
    if (
        len(query.words) == 1
        and len(query.words[0]) <= MAX_SHORT_QUERY_LENGTH
        and not is_unspaced(query.words[0])
    ):
        lone_word_filter = f"{build_name_prefix_tsquery(query)} | {build_whole_name_tsquery(query)}"
        candidates = _run_query(search_index, query, lone_word_filter, bias)
        if len(candidates) == CANDIDATE_LIMIT:
            return candidates
    return _run_query(search_index, query, build_filter_tsquery(query), bias)


def _run_query(
    search_index: SearchIndex, query: Query, filter_tsquery: str, bias: Coordinate | None
) -> list[Candidate]:
    center = bias or Coordinate(lat=0, lon=0)
    rows = search_index.fetch_rows(
        CANDIDATES_SQL,
        {
            "filter": filter_tsquery,
            "whole_name": build_whole_name_tsquery(query),
            "name_prefix": build_name_prefix_tsquery(query),
            "base_numbers": list({get_base_number(number.key) for number in query.house_numbers}),
            "lat": center.lat,
            "lon": center.lon,
            "squared_lon_scale": math.cos(math.radians(center.lat)) ** 2,
            "scale": METRES_PER_DEGREE / DISTANCE_SCALE_M,
            "distance_weight": DISTANCE_WEIGHT if bias else 0.0,
            "limit": CANDIDATE_LIMIT,
        },
    )
    return [Candidate(*row) for row in rows]
