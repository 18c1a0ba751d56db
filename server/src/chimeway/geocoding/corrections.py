"""Finds the vocabulary terms that a mistyped word, or the middle of a word, can stand for."""

from rapidfuzz.distance import OSA
from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlmodel import col, func, select

from chimeway.geocoding.abbreviations import STREET_TYPE_WORDS, list_expansions
from chimeway.geocoding.index import SearchIndex
from chimeway.geocoding.lexemes import TYPO_PREFIX_LENGTH, list_typo_keys
from chimeway.geocoding.models import SearchTerm
from chimeway.geocoding.query import LAST_PREFIX_COST, Query, Span
from chimeway.geocoding.text import is_unspaced

TYPO_COST = 2.0
SUBSTRING_COST = 2.5
# ß, œ and æ are one keystroke each, but two normalized letters.
LIGATURES = ("ss", "oe", "ae")

MIN_CORRECTED_LENGTH = 3
MIN_SUBSTRING_LENGTH = 4
# A shorter word has too many neighbours to be corrected without the word beside it.
MIN_DISTINCTIVE_LENGTH = 5
MAX_CORRECTED_SPAN_COUNT = 8
TERM_LIMIT = 25

TERM = col(SearchTerm.term)
TERM_QUERY = (
    select(TERM)
    .where(SearchTerm.version_id == any_(bindparam("version_ids")))
    .order_by(func.length(TERM))
    .limit(TERM_LIMIT)
)
TYPO_QUERY = TERM_QUERY.where(
    col(SearchTerm.typo_keys).bool_op("&&")(bindparam("typo_keys")),
    ~func.starts_with(TERM, bindparam("word")),
    # IS TRUE keeps the planner from scanning the trigram index once per pattern.
    TERM.like(any_(bindparam("patterns", type_=ARRAY(Text)))).is_(True),
)
SUBSTRING_QUERY = TERM_QUERY.where(TERM.like(bindparam("pattern")))


def add_corrections(search_index: SearchIndex, query: Query) -> bool:
    """Extend the spans of `query` with further terms, and return whether any was found."""
    spans = [span for span in query.spans if _is_correctable(query, span)][:MAX_CORRECTED_SPAN_COUNT]
    costs_by_text = {text: _fetch_typo_costs(search_index, text) for text in {span.text for span in spans}}
    corrections = [(span, term, cost) for span in spans for term, cost in costs_by_text[span.text].items()]
    if len(query.words) == 1 and len(query.words[0]) >= MIN_SUBSTRING_LENGTH:
        (span,) = query.spans
        terms = search_index.fetch_values(SUBSTRING_QUERY, {"pattern": f"_%{span.text}%"})
        corrections += [(span, term, SUBSTRING_COST) for term in terms]
    for span, term, cost in corrections:
        query.add_term(span, term, cost)
    return bool(corrections)


def _is_correctable(query: Query, span: Span) -> bool:
    words = query.words[span.start : span.end]
    if len(span.text) < MIN_CORRECTED_LENGTH or any(word.isdigit() for word in words):
        return False
    if len(words) == 1:
        is_too_short = len(query.words) == 1 and len(span.text) == MIN_CORRECTED_LENGTH
        return span.text not in STREET_TYPE_WORDS and (is_unspaced(span.text) or not is_too_short)
    return len(words) == 2 and (
        min(map(len, words)) < MIN_DISTINCTIVE_LENGTH or words[1] in STREET_TYPE_WORDS
    )


def _fetch_typo_costs(search_index: SearchIndex, word: str) -> dict[str, float]:
    """Return the terms one edit away from `word` or, for a long word, that start one edit away from it."""
    splits = [(word[:index], word[index:]) for index in range(len(word))]
    # A deletion, a substitution, an insertion and a transposition. Words hold no LIKE wildcard.
    edits = {
        edit
        for head, tail in splits
        for edit in (head + tail[1:], f"{head}_{tail[1:]}", f"{head}_{tail}", head + tail[1::-1] + tail[2:])
    }
    ligature_edits = _list_ligature_edits(word)
    parameters = {
        "word": word,
        "typo_keys": list({*list_typo_keys(word), *map(_get_literal_key, ligature_edits)}),
        "patterns": [
            f"{edit}%" if len(word) >= TYPO_PREFIX_LENGTH else edit for edit in edits | ligature_edits
        ],
    }
    spellings = {word, *list_expansions(word)}
    costs = {}
    for term in search_index.fetch_values(TYPO_QUERY, parameters):
        is_complete = term in ligature_edits or any(
            OSA.distance(spelling, term) == 1 for spelling in spellings
        )
        costs[term] = TYPO_COST if is_complete else TYPO_COST + LAST_PREFIX_COST
    return costs


def _get_literal_key(pattern: str) -> str:
    """Return a typo key that each term which matches the LIKE `pattern` has."""
    return next((key for key in list_typo_keys(pattern) if "_" not in key), "")


def _list_ligature_edits(word: str) -> set[str]:
    """Return the words that differ from `word` by one edit of a ligature."""
    edits = set()
    for index in range(1, len(word) + 1):
        head, tail = word[:index], word[index:]
        edits |= {head + ligature + rest for ligature in LIGATURES for rest in (tail, tail[1:])}
    for index in range(len(word)):
        head, ligature, tail = word[:index], word[index : index + 2], word[index + 2 :]
        if ligature in LIGATURES:
            edits |= {head + tail, f"{head}_{tail}"}
            edits |= {head[:-1] + ligature + head[-1:] + tail, head + tail[:1] + ligature + tail[1:]}
    return edits
