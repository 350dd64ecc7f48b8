"""The symbols and gauges that surround a reading and must not be read as digits."""
import cv2
import numpy as np

from .chance import Chance
from .fonts import any_font
from .pieces import Piece, word
from .shapes import blank, rounded_box, stamp

STROKES = {
    'bluetooth': [(9, 10), (23, 22), (16, 30), (16, 2), (23, 10), (9, 22)],
    'heartbeat': [(0, 18), (8, 18), (12, 3), (18, 29), (22, 18), (31, 18)],
    'tick': [(3, 17), (12, 27), (29, 4)],
}
SOLIDS = {
    'arrow': [(4, 16), (26, 3), (26, 29)],
    'trend': [(16, 1), (28, 14), (20, 14), (20, 30), (12, 30), (12, 14), (4, 14)],
    'drop': [(16, 1), (26, 20), (24, 27), (16, 31), (8, 27), (6, 20)],
}


def heart(chance: Chance, height: float) -> Piece:
    turn = np.linspace(0, 2 * np.pi, 28)
    outline = np.stack([16 + 14 * np.sin(turn) ** 3,
                        14 - 12 * np.cos(turn) + 4.5 * np.cos(2 * turn) + 2 * np.cos(3 * turn)], 1)
    mask = blank(32, 32)
    cv2.drawContours(mask, [outline.astype(np.int32)], 0, 1, chance.choice([-1, -1, -1, 3]))
    if chance.odds(0.2):
        cv2.polylines(mask, [np.array(STROKES['heartbeat'], np.int32)], False, 0, 2)
    return Piece(mask).sized(height).meaning('pulse')


def icon(chance: Chance, height: float) -> Piece:
    mask = blank(32, 32)
    name = chance.choice([*STROKES, *SOLIDS, 'battery', 'person', 'ring', 'frame', 'signal'])
    if name in STROKES:
        cv2.polylines(mask, [np.array(STROKES[name], np.int32)], False, 1, chance.randint(2, 3))
    elif name in SOLIDS:
        cv2.fillPoly(mask, [np.array(SOLIDS[name], np.int32)], 1)
    elif name == 'battery':
        cv2.rectangle(mask, (1, 9), (28, 23), 1, 2)
        cv2.rectangle(mask, (28, 13), (31, 19), 1, -1)
        for cell in range(chance.randint(0, 3)):
            cv2.rectangle(mask, (5 + 7 * cell, 12), (9 + 7 * cell, 20), 1, -1)
    elif name == 'person':
        cv2.circle(mask, (16, 8), 6, 1, chance.choice([-1, 2]))
        cv2.ellipse(mask, (16, 30), (11, 14), 0, 180, 360, 1, chance.choice([-1, 2]))
    elif name == 'signal':
        for bar in range(4):
            cv2.rectangle(mask, (8 * bar, 24 - 7 * bar), (8 * bar + 4, 31), 1, -1)
    else:
        rounded_box(mask, (0, 0, 31, 31), 15 if name == 'ring' else 4, 1)
        rounded_box(mask, (3, 3, 28, 28), 12 if name == 'ring' else 2, 0)
        legend = word(chance.choice(['OK', 'M', 'A', 'B']), any_font(chance), 12)
        stamp(mask, legend.mask, 16 - legend.width / 2, 10, 1)
    if chance.odds(0.3):
        mask = np.ascontiguousarray(np.rot90(mask, chance.randint(1, 3)))
    return Piece(mask).sized(height)


def level_bar(chance: Chance, height: float) -> Piece:
    mask = blank(height, chance.scale(3, 15))
    cells = max(3, round(height / chance.uniform(5, 30)))
    pitch, fill = height / cells, chance.triangular(0.4, 0.97, 0.88)
    weakest = chance.choice([1, 1, 0.3])
    for cell in range(chance.choice([0, chance.randrange(cells - 2)]), cells):
        mask[round(cell * pitch):round((cell + fill) * pitch)] = chance.uniform(weakest, 1)
    if chance.odds(0.25):
        mask = np.pad(mask, ((4, 4), (4, 4)))
        mask[::chance.randint(10, 50)] = 1
    return Piece(mask)


def pulse_wave(chance: Chance, height: float, width: float) -> Piece:
    phase = np.arange(round(width)) / chance.uniform(2.5, 8)
    crest = height * (0.5 + 0.3 * np.sin(phase) + 0.15 * np.sin(2 * phase))
    below = np.arange(round(height))[:, None] - crest
    return Piece((below > 0 if chance.odds(0.5) else abs(below) < 2).astype(np.float32))
