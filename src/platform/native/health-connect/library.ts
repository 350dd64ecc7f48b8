import { DAY, toIso, type HealthType, type Instant, type Span } from '@daykeel/domain';
import type * as HealthConnect from 'react-native-health-connect';
import type { Clock } from '../../clock';
import type { HealthFailure, HealthPage } from '../../health-sync';

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'aggregateGroupByDuration'
  | 'getChanges'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
  | 'revokeAllPermissions'
>;

export interface HealthSource {
  library: HealthConnectLibrary;
  clock: Pick<Clock, 'now' | 'timeZone'>;
  phoneModel: string;
}

export const SDK_STATUS = { unsupported: 1, needsInstall: 2, available: 3 } as const;

export const RECORD_TYPES = {
  steps: 'Steps',
  sleep: 'SleepSession',
  heart_rate: 'HeartRate',
  weight: 'Weight',
  bp: 'BloodPressure',
  glucose: 'BloodGlucose',
} as const satisfies Record<HealthType, HealthConnect.RecordType>;

/**
 * How far back a first sync reads, and how far back deletions are followed. Health Connect can be
 * set to clear itself after three months, which must not take the patient's history with it.
 */
export const HISTORY = 84 * DAY;

/** Readable without the history permission, which the library never reports as granted. */
export const SURE_HISTORY = 28 * DAY;

export interface Backfill extends Span {
  /** History is read newest first; everything from here on is done. */
  reached: Instant;
  pageToken?: string;
}

export interface Bookmark {
  changesToken: string;
  /** When the changes were last read to their end. */
  caughtUpAt: Instant;
  backfill?: Backfill;
  /** The earliest hour that this phone has had steps for. */
  firstSteps?: Instant;
}

export type Page = Omit<HealthPage, 'type' | 'bookmark'> & { bookmark: Bookmark };

export const between = ({ from, to }: Span) =>
  ({ operator: 'between', startTime: toIso(from), endTime: toIso(to) }) as const;

export function failureOf(error: unknown): HealthFailure['failure'] {
  const { code, message = '' } = error as { code?: string; message?: string };
  if (code === 'PERMISSION_ERROR') return 'permission';
  return /quota|rate limit/i.test(message) ? 'busy' : 'failed';
}
