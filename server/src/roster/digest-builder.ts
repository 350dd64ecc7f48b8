import {
  ATTENTION_WINDOW,
  CLOCK_LEEWAY,
  effectiveRanges,
  READING_TYPES,
  triageDigestOf,
  triageSpan,
  type Instant,
  type TriageDigest,
} from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import { ReadingQueries } from '../records/reading-queries';
import { RecordQueries } from '../records/record-queries';

@Injectable()
export class DigestBuilder {
  constructor(
    private readonly records: RecordQueries,
    private readonly readings: ReadingQueries,
  ) {}

  /** Makes each patient's digest from their records, in the order asked for. */
  async build(patientIds: string[], now: Instant): Promise<TriageDigest[]> {
    const span = triageSpan(now);
    const taken = { from: span.from, to: now + CLOCK_LEEWAY + 1 };
    const [plans, activity] = await Promise.all([
      this.records.plans(patientIds, { ...span, from: now - ATTENTION_WINDOW }),
      this.records.lastActivity(patientIds, taken.to),
    ]);
    const rangesOf = (id: string) => effectiveRanges(plans.get(id)!.ranges);
    const seriesByType = await Promise.all(
      READING_TYPES.flatMap(type => {
        const judged = patientIds.filter(id => rangesOf(id)[type]);
        return judged.length > 0 ? [this.readings.series(judged, type, taken)] : [];
      }),
    );
    return patientIds.map(id =>
      triageDigestOf(
        {
          doses: plans.get(id)!.doses,
          ranges: rangesOf(id),
          series: seriesByType.flatMap(byPatient => byPatient.get(id) ?? []),
          lastActivityAt: activity.get(id) ?? null,
        },
        now,
      ),
    );
  }
}
