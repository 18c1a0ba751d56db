"""Anti-aliased Skia paints for 0xRRGGBB colours."""

import skia

OPAQUE = 0xFF000000


def create_fill_paint(color: int) -> skia.Paint:
    return skia.Paint(Color=OPAQUE | color, AntiAlias=True)


def create_stroke_paint(color: int, width_pt: float) -> skia.Paint:
    paint = create_fill_paint(color)
    paint.setStyle(skia.Paint.kStroke_Style)
    paint.setStrokeWidth(width_pt)
    paint.setStrokeCap(skia.Paint.kRound_Cap)
    paint.setStrokeJoin(skia.Paint.kRound_Join)
    return paint
