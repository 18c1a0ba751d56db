"""Translates a parsed query to PostgreSQL tsquery literals over the lexemes of `lexemes`."""

from collections.abc import Iterable

from chimeway.geocoding.house_numbers import ADDRESSED_CATEGORY_KEYS
from chimeway.geocoding.lexemes import (
    CATEGORY_MARKER,
    CONTEXT_MARKER,
    DISPLAYED_NAME_MARKER,
    WHOLE_NAME_MARKER,
)
from chimeway.geocoding.query import Query, Span
from chimeway.geocoding.text import is_unspaced

MIN_PREFIX_LENGTH = 2
# A shorter number is usually a house number, and as a prefix it would select most of a city's postcodes.
MIN_NUMBER_PREFIX_LENGTH = 4


def build_filter_tsquery(query: Query) -> str:
    """Match a feature that accounts for each word, by its name or category for at least one of them."""
    conditions = [_join_any(operand for span in query.spans for operand in _list_name_operands(query, span))]
    for index, word in enumerate(query.words):
        # A single letter is an initial or the start of a word, which only `matching` can check cheaply.
        if len(query.words) == 1 or (len(word) == 1 and not word.isdigit() and not is_unspaced(word)):
            continue
        operands = [
            operand
            for span in query.spans
            if span.start <= index < span.end
            for operand in _list_name_operands(query, span) + _list_context_operands(query, span)
        ]
        if any(number.start <= index < number.end for number in query.house_numbers):
            operands += [f"'{CATEGORY_MARKER}{key}'" for key in ADDRESSED_CATEGORY_KEYS]
        conditions.append(_join_any(operands))
    return " & ".join(dict.fromkeys(conditions))


def build_whole_name_tsquery(query: Query) -> str:
    """Match a feature whose entire name is the query, apart from a house number or a locality."""
    words = query.words
    starts = {0, *(number.end for number in query.house_numbers if number.start == 0)}
    ends = {len(words), max(len(words) - 1, 1), *(number.start for number in query.house_numbers)}
    names = {
        "".join((*words[start : span.start], term, *words[span.end : end]))
        for start in starts
        for end in ends
        for span in query.spans
        if start <= span.start and span.end <= end
        for term in span.term_costs
    }
    return _join_any(f"'{WHOLE_NAME_MARKER}{name}'" for name in names)


def build_name_prefix_tsquery(query: Query) -> str:
    """Match a feature whose displayed name starts with the query."""
    return f"'{DISPLAYED_NAME_MARKER}{''.join(query.words)}':*"


def _list_name_operands(query: Query, span: Span) -> list[str]:
    return [
        *_list_term_operands(span, "", span.allows_prefix and _is_selective(query, span)),
        *(f"'{CATEGORY_MARKER}{key}'" for key in span.category_costs),
    ]


def _list_context_operands(query: Query, span: Span) -> list[str]:
    return _list_term_operands(span, CONTEXT_MARKER, span.is_last and _is_selective(query, span))


def _is_selective(query: Query, span: Span) -> bool:
    """Return whether `span` is long enough to be looked up as a prefix."""
    if len(query.words) == 1 or is_unspaced(span.text):
        return True
    return len(span.text) >= (MIN_NUMBER_PREFIX_LENGTH if span.text.isdigit() else MIN_PREFIX_LENGTH)


def _list_term_operands(span: Span, marker: str, is_prefix: bool) -> list[str]:
    if not is_prefix:
        return [f"'{marker}{term}'" for term in span.term_costs]
    other_terms = [term for term in span.term_costs if not term.startswith(span.text)]
    return [f"'{marker}{span.text}':*", *(f"'{marker}{term}'" for term in other_terms)]


def _join_any(operands: Iterable[str]) -> str:
    return f"({' | '.join(sorted(set(operands)))})"
