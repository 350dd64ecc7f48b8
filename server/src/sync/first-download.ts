import {
  DAY,
  READING_TYPES,
  recordSchemas,
  type Entity,
  type Instant,
  type Span,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import { firstInIndexOrder } from '../database/index-order';
import { ALL_TIME } from '../records/reading-queries';
import type { Download } from './cursor';

/** Today, and the week in which missed doses can still be recorded. */
const RECENT = 9 * DAY;

const SAMPLED = ['steps', 'glucose', 'heart_rate'];
const TIMED = ['occurrence', ...READING_TYPES.filter(type => !SAMPLED.includes(type)), ...SAMPLED];
const LISTED = [...Object.keys(recordSchemas), 'safe_range', 'tombstone'].filter(
  kind => kind !== 'reading' && kind !== 'occurrence',
);

const stagesOf = (kinds: string[], span: (recentFrom: Instant) => Span) =>
  kinds.map(kind => ({ kind, span }));

const FIRST_STAGES = [
  ...stagesOf(LISTED, () => ALL_TIME),
  ...stagesOf(TIMED, from => ({ ...ALL_TIME, from })),
];
const STAGES = [...FIRST_STAGES, ...stagesOf(TIMED, to => ({ ...ALL_TIME, to }))];

export interface SentRow {
  entity: Entity;
  id: string;
  body: string;
}

/** What Today needs has been sent: all of the recent days but their samples. */
export const isBackfilling = ({ stage }: Download) => stage >= FIRST_STAGES.length - SAMPLED.length;

/** The count of changes stands for that of records, which would take seconds to find. */
export const startDownload = (upTo: number, now: Instant): Download | undefined =>
  upTo > 0 ? { upTo, recentFrom: now - RECENT, stage: 0, left: upTo } : undefined;

/** Up to `limit` more records, and where to go on from; nowhere once all have been sent. */
export async function continueDownload(
  manager: EntityManager,
  patientId: string,
  download: Download,
  limit: number,
): Promise<{ rows: SentRow[]; next?: Download }> {
  const rows: SentRow[] = [];
  let { stage, before } = download;
  for (const { kind, span } of STAGES.slice(stage)) {
    const { from, to } = span(download.recentFrom);
    const found = await manager.query<(SentRow & { at: Instant })[]>(
      `SELECT entity, id, at, body FROM records
       WHERE patient_id = $1 AND kind = $2 AND at >= $3 AND at < $4
         AND ($5::bigint IS NULL OR (at, id) < ($5, $6::uuid)) AND (seq > $7) IS NOT TRUE
       ORDER BY at DESC, id DESC ${firstInIndexOrder('$8')}`,
      [patientId, kind, from, to, before?.[0], before?.[1], download.upTo, limit - rows.length],
    );
    rows.push(...found);
    const last = found.at(-1);
    if (last && rows.length === limit) {
      const left = Math.max(0, download.left - limit);
      return { rows, next: { ...download, stage, before: [last.at, last.id], left } };
    }
    [stage, before] = [stage + 1, undefined];
  }
  return { rows };
}
