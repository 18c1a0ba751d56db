"""Translates a parsed query to PostgreSQL tsquery literals over the lexemes of `lexemes`."""

from collections.abc import Iterable

from chimeway.geocoding.lexemes import (
    CATEGORY_MARKER,
    CONTEXT_MARKER,
    HAS_ADDRESSES_LEXEME,
    WHOLE_NAME_MARKER,
)
from chimeway.geocoding.query import Query, Span, is_selective


def build_filter_tsquery(query: Query) -> str:
    """Match a feature that accounts for each word, by its name or category for at least one of them."""
    name_conditions = [_join_any(_list_name_operands(span)) for span in query.spans]
    conditions = [_join_any(name_conditions)]
    for index, word in enumerate(query.words):
        is_house_number = any(number.start <= index < number.end for number in query.house_numbers)
        spans = [span for span in query.spans if span.start <= index < span.end]
        # A single letter is an initial or the start of a word, which only `matching` can check cheaply.
        if len(word) == 1 and word.isalpha() and not is_selective(next(s for s in spans if s.text == word)):
            continue
        operands = [
            operand for span in spans for operand in _list_name_operands(span) + _list_context_operands(span)
        ]
        conditions.append(_join_any([*operands, *([f"'{HAS_ADDRESSES_LEXEME}'"] if is_house_number else [])]))
    return " & ".join(conditions) if len(query.words) > 1 else conditions[0]


def build_whole_name_tsquery(query: Query) -> str:
    """Match a feature whose entire name occurs in the query."""
    words = query.words
    runs = {"".join(words[start:end]) for end in range(1, len(words) + 1) for start in range(end)}
    variants = {
        "".join(words[start : span.start]) + term + "".join(words[span.end : end])
        for span in query.spans
        for term in span.term_costs
        for start in {0, span.start}
        for end in range(span.end, len(words) + 1)
    }
    return _join_any(f"'{WHOLE_NAME_MARKER}{name}'" for name in runs | variants)


def build_name_prefix_tsquery(query: Query) -> str:
    """Match a feature whose name starts with the query."""
    return f"'{WHOLE_NAME_MARKER}{''.join(query.words)}':*"


def _list_name_operands(span: Span) -> list[str]:
    return [
        *_list_term_operands(span, "", span.allows_prefix),
        *(f"'{CATEGORY_MARKER}{key}'" for key in span.category_costs),
    ]


def _list_context_operands(span: Span) -> list[str]:
    return _list_term_operands(span, CONTEXT_MARKER, span.is_last)


def _list_term_operands(span: Span, marker: str, allows_prefix: bool) -> list[str]:
    if not (allows_prefix and is_selective(span)):
        return [f"'{marker}{term}'" for term in span.term_costs]
    other_terms = [term for term in span.term_costs if not term.startswith(span.text)]
    return [f"'{marker}{span.text}':*", *(f"'{marker}{term}'" for term in other_terms)]


def _join_any(operands: Iterable[str]) -> str:
    return f"({' | '.join(operands)})"
