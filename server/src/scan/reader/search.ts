import { closeUp, PLAIN_LENS } from './close-up';
import type { Detector } from './detector';
import { distance, likeness, type Pose } from './geometry';
import { beliefIn, isCharacter, LETTER, type Glyph } from './glyph';
import { greatestFirst, meanOf, ramp, sumOf } from './maths';
import type { Picture } from './picture';
import { viewOf, type View } from './view';

/** The photo is searched with its long side at each of these, to meet digits at every size. */
const SEARCH_SIDES = [72, 128, 224, 400, 720];
const MARGIN = 16;
const MOST_CHARACTERS = 300;
const MOST_PLACES = 3;
/** How far a display's large digits lie from each other, in digit heights. */
const REACH = 2.6;

const weightOf = (glyph: Glyph) =>
  ramp(glyph.presence, 0.25, 0.85) ** 2 *
  (1 - 0.8 * glyph.aside) *
  (1 - 0.3 * beliefIn(glyph, LETTER));

function groupAround(seed: Glyph, characters: Glyph[]) {
  const members = characters.filter(
    glyph =>
      distance(glyph, seed) < REACH * seed.height &&
      likeness(glyph, seed) > 0.75 &&
      Math.abs(Math.cos(glyph.angle - seed.angle)) > 0.85,
  );
  const mean = (measure: (glyph: Glyph) => number) => meanOf(members, measure, weightOf);
  const pose: Pose = {
    x: mean(({ x }) => x),
    y: mean(({ y }) => y),
    height: mean(({ height }) => height),
    angle: seed.angle + mean(({ angle }) => Math.atan(Math.tan(angle - seed.angle))),
  };
  return {
    pose,
    strength: weightOf(seed) * Math.min(sumOf(members, weightOf), 1.8) * pose.height ** 0.9,
  };
}

/** The poses of the groups of large, clear characters, the most prominent first. */
function prominentPoses(glyphs: Glyph[]): Pose[] {
  const clear = glyphs.filter(glyph => isCharacter(glyph) && glyph.presence > 0.3);
  const characters = greatestFirst(clear, weightOf).slice(0, MOST_CHARACTERS);
  const groups = characters.map(seed => groupAround(seed, characters));
  const poses: Pose[] = [];
  for (const { pose } of greatestFirst(groups, ({ strength }) => strength)) {
    const isKnown = poses.some(
      known => distance(known, pose) < REACH * known.height && likeness(known, pose) > 0.7,
    );
    if (!isKnown) poses.push(pose);
  }
  return poses.slice(0, MOST_PLACES);
}

/** Where in the photo a display may be. Which way up it is stays open. */
export async function searchPhoto(detect: Detector, picture: Picture): Promise<Pose[]> {
  async function posesIn(views: View[]) {
    const glyphs = await Promise.all(views.map(view => detect(picture, view)));
    return prominentPoses(glyphs.flat());
  }
  const { width, height } = picture;
  const wholePhoto = SEARCH_SIDES.map(side => {
    const zoom = side / Math.max(width, height);
    const framing = { x: width / 2, y: height / 2, angle: 0, zoom, stretch: 1 };
    return viewOf(framing, width + MARGIN / zoom, height + MARGIN / zoom);
  });
  const rough = await posesIn(wholePhoto);
  return posesIn(rough.map(pose => closeUp(pose, PLAIN_LENS)));
}
