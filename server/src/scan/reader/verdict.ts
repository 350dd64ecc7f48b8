import type { DisplayPlace, ScanResult } from '@daykeel/domain';
import { figuresOf, type Candidate } from './candidate';
import { fromPose, type Pose } from './geometry';
import type { Picture } from './picture';

/** Below this, no answer is better than the likeliest one. */
const LEAST_CONFIDENCE = 0.5;

const rounded = (confidence: number) => Math.round(confidence * 100) / 100;

/** The candidate as an answer, if it is sure enough. `upright` is the belief in its way up. */
export function verdictOn(candidate: Candidate, upright: number): ScanResult | undefined {
  const { type, value1, value2, pulse, unit, unitCertainty } = candidate;
  const confidences = Object.entries({ value1, value2, pulse }).flatMap(([name, figure]) =>
    figure ? [[name, rounded(figure.certainty * upright)] as const] : [],
  );
  const confidence = Math.min(...confidences.map(([, own]) => own));
  if (confidence < LEAST_CONFIDENCE) return undefined;
  return {
    type,
    value1: value1.value,
    value2: value2?.value ?? null,
    pulse: pulse?.value ?? null,
    unit,
    confidence,
    fieldConfidence: { ...Object.fromEntries(confidences), unit: rounded(unitCertainty) },
  };
}

export function placeOf(candidate: Candidate, pose: Pose, photo: Picture): DisplayPlace {
  const words = figuresOf(candidate).map(({ word }) => word);
  const left = Math.min(...words.map(word => word.left));
  const right = Math.max(...words.map(word => word.right));
  const top = Math.min(...words.map(word => word.y - word.height / 2));
  const bottom = Math.max(...words.map(word => word.y + word.height / 2));
  const centre = fromPose(pose, { x: (left + right) / 2, y: (top + bottom) / 2 });
  const side = Math.max(photo.width, photo.height);
  return {
    x: (centre.x - photo.width / 2) / side,
    y: (centre.y - photo.height / 2) / side,
    width: ((right - left) * pose.height) / side,
    height: ((bottom - top) * pose.height) / side,
    angle: pose.angle,
  };
}
