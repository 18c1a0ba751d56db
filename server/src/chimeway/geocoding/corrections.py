"""Finds the vocabulary terms that a mistyped or partial word can stand for."""

from collections.abc import Sequence

from chimeway.database import fetch_rows
from chimeway.geocoding.query import Query, Span

MIN_CORRECTED_LENGTH = 4
MIN_PREFIX_LENGTH = 6
CORRECTION_LIMIT = 12

TERMS_SQL = """
    SELECT term FROM search_term
    WHERE version_id = ANY(%(version_ids)s) AND term LIKE ANY(%(patterns)s)
    ORDER BY length(term) LIMIT %(limit)s
"""


def add_corrections(version_ids: Sequence[int], query: Query) -> None:
    for span in query.spans:
        if _is_correctable(query, span):
            parameters = {
                "version_ids": version_ids,
                "patterns": _list_patterns(span.text),
                "limit": CORRECTION_LIMIT,
            }
            for (term,) in fetch_rows(TERMS_SQL, parameters):
                span.add_correction(term)


def _is_correctable(query: Query, span: Span) -> bool:
    words = query.words[span.start : span.end]
    if len(span.text) < MIN_CORRECTED_LENGTH or any(word.isdigit() for word in words):
        return False
    return len(words) == 1 or (len(words) == 2 and min(map(len, words)) < MIN_CORRECTED_LENGTH)


def _list_patterns(word: str) -> list[str]:
    """Return LIKE patterns for one edit of `word`, which holds only letters and so no wildcard."""
    splits = [(word[:index], word[index:]) for index in range(len(word))]
    edits = {
        edit
        for head, tail in splits
        for edit in (head + tail[1:], f"{head}_{tail[1:]}", f"{head}_{tail}", head + tail[1::-1] + tail[2:])
    }
    return [f"%{word}%", *(f"{edit}%" if len(word) >= MIN_PREFIX_LENGTH else edit for edit in edits)]
