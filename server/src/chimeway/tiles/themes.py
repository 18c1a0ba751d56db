"""The map's colours, by role."""

from enum import StrEnum


class Theme(StrEnum):
    LIGHT = "light"
    DARK = "dark"


# Role: (light, dark).
_COLORS = {
    "land": (0xF4F3EF, 0x1B2027),
    "built_up": (0xECEAE4, 0x21262E),
    "farmland": (0xECF1E2, 0x1B2526),
    "industrial": (0xECEBEA, 0x1F232C),
    "campus": (0xF5F1E8, 0x24242B),
    "grass": (0xDFEED5, 0x1C2A28),
    "park": (0xD5EBCB, 0x1C2F29),
    "wood": (0xC9E4C0, 0x1A332A),
    "pitch": (0xC9E4C0, 0x213B31),
    "sand": (0xF6EDD3, 0x30302A),
    "water": (0xAFD6F0, 0x14304A),
    "ferry": (0x7FB3DA, 0x2F5A80),
    "plaza": (0xFAF9F7, 0x2A313A),
    "building": (0xE6E3DC, 0x252B34),
    "building_outline": (0xDAD6CD, 0x2E3540),
    "runway": (0xDCDCE0, 0x303742),
    "rail": (0xBFC1C6, 0x48505C),
    "tram": (0xD3D3D5, 0x363D48),
    "footway": (0xBDB6A8, 0x535C68),
    "pedestrian": (0xFAF9F7, 0x343C47),
    "street": (0xFFFFFF, 0x39414C),
    "street_casing": (0xDAD6CD, 0x15191F),
    "tertiary": (0xFFFFFF, 0x454E5A),
    "main_road": (0xFCEFCB, 0x55553F),
    "main_road_casing": (0xE6D3A0, 0x15191F),
    "motorway": (0xF9E3B2, 0x645B3F),
    "motorway_casing": (0xE2C68E, 0x15191F),
    "bridge_casing": (0xC2BDB2, 0x101318),
    "cycleway": (0x3FAE7C, 0x3A9E76),
    "distant_cycleway": (0x6DC198, 0x317A60),
    "cycle_lane": (0x9AD4B6, 0x2F6E58),
    "halo": (0xFAF9F7, 0x1B2027),
    "water_halo": (0xC9E4F5, 0x14304A),
    "place_text": (0x2B323B, 0xDDE2E9),
    "road_text": (0x4F5863, 0xB9C1CC),
    "district_text": (0x666E79, 0x98A2AF),
    "station_text": (0x4A5C85, 0xA2B3DA),
    "park_text": (0x2F7049, 0x7FC29E),
    "water_text": (0x2C6591, 0x7FB2DC),
}

THEME_COLORS = {
    theme: {role: colors[index] for role, colors in _COLORS.items()} for index, theme in enumerate(Theme)
}
"""0xRRGGBB values by theme and role."""
