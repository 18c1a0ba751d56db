"""Scores candidates by match, importance and distance."""

import math
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from chimeway.geocoding.candidates import DISTANCE_SCALE_M, DISTANCE_WEIGHT, Candidate
from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.geometry import compute_distance_m
from chimeway.geocoding.house_numbers import get_base_number
from chimeway.geocoding.matching import compute_match_cost
from chimeway.geocoding.query import HouseNumber, Query
from chimeway.geocoding.schemas import FeatureType
from chimeway.geocoding.text import split_words
from chimeway.schemas import Coordinate

RESULT_LIMIT = 10
ADDRESS_IMPORTANCE = 2.5
OTHER_SUFFIX_COST = 2.2
MISSING_HOUSE_NUMBER_COST = 2.5
OTHER_LOCALITY_COST = 0.5
MAX_DUPLICATE_DISTANCE_M = 100


@dataclass(frozen=True)
class Match:
    name: str
    address: str
    lat: float
    lon: float
    feature_type: FeatureType
    importance: float
    cost: float


def list_matches(query: Query, candidates: Iterable[Candidate]) -> list[Match]:
    return [
        match
        for candidate in candidates
        for match in _match_candidate(query, candidate)
        if match.cost < math.inf
    ]


def compute_distance_cost(match: Match, bias: Coordinate | None) -> float:
    if bias is None:
        return 0.0
    distance_m = compute_distance_m(match.lat, match.lon, bias.lat, bias.lon)
    return DISTANCE_WEIGHT * math.log1p(distance_m / DISTANCE_SCALE_M)


def select_best_matches(matches: Iterable[Match], bias: Coordinate | None) -> list[Match]:
    """Return the highest-scoring matches, without the duplicates that overlapping regions produce."""
    best_matches: list[Match] = []
    for match in sorted(
        matches, key=lambda match: match.cost + compute_distance_cost(match, bias) - match.importance
    ):
        if not any(_is_duplicate(match, other) for other in best_matches):
            best_matches.append(match)
        if len(best_matches) == RESULT_LIMIT:
            break
    return best_matches


def _is_duplicate(match: Match, other: Match) -> bool:
    return (
        match.name == other.name
        and match.feature_type == other.feature_type
        and compute_distance_m(match.lat, match.lon, other.lat, other.lon) < MAX_DUPLICATE_DISTANCE_M
    )


def _match_candidate(query: Query, candidate: Candidate) -> Iterator[Match]:
    names = [tuple(line.split()) for line in candidate.search_names.splitlines()]
    context = candidate.context.split()
    feature_cost = compute_match_cost(query, names, context, candidate.category)
    for house_number in query.house_numbers if candidate.category in ("street", "postcode") else ():
        street_cost = compute_match_cost(query, names, context, candidate.category, house_number)
        feature_cost = min(feature_cost, street_cost + MISSING_HOUSE_NUMBER_COST)
        if street_cost < math.inf:
            yield from _match_addresses(query, candidate, house_number, street_cost)
    feature_type = CATEGORIES[candidate.category].feature_type
    yield Match(*candidate[:4], feature_type, candidate.importance, feature_cost)


def _match_addresses(
    query: Query, street: Candidate, house_number: HouseNumber, street_cost: float
) -> Iterator[Match]:
    street_context = set(street.context.split())
    for house_key, name, address, lat, lon in street.addresses or ():
        if get_base_number(house_key) != get_base_number(house_number.key):
            continue
        cost = street_cost + OTHER_SUFFIX_COST * (house_key != house_number.key)
        # A street can span several postcodes and towns, which repeat its house numbers.
        other_localities = street_context.difference(split_words(address), split_words(name))
        cost += OTHER_LOCALITY_COST * len(other_localities.intersection(query.words))
        yield Match(name, address, lat, lon, "address", ADDRESS_IMPORTANCE, cost)
