import pytest

from chimeway.tiles.labels.text import shape_text


def list_glyph_ids(text):
    return [glyph.glyph_id for glyph in shape_text(text, "Medium").glyphs]


@pytest.mark.parametrize("text", ["Ħamrun", "Тверская", "Αθήνα"])
def test_european_scripts_need_no_system_font(text):
    assert {glyph.face.typeface.getFamilyName() for glyph in shape_text(text, "Medium").glyphs} == {"Roboto"}


@pytest.mark.parametrize("text", ["北京大学", "נתניה", "서울역"])
def test_other_scripts_get_a_glyph_per_character(text):
    assert len(list_glyph_ids(text)) == len(text)


def test_hebrew_runs_right_to_left_around_a_number():
    visual_order = "12 גבא"
    assert list_glyph_ids("אבג 12") == [list_glyph_ids(character)[0] for character in visual_order]


def test_arabic_letters_take_their_joined_forms():
    assert list_glyph_ids("ع")[0] not in list_glyph_ids("ععع")


def test_text_that_no_font_covers_has_no_glyphs():
    assert list_glyph_ids("Street \U000e1234") == []
