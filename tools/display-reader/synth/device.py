"""Sets a laid-out display into a case, seen from straight ahead."""
from dataclasses import dataclass, replace

import cv2

from .chance import Chance, Pixels
from .icons import icon, level_bar
from .labels import Label
from .layouts import any_screen
from .pieces import Piece, number
from .screen import Screen
from .shapes import Box, blank, blurred, rounded_box, stamp
from .typefaces import TypeCase
from .wording import CASE_WORDS


@dataclass
class Device:
    image: Pixels
    outline: Pixels
    window: Box
    labels: list[Label]

    def note(self, piece: Piece, x: float, y: float) -> None:
        height, width = self.image.shape
        moved = [replace(label, x=label.x + round(x), y=label.y + round(y))
                 for label in piece.labels]
        self.labels += [label for label in moved if 0 < label.x < width and 0 < label.y < height]

    def print(self, piece: Piece, x: float, y: float, tone: float) -> None:
        stamp(self.image, piece.mask, x, y, tone)
        self.note(piece, x, y)


def _grown(box: Box, by: float) -> Box:
    return (box[0] - by, box[1] - by, box[2] + by, box[3] + by)


def _draw_window(chance: Chance, device: Device, ground: float, ink: float) -> None:
    radius = chance.uniform(0, 12)
    for width in sorted((chance.scale(1, 30) for _ in range(chance.randint(0, 3))), reverse=True):
        rounded_box(device.image, _grown(device.window, width), radius + width, chance.random())
    if chance.odds(0.35):
        # An edge as thick and as dark as a segment, which could turn a 1 into a 7.
        rounded_box(device.image, _grown(device.window, chance.uniform(2, 8)), radius + 4, ink)
    rounded_box(device.image, device.window, radius, ground)


def _shade_window(chance: Chance, device: Device, tone: float) -> None:
    """The shadow that the bezel throws on a sunken display, or light that leaks at its edge."""
    left, top, right, bottom = (round(edge) for edge in device.window)
    shade = blank(bottom - top, right - left, 1)
    insets = [round(chance.choice([0, chance.scale(2, 16)])) for _ in range(4)]
    shade[insets[0]:shade.shape[0] - insets[1], insets[2]:shade.shape[1] - insets[3]] = 0
    softness = chance.randint(1, 10)
    stamp(device.image, cv2.blur(shade, (softness, softness)) * chance.uniform(0.15, 0.7),
          left, top, tone)


def _light_screen(device: Device, screen: Screen, x: float, y: float, tone: float,
                  glowing: bool) -> None:
    chance = screen.chance
    left, top, right, bottom = (round(edge) for edge in device.window)
    ink = blank(bottom - top, right - left)
    weakest = chance.choice([1, 0.5]) if glowing else chance.choice([1, 1, 0.75])
    for placed in screen.placed:
        stamp(ink, placed.piece.mask, x + placed.left - left, y + placed.top - top,
              chance.uniform(weakest, 1))
        device.note(placed.piece, x + placed.left, y + placed.top)
    if glowing and chance.odds(0.6):
        halo = blurred(ink, chance.uniform(1, 4)) * chance.uniform(0.4, 1.5)
        stamp(device.image, halo.clip(0, 1), left, top, tone)
    if not glowing and chance.odds(0.4):
        stamp(device.image, blurred(ink, 1) * chance.uniform(0.1, 0.45),
              left + chance.uniform(-3.5, 3.5), top + chance.uniform(-2, 4), tone)
    stamp(device.image, ink, left, top, tone)


def _decorate_case(device: Device, screen: Screen, type_case: TypeCase, tone: float) -> None:
    chance = screen.chance
    left, top, right, bottom = device.window
    gap, on_left = chance.uniform(3, 20), chance.odds(0.55)
    for caption, y in screen.captions:
        device.print(caption, left - gap - caption.width if on_left else right + gap, y, tone)
    if chance.odds(0.35):
        bar = level_bar(chance, (bottom - top) * chance.uniform(0.5, 1))
        device.print(bar, right + gap if on_left else left - gap - bar.width, top, chance.random())
    brand = screen.word(CASE_WORDS, chance.uniform(9, 26))
    x, y = chance.uniform(left - 20, left + 40), top - chance.uniform(6, 30) - brand.height
    device.print(brand, x, y, tone)
    if chance.odds(0.2):
        model = number(str(chance.randint(2, 999)), type_case.pick(False), aside=True)
        device.print(model.sized(min(16, brand.height)), x + brand.width + 6, y, tone)
    x, y = left + chance.uniform(-40, 30), bottom + chance.uniform(10, 40)
    for _ in range(chance.randint(0, 3)):
        size, face = chance.uniform(10, 26), chance.random()
        legend = screen.word(CASE_WORDS[:6], size) if chance.odds(0.6) else icon(chance, size)
        pad, radius = chance.uniform(5, 18), chance.uniform(3, 40)
        button = (x, y, x + legend.width + 2 * pad, y + legend.height + 2 * pad)
        rounded_box(device.image, _grown(button, chance.uniform(1, 4)), radius, chance.random())
        rounded_box(device.image, button, radius, face)
        device.print(legend, x + pad, y + pad, (face + 0.5) % 1)
        x = button[2] + chance.uniform(8, 30)


def any_device(chance: Chance, type_case: TypeCase) -> Device:
    screen = any_screen(chance, type_case)
    left, top, right, bottom = screen.bounds()
    pads = [chance.scale(1.2, 28) for _ in range(4)]
    pads[0] += 1.5 + screen.indent
    rim_x, rim_y = chance.randint(15, 90), chance.randint(15, 90)
    window = (rim_x, rim_y, rim_x + pads[0] + right - left + pads[2],
              rim_y + pads[1] + bottom - top + pads[3])
    height, width = window[3] + rim_y * 1.3, window[2] + rim_x

    glowing = chance.odds(0.3)
    ground = chance.triangular(0, 0.5, 0) if glowing else chance.uniform(0.25, 0.95)
    ink = (chance.uniform(ground + 0.25, 1.1) if glowing
           else ground * chance.triangular(0, 0.8, 0.2))
    case = chance.choice([chance.uniform(0.75, 1), chance.random(), ground if glowing else 0.95])

    device = Device(blank(height, width, case), blank(height, width), window, [])
    rounded_box(device.outline, (1, 1, width - 2, height - 2), min(rim_x, rim_y) * 1.2, 1)
    if not glowing or chance.odds(0.7) or abs(case - ground) > 0.1:
        _draw_window(chance, device, ground, ink)
    x, y = rim_x + pads[0] - left, rim_y + pads[1] - top
    screen.captions = [(caption, y + caption_y) for caption, caption_y in screen.captions]
    _decorate_case(device, screen, type_case,
                   chance.uniform(0, 0.35) if case > 0.5 else chance.uniform(0.65, 1))
    if chance.odds(0.97):
        _light_screen(device, screen, x, y, ink, glowing)
    if chance.odds(0.2 if glowing else 0.6):
        _shade_window(chance, device, ink if glowing else 0)
    return device
