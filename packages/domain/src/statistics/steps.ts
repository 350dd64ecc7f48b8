import type { ReadingSeries, ReadingSource, SampleDetail } from '../readings';
import { HOUR, MINUTE, type Instant, type LocalDate, type Span, type Zone } from '../time';
import { countBefore, samplesByDate, sumOf } from './samples';

export interface DayTotal {
  date: LocalDate;
  total: number;
  sources: ReadingSource[];
  /** The reading behind the total, where there is just one. */
  only?: { at: Instant } & Pick<SampleDetail, 'id' | 'note'>;
}

export interface HourOfSteps extends Span {
  total: number;
  /** With all the hours before it. */
  soFar: number;
}

interface Stretch extends Span {
  steps: number;
  at: Instant;
  detail: SampleDetail;
}

/** A longer stretch says too little about when its steps were walked. */
const LONGEST_TIMED_STRETCH = 3 * HOUR;

/** A count without a length is the day's total, so it overlaps every other count of its day. */
const stretchesOf = ({ times, values, details }: ReadingSeries): Stretch[] =>
  details.map((detail, index) => ({
    from: detail.spanMinutes ? times[index]! : -Infinity,
    to: detail.spanMinutes ? times[index]! + detail.spanMinutes * MINUTE : Number.MAX_VALUE,
    steps: values[index]!,
    at: times[index]!,
    detail,
  }));

/** The stretches that give the most steps without any two covering the same moment. */
function withoutOverlap(stretches: Stretch[]): Stretch[] {
  const byEnd = [...stretches].sort((a, b) => a.to - b.to);
  const ends = byEnd.map(stretch => stretch.to);
  const endedBefore = (stretch: Stretch) => countBefore(ends, stretch.from + 1);
  const bestOfFirst = [0];
  const bestWith = (stretch: Stretch) => stretch.steps + bestOfFirst[endedBefore(stretch)]!;
  for (const stretch of byEnd) bestOfFirst.push(Math.max(bestOfFirst.at(-1)!, bestWith(stretch)));

  const chosen: Stretch[] = [];
  for (let count = byEnd.length; count > 0;) {
    const stretch = byEnd[count - 1]!;
    const counts = bestWith(stretch) === bestOfFirst[count];
    if (counts) chosen.push(stretch);
    count = counts ? endedBefore(stretch) : count - 1;
  }
  return chosen.reverse();
}

/** Each day's steps. Where two devices counted the same time, only the higher count is used. */
export const stepsByDay = (series: ReadingSeries, zone: Zone): DayTotal[] =>
  samplesByDate(series, zone).map(([date, samples]) => {
    const counted = withoutOverlap(stretchesOf(samples));
    const { at, detail } = counted[0]!;
    return {
      date,
      total: sumOf(counted.map(stretch => stretch.steps)),
      sources: [...new Set(counted.map(stretch => stretch.detail.source))],
      ...(counted.length === 1 && { only: { at, id: detail.id, note: detail.note } }),
    };
  });

/** The hours of `day` for which steps are known, from that day's samples. */
export function stepsByHour(samples: ReadingSeries, day: Span): HourOfSteps[] {
  const timed = withoutOverlap(
    stretchesOf(samples).filter(({ from, to }) => to - from <= LONGEST_TIMED_STRETCH),
  ).map(stretch => ({ ...stretch, to: Math.min(stretch.to, day.to) }));
  const walkedBy = (instant: number) =>
    Math.round(
      sumOf(
        timed.map(
          ({ from, to, steps }) => steps * Math.min(1, Math.max(0, (instant - from) / (to - from))),
        ),
      ),
    );

  const hours: HourOfSteps[] = [];
  for (let from = day.from; from < day.to; from += HOUR) {
    const to = Math.min(from + HOUR, day.to);
    if (timed.some(stretch => stretch.from < to && stretch.to > from)) {
      const soFar = walkedBy(to);
      hours.push({ from, to, total: soFar - walkedBy(from), soFar });
    }
  }
  return hours;
}
