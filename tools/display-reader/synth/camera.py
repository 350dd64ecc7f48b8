"""What light and a cheap camera do to a scene."""
import cv2
import numpy as np

from .chance import Chance, Pixels
from .shapes import blank, blurred, resized, smooth_field, stamp


def _patch(chance: Chance, size: int) -> Pixels:
    """The shape of a shadow or of a reflected window."""
    corners = chance.arrays.integers(-size // 2, size * 3 // 2, (4, 2)).astype(np.int32)
    softness = round(chance.scale(1, 30))
    return cv2.blur(cv2.fillPoly(blank(size, size), [corners], 1), (softness, softness))


def _lit(chance: Chance, image: Pixels) -> Pixels:
    size = image.shape[0]
    unevenness = smooth_field(chance, size, chance.randint(2, 5)) * chance.scale(0.02, 0.3)
    image = image * np.exp(unevenness)
    if chance.odds(0.3):
        image *= 1 - _patch(chance, size) * chance.uniform(0.15, 0.65)
    if chance.odds(0.3):
        image += (1 - image) * _patch(chance, size) * chance.scale(0.08, 0.6)
    if chance.odds(0.25):
        image += abs(smooth_field(chance, size, chance.randint(5, 20))) * chance.scale(0.01, 0.07)
    if chance.odds(0.15):
        spot = np.outer(np.hanning(chance.randint(8, 70)), np.hanning(chance.randint(8, 70)))
        stamp(image, spot.astype(np.float32) * chance.uniform(0.4, 1),
              chance.uniform(-10, size), chance.uniform(-10, size), 1.1)
    return image / max(1, float(image.max()) * chance.uniform(0.75, 1))


def _softened(chance: Chance, image: Pixels, digit_height: float) -> Pixels:
    size = image.shape[0]
    flaw = chance.choices(['none', 'focus', 'shake', 'few pixels'], [3, 4, 1, 2])[0]
    if flaw == 'focus':
        return blurred(image, digit_height * chance.scale(0.012, 0.05))
    if flaw == 'shake':
        x, y = (round(chance.uniform(-0.06, 0.06) * digit_height) for _ in range(2))
        trail = cv2.line(blank(7, 7), (3 - x, 3 - y), (3 + x, 3 + y), 1)
        return cv2.filter2D(image, -1, trail / trail.sum())
    if flaw == 'few pixels':
        small = size * min(1, chance.uniform(12, 26) / digit_height)
        return resized(resized(blurred(image, 0.4 * size / small), small, small), size, size)
    return image


def photographed(chance: Chance, scene: Pixels, digit_height: float) -> Pixels:
    image = _softened(chance, _lit(chance, scene), digit_height)
    size = image.shape[0]
    if chance.odds(0.2):
        image = image + (image - blurred(image, 1.5)) * chance.uniform(0.3, 1.5)
    grain = round(size / chance.choice([1, 1, 1.5, 2.5]))
    image = image + resized(chance.noise(grain, grain), size, size) * chance.scale(0.002, 0.03)
    exposure = chance.scale(0.12, 1) if chance.odds(0.15) else 1
    image = cv2.pow(image.clip(0.001, 1), chance.scale(0.65, 1.5)) * exposure
    levels = cv2.convertScaleAbs(image, alpha=255)
    if chance.odds(0.4):
        _, jpeg = cv2.imencode('.jpg', levels, [cv2.IMWRITE_JPEG_QUALITY, chance.randint(45, 95)])
        levels = cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)
    return levels.astype(np.float32) / 255
