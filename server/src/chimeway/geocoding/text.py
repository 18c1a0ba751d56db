"""Text normalization, applied alike to names at import and to queries."""

import re
import unicodedata
from functools import lru_cache

Words = tuple[str, ...]

# Joined, the words of a name or a query stay within PostgreSQL's limit of 2,046 bytes per lexeme.
MAX_WORD_LENGTH = 40
MAX_WORD_COUNT = 12

# Letters that Unicode decomposition leaves unchanged, and Hebrew final forms.
LETTER_REPLACEMENTS = {
    **{"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ħ": "h", "ı": "i"},
    **{"ך": "כ", "ם": "מ", "ן": "נ", "ף": "פ", "ץ": "צ"},
}
UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "ø": "oe", "å": "aa"})
# Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters.
OPTIONAL_MARK = re.compile("[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]")
# Thai, Lao, Myanmar, Khmer, kana and Han, which put no space between words.
UNSPACED_RANGES = "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\U00020000-\U0003ffff"
UNSPACED_CHARACTER = re.compile(f"[{UNSPACED_RANGES}]")
# 甲, 乙, 丙 and 丁 before a digit are a part of the house number.
WORD = re.compile(
    f"[0-9]+|[{UNSPACED_RANGES}]+?(?=[甲乙丙丁][0-9])|[{UNSPACED_RANGES}]+|[^ 0-9{UNSPACED_RANGES}]+"
)


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    category = unicodedata.category(character)
    if category == "Nd":
        return str(unicodedata.digit(character))
    if category == "Cf" or (category == "Mn" and OPTIONAL_MARK.match(character)):
        return ""
    if category[0] in "LM" and character not in "ʼʻʹ":
        return LETTER_REPLACEMENTS.get(character, character)
    return " "


@lru_cache(maxsize=16384)
def split_words(text: str) -> Words:
    """Return the lower-case, unaccented words of `text`. A word holds only letters or only digits."""
    folded = "".join(map(_fold_character, unicodedata.normalize("NFKD", text).casefold()))
    return tuple(word[:MAX_WORD_LENGTH] for word in WORD.findall(folded))


@lru_cache(maxsize=16384)
def list_name_spellings(name: str) -> tuple[Words, Words]:
    """Return the words of `name` with umlauts as plain vowels (muller), then as digraphs (mueller)."""
    digraph_name = unicodedata.normalize("NFC", name).lower().translate(UMLAUT_DIGRAPHS)
    return split_words(name)[:MAX_WORD_COUNT], split_words(digraph_name)[:MAX_WORD_COUNT]


def is_unspaced(word: str) -> bool:
    """Return whether `word` is in a script that puts no space between words."""
    return UNSPACED_CHARACTER.match(word) is not None


@lru_cache(maxsize=16384)
def clean_label(text: str) -> str:
    """Return `text` on one line, with single spaces."""
    return " ".join(text.split())


def join_address(*parts: str, excluded_name: str = "") -> str:
    """Join the distinct, non-empty `parts` that differ from `excluded_name`."""
    return ", ".join(part for part in dict.fromkeys(parts) if part and part != excluded_name)
