import { isDerivedId } from '../common';
import {
  archivedSchedule,
  matchOccurrence,
  scheduleAfterWrite,
  schedulesAfterMedicineWrite,
  type Schedule,
} from '../doses';
import { importedReadingId } from '../readings';
import { timelineZone, toIso, type Instant } from '../time';
import type { Entity, Records } from './entities';
import {
  isImportOrItsUndoing,
  overrules,
  overrulesStored,
  undoesAnswer,
  type Version,
} from './precedence';

export type LedgerEntry = Version & {
  /** A second id of an imported reading, when a client did not derive its id as Daykeel does. */
  alias?: string;
  /** The timing of a deleted schedule, without which its doses would drop out of adherence. */
  history?: Schedule;
  /** What was sent has been changed, so its sender needs a copy too. */
  amended?: boolean;
};

/** Entities that every dose calculation loads whole, and how many of each a patient may have. */
export const RECORD_LIMITS: Partial<Record<Entity, number>> = {
  medicine: 1000,
  schedule: 1000,
  zone_change: 2000,
};

const MAX_REVISIONS_IN_ALL = 10_000;

export const recordKey = (entity: string, id: string) => `${entity}/${id}`;

const withFields = (entry: LedgerEntry, fields: object) =>
  ({ ...entry, record: { ...entry.record, ...fields }, amended: true }) as LedgerEntry;

export const restamped = (entry: LedgerEntry, updatedAt: string) =>
  withFields(entry, { updatedAt });

/** The earliest stamp from `instant` on that beats the stored entry. */
export const stampAfter = (stored: LedgerEntry | undefined, instant: Instant): string =>
  toIso(stored ? Math.max(instant, Date.parse(stored.record.updatedAt) + 1) : instant);

export const sameRecord = (a: LedgerEntry, b: LedgerEntry) =>
  JSON.stringify(a.record) === JSON.stringify(b.record);

/** Gives an imported reading the id that follows from its external id, as its own or as an alias. */
export function identified(version: Version, patientId: string): LedgerEntry {
  const { record } = version;
  if (!('externalId' in record && record.externalId)) return version;
  const derived = importedReadingId(patientId, record.externalId);
  if (record.id === derived) return version;
  // Phones do not store derived ids: they derive them again.
  return isDerivedId(record.id)
    ? withFields({ ...version, alias: record.id }, { id: derived })
    : { ...version, alias: derived };
}

/** Whether merging it needs all of the patient's entries of the entities in `RECORD_LIMITS`. */
export const dependsOnPlan = ({ entity, record }: Version): boolean =>
  entity in RECORD_LIMITS || ('scheduleId' in record && !record.position && !record.asNeeded);

/**
 * Decides, in memory, what a server stores for one patient. `stored` must hold every entry that
 * the merged ones name by id or alias, and what `dependsOnPlan` asks for.
 */
