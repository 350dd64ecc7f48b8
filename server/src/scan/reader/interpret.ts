import type { DeviceType, ScanHints } from '@daykeel/domain';
import { figuresOf, senseOf, type Candidate } from './candidate';
import type { Display } from './display';
import { greatestFirst } from './maths';
import { readOximeter } from './oximeter';
import { readPressureMonitor } from './pressure-monitor';
import { readSingleNumber } from './single-number';

/** Devices light every segment as they start: 888, 88.8, or 188 over 188. */
function isSegmentTest(candidate: Candidate): boolean {
  const texts = figuresOf(candidate).map(({ word }) => word.text);
  return texts.every(text => (texts.length > 1 ? /^[12]?88+$/ : /^1?888+$/).test(text));
}

/** The likeliest reading on a display that is taken to be upright. */
export function interpret(display: Display, hints: ScanHints): Candidate | undefined {
  const mayBe = (type: DeviceType) => [type, 'pulse', undefined].includes(hints.type);
  const candidates = [
    mayBe('bp') ? readPressureMonitor(display) : undefined,
    mayBe('spo2') ? readOximeter(display) : undefined,
    readSingleNumber(display, hints),
  ].filter(one => one !== undefined);
  const [best] = greatestFirst(candidates, senseOf);
  return best && isSegmentTest(best) ? undefined : best;
}
