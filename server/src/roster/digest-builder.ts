import {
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
    const [doses, activity, setRanges] = await Promise.all([
      this.records.doseSources(patientIds, span),
      this.records.lastActivity(patientIds, taken.to),
      this.records.listed('safe_range', patientIds),
    ]);
    const rangesOf = (id: string) => effectiveRanges(setRanges.get(id)!);
    const seriesByType = await Promise.all(
      READING_TYPES.flatMap(type => {
        const judged = patientIds.filter(id => rangesOf(id)[type]);
        return judged.length > 0 ? [this.readings.series(judged, type, taken)] : [];
      }),
    );
    return patientIds.map(id =>
      triageDigestOf(
        {
          doses: doses.get(id)!,
          ranges: rangesOf(id),
          series: seriesByType.flatMap(byPatient => byPatient.get(id) ?? []),
          lastActivityAt: activity.get(id) ?? null,
        },
        now,
      ),
    );
  }
}
