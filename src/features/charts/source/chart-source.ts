import type {
  Chart,
  ChartType,
  GoalType,
  Instant,
  LatestTimes,
  Period,
  PeriodReport,
  ReadingType,
  Zone,
} from '@daykeel/domain';
import type { UseQueryOptions } from '@tanstack/react-query';

/** What only the patient can do from their charts and reports. */
export interface OwnActions {
  openChart(type: ReadingType, period: Period): void;
  openReading(reading: { type: ReadingType; takenAt: Instant; id?: string }): void;
  openHistory(type: ReadingType): void;
  logReading(type?: ReadingType): void;
  openConnections(): void;
  /** Throws if it cannot be saved. */
  setGoal(type: GoalType, target: number): void;
}

/** Where one patient's charts and reports come from: this phone, or the server. */
export interface ChartSource {
  /** Only where the patient is someone else. */
  patientId?: string;
  zone: Zone;
  chart(type: ChartType, period: Period): UseQueryOptions<Chart>;
  report(period: Period): UseQueryOptions<PeriodReport>;
  latest(): UseQueryOptions<LatestTimes>;
  own?: OwnActions;
}
