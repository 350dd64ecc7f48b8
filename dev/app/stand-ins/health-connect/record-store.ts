import { DAY, HEALTH_TYPES, HOUR, type Instant, type Span } from '@daykeel/domain';
import { RECORD_TYPES } from '../../../../src/platform/native/health-connect/library';
import type { Devices } from '../../../demo/devices';
import { recordsOf, startOf, type HealthRecord } from './records';

export const PAGE_SIZE = 1000;
const TOKEN_LIFE = 30 * DAY;

export interface ChangesToken {
  recordType: string;
  issuedAt: Instant;
  change: number;
}

/** What the devices have measured by now, and on top of it whatever is put or removed by hand. */
export function createRecordStore(now: () => Instant, devices: Devices) {
  const edits = new Map<string, { change: number; recordType: string; record?: HealthRecord }>();
  // Edits last until the page is loaded again, but tokens outlive that, so numbers keep rising.
  let lastChange = Date.now() * PAGE_SIZE;

  function edit({ metadata, recordType }: HealthRecord, record?: HealthRecord) {
    edits.delete(metadata.id);
    edits.set(metadata.id, { change: ++lastChange, recordType, record });
  }

  function fromDevices(recordType: string, { from, to }: Span) {
    const type = HEALTH_TYPES.find(each => RECORD_TYPES[each] === recordType)!;
    // The margins keep an hour's heart-rate record and a night's sleep whole.
    const span = { from: from - (from % HOUR) - HOUR, to: Math.min(to + DAY, now() + 1) };
    return recordsOf(devices(type, span)).filter(({ metadata }) => !edits.has(metadata.id));
  }

  const editsOf = (recordType: string) =>
    [...edits].filter(([, each]) => each.recordType === recordType);
  const newToken = (recordType: string): ChangesToken => ({
    recordType,
    issuedAt: now(),
    change: lastChange,
  });

  return {
    put: (records: HealthRecord[]) => records.forEach(record => edit(record, record)),
    remove: (records: HealthRecord[]) => records.forEach(record => edit(record)),
    newToken,

    /** Oldest first. */
    within: (recordType: string, span: Span) =>
      [
        ...fromDevices(recordType, span),
        ...editsOf(recordType).flatMap(([, { record }]) => record ?? []),
      ]
        .filter(record => startOf(record) >= span.from && startOf(record) < span.to)
        .sort((a, b) => startOf(a) - startOf(b)),

    changesSince({ recordType, issuedAt, change }: ChangesToken) {
      const expired = now() - issuedAt > TOKEN_LIFE;
      const waiting = expired ? [] : editsOf(recordType).filter(([, each]) => each.change > change);
      const page = waiting.slice(0, PAGE_SIZE);
      const measured = expired ? [] : fromDevices(recordType, { from: issuedAt, to: now() });
      const upserted = [...measured, ...page.flatMap(([, { record }]) => record ?? [])];
      const next = { ...newToken(recordType), change: page.at(-1)?.[1].change ?? change };
      return {
        upsertionChanges: upserted.map(record => ({ record })),
        deletionChanges: page.flatMap(([recordId, { record }]) => (record ? [] : { recordId })),
        nextChangesToken: JSON.stringify(next),
        changesTokenExpired: expired,
        hasMore: waiting.length > page.length,
      };
    },
  };
}
