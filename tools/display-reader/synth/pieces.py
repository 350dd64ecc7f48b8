"""Numbers and words as masks that carry their labels."""
from dataclasses import dataclass, field, replace
from pathlib import Path

import cv2
import numpy as np

from .chance import Pixels
from .fonts import printed
from .labels import Label
from .segments import GLYPH_HEIGHT
from .shapes import blank, resized, rounded_box, stamp
from .typefaces import Typeface


@dataclass
class Piece:
    mask: Pixels
    labels: list[Label] = field(default_factory=list)

    @property
    def width(self) -> int:
        return self.mask.shape[1]

    @property
    def height(self) -> int:
        return self.mask.shape[0]

    def sized(self, height: float, stretch: float = 1) -> 'Piece':
        mask = resized(self.mask, height, self.width * stretch * height / self.height)
        down, across = mask.shape[0] / self.height, mask.shape[1] / self.width
        return Piece(mask, [replace(label, x=label.x * across, y=label.y * down,
                                    height=label.height * down) for label in self.labels])

    def meaning(self, symbol: str) -> 'Piece':
        return Piece(self.mask, [Label(symbol, self.width / 2, self.height / 2, self.height)])


def word(text: str, font: Path, height: float) -> Piece:
    return Piece(printed(text, font, 28)).sized(height)


def fraction(text: str, font: Path, height: float) -> Piece:
    """A unit such as mg/dL, written on two lines."""
    above, below = (word(part, font, height) for part in text.split('/'))
    mask = blank(2 * height + 5, max(above.width, below.width))
    stamp(mask, above.mask, 0, 0, 1)
    stamp(mask, below.mask, (mask.shape[1] - below.width) / 2, height + 5, 1)
    mask[round(height + 2)] = 1
    return Piece(mask)


def _separator(mask: Pixels, character: str, x: float, face: Typeface) -> float:
    """Draws a point, colon, slash or short dash (~) before x, and returns the room it took."""
    room = face.point_room if character == '.' else face.dot + (4 if character == ':' else 12)
    middle, half = x + (room - face.spacing) / 2, face.dot / 2
    if character == '/':
        cv2.line(mask, (round(middle + 7), 3), (round(middle - 7), GLYPH_HEIGHT - 3), 1, 4)
        return room
    reach = 8 if character == '~' else half
    heights: dict[str, list[float]] = {'.': [GLYPH_HEIGHT - half], ':': [14, 34], '~': [24]}
    for y in heights[character]:
        rounded_box(mask, (middle - reach, y - half, middle + reach - 1, y + half - 1),
                    round(face.dot * 10) % 4, 1)
    return room


def number(text: str, face: Typeface, aside: bool = False, last_size: float = 1) -> Piece:
    """A run of characters. Some devices draw the tenths smaller, which is `last_size`."""
    mask = blank(GLYPH_HEIGHT, 80 * len(text))
    labels: list[Label] = []
    points: list[Label] = []
    x = 0.0
    for place, character in enumerate(text):
        if character in '.:/~':
            room = _separator(mask, character, x, face)
            if labels and character == '.':
                labels[-1].point_after = True
                points.append(Label('point', x + (room - face.spacing) / 2,
                                    GLYPH_HEIGHT - face.dot / 2, GLYPH_HEIGHT / 3))
            x += room
            continue
        glyph = Piece(face.glyphs[character])
        if place == len(text) - 1 and last_size < 1:
            glyph = glyph.sized(GLYPH_HEIGHT * last_size)
        stamp(mask, glyph.mask, x, GLYPH_HEIGHT - glyph.height, 1)
        inked = np.flatnonzero(glyph.mask.max(axis=0) > 0.3)
        if character not in ' -' and inked.size:
            if labels:
                labels[-1].has_next = True
            labels.append(Label(character if character.isdigit() else 'letter',
                                x + (inked[0] + inked[-1] + 1) / 2, GLYPH_HEIGHT - glyph.height / 2,
                                glyph.height, has_previous=bool(labels), aside=aside))
        x += glyph.width + face.spacing
    return _slanted(Piece(mask[:, :round(x - face.spacing) + 1], labels + points), face.slant)


def _slanted(piece: Piece, slant: float) -> Piece:
    """Leans the piece, and trims the empty part of a leading 1's cell."""
    trim = int(np.argmax(piece.mask.max(axis=0) > 0.01))
    lean = slant * piece.height - trim
    mask = cv2.warpAffine(piece.mask, np.array([[1, -slant, lean], [0, 1, 0]], np.float32),
                          (piece.width + round(lean), piece.height))
    return Piece(mask, [replace(label, x=label.x + lean - slant * label.y)
                        for label in piece.labels])
