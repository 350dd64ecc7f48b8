import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  doseProblems,
  HOUR,
  lastTakenWarning,
  localDateOf,
  medicineChanges,
  timingSchema,
  toIso,
} from '@daykeel/domain';
import { at, BERLIN, NEW_YORK, newPatient } from './patient';

const dates = doses => doses.map(dose => dose.date.slice(5));
const gapsInHours = doses =>
  doses.slice(1).map((dose, index) => (dose.dueAt - doses[index].dueAt) / HOUR);
const TAPER = { startDate: '2027-02-01', steps: [30, 20, 10].map(amount => ({ days: 7, amount })) };

test('a daily time follows the Berlin clock through both changes, once a day', () => {
  const patient = newPatient();
  patient.add(at('02:30', '07:00'));
  const utc = date => patient.doses(date).map(dose => toIso(dose.dueAt).slice(11, 16));
  assert.deepEqual(utc('2027-03-27'), ['01:30', '06:00']);
  assert.deepEqual(utc('2027-03-28'), ['01:30', '05:00']);
  assert.deepEqual(utc('2027-10-31'), ['00:30', '06:00']);
});

test('20:00 taken in Berlin does not come again that day in New York', () => {
  const patient = newPatient();
  patient.add(at('20:00'));
  patient.goTo('20:00');
  patient.take(patient.doses());
  patient.goTo('23:00');
  patient.landIn(NEW_YORK);
  assert.deepEqual(patient.day(), ['20:00 taken']);
  assert.equal(patient.doses('2027-01-05')[0].dueAt, patient.instant('2027-01-05 20:00'));
});

test('after 20:00 in New York, 08:00 in Berlin stays and warns of a dose 6 hours ago', () => {
  const patient = newPatient('2027-01-04 19:00', NEW_YORK);
  patient.add(at('08:00', '20:00'));
  patient.goTo('20:00');
  patient.take([patient.doses()[1]]);
  patient.goTo('2027-01-05 01:00');
  patient.landIn(BERLIN);
  patient.goTo('08:00');
  assert.deepEqual(patient.day(), ['08:00 pending', '20:00 pending']);
  assert.equal(
    lastTakenWarning(patient.source(), patient.doses()[0], patient.time.now),
    patient.time.now - 6 * HOUR,
  );
});

test('a time that a flight east jumps over is due on landing, but never two of one medicine', () => {
  const patient = newPatient('2027-01-04 19:00', NEW_YORK);
  patient.add(at('06:00', '08:00', '14:00'));
  patient.goTo('2027-01-05 02:30');
  patient.landIn(BERLIN);
  assert.deepEqual(patient.day(), ['08:35 optional', '08:35 pending', '14:00 pending']);
});

test('a medicine on home time keeps the home clock abroad', () => {
  const patient = newPatient();
  patient.add({ ...at('20:00'), homeZone: BERLIN });
  patient.goTo('12:00');
  patient.landIn(NEW_YORK);
  assert.deepEqual(patient.day('2027-01-05'), ['14:00 pending']);
});

test('every 8 hours keeps elapsed time across a clock change and a flight', () => {
  const patient = newPatient('2027-03-26 05:00');
  patient.add({ ...at('06:00'), everyHours: 8 });
  patient.goTo('2027-03-30 12:00');
  patient.landIn(NEW_YORK);
  const doses = patient.doses('2027-03-26', '2027-04-02');
  assert.deepEqual(new Set(gapsInHours(doses)), new Set([8]));
  assert.deepEqual(
    doses.map(dose => dose.position),
    doses.map((_, number) => `#${number}`),
  );
});

test('changing an interval or its start neither doubles nor loses the next dose', () => {
  const patient = newPatient('2027-01-04 05:00');
  const id = patient.add({ ...at('06:00'), everyHours: 8 });
  patient.goTo('2027-01-10 06:30');
  patient.take([patient.doses()[0]]);
  patient.edit(id, at('07:00'));
  assert.deepEqual(patient.day(), ['06:00 taken', '15:00 pending', '23:00 pending']);
  patient.edit(id, { everyHours: 12 });
  assert.deepEqual(patient.day(), ['06:00 taken', '19:00 pending']);
  patient.edit(id, { ...at('08:00', '20:00'), everyHours: null });
  assert.deepEqual(patient.day(), ['06:00 taken', '20:00 pending']);
});

