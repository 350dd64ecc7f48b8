import { DAY, derivedId, HOUR, importedReadingId, toIso, type Edit } from '@daykeel/domain';
import type { Account } from '../../src/services/session/session';
import { dose, EVER, heartRate, medicine, NOON, weight } from '../store/drafts';
import type { Mark } from './history';
import type { Luck } from './luck';

/** Few records for three devices, so that they often meet on one. */
const POOL = 4;
/** A reading's value is this plus its mark. */
const BASE_VALUE = 30;

export function contentOf({ records }: Account) {
  return {
    medicines: records.list('medicine'),
    doses: records.occurrences(EVER),
    readings: [...records.readings('weight', EVER), ...records.readings('heart_rate', EVER)],
    zones: records.list('zone_change'),
  };
}

export function marksOf(account: Account): [id: string, mark: number][] {
  const { medicines, doses, readings } = contentOf(account);
  return [
    ...medicines.map(({ id, doseAmount }) => [id, doseAmount]),
    ...doses.map(({ id, actedAt }) => [id, Date.parse(actedAt!) - NOON]),
    ...readings.map(({ id, value1 }) => [id, value1 - BASE_VALUE]),
  ] as [string, number][];
}

export interface Action {
  id: string;
  leaves: Mark;
  /** Resolves to what it wrote, or to undefined if it found nothing to do. */
  perform(): Promise<Mark | undefined>;
}

/** Something that a patient or their watch does to one record, leaving `mark` in it. */
export function chooseAction(
  { records, imports, userId }: Account,
  luck: Luck,
  mark: number,
): Action {
  // One in four touches a record of its own, whose loss nothing later can hide.
  const slot = luck.chance(0.25) ? POOL + mark : luck.below(POOL);
  const idOf = (kind: string) => derivedId(userId, kind, slot);
  const someDay = NOON - luck.below(3) * DAY;
  const editing = (edit: Edit) => ({
    id: edit.record.id,
    leaves: edit.remove ? null : mark,
    async perform() {
      records.apply([edit]);
      return edit.remove ? null : mark;
    },
  });

  const sample =
    slot % 2 === 0
      ? heartRate(NOON - slot * HOUR)
      : heartRate(someDay, { externalId: `hc:${idOf('source')}` });
  const measured = { ...sample, value1: BASE_VALUE + mark };
  const sampleId = importedReadingId(userId, sample.externalId);
  const importing = {
    id: sampleId,
    leaves: mark,
    perform: async () => ((await imports.upsert([measured])).skipped ? undefined : mark),
  };
  const shown = records.readings('heart_rate', EVER).find(({ id }) => id === sampleId);

  const take = () =>
    editing(
      dose(someDay, {
        id: idOf('dose'),
        status: luck.pick(['taken', 'skipped']),
        actedAt: toIso(NOON + mark),
      }),
    );
  return luck.pick<() => Action>([
    take,
    take,
    () => editing({ ...dose(someDay, { id: idOf('dose') }), remove: true }),
    () => editing(medicine({ id: idOf('medicine'), doseAmount: mark })),
    () => editing(weight(someDay, { id: idOf('weight'), value1: BASE_VALUE + mark })),
    () => editing({ ...weight(someDay, { id: idOf('weight') }), remove: true }),
    () => importing,
    () =>
      shown
        ? editing({
            entity: 'reading',
            record: { ...measured, id: sampleId, takenAt: toIso(someDay) },
            remove: luck.chance(0.3),
          })
        : importing,
    () => ({
      id: sampleId,
      leaves: null,
      perform: () =>
        imports
          .withdraw({ source: sample.source, externalId: id => id === sample.externalId })
          .then(removed => (removed ? null : undefined)),
    }),
  ])();
}
