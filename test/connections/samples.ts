import { instantOf, namedZone, toIso } from '@daykeel/domain';

export const BERLIN = namedZone('Europe/Berlin');
export const at = (time: string, date = '2027-01-07') => instantOf(date, time, BERLIN);
export const NOW = at('08:00');
export const ALWAYS = { from: 0, to: Infinity };

export const sample = (type, time: number, value1: number, more = {}) => ({
  type,
  takenAt: toIso(time),
  value1,
  ...more,
});

export const hourOfSteps = (time: number, count: number) =>
  sample('steps', time, count, { spanMinutes: 60 });
