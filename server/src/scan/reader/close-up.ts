import type { Detector } from './detector';
import { likeness, toPose, type Pose } from './geometry';
import { isCharacter, SYMBOLS, type Glyph } from './glyph';
import { greatestFirst, meanOf, ramp, sumOf } from './maths';
import type { Picture } from './picture';
import { viewOf, type View } from './view';

/** One way to look at a display: its large digits' height in pixels, a stretch and a tilt. */
export interface Lens {
  digitHeight: number;
  stretch: number;
  tilt: number;
}

export const PLAIN_LENS: Lens = { digitHeight: 28, stretch: 1, tilt: 0 };

/** The area that holds all of a display's numbers, in heights of its large digits. */
const ACROSS = 7;
const DOWN = 6.5;

export function closeUp(pose: Pose, { digitHeight, stretch, tilt }: Lens): View {
  const framing = { ...pose, angle: pose.angle + tilt, zoom: digitHeight / pose.height, stretch };
  return viewOf(framing, ACROSS * pose.height, DOWN * pose.height);
}

export interface Look {
  lens: Lens;
  glyphs: Glyph[];
}

type Sighting = Glyph & { lens: Lens };

/** A lens has less say about a glyph that it shows too small or too large. */
function sayOf(lens: Lens, { height }: Glyph): number {
  const pixels = height * lens.digitHeight;
  return 0.02 + ramp(pixels, 8, 24) * ramp(pixels, 60, 46);
}

function agreed(first: Sighting, sightings: Sighting[], lenses: readonly Lens[]): Glyph {
  const weight = (sighting: Sighting) => sighting.presence * sayOf(sighting.lens, first);
  const mean = (name: Exclude<keyof Glyph, 'symbols'>) =>
    meanOf(sightings, sighting => sighting[name], weight);
  return {
    x: mean('x'),
    y: mean('y'),
    height: mean('height'),
    angle: mean('angle'),
    presence: sumOf(sightings, weight) / sumOf(lenses, lens => sayOf(lens, first)),
    symbols: SYMBOLS.map((_, index) => meanOf(sightings, one => one.symbols[index] ?? 0, weight)),
    upright: mean('upright'),
    pointAfter: mean('pointAfter'),
    hasPrevious: mean('hasPrevious'),
    hasNext: mean('hasNext'),
    aside: mean('aside'),
  };
}

function isSameGlyph(a: Glyph, b: Glyph): boolean {
  if (isCharacter(a) !== isCharacter(b)) return false;
  const reach = (isCharacter(a) ? 0.22 : 1.2) * a.height;
  return Math.abs(a.x - b.x) < reach && Math.abs(a.y - b.y) < a.height / 2 && likeness(a, b) > 0.55;
}

/** Looks through each lens. Places and sizes are in heights of the large digits, from the pose. */
export async function lookAt(
  detect: Detector,
  picture: Picture,
  pose: Pose,
  lenses: readonly Lens[],
): Promise<Look[]> {
  const looks: Look[] = [];
  for (const lens of lenses) {
    const glyphs = (await detect(picture, closeUp(pose, lens))).map(glyph => ({
      ...glyph,
      ...toPose(pose, glyph),
      height: glyph.height / pose.height,
      angle: glyph.angle - pose.angle,
    }));
    looks.push({ lens, glyphs });
  }
  return looks;
}

/** What several looks at one display agree on. */
export function consensusOf(looks: Look[]): Glyph[] {
  const lenses = looks.map(({ lens }) => lens);
  const sightings = looks.flatMap(({ lens, glyphs }) => glyphs.map(glyph => ({ ...glyph, lens })));
  const groups: [Sighting, ...Sighting[]][] = [];
  for (const sighting of greatestFirst(sightings, ({ presence }) => presence)) {
    const group = groups.find(([first]) => isSameGlyph(first, sighting));
    if (!group) groups.push([sighting]);
    else if (group.every(({ lens }) => lens !== sighting.lens)) group.push(sighting);
  }
  return groups.map(group => agreed(group[0], group, lenses));
}
