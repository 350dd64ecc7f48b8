"""Tables, cloth, cables and print behind a device."""
import cv2
import numpy as np

from .chance import Chance, Pixels
from .fonts import any_font
from .pieces import word
from .shapes import blank, stamp
from .wording import CASE_WORDS


def any_backdrop(chance: Chance, size: int) -> Pixels:
    image = blank(size, size, chance.random())

    def point() -> tuple[int, int]:
        return chance.randrange(size), chance.randrange(size)

    if chance.odds(0.4):
        weave = chance.noise(round(chance.scale(2, 70)), round(chance.scale(2, 70)))
        image += chance.scale(0.02, 0.25) * cv2.resize(
            weave, (size, size), interpolation=chance.choice([cv2.INTER_NEAREST, cv2.INTER_CUBIC]))
    for _ in range(chance.choice([0, 4, 12, 30])):
        tone, stroke = chance.random(), chance.choice([-1, -1, 1, 2, 3, 5])
        shape = chance.randrange(3)
        if shape == 0:
            axes = (round(chance.scale(3, 80)), round(chance.scale(3, 80)))
            cv2.ellipse(image, point(), axes, chance.uniform(0, 360), 0,
                        chance.choice([360, 200]), tone, stroke)
        elif shape == 1:
            cv2.rectangle(image, point(), point(), tone, stroke)
        else:
            cv2.polylines(image, [np.array([point(), point(), point()], np.int32)], False, tone,
                          abs(stroke))
    for _ in range(chance.choice([0, 0, 1, 4])):
        text = word(chance.choice(CASE_WORDS), any_font(chance), chance.scale(6, 36))
        stamp(image, np.rot90(text.mask, chance.choice([0, 0, 1, 2, 3])), *point(), chance.random())
    return cv2.blur(image, (2, 2))
