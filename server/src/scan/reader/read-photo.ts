import type { ScanHints } from '@daykeel/domain';
import type { ScanOutcome } from '../scan-outcome';
import { closeUp, consensusOf, lookAt, type Lens, type Look } from './close-up';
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
const QUICK_LENSES: Lens[] = [{ digitHeight: 22, stretch: 1.15, tilt: 0.04 }, PLAIN_LENS];
const STRONG_LENSES: Lens[] = [
  { digitHeight: 35, stretch: 0.9, tilt: -0.04 },
  { digitHeight: 42, stretch: 1.25, tilt: 0 },
  { digitHeight: 54, stretch: 1.05, tilt: 0.02 },
];

/** The large characters' belief that they stand upright, as log-odds. */
function uprightness(glyphs: Glyph[]): number {
  const large = glyphs.filter(glyph => isCharacter(glyph) && glyph.height > 0.3);
  const weight = ({ presence }: Glyph) => presence ** 2;
  return sumOf(large, glyph => glyph.upright * weight(glyph)) / (sumOf(large, weight) + 0.2);
}

function understand(looks: Look[], hints: ScanHints) {
  const glyphs = consensusOf(looks);
  const display = displayOf(glyphs);
  const candidate = interpret(display, hints);
  // Whatever makes sense this way up speaks for it, and that includes E5, which turned is 53.
  const sense = headlinesOf(display).some(({ text }) => /^\?\d$/.test(text))
    ? 1
    : sumOf([candidate?.value1, candidate?.value2, candidate?.pulse], one => one?.certainty ?? 0);
  return { display, candidate, support: uprightness(glyphs) + 2 * sense };
}

/** Glances at a display both ways up, then looks closely at the likelier. */
export async function readDisplay(
  detect: Detector,
  picture: Picture,
  level: Pose,
  hints: ScanHints,
) {
  async function glance(pose: Pose) {
    const looks = await lookAt(detect, picture, pose, QUICK_LENSES);
    return { pose, looks, ...understand(looks, hints) };
  }
  const one = await glance(level);
  const turned = await glance({ ...level, angle: level.angle + Math.PI });
  const [{ pose, looks }, other] = one.support > turned.support ? [one, turned] : [turned, one];
  const closer = await lookAt(detect, picture, pose, STRONG_LENSES);
  const { display, candidate, support } = understand([...looks, ...closer], hints);
  return { pose, display, candidate, upright: sigmoid(support - other.support) };
}

export async function readPhoto(
  detect: Detector,
  image: Uint8Array,
  hints: ScanHints,
): Promise<ScanOutcome> {
  const picture = await pictureOf(image);
  if (!picture) return 'not_an_image';

  for (const rough of await searchPhoto(detect, picture)) {
    const [level] = prominentPoses(await detect(picture, closeUp(rough, PLAIN_LENS)));
    if (!level) continue;
    const { pose, display, candidate, upright } = await readDisplay(detect, picture, level, hints);
    const result = candidate && verdictOn(candidate, upright);
    if (result) return { ...result, place: placeOf(candidate, pose, picture) };
    // This was the display. Looking further would only find its clock, or print nearby.
    if (headlinesOf(display).some(({ presence }) => presence > 0.62)) break;
  }
  return 'unreadable';
}
