"""Named places: sites that fill a block, and venues that occupy a building."""

from dataclasses import dataclass

import shapely

from dev.demo_town.geometry import Position, Tags

PARK = {"leisure": "park"}
WOOD = {"natural": "wood"}
SCHOOL = {"amenity": "school"}
CAFE = {"amenity": "cafe"}
PUB = {"amenity": "pub"}
SUPERMARKET = {"shop": "supermarket"}
CHURCH = {"amenity": "place_of_worship", "religion": "christian"}


@dataclass(frozen=True)
class Site:
    """Takes the largest block around `position` that is within `max_area_m2`."""

    name: str
    tags: Tags
    position: Position
    max_area_m2: float


@dataclass(frozen=True)
class Venue:
    """Takes the building nearest to `position`."""

    name: str
    tags: Tags
    position: Position


SITES = [
    Site("Castle Gardens", PARK, (-330, 130), 22_000),
    Site("Minster Green", PARK, (-40, 195), 16_000),
    Site("Foundry Gardens", PARK, (50, -95), 16_000),
    Site("Priory Orchard", PARK, (210, 150), 14_000),
    Site("Jubilee Park", PARK, (620, 1250), 420_000),
    Site("Abbey Meadows", PARK, (-1250, -150), 380_000),
    Site("Southbank Park", PARK, (200, -950), 250_000),
    Site("Mill Fields", PARK, (2200, -350), 480_000),
    Site("Westcroft Common", PARK, (-2300, 1500), 420_000),
    Site("Brookvale Green", PARK, (-1350, -1650), 200_000),
    Site("Highfield Rec", PARK, (1950, 1350), 140_000),
    Site("Eastgate Gardens", PARK, (760, 380), 70_000),
    Site("Northfield Park", PARK, (-700, 1900), 200_000),
    Site("Elm Park Gardens", PARK, (500, -1900), 150_000),
    Site("Kingfisher Country Park", PARK, (4700, -1900), 1_300_000),
    Site("Beacon Wood", WOOD, (1300, 4000), 1_200_000),
    Site("Badger Wood", WOOD, (-3600, 2200), 800_000),
    Site("Long Copse", WOOD, (500, -4100), 900_000),
    Site("Bellford Cemetery", {"landuse": "cemetery"}, (-1250, 650), 90_000),
    Site("Towpath Allotments", {"landuse": "allotments"}, (-1150, -950), 90_000),
    Site("Bellford University", {"amenity": "university"}, (-2400, 180), 260_000),
    Site("Bellford General Hospital", {"amenity": "hospital"}, (1400, 620), 130_000),
    Site("Eastwold Business Park", {"landuse": "industrial"}, (2950, 900), 450_000),
    Site("Station Retail Park", {"landuse": "retail"}, (-120, 1020), 110_000),
    Site("Northfield Academy", SCHOOL, (50, 2150), 70_000),
    Site("Southbank Primary School", SCHOOL, (-480, -1150), 50_000),
    Site("Millbrook High School", SCHOOL, (2150, 650), 80_000),
    Site("Wend Valley Leisure Centre", {"leisure": "sports_centre"}, (1050, -1000), 70_000),
]

VENUES = [
    Venue("Town Hall", {"amenity": "townhall"}, (40, 50)),
    Venue("Market Hall", {"amenity": "marketplace"}, (-50, 0)),
    Venue("Bellford Minster", CHURCH, (-110, 270)),
    Venue("Central Library", {"amenity": "library"}, (220, 130)),
    Venue("Bell Foundry Museum", {"tourism": "museum"}, (-240, -170)),
    Venue("Corn Exchange Theatre", {"amenity": "theatre"}, (130, -190)),
    Venue("Picture House", {"amenity": "cinema"}, (380, 30)),
    Venue("Bellford Post Office", {"amenity": "post_office"}, (90, 300)),
    Venue("Market Pharmacy", {"amenity": "pharmacy"}, (130, 10)),
    Venue("Riverside Hotel", {"tourism": "hotel"}, (-180, -400)),
    Venue("Spoke & Chain Cycles", {"shop": "bicycle"}, (300, 290)),
    Venue("Freewheel Bike Repairs", {"shop": "bicycle"}, (-300, -1400)),
    Venue("Morning Loaf Bakery", {"shop": "bakery"}, (-170, 90)),
    Venue("Chapter House Books", {"shop": "books"}, (20, 170)),
    Venue("Copper Kettle Cafe", CAFE, (-30, -110)),
    Venue("Handlebar Coffee", CAFE, (290, 60)),
    Venue("Platform Cafe", CAFE, (250, 690)),
    Venue("Boathouse Cafe", CAFE, (1000, -130)),
    Venue("Parkside Cafe", CAFE, (330, 1400)),
    Venue("Campus Coffee House", CAFE, (-2100, 480)),
    Venue("Windmill Tea Rooms", CAFE, (4350, 850)),
    Venue("Old Forge Cafe", CAFE, (-4650, 480)),
    Venue("Saffron Kitchen", {"amenity": "restaurant"}, (-370, -20)),
    Venue("Olive Tree Trattoria", {"amenity": "restaurant"}, (260, -230)),
    Venue("The Eight Bells", PUB, (-90, 140)),
    Venue("The Ferry Boat", PUB, (-100, -680)),
    Venue("The Plough", PUB, (-2900, 3150)),
    Venue("The Wheatsheaf", PUB, (2950, -2900)),
    Venue("The Hare and Hounds", PUB, (450, 3400)),
    Venue("Greenbasket Supermarket", SUPERMARKET, (1100, 220)),
    Venue("Westcroft Food Market", SUPERMARKET, (-2050, 480)),
    Venue("Southfold Farm Shop", {"shop": "farm"}, (-480, -3550)),
    Venue("Moorside Village Hall", {"amenity": "community_centre"}, (-3250, -2640)),
    Venue("Highfield Health Centre", {"amenity": "doctors"}, (1600, 1800)),
    Venue("Eastwold Parish Church", CHURCH, (4150, 700)),
]


def find_site(polygon: shapely.Polygon) -> Site | None:
    (indices,) = shapely.contains_xy(polygon, [site.position for site in SITES]).nonzero()
    return SITES[indices[0]] if len(indices) else None
