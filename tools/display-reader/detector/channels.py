"""What the network says about each cell of four by four pixels. The server reads the same order."""
from synth.labels import SYMBOLS

STRIDE = 4
USUAL_HEIGHT = 24

CENTRE = 0
OFFSET = slice(1, 3)
LOG_HEIGHT = 3
# Cosine and sine of twice the angle: the line of text, whichever way up it is.
AXIS = slice(4, 6)
# Cosine and sine of the angle. Along the axis, this is the log-odds of reading that way.
HEADING = slice(6, 8)
# Point after, has previous, has next, aside.
FLAGS = slice(8, 12)
FIRST_SYMBOL = 12
COUNT = FIRST_SYMBOL + len(SYMBOLS)
