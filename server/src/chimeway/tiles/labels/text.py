"""Shapes text: bidirectional order, a fallback font for each script, and HarfBuzz glyph positions."""

import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import groupby
from typing import NamedTuple

import font_roboto
import skia
import uharfbuzz
from bidi.algorithm import get_display

HAN_LANGUAGE = "zh-Hans"
RIGHT_TO_LEFT_CLASSES = ("R", "AL")


@dataclass(frozen=True, eq=False)
class Face:
    typeface: skia.Typeface
    shaper: uharfbuzz.Font


class Glyph(NamedTuple):
    """Lengths are in ems. `x` runs right from the text's left end, and `y` down from its baseline."""

    face: Face
    glyph_id: int
    x: float
    y: float
    advance: float


class ShapedText(NamedTuple):
    glyphs: tuple[Glyph, ...]
    width: float


# A result takes about 3 KB. The cache spans the labels of a few tiles, each of which is shaped repeatedly.
@lru_cache(maxsize=256)
def shape_text(text: str, weight: str) -> ShapedText:
    """Shape one line. `weight` names a Roboto style. A line that no installed font covers has no glyphs."""
    glyphs: list[Glyph] = []
    pen_x = 0.0
    for face, run_text, is_right_to_left in _split_runs(text, weight):
        buffer = uharfbuzz.Buffer()
        buffer.add_str(run_text)
        buffer.direction = "rtl" if is_right_to_left else "ltr"
        buffer.guess_segment_properties()
        uharfbuzz.shape(face.shaper, buffer, {"liga": False})
        em = face.shaper.face.upem
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
            advance = position.x_advance / em
            x, y = pen_x + position.x_offset / em, -position.y_offset / em
            glyphs.append(Glyph(face, info.codepoint, x, y, advance))
            pen_x += advance
    has_missing_glyph = any(glyph.glyph_id == 0 for glyph in glyphs)
    return ShapedText((), 0) if has_missing_glyph else ShapedText(tuple(glyphs), pen_x)


def _split_runs(text: str, weight: str) -> list[tuple[Face, str, bool]]:
    """Return the runs from left to right, each with its characters in logical order."""
    visual_text = get_display(text) if _has_right_to_left(text) else text
    runs = []
    for (face, _), characters in groupby(
        visual_text, lambda character: (_find_face(character, weight), character.isdigit())
    ):
        run_text = "".join(characters)
        is_right_to_left = _has_right_to_left(run_text)
        runs.append((face, run_text[::-1] if is_right_to_left else run_text, is_right_to_left))
    return runs


def _has_right_to_left(text: str) -> bool:
    return any(unicodedata.bidirectional(character) in RIGHT_TO_LEFT_CLASSES for character in text)


@cache
def _find_face(character: str, weight: str) -> Face:
    roboto = _load_roboto(weight)
    if roboto.typeface.unicharToGlyph(ord(character)):
        return roboto
    # Most Noto families are named after the script, which is the first word of a character's name.
    script = unicodedata.name(character, "").partition(" ")[0].title()
    typeface = skia.FontMgr().matchFamilyStyleCharacter(
        f"Noto Sans {script}", skia.FontStyle(), [HAN_LANGUAGE], ord(character)
    )
    return _load_system_face(typeface.getFamilyName()) if typeface else roboto


@cache
def _load_roboto(weight: str) -> Face:
    # This font manager reads the file without scanning the system's fonts.
    typeface = skia.FontMgr.New_Custom_Empty().makeFromFile(font_roboto.font_files[f"Roboto{weight}"])
    return _create_face(typeface)


@cache
def _load_system_face(family_name: str) -> Face:
    return _create_face(skia.Typeface(family_name))


def _create_face(typeface: skia.Typeface) -> Face:
    @cache
    def read_table(tag: str) -> bytes:
        return bytes(typeface.getTableData(int.from_bytes(tag.encode())))

    face = uharfbuzz.Face.create_for_tables(lambda _face, tag, _user_data: read_table(tag), None)
    return Face(typeface, uharfbuzz.Font(face))
