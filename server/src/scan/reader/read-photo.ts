import type { ScanHints } from '@daykeel/domain';
import type { ScanOutcome } from '../scan-outcome';
import { consensusOf, lookAt, PLAIN_LENS, type Lens, type Look } from './close-up';
import type { Detector } from './detector';
import { displayOf, headlinesOf } from './display';
import type { Pose } from './geometry';
import { interpret } from './interpret';
import { pictureOf, type Picture } from './picture';
import { searchPhoto } from './search';
import { placeOf, verdictOn } from './verdict';
import { certaintyOfWayUp, supportForWayUp } from './way-up';

const QUICK_LENSES: Lens[] = [{ digitHeight: 22, stretch: 1.15, tilt: 0.04 }, PLAIN_LENS];
const STRONG_LENSES: Lens[] = [
  { digitHeight: 35, stretch: 0.9, tilt: -0.04 },
  { digitHeight: 42, stretch: 1.25, tilt: 0 },
  { digitHeight: 54, stretch: 1.05, tilt: 0.02 },
];

function understand(looks: Look[], hints: ScanHints) {
  const glyphs = consensusOf(looks);
  const display = displayOf(glyphs);
  const candidate = interpret(display, hints);
  return { display, candidate, support: supportForWayUp(glyphs, display, candidate) };
}

/** Glances at a display both ways up, then looks closely at the likelier. */
async function readDisplay(detect: Detector, picture: Picture, level: Pose, hints: ScanHints) {
  async function glance(pose: Pose) {
    const looks = await lookAt(detect, picture, pose, QUICK_LENSES);
    return { pose, looks, ...understand(looks, hints) };
  }
  const one = await glance(level);
  const turned = await glance({ ...level, angle: level.angle + Math.PI });
  const [{ pose, looks }, other] = one.support > turned.support ? [one, turned] : [turned, one];
  const closer = await lookAt(detect, picture, pose, STRONG_LENSES);
  const { display, candidate, support } = understand([...looks, ...closer], hints);
  return { pose, display, candidate, upright: certaintyOfWayUp(support, other.support) };
}

export async function readPhoto(
  detect: Detector,
  image: Uint8Array,
  hints: ScanHints,
): Promise<ScanOutcome> {
  const picture = await pictureOf(image);
  if (!picture) return 'not_an_image';

  for (const level of await searchPhoto(detect, picture)) {
    const { pose, display, candidate, upright } = await readDisplay(detect, picture, level, hints);
    const result = candidate && verdictOn(candidate, upright);
    if (result) return { ...result, place: placeOf(candidate, pose, picture) };
    // This was the display. Looking further would only find its clock, or print nearby.
    if (headlinesOf(display).some(({ presence }) => presence > 0.62)) break;
  }
  return 'unreadable';
}
