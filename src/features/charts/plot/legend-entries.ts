import {
  bandedType,
  DOSE_OUTCOMES,
  hasDailyTotals,
  leadingTrace,
  outcomeOf,
  type Chart,
  type ChartOf,
  type Plot,
  type Trace,
} from '@daykeel/domain';
import { goalText } from '../words/figure-text';
import type { ChartWords } from '../words/use-chart-words';
import type { LegendEntry } from './Legend';
import { OPACITIES } from './PlotBackdrop';

type MaybeEntry = LegendEntry | false | undefined;

export function traceName({ t, measure }: ChartWords, { type, continuous }: Trace): string {
  if (type === 'glucose') return t(continuous ? 'traces.sensor' : 'traces.fingerStick');
  if (continuous) return t('traces.watch');
  return type === 'pulse' ? t('traces.cuff') : measure.name(type);
}

function traceEntries(words: ChartWords, chart: Chart, trace: Trace): LegendEntry[] {
  const { t } = words;
  if (trace.type === 'bp') {
    return [
      { swatch: 'solid', label: t('readings:systolic') },
      { swatch: 'hollow', label: t('readings:diastolic') },
    ];
  }
  if (trace.days.length > 0) {
    return [
      { swatch: 'line', label: t('legend.dailyAverage') },
      { swatch: { shade: OPACITIES.faintBar }, label: t('legend.dailySpread') },
    ];
  }
  const leadingSwatch = trace.continuous ? 'line' : 'solid';
  const swatch = trace === leadingTrace(chart) ? leadingSwatch : 'hollow';
  return [{ swatch, label: traceName(words, trace) }];
}

function totalEntries(
  words: ChartWords,
  chart: ChartOf<'sleep' | 'steps'>,
  plot: Plot,
): MaybeEntry[] {
  const { t } = words;
  const { type, period } = chart;
  const blocks = type === 'sleep' && period.length === 'day' ? plot.bars : [];
  return [
    blocks.some(bar => !bar.faint) && { swatch: { shade: 1 }, label: t('sleep.night') },
    plot.bars.some(bar => bar.faint) && {
      swatch: { shade: OPACITIES.faintBar },
      label: t(type === 'sleep' ? 'sleep.nap' : 'activity.totalOnly'),
    },
    plot.bars.some(bar => bar.kind === 'amount') && {
      swatch: { shade: 1 },
      label: period.length === 'day' ? t('activity.eachHour') : t(`legend.${type}`),
    },
    plot.lines.length > 0 && {
      swatch: 'solid',
      label: period.length === 'day' ? t('activity.runningTotal') : t(`legend.${type}`),
    },
    plot.goal !== undefined && {
      swatch: 'goal',
      label: goalText(words, chart),
    },
  ];
}

function rangeEntry({ t, measure }: ChartWords, chart: Chart): MaybeEntry {
  const type = bandedType(chart);
  const limits = type && chart.ranges[type];
  if (!type || !limits) return undefined;
  const range = measure.range(type, limits);
  return {
    swatch: 'range',
    label: t(type === 'pulse' ? 'legend.pulseRange' : 'legend.range', { range }),
  };
}

/** Names what this chart draws, and nothing that it does not. */
export function legendEntries(words: ChartWords, chart: Chart, plot: Plot): LegendEntry[] {
  const { t } = words;
  const outcomes = new Set(chart.doses.map(outcomeOf));
  const entries: MaybeEntry[] = [
    ...chart.traces.flatMap(trace => traceEntries(words, chart, trace)),
    ...(hasDailyTotals(chart) ? totalEntries(words, chart, plot) : []),
    plot.bands.length > 0 && rangeEntry(words, chart),
    ...DOSE_OUTCOMES.map(
      swatch => outcomes.has(swatch) && { swatch, label: t(`legend.${swatch}`) },
    ),
    chart.changes.length > 0 && { swatch: 'change', label: t('legend.change') },
  ];
  const hasRings = plot.dots.some(dot => dot.shape === 'hollow') || chart.type === 'bp';
  return entries.filter(entry => !!entry).filter(entry => entry.swatch !== 'hollow' || hasRings);
}
