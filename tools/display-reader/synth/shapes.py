"""Drawing steps on grey images whose values run from 0 to 1."""
import cv2
import numpy as np

from .chance import Chance, Pixels

Box = tuple[float, float, float, float]


def blank(height: float, width: float, tone: float = 0) -> Pixels:
    return np.full((max(1, round(height)), max(1, round(width))), tone, np.float32)


def resized(image: Pixels, height: float, width: float) -> Pixels:
    while image.shape[0] > 2.2 * height and min(image.shape) > 3:
        image = cv2.resize(image, None, fx=0.5, fy=0.5)
    return cv2.resize(image, (max(1, round(width)), max(1, round(height))))


def blurred(image: Pixels, sigma: float) -> Pixels:
    size = 2 * round(2 * sigma + 0.5) + 1
    return cv2.GaussianBlur(image, (size, size), sigma)


def rounded_box(image: Pixels, box: Box, radius: float, tone: float) -> None:
    left, top, right, bottom = (round(edge) for edge in box)
    r = max(0, int(min(radius, (right - left) / 2, (bottom - top) / 2)))
    cv2.rectangle(image, (left + r, top), (right - r, bottom), tone, -1)
    cv2.rectangle(image, (left, top + r), (right, bottom - r), tone, -1)
    for x in (left + r, right - r):
        for y in (top + r, bottom - r):
            cv2.circle(image, (x, y), r, tone, -1)


def stamp(image: Pixels, mask: Pixels, x: float, y: float, tone: float) -> None:
    """Paints through a mask whose top left corner is at (x, y)."""
    left, top = round(x), round(y)
    visible = mask[max(0, -top):max(0, image.shape[0] - top),
                   max(0, -left):max(0, image.shape[1] - left)]
    if visible.size:
        area = image[max(0, top):, max(0, left):][:visible.shape[0], :visible.shape[1]]
        area += (tone - area) * visible


def smooth_field(chance: Chance, size: int, cells: int) -> Pixels:
    return cv2.resize(chance.noise(cells, cells), (size, size), interpolation=cv2.INTER_CUBIC)
