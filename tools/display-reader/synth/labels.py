"""What the detector is taught to find. The server lists the same symbols in the same order."""
from dataclasses import dataclass

DIGITS = list('0123456789')
MARKS = ['pulse', 'mg/dL', 'mmol/L', 'kg', 'lb', 'degrees', 'oxygen', 'foreign', 'point']
SYMBOLS = [*DIGITS, 'letter', *MARKS]


@dataclass
class Label:
    symbol: str
    x: float
    y: float
    height: float
    point_after: bool = False
    has_previous: bool = False
    has_next: bool = False
    # Part of a clock, a date, a memory number or print on the case.
    aside: bool = False
