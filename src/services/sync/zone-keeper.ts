import { isZoneName, newId, toIso } from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';
import type { PatientRecords } from '../records/patient-records';
import { storedValue } from '../stored-value';

const ownZone = storedValue<string | null>('sync/zone', null);

/** From now on the patient lives in this device's zone. */
export function adoptOwnZone(records: PatientRecords, clock: Clock): void {
  const timeZone = clock.timeZone();
  const current = [...records.list('zone_change')]
    .sort((a, b) => (a.since < b.since ? -1 : 1))
    .pop();
  if (current?.timeZone === timeZone) return;
  const since = toIso(Math.max(clock.now(), current ? Date.parse(current.since) + 1 : 0));
  records.apply([{ entity: 'zone_change', record: { id: newId(), timeZone, since } }]);
}

/**
 * Keeps the patient's timeline of zones. The first device starts it; after that only a device
 * whose own zone changes adds to it, so a tablet left at home cannot flip it back.
 * Call it only once the server's timeline has arrived.
 */
export function noteZone(records: PatientRecords, store: KeyValueStore, clock: Clock): void {
  const [timeZone, before] = [clock.timeZone(), ownZone(store).getState()];
  if (timeZone === before || !isZoneName(timeZone)) return;

  if (before !== null || records.list('zone_change').length === 0) adoptOwnZone(records, clock);
  ownZone(store).set(timeZone);
}
