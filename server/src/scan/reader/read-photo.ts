import type { ScanHints } from '@daykeel/domain';
import type { ScanOutcome } from '../scan-outcome';
import { closeUp, examine, type Lens } from './close-up';
import type { Detector } from './detector';
import { displayOf, headlinesOf } from './display';
import type { Pose } from './geometry';
import { isCharacter, type Glyph } from './glyph';
import { interpret } from './interpret';
import { sigmoid, sumOf } from './maths';
import { pictureOf, type Picture } from './picture';
import { prominentPoses, searchPhoto } from './search';
import { placeOf, verdictOn } from './verdict';

const PLAIN_LENS: Lens = { digitHeight: 28, stretch: 1, tilt: 0 };
const LENSES: Lens[] = [
  { digitHeight: 22, stretch: 1.15, tilt: 0.04 },
  PLAIN_LENS,
  { digitHeight: 35, stretch: 0.9, tilt: -0.04 },
  { digitHeight: 42, stretch: 1.05, tilt: 0 },
];

/** The large characters' belief that they stand upright, as log-odds. */
function uprightness(glyphs: Glyph[]): number {
  const large = glyphs.filter(glyph => isCharacter(glyph) && glyph.height > 0.3);
  const weight = ({ presence }: Glyph) => presence ** 2;
  return sumOf(large, glyph => glyph.upright * weight(glyph)) / (sumOf(large, weight) + 0.2);
}

export async function readAt(detect: Detector, picture: Picture, pose: Pose, hints: ScanHints) {
  const glyphs = await examine(detect, picture, pose, LENSES);
  const display = displayOf(glyphs);
  const candidate = interpret(display, hints);
  const figures = [candidate?.value1, candidate?.value2, candidate?.pulse];
  // Each number that makes sense this way up speaks for it too.
  const support = uprightness(glyphs) * 0.7 + 2 * sumOf(figures, figure => figure?.certainty ?? 0);
  return { pose, display, candidate, support };
}

export async function readPhoto(
  detect: Detector,
  image: Uint8Array,
  hints: ScanHints,
): Promise<ScanOutcome> {
  const picture = await pictureOf(image);
  if (!picture) return 'not_an_image';

  for (const rough of await searchPhoto(detect, picture)) {
    const [pose] = prominentPoses(await detect(picture, closeUp(rough, PLAIN_LENS)));
    if (!pose) continue;
    const one = await readAt(detect, picture, pose, hints);
    const other = await readAt(detect, picture, { ...pose, angle: pose.angle + Math.PI }, hints);
    const { display, candidate, pose: upright } = one.support > other.support ? one : other;
    const sureOfWayUp = sigmoid(Math.abs(one.support - other.support));
    const result = candidate && verdictOn(candidate, sureOfWayUp);
    if (result) return { ...result, place: placeOf(candidate, upright, picture) };
    // This was the display. Looking further would only find its clock, or print nearby.
    if (headlinesOf(display).some(({ certainty }) => certainty > 0.5)) break;
  }
  return 'unreadable';
}
