import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dosesOfTarget, namedZone } from '@daykeel/domain';
import { at, BERLIN, newPatient } from './patient';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [4, 5, 6, 7].map(day => `2027-01-0${day}`);

function takenOnMonday(time, parts = {}) {
  const patient = newPatient(`${MONDAY} 00:00`);
  const id = patient.add({ ...at(time), ...parts });
  patient.goTo(time);
  patient.take([patient.doses()[0]]);
  return { patient, id };
}

const amounts = doses => doses.map(({ amount }) => amount);

test("23:00 moved to 00:30 at noon is tonight's dose, and none falls due at noon", () => {
  const { patient, id } = takenOnMonday('23:00');
  patient.goTo(`${TUESDAY} 12:00`);
  patient.edit(id, at('00:30'));
  assert.deepEqual([TUESDAY, WEDNESDAY].map(patient.day), [[], ['00:30 pending']]);
});

test('23:00 taken and then moved to 00:30 is not asked for again that night', () => {
  const { patient, id } = takenOnMonday('23:00');
  patient.edit(id, at('00:30'));
  assert.deepEqual([TUESDAY, WEDNESDAY].map(patient.day), [[], ['00:30 pending']]);
});

test("00:30 moved to 23:00 keeps tonight's dose, and moving it back adds none", () => {
  const { patient, id } = takenOnMonday('00:30');
  patient.goTo('12:00');
  patient.edit(id, at('23:00'));
  assert.deepEqual(patient.day(), ['00:30 taken', '23:00 pending']);
  patient.edit(id, at('00:30'));
  assert.deepEqual([MONDAY, TUESDAY].map(patient.day), [['00:30 taken'], ['00:30 pending']]);
});

const COURSES = {
  'a course with an end date': { endDate: THURSDAY },
  'a taper': { steps: [30, 20, 10, 5].map(amount => ({ days: 1, amount })) },
  'a cycle': { cycle: { on: 4, off: 30 } },
};
const wholeCourse = patient => patient.doses('2027-01-01', '2027-01-20');

for (const [name, course] of Object.entries(COURSES)) {
  test(`${name} keeps each of its doses when a time crosses midnight, on any day`, () => {
    for (const [from, to] of [
      ['23:00', '00:30'],
      ['00:30', '23:00'],
    ]) {
      for (const day of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY]) {
        const patient = newPatient(`${MONDAY} 00:00`);
        const id = patient.add({ ...at('11:00', from), ...course });
        const byPosition = () =>
          new Map(wholeCourse(patient).map(dose => [dose.position, [dose.amount, dose.optional]]));
        const before = byPosition();
        assert.equal(before.size, 8);
        patient.goTo(`${day} 12:00`);
        for (const times of [at('11:00', to), at('10:00', to), at('10:00', from)]) {
          patient.edit(id, times);
          assert.deepEqual(byPosition(), before, `${from} to ${to} on ${day}`);
          assert.ok(!patient.day().includes('12:00 pending'));
        }
      }
    }
  });
}

test('an end date that is picked after a move across midnight goes by the calendar', () => {
  for (const course of [{}, { endDate: '2027-01-15' }]) {
    const { patient, id } = takenOnMonday('00:30', course);
    patient.edit(id, at('23:00'));
    patient.edit(id, { endDate: THURSDAY });
    assert.equal(wholeCourse(patient).at(-1).date, THURSDAY);
  }
});

test('a course whose time is put right before its first dose starts that night, whole', () => {
  const patient = newPatient(`${MONDAY} 12:00`);
  const id = patient.add({ ...at('00:30'), ...COURSES['a taper'] });
  patient.edit(id, at('23:00'));
  assert.deepEqual(patient.day(), ['23:00 pending']);
  assert.deepEqual(amounts(wholeCourse(patient)), [30, 20, 10, 5]);
});

test('a repeating notification marks its own dose after a move across midnight', () => {
  const { patient, id } = takenOnMonday('23:00');
  patient.edit(id, at('00:30'));
  patient.goTo(`${THURSDAY} 00:40`);
  const target = { time: '00:30', slots: [`${patient.schedule(id).id}/0`] };
  patient.take(dosesOfTarget(patient.source(), target, patient.time.now, namedZone(BERLIN)));
  assert.deepEqual(patient.day(), ['00:30 taken']);
});

test('a weekly dose taken at 00:30 is not asked for again when it is moved to 23:00', () => {
  const { patient, id } = takenOnMonday('00:30', { weekdays: [1] });
  patient.edit(id, at('23:00'));
  assert.deepEqual(patient.day(), ['00:30 taken']);
});

test('a weekly dose taken on Monday and moved to Tuesday waits for next week', () => {
  const { patient, id } = takenOnMonday('08:00', { weekdays: [1] });
  const dates = () => patient.doses(MONDAY, '2027-01-12').map(({ date }) => date);
  patient.edit(id, { weekdays: [2] });
  patient.edit(id, at('09:00'));
  assert.deepEqual(dates(), [MONDAY, '2027-01-12']);
  patient.edit(id, { weekdays: [5] });
  assert.deepEqual(dates(), [MONDAY, '2027-01-08']);
  patient.edit(id, { weekdays: [2] });
  patient.edit(id, { weekdays: [1, 2, 3, 4, 5, 6, 7] });
  assert.deepEqual(patient.day(TUESDAY), ['09:00 pending']);
});

test('a weekly dose missed on Monday and moved to Tuesday is due on Tuesday', () => {
  const patient = newPatient();
  const id = patient.add({ ...at('08:00'), weekdays: [1] });
  patient.goTo('18:00');
  patient.edit(id, { weekdays: [2] });
  assert.deepEqual(patient.day(TUESDAY), ['08:00 pending']);
});

test('times that move together keep their order, so the morning amount is not given twice', () => {
  const times = (first, second) => [
    { time: first, amount: 20 },
    { time: second, amount: 8 },
  ];
  const { patient, id } = takenOnMonday('08:00', { times: times('08:00', '13:00') });
  patient.edit(id, { times: times('11:00', '18:00') });
  assert.deepEqual(patient.day(), ['08:00 taken', '18:00 pending']);
  assert.deepEqual(amounts(patient.doses()), [20, 8]);
});

test('a new amount reaches the dose that is due, but none that is missed or taken', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00', '11:00', '12:00', '20:00'), { doseAmount: 10 });
  patient.goTo('12:10');
  patient.take([patient.doses()[1]]);
  patient.edit(id, {}, { doseAmount: 1, strength: '850 mg' });
  assert.deepEqual(amounts(patient.doses()), [10, 10, 1, 1]);
  assert.equal(patient.doses()[2].strength, '850 mg');
  assert.equal(patient.day()[2], '12:00 pending');
});

test('a pause that is taken back at once leaves the due dose due', () => {
  const patient = newPatient();
  const id = patient.add(at('23:00'));
  patient.goTo(`${TUESDAY} 00:10`);
  for (const paused of [true, false]) patient.setPaused(patient.schedule(id), paused);
  assert.deepEqual(patient.day(MONDAY), ['23:00 pending']);
});

test('a taper given to an every-8-hours medicine keeps its rhythm', () => {
  const { patient, id } = takenOnMonday('22:00', { everyHours: 8 });
  patient.goTo(`${WEDNESDAY} 09:00`);
  patient.edit(id, { startDate: WEDNESDAY, steps: [{ days: 3, amount: 2 }] });
  assert.deepEqual(patient.day(), ['06:00 missed', '14:00 pending', '22:00 pending']);
});
