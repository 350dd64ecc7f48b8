import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  adherenceByDay,
  adherenceByMedicine,
  adherenceOfCounts,
  commonProblems,
  completeReadingTask,
  DAY,
  doseProblems,
  dosesToday,
  isEarly,
  lastTakenAt,
  lastTakenWarning,
  missedDoses,
  nextDose,
  occurrenceOf,
  SECOND,
  takenTimeProblem,
  toIso,
} from '@daykeel/domain';
import { at, newPatient } from './patient';

test('a dose is pending at 09:59:59 and missed at 10:00:00, with nothing written', () => {
  const patient = newPatient();
  patient.add(at('08:00'));
  patient.goTo(patient.instant('10:00') - SECOND);
  assert.deepEqual(patient.day(), ['08:00 pending']);
  patient.goTo('10:00');
  assert.deepEqual(patient.day(), ['08:00 missed']);
  assert.deepEqual(
    patient.records.occurrences({ from: patient.time.now - DAY, to: patient.time.now }),
    [],
  );
});

test('a Take made offline at 08:05 is taken and not late on a device that saw 10:01 pass', () => {
  const [phone, tablet] = [newPatient(), newPatient()];
  tablet.add(at('08:00'), { id: phone.add(at('08:00')) });
  phone.goTo('08:05');
  phone.take(phone.doses());
  tablet.goTo('10:01');
  const { answer } = phone.doses()[0];
  assert.equal(occurrenceOf(tablet.doses()[0]).id, answer.id);

  tablet.records.apply([{ entity: 'occurrence', record: answer }]);
  assert.deepEqual(tablet.day(), ['08:00 taken']);
  assert.equal(tablet.doses()[0].answer.lateRecorded, false);
});

test("Monday's 23:00 dose is still on Today at 00:20, and taking it leaves Tuesday's pending", () => {
  const patient = newPatient();
  patient.add(at('23:00'));
  patient.goTo('2027-01-05 00:20');
  const today = () => dosesToday(patient.source(), patient.time.now);
  patient.take([today()[0]]);
  assert.deepEqual(
    today().map(dose => [dose.date, dose.status]),
    [
      ['2027-01-04', 'taken'],
      ['2027-01-05', 'pending'],
    ],
  );
});

test("last night's dose leaves Today once it is missed", () => {
  const patient = newPatient();
  patient.add(at('23:00'));
  patient.goTo('2027-01-05 01:00');
  assert.equal(dosesToday(patient.source(), patient.time.now).length, 1);
  assert.equal(missedDoses(patient.source(), patient.time.now).length, 1);
});

test('a late Take warns on the next dose, and its time can be corrected', () => {
  const patient = newPatient();
  patient.add(at('08:30', '12:30'));
  patient.goTo('11:19');
  patient.take([patient.doses()[0]]);
  const warning = () => lastTakenWarning(patient.source(), patient.doses()[1], patient.time.now);
  assert.equal(warning(), patient.instant('11:19'));

  patient.takeAt(patient.doses()[0], patient.instant('08:35'));
  assert.equal(warning(), null);
  assert.equal(patient.doses()[0].answer.lateRecorded, true);
});

test('a weekly medicine taken three days late warns on the next week’s dose', () => {
  const patient = newPatient();
  patient.add({ ...at('08:00'), weekdays: [1] });
  patient.goTo('2027-01-07 09:00');
  patient.take(patient.doses('2027-01-04'));
  patient.goTo('2027-01-11 08:00');
  assert.equal(
    lastTakenWarning(patient.source(), patient.doses()[0], patient.time.now),
    patient.instant('2027-01-07 09:00'),
  );
});

test('correcting the time of a prompt Take in the evening does not make it late', () => {
  const patient = newPatient();
  patient.add(at('08:00'));
  patient.take(patient.doses());
  patient.goTo('21:00');
  patient.takeAt(patient.doses()[0], patient.instant('11:00'));
  assert.equal(patient.doses()[0].answer.lateRecorded, false);
});

test('Take asks first only when it is more than 2 hours early', () => {
  const patient = newPatient();
  patient.add(at('20:00'));
  const [dose] = patient.doses();
  assert.deepEqual(
    ['17:59', '18:00', '23:00'].map(time => isEarly(dose, patient.instant(time))),
    [true, false, false],
  );
});

