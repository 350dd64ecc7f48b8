"""A display being laid out: pieces are placed so that none covers another."""
from dataclasses import dataclass

from .chance import Chance
from .fonts import any_font
from .icons import icon, level_bar
from .pieces import Piece, number, word
from .segments import GLYPH_HEIGHT
from .shapes import Box, blank
from .typefaces import TypeCase
from .wording import MARK_WORDS, MESSAGES, SCREEN_WORDS

SIDES = ['left', 'right', 'above', 'below']


@dataclass
class Placed:
    piece: Piece
    left: float
    top: float

    @property
    def right(self) -> float:
        return self.left + self.piece.width

    @property
    def bottom(self) -> float:
        return self.top + self.piece.height

    def touches(self, other: 'Placed') -> bool:
        return (self.left < other.right + 1 and other.left < self.right + 1
                and self.top < other.bottom + 1 and other.top < self.bottom + 1)


class Screen:
    def __init__(self, chance: Chance, type_case: TypeCase, segmented: bool) -> None:
        self.chance = chance
        self.face = type_case.pick(segmented)
        self.small_face = self.face if chance.odds(0.6) else type_case.pick(segmented)
        self.font = any_font(chance)
        self.state = chance.choices(['reading', 'message', 'test'], [88, 10, 2])[0]
        self.placed: list[Placed] = []
        # Empty room on the left, where a longer number would begin.
        self.indent = 0.0
        # Captions printed on the case, each with the height at which it stands.
        self.captions: list[tuple[Piece, float]] = []

    def value(self, text: str, size: float = 1, last_size: float = 1) -> Piece:
        if self.state == 'message':
            text = self.any_digits(self.chance.choice(MESSAGES))
        elif self.state == 'test' or self.chance.odds(0.12):
            filler = '8' if self.state == 'test' else '#'
            text = self.any_digits(''.join(filler if c.isdigit() else c for c in text))
        if len(text.replace('.', '')) == 2:
            if self.chance.odds(0.3):
                text = f' {text}'
            if self.chance.odds(0.35):
                self.indent = self.chance.uniform(5, 34)
        stretch = self.chance.uniform(0.68, 1.12) if size < 0.8 else 1
        return number(text, self.face, last_size=last_size).sized(GLYPH_HEIGHT * size, stretch)

    def any_digits(self, pattern: str) -> str:
        return ''.join(str(self.chance.randrange(10)) if c == '#' else c for c in pattern)

    def aside(self, text: str, height: float) -> Piece:
        return number(text, self.small_face, aside=True).sized(height)

    def clock(self, height: float) -> Piece:
        return self.aside(f'{self.chance.randint(0, 19)}:{self.chance.randrange(60):02}', height)

    def date(self, height: float) -> Piece:
        month, day = self.chance.randint(1, 12), self.chance.randint(1, 31)
        return self.aside(f'{month}{self.chance.choice("/~")}{day:02}', height)

    def word(self, choices: list[str], height: float) -> Piece:
        return word(self.chance.choice(choices), self.font, height)

    def mark(self, symbol: str, height: float) -> Piece:
        return self.word(MARK_WORDS[symbol], height).meaning(symbol)

    def put(self, piece: Piece, left: float, top: float) -> Placed:
        """Adds the piece unless its place is taken."""
        placed = Placed(piece, left, top)
        if not any(placed.touches(other) for other in self.placed):
            self.placed.append(placed)
        return placed

    def beside(self, anchor: Placed, side: str, piece: Piece, gap: float | None = None) -> Placed:
        gap = self.chance.uniform(2, 10) if gap is None else gap
        along = self.chance.choice([0, 1, 1, self.chance.random()])
        x = anchor.left + along * (anchor.piece.width - piece.width)
        y = anchor.top + along * (anchor.piece.height - piece.height)
        return self.put(piece, *{
            'left': (anchor.left - gap - piece.width, y), 'right': (anchor.right + gap, y),
            'above': (x, anchor.top - gap - piece.height), 'below': (x, anchor.bottom + gap),
        }[side])

    def bounds(self) -> Box:
        return (min(p.left for p in self.placed), min(p.top for p in self.placed),
                max(p.right for p in self.placed), max(p.bottom for p in self.placed))

    def add_clock_line(self) -> None:
        left, top, right, bottom = self.bounds()
        height, gap = self.chance.uniform(9, 22), self.chance.uniform(3, 16)
        first, second = self.chance.sample([self.clock(height), self.date(height)], 2)
        y = top - gap - height if self.chance.odds(0.7) else bottom + gap
        placed = self.put(first, right - first.width + self.chance.uniform(-10, 10), y)
        if self.chance.odds(0.7):
            self.beside(placed, 'left', second, height * self.chance.uniform(0.6, 1.5))

    def crowd(self, value: Placed) -> None:
        """Puts something that is no digit just where one more digit could stand."""
        height = value.piece.height
        taller = height * self.chance.uniform(1.15, 1.7)
        if self.chance.odds(0.45):
            piece = icon(self.chance, min(32, height * self.chance.uniform(0.4, 1)))
        elif self.chance.odds(0.55):
            piece = level_bar(self.chance, taller)
        else:
            piece = Piece(blank(taller, self.chance.scale(2, 7), self.chance.uniform(0.4, 1)))
        self.beside(value, self.chance.choice(SIDES[:2]), piece,
                    height * self.chance.uniform(0.1, 0.55))

    def scatter_symbols(self, count: int) -> None:
        left, top, right, bottom = self.bounds()
        if self.chance.odds(0.35):
            top, right, bottom = top - 12, right + 20, bottom + 12
        left -= self.chance.choice([0, 25])
        for _ in range(count):
            piece = (icon(self.chance, self.chance.uniform(10, 26)) if self.chance.odds(0.65)
                     else self.word(SCREEN_WORDS, self.chance.uniform(6, 13)))
            self.put(piece, self.chance.uniform(left, right - piece.width),
                     self.chance.uniform(top, bottom - piece.height))