export function createLedger(stored: Iterable<LedgerEntry>, fallbackZone: string) {
  const entries = new Map<string, LedgerEntry>();
  const aliases = new Map<string, LedgerEntry>();
  const written = new Map<string, LedgerEntry>();

  function hold(entry: LedgerEntry) {
    const key = recordKey(entry.entity, entry.record.id);
    entries.set(key, entry);
    if (entry.alias) aliases.set(recordKey(entry.entity, entry.alias), entry);
    return key;
  }
  for (const entry of stored) hold(entry);

  const write = (entry: LedgerEntry) => written.set(hold(entry), entry);

  function get(entity: Entity, id: string) {
    const key = recordKey(entity, id);
    return entries.get(key) ?? aliases.get(key);
  }

  const find = ({ entity, record, alias }: LedgerEntry) =>
    get(entity, record.id) ?? (alias ? get(entity, alias) : undefined);

  const all = <E extends Entity>(entity: E) =>
    [...entries.values()]
      .filter(entry => entry.entity === entity)
      .map(({ history, record }) => history ?? record)
      .filter(record => !('deleted' in record)) as Records[E][];

  function one<E extends Entity>(entity: E, id: string) {
    const entry = get(entity, id);
    const record = entry?.history ?? entry?.record;
    return record && !('deleted' in record) ? (record as Records[E]) : undefined;
  }

  const zone = () => timelineZone(all('zone_change'), fallbackZone);

  /** Other clients may leave out revisions and positions, which keep past doses as they were. */
  function withHistory(entry: LedgerEntry): LedgerEntry {
    const { entity, record } = entry;
    const completed = (kept: object) => ({ ...entry, record: kept }) as LedgerEntry;
    if (entity === 'schedule') {
      const before = one('schedule', record.id);
      if (!('deleted' in record)) {
        const medicine = one('medicine', record.medicineId ?? '');
        const kept = scheduleAfterWrite(before, record, zone(), medicine);
        return kept !== record && record.revisions ? withFields(entry, kept) : completed(kept);
      }
      const ended = before && archivedSchedule(before, Date.parse(record.updatedAt), zone());
      return { ...entry, history: ended && { ...ended, title: '' } };
    }
    if (!('scheduleId' in record && dependsOnPlan(entry))) return entry;
    const schedule = one('schedule', record.scheduleId);
    return schedule ? completed(matchOccurrence(record, schedule, zone())) : entry;
  }

  function carryToSchedules({ entity, record }: LedgerEntry) {
    if (entity !== 'medicine') return;
    const before = one('medicine', record.id);
    const changed = before && schedulesAfterMedicineWrite(before, record, all('schedule'), zone());
    for (const schedule of changed ?? []) {
      write({ entity: 'schedule', record: schedule, amended: true });
    }
  }

  const revisionCount = () =>
    all('schedule').reduce((sum, { revisions }) => sum + (revisions?.length ?? 0), 0);

  function isFull({ entity, record }: LedgerEntry) {
    const limit = RECORD_LIMITS[entity];
    if (!limit || 'deleted' in record) return false;
    if (entity !== 'zone_change' && revisionCount() >= MAX_REVISIONS_IN_ALL) return true;
    return !one(entity, record.id) && all(entity).length >= limit;
  }

  /** The entry as the successor of `rival`: under its id and, if it overrules it, with a later stamp. */
  function succeeding(rival: LedgerEntry, incoming: LedgerEntry): LedgerEntry {
    let entry: LedgerEntry = { ...incoming, alias: rival.alias ?? incoming.alias };
    if (rival.restore && !('deleted' in rival.record)) entry.restore = true;
    // While the reading was deleted, its sender may have been told that this very change had lost.
    if (rival.restore && isImportOrItsUndoing(incoming)) entry.amended = true;
    if (undoesAnswer(entry, rival)) entry.restore = true;
    if (entry.record.id !== rival.record.id) entry = withFields(entry, { id: rival.record.id });
    const needsRaising =
      entry.record.updatedAt <= rival.record.updatedAt && overrulesStored(entry, rival);
    return needsRaising ? restamped(entry, stampAfter(rival, -Infinity)) : entry;
  }

  function merge(incoming: LedgerEntry): 'applied' | 'superseded' | 'full' {
    const rival = find(incoming);
    if (rival && overrules(rival, incoming)) {
      // An overruled withdrawal lends the deletion its stamp, so nothing older revives the reading.
      const { updatedAt } = incoming.record;
      if ('deleted' in incoming.record && updatedAt > rival.record.updatedAt)
        write(restamped(rival, updatedAt));
      return 'superseded';
    }
    const entry = withHistory(rival ? succeeding(rival, incoming) : incoming);
    if (rival && entry.record.updatedAt <= rival.record.updatedAt) {
      return sameRecord(entry, rival) ? 'applied' : 'superseded';
    }
    if (isFull(entry)) return 'full';
    carryToSchedules(entry);
    write(entry);
    return 'applied';
  }

  return { get, find, all, merge, written: () => [...written.values()] };
}
export type Ledger = ReturnType<typeof createLedger>;
