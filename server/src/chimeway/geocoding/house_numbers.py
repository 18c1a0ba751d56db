"""House numbers: their canonical key, and where they can stand in a query."""

from collections.abc import Iterator
from functools import lru_cache

from chimeway.geocoding.text import Words, split_words

MAX_HOUSE_NUMBER_WORD_COUNT = 5
MAX_SUFFIX_LENGTH = 2
SUFFIX_WORDS = {
    **{"корпус": "к", "корп": "к", "строение": "с", "стр": "с", "сооружение": "соор", "соор": "соор"},
    **{"bis": "bis", "bs": "bis", "ter": "ter", "号": "", "號": ""},
}


@lru_cache(maxsize=16384)
def build_house_key(words: Words) -> str:
    """Return one key for all spellings of a house number: `10 E`, `10-e` and `10e` give `10 e`."""
    return " ".join(filter(None, (SUFFIX_WORDS.get(word, word) for word in words)))


def parse_house_key(house_number: str) -> str:
    return build_house_key(split_words(house_number))


def get_base_number(house_key: str) -> str:
    return house_key.partition(" ")[0]


def find_house_number_ranges(words: Words) -> Iterator[tuple[int, int]]:
    """Yield each (start, end) index range of `words` that can be a house number."""
    for start, word in enumerate(words):
        if not word.isdigit():
            continue
        yield start, start + 1
        for index in range(start + 1, min(start + MAX_HOUSE_NUMBER_WORD_COUNT, len(words))):
            if not _is_suffix(words[index]):
                break
            yield start, index + 1


def _is_suffix(word: str) -> bool:
    return len(word) <= MAX_SUFFIX_LENGTH or word in SUFFIX_WORDS or word.isdigit()
