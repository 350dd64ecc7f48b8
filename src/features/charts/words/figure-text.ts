import {
  changeBetween,
  decimalsOf,
  headlineOf,
  isDailyTotal,
  unitOf,
  type Amount,
  type Chart,
  type ChartOf,
  type Figures,
  type PeriodLength,
  type ReadingType,
} from '@daykeel/domain';
import { periodText } from './period-text';
import type { ChartWords } from './use-chart-words';

export const chartName = ({ t, measure }: ChartWords, type: ReadingType): string =>
  type === 'steps' ? t('activity.name') : measure.name(type);

/** What the headline figure is. */
export function averageText(
  { t, format }: ChartWords,
  type: ReadingType,
  count: number,
  length: PeriodLength,
): string {
  if (isDailyTotal(type)) {
    return length === 'day' ? t(`headline.dayTotal.${type}`) : t(`headline.${type}`, { count });
  }
  return t('headline.readings', { count, number: format.number(count) });
}

export const readingsCountText = ({ t, format }: ChartWords, count: number): string =>
  t('readingsCount', { count, number: format.number(count) });

/** "From 62 to 88"; nothing for a single reading. */
export function spreadText({ t, measure }: ChartWords, type: ReadingType, figures: Figures) {
  const [low, high] = [figures.lowest, figures.highest].map(end => measure.value({ type, ...end }));
  return figures.average.count > 1 ? t('spread', { low, high }) : undefined;
}

export const goalText = ({ t, measure }: ChartWords, { type, goal }: ChartOf<'sleep' | 'steps'>) =>
  t(goal.chosen ? 'goal.chosen' : 'goal.default', {
    target: measure.full({ type, value1: goal.target }),
  });

const SIDES = ['high', 'low'] as const;

/** "2 high", "1 low". A sensor's hundred high samples may be one spell, so its spells are counted. */
export function flagCounts({ t, format }: ChartWords, { figures, traces }: Chart) {
  const streamed = traces.find(trace => trace.spells);
  const single = {
    high: (figures?.above ?? 0) - (streamed?.figures.above ?? 0),
    low: (figures?.below ?? 0) - (streamed?.figures.below ?? 0),
  };
  return SIDES.flatMap(flag => {
    const [spells, count] = [streamed?.spells?.[flag] ?? 0, single[flag]];
    const texts = [
      spells > 0 && t(`flagged.spells.${flag}`, { count: spells }),
      count > 0 &&
        t(streamed ? `flagged.readings.${flag}` : `flagged.${flag}`, {
          count,
          number: format.number(count),
        }),
    ];
    return texts.flatMap(text => (text ? { flag, text } : []));
  });
}

export interface Comparison {
  type: ReadingType;
  before: Amount;
  after: Amount;
  length: PeriodLength;
}

/** States the change and passes no judgement on it. */
export function describeChange(words: ChartWords, { type, before, after, length }: Comparison) {
  const { t, format, measure, units } = words;
  const unit = type === 'sleep' ? 'min' : unitOf(type, units);
  const { value1, value2 } = changeBetween(before, after, unit);
  const parts = value2 === undefined ? [value1] : [value1, value2];
  const sizeOf = (part: number) => format.number(Math.abs(part), decimalsOf(unit));
  const [rose, fell] = [parts.some(part => part > 0), parts.some(part => part < 0)];

  if (rose === fell) {
    const [systolic, diastolic] = parts.map(part => `${part > 0 ? '+' : '−'}${sizeOf(part)}`);
    const text = rose
      ? t(`change.mixed.${length}`, { systolic, diastolic })
      : t(`change.same.${length}`);
    return { direction: 'level', text } as const;
  }
  const amount =
    type === 'sleep'
      ? format.duration(Math.abs(value1))
      : t('readings:valueWithUnit', {
          value: parts.map(sizeOf).join('/'),
          unit: measure.unit(type),
        });
  const [up, down] = isDailyTotal(type)
    ? (['more', 'less'] as const)
    : (['higher', 'lower'] as const);
  const text = t(`change.${rose ? up : down}.${length}`, { amount });
  return { direction: rose ? 'up' : 'down', text } as const;
}

/** What a screen reader says for the picture. */
export function spokenSummary(words: ChartWords, chart: Chart, figures: Figures): string {
  const { t, format, measure } = words;
  const { type, period, previous } = chart;
  const { average, lowest, highest } = figures;
  const flagged = format.list(flagCounts(words, chart).map(count => count.text));
  const sentences = [
    t('spoken.figures', {
      name: chartName(words, type),
      period: periodText(words, period),
      headline: averageText(words, type, average.count, period.length),
      average: measure.full({ type, ...headlineOf(figures) }),
    }),
    average.count > 1 &&
      t('spoken.extremes', {
        lowest: measure.full({ type, ...lowest }),
        highest: measure.full({ type, ...highest }),
      }),
    flagged && t('spoken.flagged', { flagged }),
    previous &&
      describeChange(words, { type, before: previous, after: average, length: period.length }).text,
  ];
  return sentences.filter(Boolean).join(' ');
}
