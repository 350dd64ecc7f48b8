import {
  adherenceOf,
  dosesOnDates,
  EVERY_WEEKDAY,
  instantOf,
  localDateOf,
  localTimeOf,
  namedZone,
  newId,
  scheduleOfMedicine,
  timingOf,
  type MedicineInput,
  type Timing,
} from '@daykeel/domain';
import { createDoseActions } from '../../src/services/doses/dose-actions';
import { doseSourceOf } from '../../src/services/doses/dose-source';
import { createRecords } from '../../src/services/records/create-records';
import { openLedger } from '../../src/services/records/ledger';
import { noteZone } from '../../src/services/sync/zone-keeper';
import { emptyMemory, storageOn } from '../support/phone-memory';

export const memoryStore = () => storageOn(emptyMemory(), () => true).open('store');

export const BERLIN = 'Europe/Berlin';
export const NEW_YORK = 'America/New_York';

export const at = (...times: string[]) => ({ times: times.map(time => ({ time })) });

/** A patient on the app's real store and actions, with a clock that the test sets. It starts on a Monday. */
export function newPatient(start = '2027-01-04 07:00', homeZone = BERLIN) {
  const time = { now: 0, zone: homeZone };
  const clock = { now: () => time.now, timeZone: () => time.zone, onJump: () => () => undefined };
  const today = () => localDateOf(time.now, namedZone(time.zone));

  /** Reads "08:00" as today's, and "2027-01-05 08:00" as it stands, on the phone's clock. */
  function instant(moment: string) {
    const [hour, date = today()] = moment.split(' ').reverse();
    return instantOf(date, hour, namedZone(time.zone));
  }
  time.now = instant(start);

  const store = memoryStore();
  const records = createRecords(openLedger(store, newId(), clock), clock);
  const actions = createDoseActions(records, clock);
  const source = () => doseSourceOf(records);
  const doses = (first = today(), last = first) => dosesOnDates(source(), first, last, time.now);
  const medicine = (id: string) => records.list('medicine').find(record => record.id === id);
  const schedule = (id: string) => scheduleOfMedicine(records.list('schedule'), id);
  const timing = (parts: Partial<Timing>) => ({
    times: [],
    weekdays: EVERY_WEEKDAY,
    startDate: today(),
    ...parts,
  });
  noteZone(records, store, clock);

  return {
    ...actions,
    time,
    clock,
    store,
    records,
    source,
    today,
    instant,
    doses,
    medicine,
    schedule,
    timing,
    goTo: (moment: string | number) =>
      void (time.now = typeof moment === 'number' ? moment : instant(moment)),
    landIn(zone: string) {
      time.zone = zone;
      noteZone(records, store, clock);
    },
    add: (parts: Partial<Timing>, details: Partial<MedicineInput> = {}) =>
      actions.saveMedicine({
        name: 'Metformin',
        strength: '500 mg',
        doseAmount: 1,
        doseUnit: 'tablet',
        timing: timing(parts),
        ...details,
      }),
    edit: (id: string, parts: Partial<Timing>, details: Partial<MedicineInput> = {}) =>
      actions.saveMedicine({
        ...medicine(id),
        timing: { ...timingOf(schedule(id)), ...parts },
        ...details,
      }),
    addBloodPressureTask: (parts: Partial<Timing>) =>
      actions.saveTask({
        subjectType: 'reading',
        readingType: 'bp',
        title: 'Blood pressure',
        timing: timing(parts),
      }),
    /** Such as ["08:00 taken", "20:00 pending"]. */
    day: (date?: string) =>
      doses(date).map(
        dose =>
          `${localTimeOf(dose.dueAt, records.zone())} ${dose.optional ? 'optional' : dose.status}`,
      ),
    adherence: () => adherenceOf(doses(start.slice(0, 10), today())),
  };
}
export type Patient = ReturnType<typeof newPatient>;
