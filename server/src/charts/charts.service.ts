import {
  buildChart,
  buildReport,
  chartNeeds,
  effectiveRanges,
  latestTimesOf,
  READING_TYPES,
  reportNeeds,
  type Chart,
  type ChartType,
  type LatestTimes,
  type Needs,
  type PatientFacts,
  type Period,
  type PeriodReport,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ReadingQueries } from '../records/reading-queries';
import { RecordQueries } from '../records/record-queries';

@Injectable()
export class ChartsService {
  constructor(
    private readonly clock: Clock,
    private readonly readings: ReadingQueries,
    private readonly records: RecordQueries,
  ) {}

  async chart(patientId: string, type: ChartType, period: Period): Promise<Chart> {
    const now = this.clock.now();
    const needs = chartNeeds(type, period, now);
    return buildChart(type, period, await this.factsFor(patientId, needs), now);
  }

  async report(patientId: string, period: Period): Promise<PeriodReport> {
    const needs = reportNeeds(period);
    return buildReport(period, await this.factsFor(patientId, needs), this.clock.now());
  }

  async latestTimes(patientId: string): Promise<LatestTimes> {
    const latest = READING_TYPES.map(type => this.readings.latest(patientId, type, 1));
    return latestTimesOf((await Promise.all(latest)).flat());
  }

  async factsFor(patientId: string, needs: Needs): Promise<PatientFacts> {
    const [series, { doses, ranges, goals }] = await Promise.all([
      Promise.all(needs.types.map(type => this.readings.seriesOf(patientId, type, needs.samples))),
      this.records.planOf(patientId, needs.doses),
    ]);
    return { series, doses, ranges: effectiveRanges(ranges), goals };
  }
}
