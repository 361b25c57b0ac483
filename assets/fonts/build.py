"""Writes the app's three weights of Urbanist, with the Polish ł and Ł that the typeface lacks.

Run from the repository root, with fontTools installed: python3 assets/fonts/build.py
"""

from fontTools.pens.transformPen import TransformPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

WEIGHTS = ["500Medium", "600SemiBold", "700Bold"]
# In font units. The overhangs are the lengths of the bar to the left and the right of the stem.
LETTERS = [
    {"name": "lslash", "code_point": 0x142, "base": "l", "bar_y": 780, "overhangs": (190, 190)},
    {"name": "Lslash", "code_point": 0x141, "base": "L", "bar_y": 640, "overhangs": (170, 360)},
]
BAR_SLOPE = 0.6
EXTRA_SIDE_BEARING = 80


def add_letter(font, name, code_point, base, bar_y, overhangs):
    stem = font["glyf"]["l"]
    stem_width = stem.xMax - stem.xMin
    center_x = EXTRA_SIDE_BEARING + stem.xMin + stem_width / 2
    left_x = center_x - stem_width / 2 - overhangs[0]
    right_x = center_x + stem_width / 2 + overhangs[1]

    def get_bar_point(x, side):
        return (round(x), round(bar_y + (x - center_x) * BAR_SLOPE + side * stem_width * 0.45))

    pen = TTGlyphPen(None)
    font.getGlyphSet()[base].draw(TransformPen(pen, (1, 0, 0, 1, EXTRA_SIDE_BEARING, 0)))
    pen.moveTo(get_bar_point(left_x, -1))
    for x, side in [(left_x, 1), (right_x, 1), (right_x, -1)]:
        pen.lineTo(get_bar_point(x, side))
    pen.closePath()

    font["glyf"][name] = pen.glyph()
    advance_width = font["hmtx"][base][0] + EXTRA_SIDE_BEARING * (2 if base == "l" else 1)
    font["hmtx"][name] = (advance_width, round(left_x))
    for table in font["cmap"].tables:
        if table.isUnicode():
            table.cmap[code_point] = name


for weight in WEIGHTS:
    file_name = f"Urbanist_{weight}.ttf"
    font = TTFont(f"node_modules/@expo-google-fonts/urbanist/{weight}/{file_name}", recalcTimestamp=False)
    for letter in LETTERS:
        add_letter(font, **letter)
    font.save(f"assets/fonts/{file_name}")
