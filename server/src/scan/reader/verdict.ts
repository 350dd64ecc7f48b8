import type { ScanResult } from '@daykeel/domain';
import type { Candidate } from './candidate';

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
