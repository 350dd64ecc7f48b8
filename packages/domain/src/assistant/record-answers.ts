import {
  adherenceOf,
  dosesIn,
  isMedicineDose,
  lastDateOf,
  MISSED_AFTER,
  missedDoses,
  nextDose,
  onlyMedicine,
  scheduleOfMedicine,
  supplyOf,
  timingOf,
  withSchedules,
  type Adherence,
  type Dose,
  type DoseSource,
  type Medicine,
  type StockChange,
} from '../doses';
import type { RangeTable, ReadingSeries, ReadingType } from '../readings';
import { figuresOf, type Figures } from '../statistics';
import { localDateOf, shiftDays, spanOfDates, type Instant, type Span } from '../time';

/** The questions that are answered from the patient's records, with no model. */
export const RECORD_QUESTIONS = ['nextDose', 'missed', 'figures', 'visit'] as const;
export type RecordQuestion = (typeof RECORD_QUESTIONS)[number];

export interface AnswerSource {
  doses: DoseSource;
  stockChanges: readonly StockChange[];
  ranges: RangeTable;
  series(type: ReadingType, span: Span): ReadingSeries;
}

export interface MeasureFigures extends Figures {
  type: ReadingType;
}

export const WEEK_MEASURES: ReadingType[] = ['bp', 'glucose'];

const WEEK_DAYS = 7;
const VISIT_DAYS = 30;
const VISIT_MEASURES: ReadingType[] = [
  'bp',
  'glucose',
  'pulse',
  'heart_rate',
  'weight',
  'spo2',
  'temperature',
];

function lastDays({ zone }: DoseSource, days: number, now: Instant): Span {
  const today = localDateOf(now, zone);
  return spanOfDates(shiftDays(today, 1 - days), today, zone);
}

const figuresOver = (source: AnswerSource, types: ReadingType[], span: Span): MeasureFigures[] =>
  types.flatMap(type => {
    const figures = figuresOf(source.series(type, span), source.ranges[type]);
    return figures ? { type, ...figures } : [];
  });

/** The doses that are open now, and all those that share the next time still to come. */
export function upcomingDoses(source: AnswerSource, now: Instant): { due: Dose[]; next: Dose[] } {
  const medicines = withSchedules(source.doses, ({ subjectType }) => subjectType === 'medicine');
  const pendingIn = (from: Instant, last: Instant) =>
    dosesIn(medicines, { from, to: last + 1 }, now).filter(
      dose => dose.status === 'pending' && !dose.optional,
    );
  const nextAt = nextDose(medicines, now)?.dueAt;
  return {
    due: pendingIn(now - MISSED_AFTER, now),
    next: nextAt === undefined ? [] : pendingIn(nextAt, nextAt),
  };
}

/** The medicine doses of the last seven days that went unanswered, newest first. */
export const missedThisWeek = (source: AnswerSource, now: Instant): Dose[] =>
  missedDoses(source.doses, now).filter(isMedicineDose);

export const adherenceThisWeek = ({ doses }: AnswerSource, now: Instant): Adherence =>
  adherenceOf(dosesIn(doses, lastDays(doses, WEEK_DAYS, now), now));

/** Pressure and glucose over the last seven days, for those of the two that have readings. */
export const figuresThisWeek = (source: AnswerSource, now: Instant): MeasureFigures[] =>
  figuresOver(source, WEEK_MEASURES, lastDays(source.doses, WEEK_DAYS, now));

/** The medicines that are neither deleted nor at the end of their course. */
export function currentMedicines({ doses }: AnswerSource, now: Instant): Medicine[] {
  const today = localDateOf(now, doses.zone);
  return doses.medicines.filter(({ id, active }) => {
    const schedule = scheduleOfMedicine(doses.schedules, id);
    return active && ((schedule && lastDateOf(timingOf(schedule))) ?? today) >= today;
  });
}

export interface VisitTopics {
  outOfRange: MeasureFigures[];
  notTaken: { medicine: Medicine; adherence: Adherence }[];
  runningLow: Medicine[];
}

/** What stands out in the last thirty days. */
export function visitTopics(source: AnswerSource, now: Instant): VisitTopics {
  const span = lastDays(source.doses, VISIT_DAYS, now);
  const medicines = source.doses.medicines.filter(medicine => medicine.active);
  return {
    outOfRange: figuresOver(source, VISIT_MEASURES, span).filter(
      ({ below, above }) => below + above > 0,
    ),
    notTaken: medicines
      .map(medicine => ({
        medicine,
        adherence: adherenceOf(dosesIn(onlyMedicine(source.doses, medicine.id), span, now)),
      }))
      .filter(({ adherence }) => adherence.taken < adherence.due),
    runningLow: medicines.filter(
      medicine => supplyOf(source.doses, medicine, source.stockChanges, now)?.low,
    ),
  };
}
