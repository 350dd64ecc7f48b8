import type { UnitChoices } from '../account';
import type { RangeLimits } from '../readings';
import { DAY, HOUR } from '../time';
import { timeTicksOf, valueAxisOf } from './axes';
import { UTC } from './facts';
import type { Ribbon } from './geometry';
import type { Plot } from './plot';
import { bandsOf } from './trace-layers';
import type { TypicalDay, TypicalHour } from './typical-day';

const ANY_DAY = { from: 0, to: DAY };

/** The median as a line from midnight to midnight, with its two percentile bands. */
export function typicalDayPlot(
  { hours }: TypicalDay,
  limits: RangeLimits | undefined,
  units: UnitChoices,
): { plot: Plot; outer: Ribbon; inner: Ribbon } {
  const curve = (level: keyof TypicalHour) =>
    [...hours, ...hours.slice(0, 1)].map((hour, index) => ({
      at: index * HOUR,
      value: hour[level],
    }));
  const pinned = limits ? [limits.low, limits.high] : [];
  const drawn = [...pinned, ...hours.flatMap(hour => [hour.p5, hour.p95])];
  return {
    plot: {
      axis: ANY_DAY,
      timeTicks: timeTicksOf(ANY_DAY, 'day', UTC),
      values: valueAxisOf(drawn, units.glucoseUnit, { pinned }),
      bands: bandsOf(limits),
      lines: [{ segments: [curve('median')], weight: 'main' }],
      dots: [],
      bars: [],
    },
    outer: { upper: curve('p95'), lower: curve('p5') },
    inner: { upper: curve('p75'), lower: curve('p25') },
  };
}
