import { dosesIn, medicineChanges, type Dose, type MedicineChange } from '../doses';
import { isDailyTotal, type RangeTable } from '../readings';
import {
  instantOf,
  localDateOf,
  shiftDays,
  spanOfDates,
  type Instant,
  type LocalDate,
  type Span,
  type Zone,
} from '../time';
import { typesOnChart, type ChartType } from './chart-query';
import { activityTallies, doseMarksOf, type DoseMark, type TaskTally } from './dose-marks';
import { seriesOfType, spanInAnyZone, UTC, type Needs, type PatientFacts } from './facts';
import { pooledAverage, pooledFigures, type Average, type Figures } from './figures';
import { figuresByMeal, glucoseShares, type GlucoseShares, type MealFigures } from './glucose';
import { goalFor, type DailyGoal } from './goal';
import { comparisonDates, limitsOnly, measurePeriod } from './measure-period';
import { periodHolds, spanOfPeriod, type Period } from './period';
import { HOME_AVERAGE, pressureInsights, type PressureInsights } from './pressure';
import { samplesWithin } from './samples';
import { sleepByDay, usualSleepTimes, type SleepDay, type SleepTimes } from './sleep';
import { stepsByDay, stepsByHour, type DayTotal, type HourOfSteps } from './steps';
import { tracesOf, type Trace } from './trace';
import { TYPICAL_DAY, typicalDayOf, type TypicalDay } from './typical-day';

export interface GlucoseInsights {
  shares: GlucoseShares | null;
  meals: MealFigures[];
  typicalDay: TypicalDay | null;
}

export interface SleepInsights {
  days: SleepDay[];
  goal: DailyGoal;
  usual: SleepTimes | null;
}

export interface ActivityInsights {
  days: DayTotal[];
  goal: DailyGoal;
  /** On a day's chart only. */
  hours: HourOfSteps[];
  tasks: TaskTally[];
}

type Insights =
  | ({ type: 'bp' } & PressureInsights)
  | ({ type: 'glucose' } & GlucoseInsights)
  | ({ type: 'sleep' } & SleepInsights)
  | ({ type: 'steps' } & ActivityInsights)
  | { type: 'heart_rate' | 'weight' | 'spo2' | 'temperature' };

/** All that one chart shows, as small plain JSON in stored units. */
export type Chart = Insights & {
  period: Period;
  /** The stretch of time that is drawn. */
  axis: Span;
  ranges: RangeTable;
  /** Of the readings or, for sleep and steps, of the days' totals. */
  figures: Figures | null;
  previous: Average | null;
  /** Empty for sleep and steps. */
  traces: Trace[];
  doses: DoseMark[];
  changes: MedicineChange[];
};

export type ChartOf<Type extends ChartType> = Chart & { type: Type };

export const hasDailyTotals = (chart: Chart): chart is ChartOf<'sleep' | 'steps'> =>
  isDailyTotal(chart.type);

export const daysMeetingGoal = ({ days, goal }: ChartOf<'sleep' | 'steps'>): number =>
  days.filter(day => day.total >= goal.target).length;

const DAYS_LOOKED_BACK: Partial<Record<ChartType, number>> = {
  bp: HOME_AVERAGE.days,
  glucose: TYPICAL_DAY.withinDays,
};

const earlierOf = (a: LocalDate, b: LocalDate) => (a < b ? a : b);

function lastDaySoFar(period: Period, zone: Zone, now: Instant): LocalDate {
  const today = localDateOf(now, zone);
  return periodHolds(period, today) ? today : period.last;
}

export function chartNeeds(type: ChartType, period: Period, now: Instant): Needs {
  const { first, last } = comparisonDates(period);
  const lookedBackTo = shiftDays(lastDaySoFar(period, UTC, now), -(DAYS_LOOKED_BACK[type] ?? 0));
  const lastDoseDay = period.length === 'year' ? period.first : period.last;
  return {
    types: typesOnChart(type),
    samples: spanInAnyZone(earlierOf(first, lookedBackTo), last),
    doses: spanInAnyZone(shiftDays(period.first, -1), lastDoseDay),
  };
}

/** From evening to evening, so that a night is in one piece; longer where a sleep needs it. */
function sleepAxis(date: LocalDate, days: SleepDay[], zone: Zone): Span {
  const eve = shiftDays(date, -1);
  const sleeps = days.flatMap(day => day.sleeps);
  const starts = ['18:00', '12:00'].map(time => instantOf(eve, time, zone));
  const evening = instantOf(date, '18:00', zone);
  const widest = spanOfDates(eve, date, zone);
  return {
    from: starts.find(start => sleeps.every(sleep => sleep.from >= start)) ?? widest.from,
    to: sleeps.every(sleep => sleep.to <= evening) ? evening : widest.to,
  };
}

function insightsOf(type: ChartType, period: Period, facts: PatientFacts, now: Instant): Insights {
  const { zone } = facts.doses;
  const span = spanOfPeriod(period, zone);
  const lastDay = lastDaySoFar(period, zone, now);
  const loaded = seriesOfType(facts, type);
  const inPeriod = samplesWithin(loaded, span);
  const isShown = (day: DayTotal) => periodHolds(period, day.date);
  switch (type) {
    case 'bp':
      return { type, ...pressureInsights(inPeriod, loaded, lastDay, zone) };
    case 'glucose':
      return {
        type,
        shares: glucoseShares(inPeriod, facts.ranges.glucose),
        meals: figuresByMeal(inPeriod, facts.ranges.glucose),
        typicalDay: typicalDayOf(loaded, lastDay, zone),
      };
    case 'sleep': {
      const days = sleepByDay(loaded, zone).filter(isShown);
      return { type, days, goal: goalFor(type, facts.goals), usual: usualSleepTimes(days, zone) };
    }
    case 'steps':
      return {
        type,
        days: stepsByDay(inPeriod, zone),
        goal: goalFor(type, facts.goals),
        hours: period.length === 'day' ? stepsByHour(inPeriod, span) : [],
        tasks: activityTallies(dosesIn(facts.doses, span, now)),
      };
    default:
      return { type };
  }
}

/** `facts` holds what `chartNeeds` names. */
export function buildChart(
  type: ChartType,
  period: Period,
  facts: PatientFacts,
  now: Instant,
): Chart {
  const { zone } = facts.doses;
  const insights = insightsOf(type, period, facts, now);
  const axis =
    insights.type === 'sleep' && period.length === 'day'
      ? sleepAxis(period.first, insights.days, zone)
      : spanOfPeriod(period, zone);
  const parts = typesOnChart(type).map(part => measurePeriod(part, period, facts));
  const traced = 'days' in insights ? [] : parts;
  // A year has no room for its doses.
  const doses: Dose[] = period.length === 'year' ? [] : dosesIn(facts.doses, axis, now);
  return {
    ...insights,
    period,
    axis,
    ranges: limitsOnly(facts.ranges, typesOnChart(type)),
    figures: pooledFigures(parts.flatMap(part => part.figures ?? [])),
    previous: pooledAverage(parts.map(part => part.previous)),
    traces: traced.flatMap(({ samples }) =>
      tracesOf(samples, facts.ranges[samples.type], period, zone),
    ),
    doses: doseMarksOf(doses, period.length, axis, zone),
    changes: medicineChanges(facts.doses, axis).filter(change => change.at <= now),
  };
}
