"""How each kind of device arranges its display."""
from .chance import Chance
from .icons import heart, level_bar, pulse_wave
from .pieces import Piece, fraction, number
from .screen import SIDES, Placed, Screen
from .shapes import blank
from .typefaces import TypeCase
from .wording import DIASTOLIC_WORDS, SYSTOLIC_WORDS


def _add_level_bar(screen: Screen) -> None:
    chance = screen.chance
    left, top, right, bottom = screen.bounds()
    bar = level_bar(chance, (bottom - top) * chance.uniform(0.3, 1))
    if chance.odds(0.15):
        bar = Piece(blank(chance.uniform(8, 30), chance.uniform(4, 9), 1))
    gap = chance.uniform(3, 26)
    screen.put(bar, left - gap - bar.width if chance.odds(0.55) else right + gap,
               chance.uniform(top, bottom - bar.height))


def _add_monitor_pulse(screen: Screen, diastolic: Placed, gap: float) -> Placed:
    chance = screen.chance
    text = str(chance.randint(42, 125))
    if chance.odds(0.15):
        piece = screen.value(text, chance.uniform(0.32, 0.6))
        return screen.beside(diastolic, chance.choice(SIDES[:2]), piece, chance.uniform(12, 40))
    piece = screen.value(text, 1 if chance.odds(0.15) else chance.uniform(0.36, 0.85))
    shift = chance.choices([0, chance.uniform(-25, 18), chance.uniform(-75, -40)], [6, 3, 1])[0]
    pulse = screen.put(piece, shift - piece.width, diastolic.bottom + gap * chance.scale(0.8, 1.8))
    if chance.odds(0.6):
        height = min(32, piece.height * chance.uniform(0.45, 1.02))
        side = 'right' if shift < -20 else 'left'
        if chance.odds(0.55):
            when = chance.choice([screen.clock, screen.date])(height)
            screen.beside(pulse, side, when, chance.scale(6, 36))
        else:
            index = screen.aside(screen.any_digits(chance.choice(['#', '##', '0#'])), height)
            memory = screen.beside(pulse, side, index, chance.uniform(18, 50))
            screen.beside(memory, chance.choice(['left', 'above']),
                          screen.word(['M', 'M', 'MEM', 'No.', 'AVG'], chance.uniform(7, 13)))
    return pulse


def pressure_monitor(screen: Screen) -> None:
    chance = screen.chance
    upper = screen.value(str(chance.randint(85, 205)))
    lower = screen.value(str(chance.randint(42, 118)), chance.choice([1, 1, chance.uniform(.7, 1)]))
    gap = chance.triangular(2, 26, 6)
    systolic = screen.put(upper, -upper.width, 0)
    diastolic = (screen.beside(systolic, 'right', lower, chance.uniform(24, 50))
                 if chance.odds(0.05) else screen.put(lower, -lower.width, systolic.bottom + gap))
    pulse = _add_monitor_pulse(screen, diastolic, gap)
    if chance.odds(0.65):
        screen.beside(pulse, chance.choices(SIDES[:3], [6, 2, 1])[0],
                      heart(chance, chance.uniform(9, 22)))
    if chance.odds(0.5):
        screen.crowd(chance.choice([systolic, diastolic, pulse, pulse]))
    size, on_case = chance.uniform(7, 15), chance.odds(0.7)
    side = chance.choice(SIDES[:3])
    for row, caption in [(systolic, screen.word(SYSTOLIC_WORDS, size)),
                         (diastolic, screen.word(DIASTOLIC_WORDS, size)),
                         (pulse, screen.mark('pulse', size))]:
        unit = [] if row is pulse else [screen.word(['mmHg'], size * 0.85)]
        for line, piece in enumerate([caption, *unit]):
            if on_case:
                screen.captions.append((piece, row.top + 8 + line * (size + 3)))
            else:
                screen.beside(row, side, piece)
    if chance.odds(0.25):
        left, _, right, _ = screen.bounds()
        for row in chance.sample([systolic, diastolic], chance.randint(1, 2)):
            screen.put(Piece(blank(chance.uniform(1, 4), right - left, 1)), left, row.bottom + 3)
    if chance.odds(0.55):
        _add_level_bar(screen)
    if chance.odds(0.4):
        screen.add_clock_line()
    screen.scatter_symbols(chance.randint(0, 10))


