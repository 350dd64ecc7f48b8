"""An endless stream of labelled scenes: a device, somewhere, seen from some angle."""
import math
from collections.abc import Iterator
from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.typing import NDArray

from .backdrop import any_backdrop
from .camera import photographed
from .chance import Chance, Pixels
from .device import Device, any_device
from .labels import Label
from .segments import GLYPH_HEIGHT
from .typefaces import TypeCase

SCENE_SIZE = 128
DEVICES_KEPT = 300
SCENES_PER_DEVICE = 3

Matrix = NDArray[np.float64]


@dataclass
class Scene:
    image: Pixels
    # Each label with the direction in which its line of text runs, in radians.
    labels: list[tuple[Label, float]]


def _shift(x: float, y: float) -> Matrix:
    return np.array([[1, 0, x], [0, 1, y], [0, 0, 1]], np.float64)


def _viewpoint(chance: Chance, device: Device, angle: float, zoom: float) -> Matrix:
    left, top, right, bottom = device.window
    aim = _shift(-chance.triangular(left, right), -chance.triangular(top, bottom))
    tilt = np.array([[math.exp(chance.gauss(0, 0.17)), chance.gauss(0, 0.18), 0], [0, 1, 0],
                     [chance.uniform(-9e-4, 9e-4), chance.uniform(-9e-4, 9e-4), 1]])
    cos, sin = zoom * math.cos(angle), zoom * math.sin(angle)
    turn = np.array([[cos, -sin, 0], [sin, cos, 0], [0, 0, 1]])
    stray = 110 if chance.odds(0.06) else 12
    place = _shift(*(SCENE_SIZE / 2 + chance.uniform(-stray, stray) for _ in range(2)))
    return place @ turn @ tilt @ aim


def _seen(label: Label, view: Matrix) -> tuple[Label, float]:
    points = np.array([[[label.x, label.y], [label.x + 1, label.y], [label.x, label.y + 1]]])
    (x, y), (along_x, along_y), (down_x, down_y) = cv2.perspectiveTransform(points, view)[0]
    angle = math.atan2(along_y - y, along_x - x)
    zoom = (down_y - y) * math.cos(angle) - (down_x - x) * math.sin(angle)
    return replace(label, x=x, y=y, height=label.height * zoom), angle


def _scene_of(chance: Chance, device: Device, backdrop: Pixels) -> Scene:
    """Most scenes are nearly level, as the reader's close-ups are. The rest teach it to search."""
    pose = chance.choices(['level', 'upside down', 'any'], [63, 14, 23])[0]
    if pose == 'any':
        angle = chance.choice([chance.uniform(-math.pi, math.pi), chance.uniform(-math.pi, math.pi),
                               chance.choice([-1, 1]) * chance.gauss(math.pi / 2, 0.1)])
        digit_height = chance.scale(12, 44)
    else:
        angle = chance.gauss(0 if pose == 'level' else math.pi, 0.09)
        digit_height = chance.triangular(17, 54, 30)
    view = _viewpoint(chance, device, angle, digit_height / GLYPH_HEIGHT)
    size = (SCENE_SIZE, SCENE_SIZE)
    doubled = cv2.warpPerspective(device.image, np.diag([2.0, 2, 1]) @ view,
                                  (2 * SCENE_SIZE, 2 * SCENE_SIZE))
    image = np.rot90(backdrop, chance.randrange(4)).copy()
    image += (cv2.resize(doubled, size) - image) * cv2.warpPerspective(device.outline, view, size)
    return Scene(photographed(chance, image, digit_height),
                 [_seen(label, view) for label in device.labels])


def scenes(seed: int) -> Iterator[Scene]:
    cv2.setNumThreads(0)
    chance = Chance(seed)
    type_case = TypeCase(chance)
    devices = [any_device(chance, type_case) for _ in range(DEVICES_KEPT)]
    while True:
        for place in range(DEVICES_KEPT):
            devices[place] = any_device(chance, type_case)
            backdrop = any_backdrop(chance, SCENE_SIZE)
            for age in range(0, DEVICES_KEPT, DEVICES_KEPT // SCENES_PER_DEVICE):
                yield _scene_of(chance, devices[place - age], backdrop)
