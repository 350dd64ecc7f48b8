"""Text in the system's ordinary fonts."""
import re
from functools import lru_cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from .chance import Chance, Pixels

FONT_ROOT = Path('/usr/share/fonts')
FAMILIES = [
    'DejaVuSans', 'LiberationSans-', 'LiberationSansNarrow', 'NimbusSans-', 'NimbusSansNarrow',
    'URWGothic', 'Roboto-', 'RobotoCondensed', 'OpenSans', 'Lato', 'Play-', 'Jura', 'Quicksand',
    'Oxygen', 'B612-', 'LeagueSpartan', 'Cabin',
]
UNLIKE_A_DISPLAY = re.compile('Thin|Hair|ExtraLight|Italic|Oblique')
CHINESE_FONT = FONT_ROOT / 'truetype/wqy/wqy-microhei.ttc'


@lru_cache(maxsize=None)
def _family_files(family: str) -> list[Path]:
    files = sorted(path for path in FONT_ROOT.rglob(f'{family}*.[ot]tf')
                   if not UNLIKE_A_DISPLAY.search(path.name))
    if not files:
        raise SystemExit(f'The font {family} is missing. See docs/photo-reader.md.')
    return files


def any_font(chance: Chance) -> Path:
    return chance.choice(_family_files(chance.choice(FAMILIES)))


@lru_cache(maxsize=None)
def _opened(path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(str(path), size)


@lru_cache(maxsize=30_000)
def printed(text: str, path: Path, size: int) -> Pixels:
    """The text's ink, cropped to its width and to at least the height of a digit."""
    font = _opened(CHINESE_FONT if max(text) > '\u2e80' else path, size)
    left, top, right, bottom = font.getbbox(text)
    _, digit_top, _, digit_bottom = font.getbbox('0')
    top, bottom = min(top, digit_top), max(bottom, digit_bottom)
    image = Image.new('L', (max(1, right - left), bottom - top))
    ImageDraw.Draw(image).text((-left, -top), text, fill=255, font=font)
    return np.asarray(image, np.float32) / np.float32(255)
