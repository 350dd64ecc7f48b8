import type { DeviceType, ScanHints } from '@daykeel/domain';
import { doubted, type Candidate } from './candidate';
import { headlinesOf, strengthOf, type Display } from './display';
import { greatestFirst } from './maths';
import { readOximeter } from './oximeter';
import { readPressureMonitor } from './pressure-monitor';
import { readSingleNumber } from './single-number';

/** Devices light every segment as they start: 888, 88.8, or 188 over 188. */
function isSegmentTest(display: Display): boolean {
  const texts = headlinesOf(display).map(({ text }) => text);
  return texts.every(text => (texts.length > 1 ? /^[12]?88+$/ : /^1?888+$/).test(text));
}

/** Without a hint, two bare numbers such as 97 and 64 could be a pressure or an oxygen level. */
function toldApart(display: Display, monitor?: Candidate, oximeter?: Candidate) {
  if (!monitor || !oximeter) return monitor ?? oximeter;
  if (monitor.pulse) return monitor;
  const captioned = strengthOf(display, 'oxygen');
  return { ...oximeter, value1: doubted(oximeter.value1, 0.75 + 0.25 * captioned) };
}

/** The likeliest reading on a display that is taken to be upright. */
export function interpret(display: Display, hints: ScanHints): Candidate | undefined {
  if (isSegmentTest(display)) return undefined;
  const mayBe = (type: DeviceType) => [type, 'pulse', undefined].includes(hints.type);
  const withPulse = toldApart(
    display,
    mayBe('bp') ? readPressureMonitor(display) : undefined,
    mayBe('spo2') ? readOximeter(display) : undefined,
  );
  const candidates = [withPulse, readSingleNumber(display, hints)].filter(one => one !== undefined);
  return greatestFirst(candidates, ({ value1 }) => value1.certainty)[0];
}
