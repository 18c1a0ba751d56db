"""Maps OSM tags to a feature type, an importance and the words by which riders ask for that kind of place."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property

from chimeway.geocoding.schemas import FeatureType
from chimeway.geocoding.text import split_words


@dataclass(frozen=True)
class Category:
    feature_type: FeatureType
    importance: float
    """In score points: 0 for an obscure object, 4 for a city."""
    tags: str = ""
    """Space-separated `key=value` pairs, where the value `*` matches any other value."""
    keywords: str = ""
    """Comma-separated phrases."""
    default_name: str = ""
    """The name of an unnamed object. Without it, only named objects are imported."""

    @cached_property
    def keyword_terms(self) -> frozenset[str]:
        return frozenset("".join(split_words(phrase)) for phrase in self.keywords.split(",") if phrase)


STATION = "station, bahnhof, gare, estação, estación, станция, תחנה, 站"

# An object takes the first category that one of its tags matches.
CATEGORIES = {
    "street": Category("street", 1.2),
    "postcode": Category("neighbourhood", 1.0),
    "city": Category("town", 4.0, "place=city"),
    "town": Category("town", 3.0, "place=town"),
    "village": Category("town", 2.4, "place=village"),
    "hamlet": Category("town", 1.5, "place=hamlet"),
    "suburb": Category("neighbourhood", 2.2, "place=suburb place=borough"),
    "neighbourhood": Category("neighbourhood", 1.5, "place=quarter place=neighbourhood"),
    "island": Category("place", 1.8, "place=island"),
    "square": Category("street", 1.3, "place=square"),
    "airport": Category("station", 2.2, "aeroway=aerodrome", "airport, flughafen, vliegveld, aeroporto, аэропорт"),
    "metro": Category(
        "station", 1.7, "station=subway", f"{STATION}, metro, subway, underground, u-bahn, u-bahnhof, u, метро, 地铁"
    ),
    "railway": Category(
        "station",
        2.0,
        "railway=station railway=halt",
        f"{STATION}, train, train station, railway station, treinstation, s-bahn, s-bahnhof, s, вокзал",
    ),
    "ferry": Category("station", 1.4, "amenity=ferry_terminal", "ferry, fähre, veer, pont, паром"),
    "bus_station": Category("station", 1.0, "amenity=bus_station", "bus, bus station, busbahnhof"),
    "stop": Category(
        "station",
        0.1,
        "highway=bus_stop railway=tram_stop",
        "bus, tram, bus stop, tram stop, haltestelle, halte, bushalte, остановка",
    ),
    "bicycle_shop": Category(
        "bicycle",
        0.8,
        "shop=bicycle",
        "bike, bicycle, bike shop, bicycle shop, bike repair, bicycle repair, fahrrad, fahrradladen, "
        "fahrradwerkstatt, fiets, fietsenmaker, fietsenwinkel, bicicletaria, веломагазин, אופניים, 自行车",
    ),
    "bicycle_repair": Category(
        "bicycle",
        0.5,
        "amenity=bicycle_repair_station amenity=compressed_air",
        "bike repair, bicycle repair, repair, pump, bike pump, luftpumpe, fietspomp",
        "Repair stand or pump",
    ),
    "bicycle_rental": Category(
        "bicycle", 0.4, "amenity=bicycle_rental", "bike rental, bicycle rental, fahrradverleih, fietsverhuur, велопрокат"
    ),
    "bicycle_parking": Category(
        "bicycle", 0.3, "amenity=bicycle_parking", "bike parking, bicycle parking, fietsenstalling, велопарковка"
    ),
    "drinking_water": Category(
        "water", 0.3, "amenity=drinking_water", "water, drinking water, trinkwasser, drinkwater", "Drinking water"
    ),
    "toilets": Category("place", 0.3, "amenity=toilets", "toilets, toilette, wc, restroom, туалет, 厕所", "Toilets"),
    "zoo": Category("attraction", 1.8, "tourism=zoo tourism=theme_park", "zoo, dierentuin, зоопарк"),
    "museum": Category("attraction", 1.3, "tourism=museum", "museum, museu, museo, musée, музей, מוזיאון, 博物馆"),
    "park": Category(
        "park", 1.3, "leisure=park leisure=nature_reserve boundary=national_park", "park, parque, parc, парк, פארק, 公园"
    ),
    "supermarket": Category(
        "shop",
        0.8,
        "shop=supermarket",
        "supermarket, groceries, grocery, supermarkt, supermercado, supermarché, супермаркет, продукты, סופרמרקט, 超市",
    ),
    "convenience": Category("shop", 0.5, "shop=convenience shop=kiosk", "groceries, grocery, kiosk, späti, продукты"),
    "bakery": Category("food", 0.6, "shop=bakery", "bakery, bäckerei, bäcker, bakker, bakkerij, padaria, пекарня"),
    "mall": Category("shop", 1.3, "shop=mall shop=department_store", "mall, shopping, einkaufszentrum, winkelcentrum"),
    "market": Category("shop", 1.0, "amenity=marketplace", "market, markt, mercado, рынок"),
    "cafe": Category("food", 0.6, "amenity=cafe", "cafe, coffee, kaffee, koffie, кафе, кофе, קפה, 咖啡"),
    "restaurant": Category("food", 0.6, "amenity=restaurant", "restaurant, food, restaurante, ресторан, מסעדה, 餐厅"),
    "fast_food": Category("food", 0.5, "amenity=fast_food amenity=food_court", "fast food, food, imbiss, snackbar"),
    "ice_cream": Category("food", 0.5, "amenity=ice_cream", "ice cream, eis, eisdiele, ijs, ijssalon"),
    "pub": Category("food", 0.6, "amenity=pub amenity=bar amenity=biergarten", "pub, bar, beer, kneipe, kroeg, бар"),
    "hospital": Category(
        "health", 1.5, "amenity=hospital", "hospital, krankenhaus, ziekenhuis, больница, בית חולים, 医院"
    ),
    "pharmacy": Category(
        "health", 0.6, "amenity=pharmacy", "pharmacy, chemist, apotheke, apotheek, farmácia, аптека, בית מרקחת, 药店"
    ),
    "doctor": Category("health", 0.4, "amenity=doctors amenity=clinic", "doctor, clinic, arzt, huisarts, поликлиника"),
    "dentist": Category("health", 0.4, "amenity=dentist", "dentist, zahnarzt, tandarts"),
    "university": Category(
        "education", 1.3, "amenity=university amenity=college", "university, universität, universiteit, университет"
    ),
    "school": Category("education", 0.7, "amenity=school", "school, schule, escola, школа, בית ספר, 学校"),
    "kindergarten": Category("education", 0.4, "amenity=kindergarten amenity=childcare", "kindergarten, kita"),
    "library": Category("education", 0.9, "amenity=library", "library, bibliothek, bibliotheek, библиотека, 图书馆"),
    "campsite": Category("lodging", 0.9, "tourism=camp_site tourism=caravan_site", "campsite, camping, campingplatz"),
    "hotel": Category(
        "lodging",
        0.7,
        "tourism=hotel tourism=hostel tourism=guest_house tourism=motel tourism=alpine_hut tourism=apartment",
        "hotel, hostel, отель, гостиница, מלון, 酒店",
    ),
    "stadium": Category("sport", 1.4, "leisure=stadium", "stadium, stadion, стадион"),
    "pool": Category("sport", 0.8, "leisure=swimming_pool leisure=water_park", "pool, swimming pool, schwimmbad, zwembad"),
    "sport": Category(
        "sport",
        0.6,
        "leisure=sports_centre leisure=fitness_centre leisure=sports_hall leisure=pitch leisure=golf_course",
        "sport, gym, fitness",
    ),
    "cinema": Category("attraction", 1.0, "amenity=cinema", "cinema, kino, bioscoop, кинотеатр"),
    "theatre": Category("attraction", 1.0, "amenity=theatre amenity=arts_centre", "theatre, theater, teatro, театр"),
    "worship": Category("attraction", 0.8, "amenity=place_of_worship"),
    "castle": Category("attraction", 1.4, "historic=castle", "castle, schloss, kasteel"),
    "attraction": Category("attraction", 1.4, "tourism=attraction", "attraction, sights"),
    "viewpoint": Category("attraction", 0.8, "tourism=viewpoint", "viewpoint, aussichtspunkt"),
    "town_hall": Category("place", 1.0, "amenity=townhall", "town hall, city hall, rathaus, stadhuis, gemeentehuis"),
    "bank": Category("place", 0.4, "amenity=bank amenity=atm", "bank, atm, geldautomat, pinautomaat, банк, банкомат"),
    "post_office": Category("place", 0.5, "amenity=post_office", "post, post office, postkantoor, почта"),
    "police": Category("place", 0.6, "amenity=police", "police, polizei, politie, полиция"),
    "fuel": Category("shop", 0.4, "amenity=fuel", "fuel, petrol station, gas station, tankstelle, tankstation"),
    "playground": Category("park", 0.4, "leisure=playground", "playground, spielplatz, speeltuin"),
    "beach": Category("water", 1.2, "natural=beach leisure=beach_resort", "beach, strand, praia, пляж, חוף"),
    "lake": Category("water", 1.0, "natural=water natural=bay leisure=marina", "lake"),
    "river": Category("water", 0.7, "waterway=river waterway=canal"),
    "peak": Category("place", 1.0, "natural=peak natural=saddle"),
    "green": Category(
        "park",
        0.7,
        "leisure=garden natural=wood natural=heath landuse=forest landuse=cemetery landuse=recreation_ground",
    ),
    "minor_sight": Category("attraction", 0.1, "historic=memorial tourism=artwork"),
    "minor": Category("place", 0.0, "tourism=information amenity=parking amenity=parcel_locker amenity=charging_station"),
    "sight": Category("attraction", 0.7, "historic=* tourism=*"),
    "shop": Category("shop", 0.5, "shop=*", "shop"),
    "health": Category("health", 0.3, "healthcare=*"),
    "place": Category(
        "place", 0.4, "amenity=* leisure=* office=* craft=* man_made=* natural=* place=* landuse=* building=* club=*"
    ),
}  # fmt: skip

_CATEGORY_INDEX_BY_TAG = {
    tag: index for index, category in enumerate(CATEGORIES.values()) for tag in category.tags.split()
}
_CATEGORY_KEYS = list(CATEGORIES)
_TAG_KEYS = frozenset(tag.partition("=")[0] for tag in _CATEGORY_INDEX_BY_TAG)

UNNAMED_AMENITIES = frozenset(
    tag.removeprefix("amenity=")
    for category in CATEGORIES.values()
    if category.default_name
    for tag in category.tags.split()
)
KEYWORD_TERMS = frozenset(term for category in CATEGORIES.values() for term in category.keyword_terms)


def find_category_key(tags: Mapping[str, str]) -> str | None:
    indexes = [
        _CATEGORY_INDEX_BY_TAG[tag]
        for key in _TAG_KEYS & tags.keys()
        for tag in (f"{key}={tags[key]}", f"{key}=*")
        if tag in _CATEGORY_INDEX_BY_TAG
    ]
    return _CATEGORY_KEYS[min(indexes)] if indexes else None
