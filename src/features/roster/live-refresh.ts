import { MAX_ROSTER_PICK, type LiveSignal, type Roster } from '@daykeel/domain';
import type { QueryKey } from '@tanstack/react-query';
import { careKeys } from '../../services/care/care-keys';
import type { Services } from '../../services/services';
import { replaceRows } from './queries/roster';

/** Changes that come within this many milliseconds of a refresh share the next one. */
const PAUSE = 500;

/** Keeps a member's open screens current. A patient's change costs one roster row, not the roster. */
export function createLiveRefresh({ api, queries }: Pick<Services, 'api' | 'queries'>) {
  const changed = new Set<string>();
  let running = false;

  async function refetch(queryKey: QueryKey) {
    // Invalidating alone would settle for a first load that began before the change.
    await queries.cancelQueries({ queryKey });
    await queries.invalidateQueries({ queryKey });
  }

  async function refreshRows(patientIds: string[]) {
    const wholeUnderWay = queries.isFetching({ queryKey: careKeys.roster }) > 0;
    if (wholeUnderWay || patientIds.length > MAX_ROSTER_PICK) return refetch(careKeys.roster);
    const params = { patientIds: patientIds.join() };
    replaceRows(queries, patientIds, (await api.get<Roster>('/roster', { params })).data.items);
  }

  async function refreshChanged() {
    running = true;
    while (changed.size > 0) {
      const patientIds = [...changed];
      changed.clear();
      await Promise.allSettled([
        refreshRows(patientIds),
        ...patientIds.map(id => refetch(careKeys.patient(id))),
        new Promise<void>(resolve => setTimeout(resolve, PAUSE)),
      ]);
    }
    running = false;
  }

  return (signal: LiveSignal): void => {
    const stale: QueryKey[] = [];
    if (signal.kind === 'connected') {
      stale.push(careKeys.roster, careKeys.everyPatient, careKeys.sentNotes());
    } else if (signal.topic === 'links') {
      stale.push(careKeys.roster, careKeys.overview(signal.patientId), careKeys.sentNotes());
    } else if (signal.topic === 'notes') {
      stale.push(careKeys.sentNotes(), careKeys.sentNotes(signal.patientId));
    } else {
      changed.add(signal.patientId);
      if (!running) void refreshChanged();
    }
    for (const queryKey of stale) void refetch(queryKey);
  };
}
