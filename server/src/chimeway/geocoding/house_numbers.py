"""House numbers: their canonical key, and where they can stand in a query."""

from collections.abc import Iterator
from dataclasses import dataclass

from chimeway.geocoding.text import Words, split_words

ADDRESSED_CATEGORY_KEYS = ("street", "postcode")
MAX_WORD_COUNT = 7
MAX_SUFFIX_LENGTH = 3
PREFIX_WORDS = frozenset({"no", "nr", "n", "д", "дом"})
SUFFIX_WORDS = {
    **{"корпус": "к", "корп": "к", "строение": "с", "стр": "с", "сооружение": "соор", "соор": "соор"},
    **{"bs": "bis", "haus": "", "号": "", "號": ""},
}


@dataclass(frozen=True)
class HouseNumber:
    """A reading of a query's words from `start` to `end` as a house number."""

    start: int
    end: int
    key: str


def build_house_key(words: Words) -> str:
    """Return one key for all spellings of a house number: `10 E`, `10-e` and `010e` give `10 e`."""
    parts = (SUFFIX_WORDS.get(word, word.lstrip("0") or "0") for word in words)
    return " ".join(filter(None, parts))


def parse_house_key(house_number: str) -> str:
    return build_house_key(split_words(house_number))


def get_base_number(house_key: str) -> str:
    return house_key.partition(" ")[0]


def find_house_numbers(words: Words) -> Iterator[HouseNumber]:
    """Yield each run of `words` that can be a house number and leaves a word for the street."""
    for index, word in enumerate(words):
        if not word.isdigit():
            continue
        start = index - 1 if index > 1 and words[index - 1] in PREFIX_WORDS else index
        for end in range(index + 1, min(index + MAX_WORD_COUNT, len(words)) + 1):
            if not _is_suffix(words[end - 1]) or end - start == len(words):
                break
            yield HouseNumber(start, end, build_house_key(words[index:end]))


def _is_suffix(word: str) -> bool:
    return len(word) <= MAX_SUFFIX_LENGTH or word in SUFFIX_WORDS or word.isdigit()
