"""Parses a query into spans of words, each with the index terms that it can stand for."""

from dataclasses import dataclass, field
from functools import lru_cache
from itertools import islice

from chimeway.geocoding.abbreviations import list_contractions, list_expansions
from chimeway.geocoding.categories import CATEGORIES
from chimeway.geocoding.house_numbers import HouseNumber, find_house_numbers
from chimeway.geocoding.text import Words

MAX_SPAN_WORD_COUNT = 3
MIN_CATEGORY_PREFIX_LENGTH = 4
MIN_LONE_WORD_LENGTH = 3
MAX_HOUSE_NUMBER_COUNT = 12

# Match costs, in the score points of `ranking`.
ABBREVIATION_COST = 0.1
CONTRACTION_COST = 0.8
LAST_PREFIX_COST = 0.9
INNER_PREFIX_COST = 1.5
COMPLETED_WORD_DISCOUNT = 0.4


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


SpanCost = tuple[Span, float]


@dataclass
class Query:
    words: Words
    spans: list[Span]
    house_numbers: list[HouseNumber]
    _span_costs_by_term: dict[str, list[SpanCost]] = field(default_factory=dict, init=False)

    def match_term(self, term: str) -> list[SpanCost]:
        """Return the spans that can stand for `term`. Cached, because candidates share most terms."""
        if term not in self._span_costs_by_term:
            self._span_costs_by_term[term] = [
                (span, cost) for span in self.spans if (cost := span.compute_cost(term)) is not None
            ]
        return self._span_costs_by_term[term]

    def add_term(self, span: Span, term: str, cost: float) -> None:
        """Let `span` stand for `term` too, unless it already does."""
        if span.compute_cost(term) is None:
            span.term_costs[term] = cost
            self._span_costs_by_term.pop(term, None)


def parse_query(words: Words) -> Query:
    spans = [
        _build_span(words, start, end)
        for start in range(len(words))
        for end in range(start + 1, min(start + MAX_SPAN_WORD_COUNT, len(words)) + 1)
    ]
    return Query(words, spans, list(islice(find_house_numbers(words), MAX_HOUSE_NUMBER_COUNT)))


def is_category_keyword(word: str) -> bool:
    return bool(_match_categories(word, is_last=False))


def _build_span(words: Words, start: int, end: int) -> Span:
    head, last_word = "".join(words[start : end - 1]), words[end - 1]
    text = head + last_word
    is_last = end == len(words)
    term_costs: dict[str, float] = {}
    # Alone, `st` is the start of a name rather than an abbreviation, and `centraal` is not `cs`.
    if len(words) > 1:
        term_costs |= dict.fromkeys(list_contractions(text), CONTRACTION_COST)
    if len(words) > 1 or len(text) >= MIN_LONE_WORD_LENGTH:
        expansions = list_expansions(text) | {head + word for word in list_expansions(last_word)}
        term_costs |= dict.fromkeys(expansions, ABBREVIATION_COST)
    return Span(start, end, text, is_last, term_costs | {text: 0.0}, _match_categories(text, is_last))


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
