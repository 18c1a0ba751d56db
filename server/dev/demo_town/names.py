"""Street names, made of a stem and a suffix."""

import itertools
from collections.abc import Iterator
from random import Random

OLD_TOWN_STEMS = """
    Abbey Almshouse Anchor Angel Bakehouse Barley Bell Brewery Broad Butter Candle Castle Chantry Chapel
    Church Cloth Corn Cross Crown Forge Fountain Friary Glove Goose Granary Guild Hay Honey Lantern Little
    Malt Minster Mint Narrow Pepper Priory Pump Rope Saddle Salt Silver Spice Swan Tannery Tower Vine Water
    Well Wool
"""
RESIDENTIAL_STEMS = """
    Acacia Acorn Alder Almond Apple Ash Aspen Badger Bank Barn Beech Birch Blackbird Blackthorn Blossom
    Bluebell Bracken Bramble Briar Brook Broom Buttercup Campion Cedar Chaffinch Chalk Cherry Chestnut Cliff
    Clover College Common Copse Cornflower Cottage Cowslip Croft Crocus Curlew Cypress Daffodil Dale Damson
    Deer Dell Dove Elder Elm Fairview Falcon Farm Fern Field Fir Flint Ford Forest Fox Foxglove Furze Garden
    Glebe Glen Goldfinch Gorse Grange Green Hare Harebell Harvest Hawthorn Hazel Heath Heather Hedgerow
    Heron Hill Hillside Holly Honeysuckle Hornbeam Ivy Jasmine Juniper Kestrel Kiln Kingfisher Laburnum Lake
    Lapwing Larch Lark Laurel Lavender Lilac Lime Linden Linnet Lodge Magnolia Mallard Manor Maple Marigold
    Marsh Meadow Mill Moss Mulberry Myrtle Nightingale Oak Orchard Osprey Otter Paddock Park Partridge
    Pasture Peartree Pheasant Pine Plover Plum Pond Poplar Poppy Primrose Quarry Quince Raven Redwing
    Redwood Reed Ridge Robin Rook Rose Rosemary Rowan Saffron Sage Sandpiper School Sedge Skylark Snowdrop
    Sorrel Spinney Spring Spruce Stable Starling Stone Summer Sunnyside Swallow Swift Sycamore Teal Thistle
    Thrush Thyme Tulip Valley Violet Walnut Warren Wheatfield Willow Woodland Wren Yarrow Yew
"""
OLD_TOWN_SUFFIXES = ("Street", "Lane", "Row", "Yard")
THROUGH_STREET_SUFFIXES = ("Road", "Avenue", "Drive", "Way", "Crescent", "Terrace", "Rise", "Grove")
DEAD_END_SUFFIXES = ("Close", "Court", "Gardens", "Place")


def generate_names(stems: str, suffixes: tuple[str, ...], random: Random) -> Iterator[str]:
    """Yield every combination of a stem and a suffix once, in random order."""
    names = [f"{stem} {suffix}" for stem, suffix in itertools.product(stems.split(), suffixes)]
    random.shuffle(names)
    return iter(names)
