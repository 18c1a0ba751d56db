"""House numbers: their canonical key, and where they can stand in a query."""

from collections.abc import Iterator
from dataclasses import dataclass

from chimeway.geocoding.text import Words, split_words

ADDRESSED_CATEGORY_KEYS = ("street", "postcode")
MAX_NUMBER_WORD_COUNT = 7
MAX_SUFFIX_LENGTH = 3
PREFIX_WORDS = frozenset({"no", "nr", "n", "д", "дом"})
SUFFIX_WORDS = {
    **{"корпус": "к", "корп": "к", "строение": "с", "стр": "с", "сооружение": "соор", "соор": "соор"},
    **{"bs": "bis", "haus": "", "号": "", "號": "", "号院": ""},
}


@dataclass(frozen=True)
class HouseNumber:
    """A reading of a query's words from `start` to `end` as a house number."""

    start: int
    end: int
    key: str


def build_house_key(words: Words) -> str:
    """Return one key for all spellings of a house number: `10 E`, `10-e` and `010e` give `10 e`."""
    if len(words) > 1 and len(words[0]) == 1 and not words[0].isdigit():
        # `A12` and `丁11` get the number first as well.
        words = (words[1], words[0], *words[2:])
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
        previous_word = words[index - 1] if index > 1 else ""
        has_letter_prefix = len(previous_word) == 1 and previous_word.isalpha()
        for end in range(index + 1, min(index + MAX_NUMBER_WORD_COUNT, len(words)) + 1):
            if not _is_suffix(words[end - 1]) or end - index == len(words):
                break
            if previous_word in PREFIX_WORDS:
                yield HouseNumber(index - 1, end, build_house_key(words[index:end]))
            elif has_letter_prefix:
                yield HouseNumber(index - 1, end, build_house_key(words[index - 1 : end]))
            yield HouseNumber(index, end, build_house_key(words[index:end]))


def _is_suffix(word: str) -> bool:
    return len(word) <= MAX_SUFFIX_LENGTH or word in SUFFIX_WORDS or word.isdigit()
