"""Turns a scene's labels into the maps that the network should produce."""
import math

import numpy as np

from synth.chance import Pixels
from synth.labels import MARKS, SYMBOLS, Label
from synth.scenes import SCENE_SIZE, Scene

from . import channels

CELLS = SCENE_SIZE // channels.STRIDE
# Targets share the network's channels up to the symbol, which is an index here.
SYMBOL = channels.FIRST_SYMBOL
WEIGHT = SYMBOL + 1
IS_CHARACTER = SYMBOL + 2
IGNORED = SYMBOL + 3
UNKNOWN_SYMBOL = -1

ROWS, COLUMNS = np.mgrid[:CELLS, :CELLS].astype(np.float32) + 0.5


def _symbol_index(label: Label, angle: float) -> int:
    """Only level symbols need names. Upside down, 3, 4 and 7 must not pass for digits."""
    if abs(angle) < 0.5:
        return SYMBOLS.index(label.symbol)
    if abs(angle) > math.pi - 0.5 and label.symbol in ('3', '4', '7'):
        return SYMBOLS.index('letter')
    return UNKNOWN_SYMBOL


def _neighbours(label: Label, angle: float) -> tuple[bool, bool, bool]:
    """Point after, has previous and has next, as they look from left to right in the image."""
    if math.cos(angle) < 0:
        return False, label.has_next, label.has_previous
    return label.point_after, label.has_previous, label.has_next


def _importance(label: Label) -> float:
    """Clocks are many and matter little. Units and decimal points are few and matter most."""
    if label.aside:
        return 0.3
    return 2 if label.symbol in ('point', 'mg/dL', 'mmol/L', 'kg', 'lb', 'oxygen') else 1


def targets_of(scene: Scene) -> Pixels:
    maps = np.zeros((CELLS, CELLS, IGNORED + 1), np.float32)
    for label, angle in scene.labels:
        x, y = label.x / channels.STRIDE, label.y / channels.STRIDE
        margin = min(label.x, label.y, SCENE_SIZE - label.x, SCENE_SIZE - label.y)
        is_mark = label.symbol in MARKS
        # Marks count only when upright, so that finding one shows which way is up.
        if margin < -8 or (is_mark and abs(angle) > math.pi - 0.5):
            continue
        distance = (COLUMNS - x) ** 2 + (ROWS - y) ** 2
        spread = max(0.55, 0.11 * label.height / channels.STRIDE)
        nearness = np.exp((distance.min() - distance) / (2 * spread ** 2))
        too_small = label.height < (5.5 if is_mark else 9)
        if too_small or margin < 0.3 * label.height or (is_mark and abs(angle) > 0.5):
            maps[distance < (1 + 2 * spread) ** 2, IGNORED] = 1
            continue
        own = (nearness > 0.25) & (nearness > maps[..., channels.CENTRE])
        maps[..., channels.CENTRE] = np.maximum(maps[..., channels.CENTRE], nearness)
        maps[own, channels.OFFSET] = np.stack([x - COLUMNS[own], y - ROWS[own]], axis=1)
        maps[own, channels.LOG_HEIGHT:WEIGHT] = [
            math.log(label.height / channels.USUAL_HEIGHT),
            math.cos(2 * angle), math.sin(2 * angle), math.cos(angle), math.sin(angle),
            *_neighbours(label, angle), label.aside, _symbol_index(label, angle),
        ]
        maps[own, WEIGHT] = nearness[own] / nearness[own].sum() * _importance(label)
        maps[own, IS_CHARACTER] = not is_mark
    return maps
