"""Forward search: tries the query as typed, then with corrections, then without its least useful words."""

import re

from chimeway.geocoding.abbreviations import STREET_TYPE_WORDS
from chimeway.geocoding.candidates import fetch_candidates
from chimeway.geocoding.coordinates import parse_coordinates
from chimeway.geocoding.corrections import TYPO_COST, add_corrections
from chimeway.geocoding.index import SearchIndex
from chimeway.geocoding.query import is_category_keyword, parse_query
from chimeway.geocoding.ranking import Match, compute_distance_cost, list_matches, select_best_matches
from chimeway.geocoding.reverse import find_nearest_location
from chimeway.geocoding.schemas import SearchResult
from chimeway.geocoding.text import MAX_WORD_COUNT, Words, is_unspaced, join_address, split_words
from chimeway.schemas import Coordinate

MAX_ATTEMPT_COUNT = 3
MAX_REPEAT_COUNT = 2
NEARBY_SUFFIX = re.compile(r"(?<=\S)\s+(near me|nearby)\W*$", re.IGNORECASE)
CHINESE_AREA_PREFIX = re.compile(r"^\s*(\w{2,}?[省市区县])+")
# About 50 km. A match beyond it does not rule out a typing mistake in a nearer name.
MAX_LOCAL_DISTANCE_COST = 2.6


def find_locations(search_index: SearchIndex, text: str, bias: Coordinate | None) -> list[SearchResult]:
    if point := parse_coordinates(text):
        return [_describe_point(search_index, point)]
    matches = _find_first_matches(search_index, NEARBY_SUFFIX.sub("", text), bias)
    return [
        SearchResult(
            name=match.name,
            address=match.address,
            feature_type=match.feature_type,
            lat=match.lat,
            lon=match.lon,
        )
        for match in select_best_matches(matches, bias)
    ]


def _describe_point(search_index: SearchIndex, point: Coordinate) -> SearchResult:
    nearest = find_nearest_location(search_index, point)
    return SearchResult(
        name=f"{point.lat:.5f}, {point.lon:.5f}",
        address=join_address(nearest.name, nearest.address) if nearest else "",
        feature_type="coordinates",
        lat=point.lat,
        lon=point.lon,
    )


def _find_first_matches(search_index: SearchIndex, text: str, bias: Coordinate | None) -> list[Match]:
    """Return the matches of the first attempt that has any."""
    words = _limit_words(split_words(text))
    for attempt in _list_attempts(text, words):
        matches = _find_matches(search_index, attempt, bias)
        # `Domtoren museum` means the place of that name, but `railway museum` means a museum.
        is_category_dropped = attempt == words[:-1] and is_category_keyword(words[-1])
        if is_category_dropped and not any(split_words(match.name) == attempt for match in matches):
            matches = _find_matches(search_index, words[-1:], bias) or matches
        if matches:
            return matches
    return []


def _find_matches(search_index: SearchIndex, words: Words, bias: Coordinate | None) -> list[Match]:
    joined_words = "".join(words)
    if len(joined_words) < 2 and not is_unspaced(joined_words):
        return []
    query = parse_query(words)
    matches = list_matches(query, fetch_candidates(search_index, query, bias))
    if any(
        match.cost < TYPO_COST and compute_distance_cost(match, bias) < MAX_LOCAL_DISTANCE_COST
        for match in matches
    ):
        return matches
    if not add_corrections(search_index, query):
        return matches
    return matches + list_matches(query, fetch_candidates(search_index, query, bias))


def _list_attempts(text: str, words: Words) -> list[Words]:
    """Return the `words` of `text`, followed by shorter queries for the case that they match nothing."""
    attempts = (
        words,
        split_words(CHINESE_AREA_PREFIX.sub("", text)),
        # A pasted address often ends with a country, or starts with a name that the map lacks.
        split_words(text.rpartition(",")[0]),
        split_words(text.partition(",")[2]),
        tuple(word for word in words if word not in STREET_TYPE_WORDS),
        words[:-1],
    )
    distinct_attempts = dict.fromkeys(_limit_words(attempt) for attempt in attempts if attempt)
    return list(distinct_attempts)[:MAX_ATTEMPT_COUNT]


def _limit_words(words: Words) -> Words:
    """Drop the words that only add work: late ones, and further repeats of any but a number (`1-1-1`)."""
    return tuple(
        word
        for index, word in enumerate(words[:MAX_WORD_COUNT])
        if word.isdigit() or words[:index].count(word) < MAX_REPEAT_COUNT
    )
