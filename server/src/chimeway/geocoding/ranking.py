"""Scores candidates by match, importance and distance."""

import math
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from chimeway.geocoding.candidates import DISTANCE_SCALE_M, DISTANCE_WEIGHT, Candidate
from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.house_numbers import ADDRESSED_CATEGORY_KEYS, HouseNumber, get_base_number
from chimeway.geocoding.matching import compute_match_cost
from chimeway.geocoding.query import Query
from chimeway.geocoding.schemas import FeatureType
from chimeway.geocoding.text import split_words
from chimeway.schemas import Coordinate
from chimeway.sphere import measure_great_circle_m

RESULT_LIMIT = 10
ADDRESS_IMPORTANCE = 2.5
OTHER_SUFFIX_COST = 2.2
MISSING_HOUSE_NUMBER_COST = 2.5
OTHER_LOCALITY_COST = 0.5
SPLIT_SUFFIX_COST = 1.0
MAX_DUPLICATE_DISTANCE_M = 120
MAX_STATION_EXTENT_M = 300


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
    terms = {term for span in query.spans for term in span.term_costs}
    return [
        match
        for candidate in candidates
        for match in _match_candidate(query, terms, candidate)
        if match.cost < math.inf
    ]


def compute_distance_cost(match: Match, bias: Coordinate | None) -> float:
    if bias is None:
        return 0.0
    distance_m = measure_great_circle_m(match.lon, match.lat, bias.lon, bias.lat)
    return DISTANCE_WEIGHT * math.log1p(distance_m / DISTANCE_SCALE_M)


def select_best_matches(matches: Iterable[Match], bias: Coordinate | None) -> list[Match]:
    """Return the highest-scoring matches, without duplicates."""
    best_matches: list[Match] = []
    for match in sorted(
        matches, key=lambda match: match.cost + compute_distance_cost(match, bias) - match.importance
    ):
        if not any(_is_duplicate(match, other) for other in best_matches):
            best_matches.append(match)
        if len(best_matches) == RESULT_LIMIT:
            break
    return best_matches


def _is_duplicate(match: Match, better_match: Match) -> bool:
    """Detect repeats from overlapping regions, and one place that is mapped as several objects."""
    distance_m = measure_great_circle_m(match.lon, match.lat, better_match.lon, better_match.lat)
    if match.feature_type == better_match.feature_type == "station":
        words, other_words = set(split_words(match.name)), set(split_words(better_match.name))
        return distance_m < MAX_STATION_EXTENT_M and (words <= other_words or other_words <= words)
    return (
        match.name == better_match.name
        and match.feature_type in (better_match.feature_type, "place")
        and distance_m < MAX_DUPLICATE_DISTANCE_M
    )


def _match_candidate(query: Query, terms: set[str], candidate: Candidate) -> Iterator[Match]:
    displayed_name, *other_names = candidate.search_names.splitlines()
    # A landmark has hundreds of translations, of which few contain any term of the query.
    other_names = [name for name in other_names if _contains_term(name, terms)]
    names = [tuple(name.split()) for name in (displayed_name, *other_names)]
    context = candidate.context.split()
    feature_cost = compute_match_cost(query, names, context, candidate.category)
    for house_number in query.house_numbers if candidate.category in ADDRESSED_CATEGORY_KEYS else ():
        # The only 17 in `Straße des 17. Juni` belongs to the name.
        base_number = get_base_number(house_number.key)
        if 0 < query.words.count(base_number) <= names[0].count(base_number):
            continue
        street_cost = compute_match_cost(query, names, context, candidate.category, house_number)
        # In `1e Daalsedijk`, the letter belongs to the number before it.
        next_word = "".join(query.words[house_number.end : house_number.end + 1])
        street_cost += SPLIT_SUFFIX_COST * (len(next_word) == 1 and next_word.isalpha())
        feature_cost = min(feature_cost, street_cost + MISSING_HOUSE_NUMBER_COST)
        if street_cost < math.inf:
            yield from _match_addresses(query, candidate, house_number, street_cost)
    feature_type = CATEGORIES[candidate.category].feature_type
    yield Match(*candidate[:4], feature_type, candidate.importance, feature_cost)


def _contains_term(name: str, terms: set[str]) -> bool:
    joined_name = name.replace(" ", "")
    return any(term in joined_name for term in terms)


def _match_addresses(
    query: Query, street: Candidate, house_number: HouseNumber, street_cost: float
) -> Iterator[Match]:
    street_context = set(street.context.split())
    for house_key, name, address, lat, lon in street.addresses or ():
        if get_base_number(house_key) != get_base_number(house_number.key):
            continue
        cost = street_cost + OTHER_SUFFIX_COST * (house_key != house_number.key)
        if street.category == "postcode" and street.name not in address:
            cost += OTHER_SUFFIX_COST
        # A street can span several postcodes and towns, which repeat its house numbers.
        other_localities = street_context.difference(split_words(address), split_words(name))
        cost += OTHER_LOCALITY_COST * len(other_localities.intersection(query.words))
        yield Match(name, address, lat, lon, "address", ADDRESS_IMPORTANCE, cost)