test('a dose taken early is not asked for again after a switch to or from an interval', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00', '20:00'));
  patient.take([patient.doses()[0]]);
  patient.edit(id, { ...at('08:00'), everyHours: 12 });
  assert.deepEqual(patient.day(), ['08:00 taken', '20:00 pending']);

  patient.goTo('2027-01-10 07:30');
  patient.take([patient.doses()[0]]);
  patient.edit(id, { ...at('09:00', '21:00'), everyHours: null });
  assert.deepEqual(patient.day(), ['08:00 taken', '21:00 pending']);
});

test('every third day counts from the start date', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), cycle: { on: 1, off: 2 } });
  assert.deepEqual(dates(patient.doses('2027-01-01', '2027-01-12')), ['01-04', '01-07', '01-10']);
});

test('21 days on and 7 off starts again on day 29', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), cycle: { on: 21, off: 7 } });
  assert.deepEqual(dates(patient.doses('2027-01-23', '2027-02-02')), [
    '01-23',
    '01-24',
    '02-01',
    '02-02',
  ]);
});

test('days of the month that a month lacks fall once on its last day', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), monthDays: [15, 30, 31] });
  assert.deepEqual(dates(patient.doses('2027-01-20', '2027-03-01')), [
    '01-30',
    '01-31',
    '02-15',
    '02-28',
  ]);
});

test('chosen weekdays end with the end date, which is included', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), weekdays: [1, 7], endDate: '2027-01-11' });
  assert.deepEqual(dates(patient.doses('2027-01-04', '2027-01-31')), ['01-04', '01-10', '01-11']);
});

test('a taper from 1 February shows 20 on the 8th and nothing on the 22nd', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), ...TAPER });
  const amounts = ['07', '08', '21', '22'].map(day => patient.doses(`2027-02-${day}`)[0]?.amount);
  assert.deepEqual(amounts, [30, 20, 10, undefined]);
});

test('each time can have its own amount', () => {
  const patient = newPatient();
  patient.add({ times: [{ time: '08:00' }, { time: '20:00', amount: 0.5 }] });
  assert.deepEqual(
    patient.doses().map(dose => dose.amount),
    [1, 0.5],
  );
});

test('starts, dose changes and stops are marked, and a moved time is not', () => {
  const patient = newPatient();
  const id = patient.add({ ...at('08:00'), ...TAPER });
  patient.goTo('2027-02-03 12:00');
  patient.edit(id, at('09:00'));
  const changes = medicineChanges(patient.source(), { from: 0, to: Infinity });
  assert.deepEqual(
    changes.map(change => `${localDateOf(change.at, patient.source().zone)} ${change.kind}`),
    ['2027-02-01 started', '2027-02-08 changed', '2027-02-15 changed', '2027-02-22 stopped'],
  );
  assert.equal(changes[1].amount, 20);
});

test('an impossible timing is refused with the reason', () => {
  const problemOf = parts =>
    timingSchema.safeParse(newPatient().timing(parts)).error?.issues[0].message;
  assert.equal(problemOf(at('08:00', '08:00')), doseProblems.repeatedTime);
  assert.equal(
    problemOf(at(...[...'012345678'].map(hour => `0${hour}:00`))),
    doseProblems.tooManyTimes,
  );
  assert.equal(problemOf({ weekdays: [] }), doseProblems.noDays);
  assert.equal(problemOf({ endDate: '2027-01-03' }), doseProblems.endBeforeStart);
  assert.equal(problemOf({ ...at('08:00'), everyHours: 0 }), doseProblems.hoursOutOfRange);
  assert.equal(problemOf({ everyHours: 8 }), doseProblems.intervalNeedsOneTime);
});
