"""Parses a query into spans of words, each with the index terms that it can stand for."""

from dataclasses import dataclass, field
from functools import lru_cache

from rapidfuzz.distance import OSA

from chimeway.geocoding.abbreviations import list_equivalents
from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.house_numbers import build_house_key, find_house_number_ranges
from chimeway.geocoding.text import Words, is_unspaced

MAX_SPAN_WORD_COUNT = 3
MIN_CATEGORY_PREFIX_LENGTH = 4

# Match costs, in the score points of `ranking`.
ABBREVIATION_COST = 0.1
LAST_PREFIX_COST = 0.9
INNER_PREFIX_COST = 1.5
COMPLETED_WORD_DISCOUNT = 0.4
TYPO_COST = 2.0
SUBSTRING_COST = 2.5


@dataclass
class Span:
    """The query's words from `start` to `end`, joined without spaces."""

    start: int
    end: int
    text: str
    is_last: bool
    term_costs: dict[str, float]
    """The terms that match besides those that start with `text`."""
    category_costs: dict[str, float]

    @property
    def allows_prefix(self) -> bool:
        """Only the number that is being typed can be incomplete."""
        return self.is_last or not self.text[-1].isdigit()

    def compute_cost(self, term: str) -> float | None:
        """Return the cost of reading this span as `term`, or None if it does not match."""
        cost = self.term_costs.get(term)
        if cost is None and term.startswith(self.text) and self.allows_prefix:
            base_cost = LAST_PREFIX_COST if self.is_last else INNER_PREFIX_COST
            return base_cost - COMPLETED_WORD_DISCOUNT * len(self.text) / len(term)
        return cost

    def add_correction(self, term: str) -> None:
        """Accept `term`, which contains this span, or starts with it after one edit."""
        if term.startswith(self.text):
            return
        edit_count = OSA.distance(self.text, term, score_cutoff=1)
        if edit_count == 1:
            cost = TYPO_COST
        elif any(
            OSA.distance(equivalent, term, score_cutoff=1) == 1 for equivalent in list_equivalents(self.text)
        ):
            cost = TYPO_COST + ABBREVIATION_COST
        else:
            cost = SUBSTRING_COST if self.text in term else TYPO_COST + LAST_PREFIX_COST
        self.term_costs.setdefault(term, cost)


@dataclass(frozen=True)
class HouseNumber:
    start: int
    end: int
    key: str


@dataclass
class Query:
    words: Words
    spans: list[Span] = field(default_factory=list)
    house_numbers: list[HouseNumber] = field(default_factory=list)


def parse_query(words: Words) -> Query:
    query = Query(words)
    for start in range(len(words)):
        for end in range(start + 1, min(start + MAX_SPAN_WORD_COUNT, len(words)) + 1):
            text = "".join(words[start:end])
            head = "".join(words[start : end - 1])
            equivalents = list_equivalents(text) | {head + word for word in list_equivalents(words[end - 1])}
            is_last = end == len(words)
            term_costs = dict.fromkeys(equivalents, ABBREVIATION_COST) | {text: 0.0}
            query.spans.append(Span(start, end, text, is_last, term_costs, _match_categories(text, is_last)))
    query.house_numbers = [
        HouseNumber(start, end, build_house_key(words[start:end]))
        for start, end in find_house_number_ranges(words)
        if end - start < len(words)
    ]
    return query


def is_selective(span: Span) -> bool:
    """Return whether `span` is long enough to be looked up as a prefix."""
    return len(span.text) > 1 or is_unspaced(span.text)


@lru_cache(maxsize=4096)
def _match_categories(text: str, is_last: bool) -> dict[str, float]:
    allows_prefix = is_last and len(text) >= MIN_CATEGORY_PREFIX_LENGTH
    costs = {}
    for key, category in CATEGORIES.items():
        if text in category.keyword_terms or text.removesuffix("s") in category.keyword_terms:
            costs[key] = 0.0
        elif allows_prefix and any(term.startswith(text) for term in category.keyword_terms):
            costs[key] = LAST_PREFIX_COST
    return costs
