import {
  DOSE_OUTCOMES,
  HOUR,
  localDateOf,
  localTimeOf,
  outcomeOf,
  type ChartStop,
  type DoseMark,
  type Instant,
  type LocalDate,
  type Measurement,
  type MedicineChange,
  type Span,
} from '@daykeel/domain';
import { dotted } from '../../../i18n/medicine-text';
import type { OwnActions } from '../source/chart-source';
import type { ChartWords } from './use-chart-words';

export interface StopText {
  value: string;
  when: string;
  /** The lowest and highest behind an average, or the hours of a sleep. */
  extent?: string;
  about?: string;
  note?: string | null;
  /** What is held against the safe range. */
  judged: Measurement[];
  leadsTo?: { day?: LocalDate; reading?: Parameters<OwnActions['openReading']>[0] };
}

export const momentText = ({ t, format, zone, today }: ChartWords, at: Instant): string =>
  t('common:dayAndTime', {
    day: format.day(localDateOf(at, zone), today),
    time: format.timeAt(at, zone),
  });

export const clockSpanText = ({ t, format, zone }: ChartWords, { from, to }: Span): string =>
  t('period.dates', { first: format.timeAt(from, zone), last: format.timeAt(to, zone) });

export const medicineChangeText = ({ t }: ChartWords, { kind, name }: MedicineChange): string =>
  t(`medicine.${kind}`, { name });

function describeDoses(words: ChartWords, mark: DoseMark): StopText {
  const { t, format, zone, today } = words;
  const date = localDateOf(mark.from, zone);
  const day = format.day(date, today);
  const hours = (mark.to - mark.from) / HOUR;
  const half = localTimeOf(mark.from, zone) < '12:00' ? 'beforeNoon' : 'afterNoon';
  const counts = DOSE_OUTCOMES.map(
    outcome => mark[outcome] > 0 && t(`doses.count.${outcome}`, { count: mark[outcome] }),
  );
  return {
    value: dotted(...counts),
    about: mark.names && t(`doses.names.${outcomeOf(mark)}`, { names: format.list(mark.names) }),
    judged: [],
    ...(hours === 0
      ? { when: momentText(words, mark.from) }
      : { when: hours > 18 ? day : t(`doses.${half}`, { day }), leadsTo: { day: date } }),
  };
}

export function describeStop(words: ChartWords, stop: ChartStop): StopText {
  const { t, format, measure, today } = words;
  switch (stop.kind) {
    case 'reading': {
      const { type, point, source } = stop;
      return {
        value: measure.full({ type, ...point }),
        when: momentText(words, point.at),
        about: dotted(
          type === 'pulse' && measure.name(type),
          point.mealTag && measure.mealTag(point.mealTag),
          measure.source(source),
        ),
        note: point.note,
        judged: [{ type, ...point }],
        leadsTo: { reading: { type, takenAt: point.at, id: point.id } },
      };
    }
    case 'spread': {
      const { type, day, source } = stop;
      const ends = [day.low, day.high].map(value1 => ({ type, value1 }));
      const [low, high] = ends.map(measure.value);
      return {
        value: measure.full({ type, value1: day.average }),
        when: format.day(day.date, today),
        extent: t('spread', { low, high }),
        about: dotted(t('legend.dailyAverage'), measure.source(source)),
        judged: ends,
        leadsTo: { day: day.date },
      };
    }
    case 'total': {
      const { type, day } = stop;
      const night = day.sleeps?.find(sleep => !sleep.nap);
      return {
        value: measure.full({ type, value1: day.total }),
        when: format.day(day.date, today),
        extent: night && clockSpanText(words, night),
        about: dotted(...day.sources.map(measure.source)),
        note: day.only?.note,
        judged: [{ type, value1: day.total }],
        leadsTo: {
          day: day.date,
          reading: day.only && { type, takenAt: day.only.at, id: day.only.id },
        },
      };
    }
    case 'hour': {
      const steps = (value1: number) => measure.full({ type: 'steps', value1 });
      return {
        value: steps(stop.hour.total),
        when: clockSpanText(words, stop.hour),
        extent: t('activity.soFar', { steps: steps(stop.hour.soFar) }),
        about: dotted(...stop.sources.map(measure.source)),
        judged: [],
      };
    }
    case 'sleep': {
      const { record, nap } = stop;
      return {
        value: format.duration(record.minutes),
        when: clockSpanText(words, record),
        about: dotted(t(nap ? 'sleep.nap' : 'sleep.night'), measure.source(record.source)),
        note: record.note,
        judged: [],
        leadsTo: { reading: { type: 'sleep', takenAt: record.to, id: record.id } },
      };
    }
    case 'doses':
      return describeDoses(words, stop.mark);
    case 'change':
      return {
        value: medicineChangeText(words, stop.change),
        when: format.day(localDateOf(stop.at, words.zone), today),
        judged: [],
      };
  }
}
