"""The three ways in which devices draw numbers: segments, dots and ordinary fonts."""
from dataclasses import dataclass

import numpy as np

from .chance import Chance, Pixels
from .fonts import any_font, printed
from .segments import GLYPH_HEIGHT, LIT_SEGMENTS, segment_glyphs
from .shapes import blank, resized, rounded_box

# Each digit's seven rows of five dots, one row to a base-32 character, with common variants.
DOT_ROWS = {
    '0': ['ehhhhhe', 'ehjlphe', 'vhhhhhv'], '1': ['4c4444e', '4c44444', '2222222'],
    '2': ['eh1248v', 'eh168gv', 'v11vggv'], '3': ['eh161he', 'v2421he', 'v11v11v'],
    '4': ['26aiv22', '26aiv22', 'hhhv111'], '5': ['vgu11he', 'vggu11u', 'vggv11v'],
    '6': ['68guhhe', 'ehguhhe', 'vggvhhv'], '7': ['v124888', 'v112444', 'v111111'],
    '8': ['ehhehhe', 'ehhehhe', 'vhhvhhv'], '9': ['ehhf12c', 'ehhf1he', 'vhhv11v'],
}


@dataclass
class Typeface:
    glyphs: dict[str, Pixels]
    spacing: float
    slant: float
    dot: float
    # Room made for a decimal point. Segment displays fit it between evenly spaced digits.
    point_room: float


def _dot(chance: Chance, fills: list[int]) -> Pixels:
    dot = blank(8, 8)
    fill = chance.choice(fills)
    rounded_box(dot, (0, 0, fill, fill), chance.choice([0, 3]) if fill < 7 else 0, 1)
    return dot


def _at_glyph_height(mask: Pixels, stretch: float) -> Pixels:
    return resized(mask, GLYPH_HEIGHT, mask.shape[1] * stretch * GLYPH_HEIGHT / mask.shape[0])


def segment_typeface(chance: Chance) -> Typeface:
    spacing = chance.triangular(1, 15, 4)
    dot = chance.triangular(2.8, 8.5, 4.5)
    return Typeface(segment_glyphs(chance), spacing, chance.choice([0, chance.uniform(0, 0.18)]),
                    dot, max(0, dot - 1 - spacing) + chance.choice([0, 0, chance.uniform(0, 7)]))


def font_typeface(chance: Chance) -> Typeface:
    font, stretch = any_font(chance), chance.uniform(0.62, 1.08)
    glyphs = {character: printed(character, font, 66) for character in LIT_SEGMENTS}
    style = chance.choices(['smooth', 'coarse', 'five by seven'], [5, 3, 2])[0]
    if style == 'coarse':
        rows, dot = chance.randint(11, 26), _dot(chance, [6, 7, 7])
        for character, mask in glyphs.items():
            coarse = resized(mask, rows, rows * mask.shape[1] / mask.shape[0])
            glyphs[character] = np.kron((coarse > 0.3).astype(np.float32), dot)
    if style == 'five by seven':
        variant, dot = chance.randrange(3), _dot(chance, [5, 6, 6, 7])
        for digit, variants in DOT_ROWS.items():
            bits = [[int(bit) for bit in f'{int(row, 32):05b}'] for row in variants[variant]]
            glyphs[digit] = np.kron(np.array(bits, np.float32), dot)
    point = chance.uniform(6, 10)
    return Typeface({key: _at_glyph_height(mask, stretch) for key, mask in glyphs.items()},
                    chance.uniform(4, 9) if style == 'five by seven' else chance.uniform(0, 4),
                    0.18 if chance.odds(0.06) else 0, point, point + chance.uniform(2, 9))


class TypeCase:
    """Recent typefaces. Making one costs more than a scene, so each serves several."""

    def __init__(self, chance: Chance) -> None:
        self.chance = chance
        self.segments = [segment_typeface(chance) for _ in range(64)]
        self.fonts = [font_typeface(chance) for _ in range(64)]

    def pick(self, segmented: bool) -> Typeface:
        drawer = self.segments if segmented else self.fonts
        place = self.chance.randrange(len(drawer))
        if self.chance.odds(0.15):
            drawer[place] = (segment_typeface if segmented else font_typeface)(self.chance)
        return drawer[place]
