import { DAY, type Instant } from '@daykeel/domain';
import type { GetChangesRequest, ReadRecordsOptions } from 'react-native-health-connect';
import type { StoreApi } from 'zustand';
import type { HealthAvailability } from '../../../../src/platform/health-sync';
import {
  SDK_STATUS,
  type HealthConnectLibrary,
} from '../../../../src/platform/native/health-connect/library';
import type { Devices } from '../../../demo/devices';
import { createRecordStore, PAGE_SIZE, type ChangesToken } from './record-store';
import { stepTotals } from './records';

export const BACKGROUND = 'BackgroundAccessPermission';
export const PAST_DATA = 'ReadHealthDataHistory';

export const newHealthState = () => ({
  availability: 'available' as HealthAvailability,
  granted: [] as string[],
  firstGrantAt: null as Instant | null,
  /** Revoking takes effect only when the app next starts. */
  revoked: false,
  quotaUsedUp: false,
  devicesPaired: true,
});
export type HealthState = ReturnType<typeof newHealthState>;

interface SystemParts {
  state: StoreApi<HealthState>;
  now(): Instant;
  devices: Devices;
  inForeground(): boolean;
  /** Shows the permission dialog, and resolves to what the person allowed. */
  ask(permissions: string[]): Promise<string[]>;
  openSettings(): void;
  /** Runs before each read is answered. */
  onRead(call: string, recordType: string): unknown;
}

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });

/** Health Connect as one start of the app sees it through react-native-health-connect. */
export function createHealthSystem({ state, now, devices, ...phone }: SystemParts) {
  const records = createRecordStore(now, (type, span) =>
    state.getState().devicesPaired ? devices(type, span) : [],
  );
  if (state.getState().revoked) state.setState({ granted: [], firstGrantAt: null, revoked: false });
  let initialized = false;

  function granted() {
    if (!initialized) throw failure('CLIENT_NOT_INITIALIZED', 'The client is not initialized');
    return state.getState().granted;
  }

  const reported = (permissions: string[]) =>
    permissions
      .filter(name => name !== PAST_DATA)
      .map(recordType => ({ accessType: 'read', recordType }));

  async function admit(call: string, recordType: string) {
    await phone.onRead(call, recordType);
    const needed = phone.inForeground() ? [recordType] : [recordType, BACKGROUND];
    if (!needed.every(name => granted().includes(name)))
      throw failure('PERMISSION_ERROR', 'The caller lacks a permission');
    if (state.getState().quotaUsedUp) throw failure('UNDERLYING_ERROR', 'API call quota exceeded');
  }

  function spanOf({ timeRangeFilter: filter }: ReadRecordsOptions) {
    const isValid =
      filter.operator === 'between' &&
      filter.startTime.endsWith('Z') &&
      filter.startTime < filter.endTime;
    if (!isValid) throw failure('ARGUMENT_VALIDATION_ERROR', 'The time range is not valid');
    return { from: Date.parse(filter.startTime), to: Date.parse(filter.endTime) };
  }

  function readable(recordType: string, options: ReadRecordsOptions) {
    const { from, to } = spanOf(options);
    const earliest = granted().includes(PAST_DATA)
      ? from
      : (state.getState().firstGrantAt ?? now()) - 30 * DAY;
    return records.within(recordType, { from: Math.max(from, earliest), to });
  }

  const library = {
    getSdkStatus: async () => SDK_STATUS[state.getState().availability],
    async initialize() {
      if (state.getState().availability !== 'available')
        throw failure('SERVICE_UNAVAILABLE', 'Service not available');
      return (initialized = true);
    },
    openHealthConnectSettings: phone.openSettings,
    getGrantedPermissions: async () => reported(granted()),
    async requestPermission(permissions: { recordType: string }[]) {
      const wanted = permissions.map(({ recordType }) => recordType);
      const missing = wanted.filter(name => !granted().includes(name));
      const allowed = missing.length > 0 ? await phone.ask(missing) : [];
      const firstGrantAt = state.getState().firstGrantAt ?? now();
      if (allowed.length > 0) state.setState({ granted: [...granted(), ...allowed], firstGrantAt });
      return reported(wanted.filter(name => granted().includes(name)));
    },
    revokeAllPermissions: async () => state.setState({ revoked: true }),

    async readRecords(recordType: string, options: ReadRecordsOptions) {
      await admit('readRecords', recordType);
      const all = readable(recordType, options);
      const start = Number(options.pageToken ?? 0);
      const end = start + (options.pageSize ?? PAGE_SIZE);
      return { records: all.slice(start, end), pageToken: end < all.length ? String(end) : '' };
    },
    async aggregateGroupByDuration(request: ReadRecordsOptions) {
      await admit('aggregateGroupByDuration', 'Steps');
      return stepTotals(readable('Steps', request), spanOf(request));
    },
    async getChanges({ changesToken, recordTypes = [] }: GetChangesRequest) {
      const token = changesToken
        ? (JSON.parse(changesToken) as ChangesToken)
        : records.newToken(recordTypes[0]!);
      await admit('getChanges', token.recordType);
      return records.changesSince(token);
    },
  } satisfies Record<keyof HealthConnectLibrary, unknown>;

  return { state, records, library: library as unknown as HealthConnectLibrary };
}
export type HealthSystem = ReturnType<typeof createHealthSystem>;
