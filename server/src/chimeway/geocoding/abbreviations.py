"""Abbreviations in street and place names."""

from chimeway.geocoding.text import split_words

# Each entry is an abbreviation followed by the words that it can stand for.
WORD_ABBREVIATIONS = """
str strasse straat street strada | st street saint sankt sint san santa strasse straat | ste sainte
pl platz plein place plaza площадь | pln plein | plts plaats plantsoen | ln laan lane | wg weg | gr gracht gross grosse
rd road | ave avenue | av avenue avenida | avda avenida | blvd boulevard | bd boulevard | dr drive doktor dokter doctor doutor
sq square | ct court | cres crescent | ter terrace | hwy highway | pkwy parkway | mt mount | pk park
n north | s south | e east | w west | kl klein kleine | ch chaussee chemin | al allee alameda
hbf hauptbahnhof | bhf bahnhof | bf bahnhof | cs centraal | stn station
burg burgemeester | prof professor | mr meester | mgr monseigneur | ds dominee | ir ingenieur | jhr jonkheer
kon koningin koning | pr prins prinses praca | v van von | gen generaal general
r rua rue | pc praca | pca praca | tv travessa | trav travessa | estr estrada | cel coronel | pres presidente
sta santa | sto santo | c calle | pza plaza piazza | tq triq
ул улица | пер переулок | пр проспект проезд | пркт проспект | прт проспект | просп проспект | пл площадь
наб набережная | бр бульвар | бул бульвар | ш шоссе | туп тупик | б большая большой | м малая малый
שד שדרות | רח רחוב
"""
# The same, for the end of a compound word.
SUFFIX_ABBREVIATIONS = """
str strasse straat | pl platz plein | pln plein | ln laan | wg weg | gr gracht | kd kade | dk dijk | sngl singel
dr dreef | plnts plantsoen | stwg straatweg steenweg | bhf bahnhof | ch chaussee
"""
ORDINALS = "1e eerste | 2e tweede | 3e derde | 1st first | 2nd second | 3rd third"

STREET_TYPE_WORDS = frozenset(
    split_words(
        "strasse str straat street st road rd avenue ave av rue rua r avenida calle via triq weg laan platz "
        "улица ул переулок пер проспект רחוב רח שדרות"
    )
)


def _parse_equivalents(table: str) -> dict[str, set[str]]:
    """Map each abbreviation to its full words, and each full word to its abbreviations."""
    equivalents: dict[str, set[str]] = {}
    for entry in table.strip().replace("\n", "|").split("|"):
        abbreviation, *full_words = ("".join(split_words(word)) for word in entry.split())
        for full_word in full_words:
            equivalents.setdefault(abbreviation, set()).add(full_word)
            equivalents.setdefault(full_word, set()).add(abbreviation)
    return equivalents


WORD_EQUIVALENTS = _parse_equivalents(WORD_ABBREVIATIONS + ORDINALS)
SUFFIX_EQUIVALENTS = _parse_equivalents(SUFFIX_ABBREVIATIONS)


def list_equivalents(word: str) -> set[str]:
    """Return the expanded and abbreviated forms of `word`."""
    return WORD_EQUIVALENTS.get(word, set()) | {
        word.removesuffix(suffix) + replacement
        for suffix, replacements in SUFFIX_EQUIVALENTS.items()
        if word.endswith(suffix)
        for replacement in replacements
    }