def glucose_meter(screen: Screen) -> None:
    chance = screen.chance
    molar = chance.odds(0.5)
    level = chance.choice([chance.scale(25, 600), chance.scale(70, 260)])
    text = f'{level / 18:.1f}' if molar else str(round(level))
    value = screen.put(screen.value(text, last_size=0.7 if molar and chance.odds(0.1) else 1), 0, 0)
    unit, height = 'mmol/L' if molar else 'mg/dL', chance.uniform(8, 17)
    if chance.odds(0.1):
        screen.beside(value, 'right', fraction(unit, screen.font, height).meaning(unit))
    else:
        screen.beside(value, chance.choice(['below', *SIDES[1:]]), screen.mark(unit, height))
    if chance.odds(0.25):
        screen.crowd(value)
    if chance.odds(0.8):
        screen.add_clock_line()
    screen.scatter_symbols(chance.randint(0, 8))


def scale(screen: Screen) -> None:
    chance = screen.chance
    unit = chance.choices(['kg', 'lb', 'foreign'], [9, 8, 3])[0]
    weight = chance.uniform(90, 320) if unit == 'lb' else chance.uniform(30, 140)
    value = screen.put(screen.value(f'{weight:.{chance.choice([1, 1, 1, 1, 2])}f}'), 0, 0)
    screen.beside(value, chance.choices(SIDES[1:], [8, 1, 1])[0],
                  screen.mark(unit, chance.uniform(9, 22)))
    if chance.odds(0.2):
        screen.beside(value, chance.choice(SIDES[2:]),
                      screen.aside(screen.any_digits('##.#'), chance.uniform(12, 22)))
    if chance.odds(0.25):
        screen.crowd(value)
    screen.scatter_symbols(chance.randint(0, 2))


def thermometer(screen: Screen) -> None:
    chance = screen.chance
    degrees = chance.uniform(34, 42) if chance.odds(0.6) else chance.uniform(95, 106)
    text = f'{degrees:.{2 if chance.odds(0.08) else 1}f}'
    last_size = chance.uniform(0.55, 0.85) if chance.odds(0.25) else 1
    value = screen.put(screen.value(text, last_size=last_size), 0, 0)
    height = chance.uniform(12, 36)
    if chance.odds(0.3):
        ring = screen.put(screen.word(['°'], height), value.right + 3, 0)
        letter = number(chance.choice('CF'), screen.face).sized(height).meaning('degrees')
        screen.put(letter, ring.right + 1, 0)
    else:
        screen.put(screen.mark('degrees', height), value.right + chance.uniform(2, 9),
                   chance.choice([0, 0, value.bottom - height]))
    if chance.odds(0.15):
        screen.add_clock_line()
    screen.scatter_symbols(chance.randint(0, 3))


def oximeter(screen: Screen) -> None:
    chance = screen.chance
    oxygen = screen.put(screen.value(str(chance.randint(84, 100))), 0, 0)
    rate = screen.value(str(chance.randint(45, 135)), chance.choice([1, chance.uniform(0.55, 1)]))
    stacked = chance.odds(0.5)
    pulse = screen.beside(oxygen, 'below' if stacked else chance.choice(['right', 'right', 'left']),
                          rate, chance.uniform(10 if stacked else 18, 45))
    side, size = chance.choice(SIDES if stacked else SIDES[2:]), chance.uniform(9, 18)
    screen.beside(oxygen, side, screen.mark('oxygen', size))
    screen.beside(pulse, side, screen.mark('pulse', size))
    if chance.odds(0.3):
        screen.beside(pulse, 'right', heart(chance, chance.uniform(9, 18)))
    if chance.odds(0.3):
        screen.beside(pulse, chance.choice(['right', 'below']),
                      screen.aside(screen.any_digits('#.#'), chance.uniform(12, 24)), 18)
    if chance.odds(0.3):
        screen.crowd(oxygen)
    if chance.odds(0.6):
        _add_level_bar(screen)
    if chance.odds(0.6):
        left, _, right, bottom = screen.bounds()
        screen.put(pulse_wave(chance, chance.uniform(14, 36), right - left), left, bottom + 4)
    screen.scatter_symbols(chance.randint(0, 3))


# Each layout with its share of the scenes and how often it uses segments.
LAYOUTS = [(pressure_monitor, 35, 0.84), (glucose_meter, 28, 0.62), (scale, 13, 0.75),
           (thermometer, 10, 0.88), (oximeter, 14, 0.4)]


def any_screen(chance: Chance, type_case: TypeCase) -> Screen:
    lay_out, _, segment_odds = chance.choices(LAYOUTS, [share for _, share, _ in LAYOUTS])[0]
    screen = Screen(chance, type_case, chance.odds(segment_odds))
    lay_out(screen)
    return screen
