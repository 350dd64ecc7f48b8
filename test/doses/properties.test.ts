import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  datesBetween,
  DAY,
  dosesIn,
  HOUR,
  MINUTE,
  readClockPosition,
  shiftDays,
  timeOfMinute,
} from '@daykeel/domain';
import fc from 'fast-check';
import { at, newPatient } from './patient';

const SEEDED = { seed: 2027, numRuns: 300 };

const zone = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const date = fc.integer({ min: 0, max: 730 }).map(days => shiftDays('2027-01-01', days));
const time = fc.integer({ min: 0, max: 287 }).map(step => timeOfMinute(step * 5));
const times = (minLength: number, maxLength = minLength) =>
  fc.uniqueArray(time, { minLength, maxLength });
const wait = fc.integer({ min: 1, max: 900 }).map(minutes => minutes * MINUTE);

const anyTiming = fc.oneof(
  times(0, 8).map(chosen => ({ ...at(...chosen), everyHours: null })),
  fc.record({
    times: time.map(first => [{ time: first }]),
    everyHours: fc.integer({ min: 1, max: 72 }),
  }),
);
const eventsWith = timing =>
  fc.array(
    fc.oneof(
      fc.record({ wait, timing }),
      fc.record({ wait, zone }),
      fc.record({ wait, take: fc.nat() }),
    ),
    { minLength: 3, maxLength: 14 },
  );

/** Plays the events, and returns the keys of the doses that were taken. */
function live(patient, id, events) {
  const taken = new Set();
  for (const event of events) {
    const now = patient.time.now + event.wait;
    patient.goTo(now);
    if (event.timing) patient.edit(id, event.timing);
    if (event.zone) patient.landIn(event.zone);
    const near = dosesIn(patient.source(), { from: now - 12 * HOUR, to: now + 12 * HOUR }, now);
    if (event.take === undefined || near.length === 0) continue;
    const dose = near[event.take % near.length];
    patient.take([dose]);
    taken.add(dose.key);
  }
  return taken;
}

const wholeSpan = ({ time: { now } }) => ({ from: now - 20 * DAY, to: now + 20 * DAY });
const allDoses = patient => dosesIn(patient.source(), wholeSpan(patient), patient.time.now);
const countOn = (doses, day) =>
  doses.filter(dose => readClockPosition(dose.position).date === day).length;

test('through any moves, flights and takes, a three-a-day medicine never has a fourth dose', () => {
  const moves = eventsWith(times(3).map(chosen => at(...chosen)));
  fc.assert(
    fc.property(zone, date, times(3), moves, (home, start, first, events) => {
      const patient = newPatient(`${start} 00:00`, home);
      const id = patient.add(at(...first));
      patient.goTo(`${shiftDays(start, 3)} 00:00`);
      live(patient, id, events);
      const doses = allDoses(patient);

      for (const day of datesBetween(start, shiftDays(start, 16))) {
        const untouched = day < shiftDays(start, 2) || day > shiftDays(patient.today(), 2);
        if (untouched) assert.equal(countOn(doses, day), 3, day);
        else assert.ok(countOn(doses, day) <= 3, day);
      }
    }),
    SEEDED,
  );
});

test('however its times are moved, a course keeps the doses and amounts that it had', () => {
  const moves = fc.array(fc.record({ wait, timing: times(2).map(chosen => at(...chosen)) }));
  const steps = [40, 30, 20, 10].map(amount => ({ days: 2, amount }));
  fc.assert(
    fc.property(zone, date, times(2), moves, (home, start, first, events) => {
      const patient = newPatient(`${start} 00:00`, home);
      const id = patient.add({ ...at(...first), steps });
      const amounts = () => new Map(allDoses(patient).map(dose => [dose.position, dose.amount]));
      const prescribed = amounts();
      for (const event of events) {
        const toCome = allDoses(patient).filter(dose => dose.dueAt > patient.time.now + event.wait);
        live(patient, id, [event]);
        const now = amounts();
        for (const { position } of toCome) assert.ok(now.has(position), `${position} is lost`);
        now.forEach((amount, position) => assert.equal(amount, prescribed.get(position), position));
      }
    }),
    SEEDED,
  );
});

test('flights alone never add or remove a dose', () => {
  fc.assert(
    fc.property(
      zone,
      date,
      times(1, 8),
      fc.array(fc.record({ wait, zone })),
      (home, start, chosen, flights) => {
        const patient = newPatient(`${start} 00:00`, home);
        const id = patient.add(at(...chosen));
        patient.goTo(`${shiftDays(start, 3)} 00:00`);
        live(patient, id, flights);
        const doses = dosesIn(patient.source(), wholeSpan(patient), 0);
        for (const day of datesBetween(start, shiftDays(start, 16)))
          assert.equal(countOn(doses, day), chosen.length);
      },
    ),
    SEEDED,
  );
});

test('through any edits and flights, each answer is kept once and no two doses share a key', () => {
  fc.assert(
    fc.property(zone, date, anyTiming, eventsWith(anyTiming), (home, start, timing, events) => {
      const patient = newPatient(`${start} 00:00`, home);
      const taken = live(patient, patient.add(timing), events);
      const doses = allDoses(patient);
      assert.equal(new Set(doses.map(dose => dose.key)).size, doses.length);
      assert.deepEqual(new Set(doses.filter(dose => dose.answer).map(dose => dose.key)), taken);
    }),
    SEEDED,
  );
});

test('asking day by day gives the same doses as asking once', () => {
  fc.assert(
    fc.property(zone, date, anyTiming, eventsWith(anyTiming), (home, start, timing, events) => {
      const patient = newPatient(`${start} 00:00`, home);
      live(patient, patient.add(timing), events);
      const { from } = wholeSpan(patient);
      const pieces = Array.from({ length: 40 }, (_, day) =>
        dosesIn(
          patient.source(),
          { from: from + day * DAY, to: from + (day + 1) * DAY },
          patient.time.now,
        ),
      );
      const brief = doses => doses.map(dose => `${dose.position} ${dose.dueAt} ${dose.status}`);
      assert.deepEqual(brief(pieces.flat()), brief(allDoses(patient)));
    }),
    SEEDED,
  );
});

test('no later edit or flight changes a dose that was already missed', () => {
  const changes = eventsWith(anyTiming).map(events =>
    events.filter(event => event.take === undefined),
  );
  fc.assert(
    fc.property(zone, date, anyTiming, changes, (home, start, timing, events) => {
      const patient = newPatient(`${start} 00:00`, home);
      const id = patient.add(timing);
      patient.goTo(`${shiftDays(start, 3)} 15:00`);
      const past = { from: patient.time.now - 5 * DAY, to: patient.time.now - 2 * HOUR };
      const history = () =>
        dosesIn(patient.source(), past, patient.time.now)
          .filter(dose => !dose.optional)
          .map(dose => [dose.position, dose.dueAt]);
      const before = history();
      live(patient, id, events);
      assert.deepEqual(history(), before);
    }),
    SEEDED,
  );
});