test('a missed dose is recorded between 12 hours before it was due and now, and counts as late', () => {
  const patient = newPatient();
  patient.add(at('08:00', '20:00'));
  patient.goTo('10:01');
  const [missed] = missedDoses(patient.source(), patient.time.now);
  const problemAt = moment => takenTimeProblem(missed, patient.instant(moment), patient.time.now);
  assert.equal(problemAt('10:02'), commonProblems.inFuture);
  assert.equal(problemAt('2027-01-03 19:59'), doseProblems.takenTooEarly);
  assert.equal(problemAt('2027-01-03 20:00'), undefined);
  assert.throws(() => patient.takeAt(missed, patient.instant('10:02')), RangeError);
  assert.equal(nextDose(patient.source(), patient.time.now).dueAt, patient.instant('20:00'));

  patient.takeAt(missed, patient.instant('09:00'));
  assert.equal(patient.doses()[0].answer.lateRecorded, true);
  assert.equal(patient.adherence().percent, 100);
});

test('Missed items reaches back seven days', () => {
  const patient = newPatient();
  patient.add(at('08:00'));
  patient.goTo('2027-01-20 12:00');
  const dates = missedDoses(patient.source(), patient.time.now).map(dose => dose.date);
  assert.deepEqual([dates.length, dates[0], dates.at(-1)], [7, '2027-01-20', '2027-01-14']);
});

test('a skipped dose keeps its reason until it is taken after all', () => {
  const patient = newPatient();
  patient.add(at('08:00'));
  patient.skip(patient.doses(), 'Felt sick');
  assert.equal(patient.doses()[0].answer.skipReason, 'Felt sick');
  assert.equal(patient.adherence().percent, 0);
  patient.take(patient.doses());
  assert.equal(patient.doses()[0].answer.skipReason, null);
});

test('tasks, as-needed and paused doses are outside adherence', () => {
  const patient = newPatient();
  const scheduled = patient.add(at('08:00', '12:00'));
  const asNeeded = patient.add(at(), { name: 'Salbutamol' });
  patient.setPaused(patient.schedule(patient.add(at('09:00'), { name: 'Ramipril' })), true);
  patient.addBloodPressureTask(at('10:00'));
  patient.take([patient.doses()[0]]);
  patient.goTo('15:00');
  for (let puff = 0; puff < 3; puff++)
    patient.takeAsNeeded(patient.medicine(asNeeded), patient.schedule(asNeeded));

  assert.equal(patient.doses().filter(dose => dose.asNeeded).length, 3);
  assert.equal(lastTakenAt(patient.source(), asNeeded, patient.time.now), patient.time.now);
  assert.equal(patient.adherence().percent, 50);
  assert.deepEqual([...adherenceByMedicine(patient.doses()).keys()], [scheduled]);
  assert.equal(adherenceByDay(patient.doses()).get('2027-01-04').due, 2);
});

test('39 of 56 is 69%, and nothing due has no percentage', () => {
  assert.equal(adherenceOfCounts({ taken: 39, skipped: 7, missed: 10, pending: 2 }).percent, 69);
  assert.equal(adherenceOfCounts({ taken: 0, skipped: 0, missed: 0, pending: 2 }).percent, null);
});

test('a reading completes the nearest task of its type, and a second reading no other', () => {
  const patient = newPatient();
  patient.addBloodPressureTask(at('08:00', '09:30', '20:00'));
  const log = (type, time) => {
    patient.goTo(time);
    patient.records.apply(
      completeReadingTask(
        patient.source(),
        { type, takenAt: toIso(patient.time.now) },
        patient.time.now,
      ),
    );
  };
  log('glucose', '07:55');
  assert.equal(patient.day()[0], '08:00 pending');
  log('bp', '08:05');
  log('bp', '08:07');
  assert.deepEqual(patient.day(), ['08:00 taken', '09:30 pending', '20:00 pending']);
  log('bp', '16:00');
  assert.deepEqual(patient.day(), ['08:00 taken', '09:30 taken', '20:00 pending']);
});
