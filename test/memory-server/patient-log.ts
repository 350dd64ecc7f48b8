import {
  createLedger,
  recordKey,
  timelineZone,
  type DoseSource,
  type LedgerEntry,
  type ReadingSeries,
  type ReadingType,
} from '@daykeel/domain';

/** One patient's records, each under the number of its latest change. */
export function createPatientLog() {
  const rows = new Map<string, { entry: LedgerEntry; seq: number; deviceId?: string }>();
  const log = {
    seq: 0,
    firstZone: undefined as string | undefined,
    deviceZones: new Map<string, string>(),
    clamps: new Map<string, string>(),
    lastSyncAt: null as string | null,

    ledger: () =>
      createLedger(
        [...rows.values()].map(({ entry }) => entry),
        log.firstZone ?? 'UTC',
      ),

    write(entries: LedgerEntry[], sender?: string) {
      for (const entry of entries) {
        const deviceId = entry.amended ? undefined : sender;
        rows.set(recordKey(entry.entity, entry.record.id), { entry, seq: ++log.seq, deviceId });
      }
    },

    rows: () => [...rows.values()].sort((a, b) => a.seq - b.seq),

    /** Oldest first. */
    readings: () =>
      log
        .ledger()
        .all('reading')
        .sort((a, b) => (a.takenAt + a.id < b.takenAt + b.id ? -1 : 1)),

    series(type: ReadingType): ReadingSeries {
      const details = log.readings().filter(reading => reading.type === type);
      const times = details.map(({ takenAt }) => Date.parse(takenAt));
      return { type, times, values: details.map(({ value1 }) => value1), details };
    },

    doseSource(): DoseSource {
      const { all } = log.ledger();
      return {
        medicines: all('medicine'),
        schedules: all('schedule'),
        zone: timelineZone(all('zone_change'), log.firstZone ?? 'UTC'),
        answers: () => all('occurrence'),
      };
    },
  };
  return log;
}
export type PatientLog = ReturnType<typeof createPatientLog>;
