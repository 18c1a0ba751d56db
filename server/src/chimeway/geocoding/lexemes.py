"""The index vocabulary. A marker character gives the role of each lexeme in a feature's tsvector."""

from collections.abc import Iterable, Sequence
from functools import lru_cache

from chimeway.geocoding.text import Words, is_unspaced

WHOLE_NAME_MARKER = "="
DISPLAYED_NAME_MARKER = "^"
CONTEXT_MARKER = "@"
CATEGORY_MARKER = "#"

MAX_JOINED_WORD_COUNT = 2
TYPO_PREFIX_LENGTH = 6


@lru_cache(maxsize=1024)
def list_name_terms(words: Words) -> Sequence[tuple[str, int, int]]:
    """Return the terms that find a name, each with the (start, end) index range of the words that it covers.

    Joined words make spacing irrelevant: `Tor Straße` has the term `torstrasse`. In an unspaced script,
    each suffix is a term, so that a prefix query finds any substring.
    """
    ranges = {
        (start, min(start + word_count, len(words)))
        for start in range(len(words))
        for word_count in range(1, MAX_JOINED_WORD_COUNT + 1)
    } | {(0, len(words))}
    terms = [("".join(words[start:end]), start, end) for start, end in sorted(ranges)]
    suffixes = [
        (word[offset:], index, index)
        for index, word in enumerate(words)
        if is_unspaced(word)
        for offset in range(1, len(word))
    ]
    return terms + suffixes


def list_typo_keys(word: str) -> list[str]:
    """Return the one-letter deletions of the prefix of `word`. Words one edit apart share such a key."""
    prefix = word[:TYPO_PREFIX_LENGTH]
    deletions = [prefix[:index] + prefix[index + 1 :] for index in range(len(prefix))]
    return deletions if len(prefix) == TYPO_PREFIX_LENGTH else [prefix, *deletions]


def format_tsvector(lexemes: Iterable[str]) -> str:
    """Return a tsvector literal. Lexemes need no escaping, because words hold only letters and digits."""
    return " ".join(f"'{lexeme}'" for lexeme in lexemes)
