"""Abbreviations in street and place names."""

from chimeway.geocoding.text import split_words

# Each entry is an abbreviation followed by the words that it can stand for.
WORD_ABBREVIATIONS = """
str strasse straat street strada | st street saint sankt sint san santa strasse straat | ste sainte
pl platz plein place plaza | pln plein | plts plaats plantsoen | ln laan lane | wg weg
rd road | ave avenue | av avenue avenida | avda avenida | blvd boulevard | bd boulevard
dr drive doktor dokter doctor doutor | sq square | ct court | hwy highway | pkwy parkway | mt mount | pk park
n north | s south | e east | w west | gr gracht gross grosse | kl klein kleine | ch chaussee chemin
hbf hauptbahnhof | bhf bahnhof | bf bahnhof | cs centraal | stn station | al allee alameda
burg burgemeester | prof professor | mr meester | mgr monseigneur | ds dominee | ir ingenieur | jhr jonkheer
kon koningin koning | pr prins prinses praca | v van von | gen generaal general
r rua rue | pc praca | pca praca | tv travessa | trav travessa | estr estrada | cel coronel | pres presidente
sta santa | sto santo | c calle | pza plaza piazza | tq triq
ул улица | пер переулок | пр проспект проезд | пркт проспект | прт проспект | просп проспект | пл площадь
наб набережная | бр бульвар | бул бульвар | ш шоссе | туп тупик | б большая большой | м малая малый
им имени | שד שדרות | רח רחוב
1e eerste | 2e tweede | 3e derde | 1st first | 2nd second | 3rd third
"""
# The same, for the end of a compound word.
SUFFIX_ABBREVIATIONS = """
str strasse straat | pl platz plein | pln plein | ln laan | wg weg | gr gracht | kd kade | dk dijk
sngl singel | dr dreef | plnts plantsoen | stwg straatweg steenweg | bhf bahnhof
"""
STREET_TYPE_WORDS = frozenset(
    split_words(
        "strasse str straat street st road rd avenue ave av rue rua avenida travessa calle via triq weg laan "
        "allee platz улица ул переулок пер проспект רחוב רח שדרות"
    )
)

Replacements = dict[str, set[str]]


def _parse_table(table: str) -> tuple[Replacements, Replacements]:
    """Return the full words of each abbreviation, and the abbreviations of each full word."""
    expansions: Replacements = {}
    contractions: Replacements = {}
    for entry in table.strip().replace("\n", "|").split("|"):
        abbreviation, *full_words = ("".join(split_words(word)) for word in entry.split())
        for full_word in full_words:
            expansions.setdefault(abbreviation, set()).add(full_word)
            if len(abbreviation) > 1:
                contractions.setdefault(full_word, set()).add(abbreviation)
    return expansions, contractions


WORD_EXPANSIONS, WORD_CONTRACTIONS = _parse_table(WORD_ABBREVIATIONS)
SUFFIX_EXPANSIONS, SUFFIX_CONTRACTIONS = _parse_table(SUFFIX_ABBREVIATIONS)


def list_expansions(word: str) -> set[str]:
    """Return the words that `word` can abbreviate."""
    return WORD_EXPANSIONS.get(word, set()) | _replace_suffix(word, SUFFIX_EXPANSIONS)


def list_contractions(word: str) -> set[str]:
    """Return the abbreviations under which `word` can be mapped."""
    return WORD_CONTRACTIONS.get(word, set()) | _replace_suffix(word, SUFFIX_CONTRACTIONS)


def _replace_suffix(word: str, replacements: Replacements) -> set[str]:
    return {
        word.removesuffix(suffix) + replacement
        for suffix in replacements
        if word.endswith(suffix)
        for replacement in replacements[suffix]
    }
