"""Computes the cost of reading a query as one feature. A lower cost is a better match."""

import math
from collections.abc import Sequence
from operator import itemgetter

from chimeway.geocoding.abbreviations import STREET_TYPE_WORDS
from chimeway.geocoding.house_numbers import HouseNumber
from chimeway.geocoding.lexemes import list_name_terms
from chimeway.geocoding.query import Query, SpanCost
from chimeway.geocoding.text import Words

CONTEXT_COST = 0.4
CATEGORY_COST = 0.2
# For the share of the name's letters that the query leaves out.
OMISSION_COST = 1.2
REORDER_COST = 0.2
SKIPPED_START_COST = 0.2
# The rider cannot see why another name than the displayed one matched, so it has to match better.
OTHER_NAME_COST = 0.7
OTHER_NAME_FACTOR = 1.7
# Bounds the partial readings kept per word, whose number is otherwise exponential in repeated words.
BEAM_WIDTH = 8


def compute_match_cost(
    query: Query,
    names: Sequence[Words],
    context: Sequence[str],
    category_key: str,
    house_number: HouseNumber | None = None,
) -> float:
    """Return the lowest cost over `names`, or infinity if a word outside `house_number` matches nothing."""
    context_costs = [
        (span, CONTEXT_COST + cost)
        for word in context
        for span, cost in query.match_term(word)
        if span.is_last or word in span.term_costs
    ]
    category_costs = [
        (span, CATEGORY_COST + span.category_costs[category_key])
        for span in query.spans
        if category_key in span.category_costs
    ]
    displayed_cost, *other_costs = (
        _match_name(query, name, context_costs, category_costs, house_number) for name in names
    )
    return min(displayed_cost, OTHER_NAME_COST + OTHER_NAME_FACTOR * min(other_costs, default=math.inf))


def _match_name(
    query: Query,
    name: Words,
    context_costs: Sequence[SpanCost],
    category_costs: Sequence[SpanCost],
    house_number: HouseNumber | None,
) -> float:
    """Find the cheapest way to cover the query's words with spans, using each name word at most once."""
    category_bit = 1 << len(name)
    # For each start index: each step's end index, cost, and mask of the name words that it covers.
    steps: list[list[tuple[int, float, int]]] = [[] for _ in query.words]
    substring_bit = category_bit << 1
    for term, start, end in list_name_terms(name):
        for span, cost in query.match_term(term):
            steps[span.start].append((span.end, cost, (1 << end) - (1 << start) or substring_bit))
    for span, cost in category_costs:
        steps[span.start].append((span.end, cost, category_bit))
    for span, cost in context_costs:
        steps[span.start].append((span.end, cost, 0))
    if house_number:
        # Every path must enter the house number at its start, and cross it in one step.
        for index in range(house_number.start):
            steps[index] = [step for step in steps[index] if step[0] <= house_number.start]
        steps[house_number.start] = [(house_number.end, 0.0, 0)]

    costs_by_mask: list[dict[int, float]] = [{0: 0.0}, *({} for _ in query.words)]
    for index, index_steps in enumerate(steps):
        for mask, path_cost in sorted(costs_by_mask[index].items(), key=itemgetter(1))[:BEAM_WIDTH]:
            for end, cost, step_mask in index_steps:
                if mask & step_mask & (category_bit - 1):
                    continue
                is_reordered = 0 < step_mask < mask & (category_bit - 1)
                total_cost = path_cost + cost + REORDER_COST * is_reordered
                if total_cost < costs_by_mask[end].get(mask | step_mask, math.inf):
                    costs_by_mask[end][mask | step_mask] = total_cost
    return min(
        (
            cost + (0.0 if mask == category_bit else _compute_omission_cost(name, mask))
            for mask, cost in costs_by_mask[-1].items()
            if mask
        ),
        default=math.inf,
    )


def _compute_omission_cost(name: Words, mask: int) -> float:
    omitted_length = sum(len(word) for index, word in enumerate(name) if not mask >> index & 1)
    is_start_skipped = not mask & 1 and name[0] not in STREET_TYPE_WORDS
    return OMISSION_COST * omitted_length / sum(map(len, name)) + SKIPPED_START_COST * is_start_skipped
