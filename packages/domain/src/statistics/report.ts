import {
  adherenceByMedicine,
  adherenceOf,
  dosesIn,
  medicineChanges,
  type Adherence,
  type Dose,
  type MedicineChange,
} from '../doses';
import type { RangeTable, ReadingSeries, ReadingType } from '../readings';
import { datesBetween, HOUR, spanOfDates, type Instant, type Span, type Zone } from '../time';
import { CHART_TYPES, typesOnChart } from './chart-query';
import { activityTallies, type TaskTally } from './dose-marks';
import { spanInAnyZone, type Needs, type PatientFacts } from './facts';
import { averageOf, type Average, type Figures } from './figures';
import { glucoseShares, type GlucoseShares } from './glucose';
import { comparisonDates, limitsOnly, measurePeriod } from './measure-period';
import { shiftPeriod, spanOfPeriod, type Period } from './period';
import { samplesWithin } from './samples';

const REPORTED_TYPES = CHART_TYPES.flatMap(typesOnChart);

export interface MeasureReport {
  type: ReadingType;
  figures: Figures;
  previous: Average | null;
  /** The average of each day or, in a daily report, each hour; null where nothing was measured. */
  trend: (number | null)[];
  shares: GlucoseShares | null;
}

export interface MedicineReport extends Adherence {
  id: string;
  name: string;
  strength: string;
}

export interface PeriodReport {
  period: Period;
  ranges: RangeTable;
  adherence: Adherence;
  previousAdherence: Adherence;
  medicines: MedicineReport[];
  changes: MedicineChange[];
  tasks: TaskTally[];
  /** Only what was measured in the period. */
  measures: MeasureReport[];
}

export function reportNeeds(period: Period): Needs {
  const { first, last } = comparisonDates(period);
  const samples = spanInAnyZone(first, last);
  return { types: REPORTED_TYPES, samples, doses: samples };
}

function partsOf(period: Period, zone: Zone): Span[] {
  if (period.length !== 'day') {
    return datesBetween(period.first, period.last).map(date => spanOfDates(date, date, zone));
  }
  const { from, to } = spanOfPeriod(period, zone);
  return Array.from({ length: Math.ceil((to - from) / HOUR) }, (_, hour) => ({
    from: from + hour * HOUR,
    to: from + (hour + 1) * HOUR,
  }));
}

const trendOf = (samples: ReadingSeries, parts: Span[]) =>
  parts.map(part => averageOf(samplesWithin(samples, part))?.value1 ?? null);

function medicineReports(doses: Dose[]): MedicineReport[] {
  const latestDoses = new Map(
    doses.map(dose => [dose.schedule.medicineId ?? dose.schedule.id, dose]),
  );
  return [...adherenceByMedicine(doses)].map(([id, adherence]) => {
    const { name, strength } = latestDoses.get(id)!;
    return { id, name, strength, ...adherence };
  });
}

/** `facts` holds what `reportNeeds` names. */
export function buildReport(period: Period, facts: PatientFacts, now: Instant): PeriodReport {
  const { zone } = facts.doses;
  const span = spanOfPeriod(period, zone);
  const parts = partsOf(period, zone);
  const doses = dosesIn(facts.doses, span, now);
  const dosesBefore = dosesIn(facts.doses, spanOfPeriod(shiftPeriod(period, -1), zone), now);
  return {
    period,
    ranges: limitsOnly(facts.ranges, REPORTED_TYPES),
    adherence: adherenceOf(doses),
    previousAdherence: adherenceOf(dosesBefore),
    medicines: medicineReports(doses),
    changes: medicineChanges(facts.doses, span).filter(change => change.at <= now),
    tasks: activityTallies(doses),
    measures: REPORTED_TYPES.flatMap(type => {
      const { samples, figures, previous } = measurePeriod(type, period, facts);
      if (!figures) return [];
      const shares = type === 'glucose' ? glucoseShares(samples, facts.ranges[type]) : null;
      return { type, figures, previous, trend: trendOf(samples, parts), shares };
    }),
  };
}
