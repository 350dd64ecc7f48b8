"""Seven-segment typefaces of random proportions."""
import cv2
import numpy as np

from .chance import Chance, Pixels
from .shapes import blank, blurred, resized, rounded_box

GLYPH_HEIGHT = 48
DRAWN_HEIGHT = 2 * GLYPH_HEIGHT

LIT_SEGMENTS = {
    '0': 'abcdef', '1': 'bc', '2': 'abdeg', '3': 'abcdg', '4': 'bcfg', '5': 'acdfg',
    '6': 'acdefg', '7': 'abc', '8': 'abcdefg', '9': 'abcdfg', 'A': 'abcefg', 'C': 'adef',
    'E': 'adefg', 'F': 'aefg', 'H': 'bcefg', 'I': 'ef', 'L': 'def', 'P': 'abefg', 'U': 'bcdef',
    'd': 'bcdeg', 'h': 'cefg', 'i': 'e', 'n': 'ceg', 'o': 'cdeg', 'r': 'eg', 't': 'defg',
    '-': 'g', ' ': '',
}

Outline = list[tuple[float, float]]


def _outlines(chance: Chance, width: int, stem: float, bar: float) -> list[Outline]:
    """The top bar, the upper left stem and the middle bar. The rest are their mirror images."""
    middle = DRAWN_HEIGHT / 2
    waist = middle - bar / 2
    joint = chance.choices(['mitred', 'pointed', 'square'], [6, 3, 1])[0]
    tip = {'mitred': chance.uniform(0, 0.6), 'pointed': 0.5, 'square': 1}[joint] * stem
    if joint == 'mitred':
        slide = chance.choice([0, 0, chance.uniform(-0.8, 0.8)])
        seam = (max(0, slide) * stem, max(0, -slide) * bar)
        top = [(seam[0], 0.0), seam, (stem, bar)]
        notch = chance.choice([0, tip])
        side = [(0.0, seam[1]), seam, (stem, bar), (stem, waist), (tip, middle),
                (0.0, middle - notch)]
    elif joint == 'pointed':
        top = [(stem, 0), (stem / 2, bar / 2), (stem, bar)]
        side = [(0, bar), (stem / 2, bar / 2), (stem, bar), (stem, waist), (tip, middle),
                (0, waist)]
    else:
        inset = chance.choice([0, 0.5, 0.9]) * bar
        top = [(stem, 0), (stem, bar)]
        side = [(0, inset), (stem, inset), (stem, middle - inset / 2), (0, middle - inset / 2)]
    centre = [(stem, waist), (tip, middle), (stem, middle + bar / 2)]

    def across(half: Outline) -> Outline:
        return half + [(width - 1 - x, y) for x, y in reversed(half)]

    return [across(top), side, across(centre)]


def _segment_masks(chance: Chance) -> dict[str, Pixels]:
    width = 2 * round(GLYPH_HEIGHT * chance.triangular(0.36, 0.72, 0.54))
    stem = min(DRAWN_HEIGHT * chance.triangular(0.06, 0.22, 0.14), width * 0.35)
    bar = stem * chance.uniform(0.8, 1.12)
    body = blank(DRAWN_HEIGHT, width)
    corner = chance.choice([0, 0.7, 1.2, 1.7]) * stem
    rounded_box(body, (0, 0, width - 1, DRAWN_HEIGHT - 1), corner, 1)
    softness = chance.uniform(0.08, 0.26) * stem
    shrink = chance.choice([0.35, 0.6, 0.7, 0.78, 0.85])
    masks = []
    for outline in _outlines(chance, width, stem, bar):
        mask = cv2.fillPoly(blank(DRAWN_HEIGHT, width), [np.rint(outline).astype(np.int32)], 1)
        soft = blurred(np.pad(mask * body, 8), softness)[8:-8, 8:-8]
        masks.append(resized((soft > shrink).astype(np.float32), GLYPH_HEIGHT, width / 2))
    top, side, centre = masks
    return {'a': top, 'b': side[:, ::-1], 'c': side[::-1, ::-1], 'd': top[::-1],
            'e': side[::-1], 'f': side, 'g': centre}


def segment_glyphs(chance: Chance) -> dict[str, Pixels]:
    masks = _segment_masks(chance)
    lit = dict(LIT_SEGMENTS)
    if chance.odds(0.4):
        lit['7'] = 'abcf'
    if chance.odds(0.08):
        lit['6'], lit['9'] = 'cdefg', 'abcfg'
    ghost = chance.uniform(0.02, 0.17) if chance.odds(0.25) else 0
    weakest = chance.choice([1, 1, 0.9, 0.7])
    stack = np.stack(list(masks.values()), axis=-1)

    def glyph(segments: str) -> Pixels:
        strength = [chance.uniform(weakest, 1) if name in segments else ghost for name in masks]
        return np.minimum(stack @ np.array(strength, np.float32), 1)

    return {character: glyph(segments) for character, segments in lit.items()}
