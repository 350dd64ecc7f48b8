import {
  buildChart,
  buildReport,
  chartTypeOf,
  flaggedIn,
  isContinuous,
  isUrgentMeasurement,
  localDateOf,
  spanOfPeriod,
  worseOf,
  type Adherence,
  type Chart,
  type Flagged,
  type Instant,
  type LocalDate,
  type MeasureReport,
  type Medicine,
  type MedicineChange,
  type PatientFacts,
  type Period,
  type PeriodReport,
  type SampleDetail,
  type Span,
  type Zone,
} from '@daykeel/domain';
import { coursesOf, type Course } from '../courses';

export interface ListedMedicine {
  medicine: Medicine;
  /** Null for one that was taken in the period and has been stopped since. */
  courses: Course[] | null;
  adherence?: Adherence;
  changes: MedicineChange[];
}

export interface ChartedMeasure extends MeasureReport {
  chart: Chart;
}

export interface ReportContent {
  patientName: string;
  today: LocalDate;
  zone: Zone;
  report: PeriodReport;
  medicines: ListedMedicine[];
  measures: ChartedMeasure[];
  /** The most important first. */
  flagged: Flagged[];
  detailOf(reading: Flagged): SampleDetail | undefined;
}

function listedMedicines(report: PeriodReport, { doses }: PatientFacts, today: LocalDate) {
  return doses.medicines
    .map((medicine): ListedMedicine => ({
      medicine,
      courses: coursesOf(medicine, doses.schedules, today),
      adherence: report.medicines.find(({ id }) => id === medicine.id),
      changes: report.changes.filter(({ medicineId }) => medicineId === medicine.id),
    }))
    .filter(({ courses, adherence, changes }) => courses ?? adherence ?? changes[0])
    .sort(
      (a, b) =>
        Number(!a.courses) - Number(!b.courses) || a.medicine.name.localeCompare(b.medicine.name),
    );
}

const worstFirst = (a: Flagged, b: Flagged) =>
  Number(worseOf(a, b) === b) - Number(worseOf(b, a) === a);

/** Urgent values, and then each measure's highs and lows in turn, so that none crowds out another. */
function rankedFlagged({ series, ranges, doses }: PatientFacts, span: Span, now: Instant) {
  const kinds = series.flatMap(samples => {
    const limits = ranges[samples.type];
    const all = limits ? flaggedIn(samples, limits, doses.zone, now) : [];
    return ['high', 'low'].map(side =>
      all.filter(({ at, flag }) => flag === side && at >= span.from && at < span.to),
    );
  });
  const urgency = ({ reading }: { reading: Flagged }) => Number(isUrgentMeasurement(reading));
  return kinds
    .flatMap(kind => kind.sort(worstFirst).map((reading, rank) => ({ reading, rank })))
    .sort((a, b) => urgency(b) - urgency(a) || a.rank - b.rank)
    .map(({ reading }) => reading);
}

/** `facts` holds what `reportNeeds` names. */
export function reportContentOf(
  patientName: string,
  period: Period,
  facts: PatientFacts,
  now: Instant,
): ReportContent {
  const { zone } = facts.doses;
  const today = localDateOf(now, zone);
  const report = buildReport(period, facts, now);

  /** A cuff's pulse and a watch's heart rate have their own figures, so each gets its own chart. */
  function charted(measure: MeasureReport): ChartedMeasure {
    const series = facts.series.filter(({ type }) => type === measure.type);
    return {
      ...measure,
      chart: buildChart(chartTypeOf(measure.type), period, { ...facts, series }, now),
    };
  }

  return {
    patientName,
    today,
    zone,
    report,
    flagged: rankedFlagged(facts, spanOfPeriod(period, zone), now),
    medicines: listedMedicines(report, facts, today),
    measures: report.measures.map(charted),
    detailOf({ type, at, value1 }) {
      const { times, values, details } = facts.series.find(series => series.type === type)!;
      // A spell has the time of its last sample and the value of its worst.
      const index = times.findLastIndex((time, i) => time <= at && values[i] === value1);
      const detail = details[index];
      return detail && (times[index] === at || isContinuous(type, detail)) ? detail : undefined;
    },
  };
}
