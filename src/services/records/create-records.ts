import { idSchema, recordSchemas, timelineZone, type Edit, type Zone } from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import { lastOfEach } from './changes';
import type { Ledger, OwnChange } from './ledger';
import type { PatientRecords } from './patient-records';
import { readingQueries } from './reading-queries';
import { DOSE_SHELF } from './shelves';

function toChange({ entity, record: draft, remove }: Edit, updatedAt: string): OwnChange {
  if (remove) return { entity, record: { id: idSchema.parse(draft.id), updatedAt, deleted: true } };
  const { patientId, ...record } = recordSchemas[entity].parse({ ...draft, updatedAt });
  // The server keeps a deleted import deleted, unless a person brings it back.
  const restore = 'externalId' in record && record.externalId ? { restore: true } : {};
  return { entity, record, ...restore } as OwnChange;
}

export function createRecords(ledger: Ledger, clock: Clock): PatientRecords {
  const { shelves, stamps } = ledger;
  let timeline: { from: unknown; zone: Zone } | undefined;

  return {
    ...readingQueries(shelves),
    list: shelves.lists.of,
    occurrences: span => shelves.doses.within(DOSE_SHELF, span),
    zone() {
      const stays = shelves.lists.of('zone_change');
      const fallback = stays[0]?.timeZone ?? clock.timeZone();
      const from = stays.length > 0 ? stays : fallback;
      if (timeline?.from !== from) timeline = { from, zone: timelineZone(stays, fallback) };
      return timeline.zone;
    },
    apply(edits) {
      const updatedAt = stamps.next();
      ledger.commit(lastOfEach(edits.map(edit => toChange(edit, updatedAt))));
      ledger.announce(edits.map(edit => edit.entity));
    },
    version: ledger.version,
    subscribe: ledger.subscribe,
  };
}
