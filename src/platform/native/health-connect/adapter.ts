import { HEALTH_TYPES, type HealthType } from '@daykeel/domain';
import type { HealthGrants, HealthSync } from '../../health-sync';
import { beginBackfill, readBackfill } from './backfill';
import { readChanges } from './changes';
import {
  failureOf,
  RECORD_TYPES,
  SDK_STATUS,
  SURE_HISTORY,
  type Bookmark,
  type HealthSource,
  type Page,
} from './library';

const NO_GRANTS: HealthGrants = { types: [], background: false };
const EXTRA_ACCESS = ['BackgroundAccessPermission', 'ReadHealthDataHistory'] as const;

/** For iOS, which has no Health Connect. */
export const noHealthSync: HealthSync = {
  availability: async () => 'unsupported',
  requestPermissions: async () => NO_GRANTS,
  grants: async () => NO_GRANTS,
  read: async () => [],
  revoke: async () => undefined,
  openSettings: () => undefined,
};

async function nextPage(
  source: HealthSource,
  type: HealthType,
  bookmark?: Bookmark,
): Promise<Page> {
  if (!bookmark) return beginBackfill(source, type);
  const { backfill, ...afterBackfill } = bookmark;
  if (!backfill) return readChanges(source, type, bookmark);
  try {
    return await readBackfill(source, type, bookmark, backfill);
  } catch (error) {
    const isOld = backfill.reached <= backfill.to - SURE_HISTORY;
    if (!isOld || failureOf(error) !== 'permission') throw error;
    // If the changes can still be read, only the older history was refused.
    return readChanges(source, type, afterBackfill);
  }
}

export function healthSyncOn(source: HealthSource): HealthSync {
  const { library } = source;
  let initialized = false;
  const initialize = async () => (initialized ||= await library.initialize());

  async function grants(): Promise<HealthGrants> {
    await initialize();
    const readable = (await library.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    return {
      types: HEALTH_TYPES.filter(type => readable.includes(RECORD_TYPES[type])),
      background: readable.includes('BackgroundAccessPermission'),
    };
  }

  async function read(type: HealthType, since?: string) {
    try {
      await initialize();
      const page = await nextPage(
        source,
        type,
        since ? (JSON.parse(since) as Bookmark) : undefined,
      );
      return { ...page, type, bookmark: JSON.stringify(page.bookmark) };
    } catch (error) {
      return { type, failure: failureOf(error) };
    }
  }

  return {
    async availability() {
      const status = await library.getSdkStatus();
      if (status === SDK_STATUS.available) return 'available';
      return status === SDK_STATUS.needsInstall ? 'needsInstall' : 'unsupported';
    },
    async requestPermissions(types) {
      await initialize();
      const wanted = [...types.map(type => RECORD_TYPES[type]), ...EXTRA_ACCESS];
      await library.requestPermission(
        wanted.map(recordType => ({ accessType: 'read', recordType })),
      );
      return grants();
    },
    grants,
    read: (types, since) => Promise.all(types.map(type => read(type, since[type]))),
    async revoke() {
      await initialize();
      await library.revokeAllPermissions();
    },
    openSettings: () => library.openHealthConnectSettings(),
  };
}
