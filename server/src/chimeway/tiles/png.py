"""Encodes tiles as indexed PNGs. The palette is fixed per theme, so a colour is equal on adjacent tiles."""

from functools import cache
from io import BytesIO
from itertools import combinations

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from chimeway.tiles.themes import THEME_COLORS, Theme

MAX_COLOR_COUNT = 255
MIN_BLEND_DISTANCE = {Theme.LIGHT: 24, Theme.DARK: 19}
"""RGB distance between the palette's anti-aliasing shades. A larger one makes smaller, coarser tiles."""
BLEND_FRACTIONS = (1 / 2, 1 / 4, 3 / 4, 1 / 8, 3 / 8, 5 / 8, 7 / 8)
MATCHED_BITS = 0b11111100
"""Pillow matches a pixel by these bits of each channel. Masking the palette too keeps flat colours exact."""


def encode_png(image: Image.Image, theme: Theme) -> bytes:
    """Encode an RGBA `image`. Each pixel becomes either opaque or transparent."""
    palette = _build_palette(theme)
    indexed = image.convert("RGB").quantize(palette=_build_matcher(theme), dither=Image.Dither.NONE)
    transparent_index = len(palette)
    indexed.putpalette(palette.tobytes() + palette[0].tobytes())
    indexed.paste(transparent_index, mask=image.getchannel("A").point([255] * 128 + [0] * 128))
    output = BytesIO()
    indexed.save(output, "PNG", transparency=transparent_index, compress_level=7)
    return output.getvalue()


@cache
def _build_matcher(theme: Theme) -> Image.Image:
    image = Image.new("P", (1, 1))
    image.putpalette((_build_palette(theme) & MATCHED_BITS).tobytes())
    return image


@cache
def _build_palette(theme: Theme) -> NDArray[np.uint8]:
    """Return the theme's colours, and well-spaced blends of each two."""
    colors = np.array([list(color.to_bytes(3)) for color in dict.fromkeys(THEME_COLORS[theme].values())])
    palette = colors
    for fraction in BLEND_FRACTIONS:
        for first, second in combinations(colors, 2):
            blend = np.rint(first + fraction * (second - first))
            if np.linalg.norm(palette - blend, axis=1).min() >= MIN_BLEND_DISTANCE[theme]:
                palette = np.vstack([palette, blend])
    return palette[:MAX_COLOR_COUNT].astype(np.uint8)
