import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, findDuplicateMedicine, previewNextDue } from '@daykeel/domain';
import { at, newPatient } from './patient';

function takeEachMorning(patient, first, last) {
  for (const date of datesBetween(first, last)) {
    patient.goTo(`${date} 08:00`);
    patient.take(patient.doses());
  }
}

test('08:00 and 20:00 added at 07:00 are two pending doses', () => {
  const patient = newPatient();
  patient.add(at('08:00', '20:00'));
  assert.deepEqual(patient.day(), ['08:00 pending', '20:00 pending']);
  assert.deepEqual(patient.day('2027-01-03'), []);
});

for (const time of ['09:30', '15:00']) {
  test(`added at ${time}, the morning dose is offered, never missed, and counts only if answered`, () => {
    const [silent, answering] = [
      newPatient(`2027-01-04 ${time}`),
      newPatient(`2027-01-04 ${time}`),
    ];
    for (const patient of [silent, answering]) patient.add(at('08:00', '20:00'));
    silent.goTo('19:00');
    assert.deepEqual(silent.day(), ['08:00 optional', '20:00 pending']);
    assert.equal(silent.adherence().percent, null);
    silent.goTo('2027-01-05 07:00');
    assert.deepEqual(silent.day('2027-01-04'), ['20:00 missed']);

    answering.take([answering.doses()[0]]);
    assert.equal(answering.adherence().taken, 1);
    assert.equal(answering.doses()[0].answer.lateRecorded, false);
  });
}

const EDITS_AFTER_A_TAKE = {
  'moving it to 09:00': [at('09:00', '20:00')],
  'removing it and later adding 09:00': [at('20:00'), at('09:00', '20:00')],
  'switching the preset and back': [
    at('09:00'),
    at('09:00', '14:00', '21:00'),
    at('08:00', '20:00'),
  ],
  'switching to an interval and back': [
    { ...at('09:00'), everyHours: 12 },
    { ...at('09:00', '20:00'), everyHours: null },
  ],
  'switching to as needed and back': [at(), at('09:00', '20:00')],
};
for (const [name, edits] of Object.entries(EDITS_AFTER_A_TAKE)) {
  for (const time of ['07:30', '08:30']) {
    test(`with 08:00 taken at ${time}, ${name} gives no extra dose`, () => {
      const patient = newPatient();
      const id = patient.add(at('08:00', '20:00'));
      patient.goTo(time);
      patient.take([patient.doses()[0]]);
      for (const edit of edits) patient.edit(id, edit);
      assert.deepEqual(patient.day(), ['08:00 taken', '20:00 pending']);
    });
  }
}

test('16:00 moved to 17:50 at 15:00 leaves one dose, at 17:50', () => {
  const patient = newPatient();
  const id = patient.add(at('16:00'));
  patient.goTo('15:00');
  patient.edit(id, at('17:50'));
  assert.deepEqual(patient.day(), ['17:50 pending']);
});

test('20:00 moved to 18:00 at 19:00 is due at 19:00 that day', () => {
  const patient = newPatient();
  const id = patient.add(at('20:00'));
  patient.goTo('19:00');
  patient.edit(id, at('18:00'));
  assert.deepEqual(
    [patient.day(), patient.day('2027-01-05')],
    [['19:00 pending'], ['18:00 pending']],
  );
});

test('two doses moved into the past never fall due together', () => {
  const patient = newPatient();
  const id = patient.add(at('16:00', '20:00'));
  patient.goTo('12:00');
  patient.edit(id, at('07:30', '11:00'));
  assert.deepEqual(patient.day(), ['07:30 optional', '12:00 pending']);
});

test('7 of 7 taken stays 100% and keeps its amounts after the time and dose change', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00'));
  takeEachMorning(patient, '2027-01-04', '2027-01-10');
  patient.edit(id, at('10:00'), { doseAmount: 2, strength: '850 mg' });
  patient.goTo('23:00');
  assert.deepEqual([patient.adherence().percent, patient.adherence().due], [100, 7]);
  assert.deepEqual(
    patient.doses('2027-01-10', '2027-01-11').map(dose => [dose.amount, dose.strength]),
    [
      [1, '500 mg'],
      [2, '850 mg'],
    ],
  );
});

test('3 taken and 1 missed stay 75% five days after the medicine is deleted', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00'));
  takeEachMorning(patient, '2027-01-04', '2027-01-06');
  patient.goTo('2027-01-07 12:00');
  patient.deleteMedicine(patient.medicine(id));
  patient.goTo('2027-01-12 12:00');
  assert.equal(patient.adherence().percent, 75);
  assert.equal(patient.doses('2027-01-07')[0].name, 'Metformin');
});

test('undoing a deletion brings back the dose that was due', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00', '20:00'));
  patient.goTo('08:30');
  const undo = patient.deleteMedicine(patient.medicine(id));
  assert.deepEqual(patient.day(), []);
  undo();
  assert.deepEqual(patient.day(), ['08:00 pending', '20:00 pending']);
});

test('10 days taken and 30 with the app closed are 10 of 40', () => {
  const patient = newPatient();
  patient.add(at('08:00'));
  takeEachMorning(patient, '2027-01-04', '2027-01-13');
  patient.goTo('2027-02-12 12:00');
  assert.deepEqual([patient.adherence().taken, patient.adherence().due], [10, 40]);
});

test('nothing is due or missed during a pause, even if the medicine is edited', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00', '20:00'));
  patient.setPaused(patient.schedule(id), true);
  patient.edit(id, at('08:00', '21:00'));
  patient.goTo('2027-01-09 15:00');
  patient.setPaused(patient.schedule(id), false);
  assert.equal(patient.adherence().due, 0);
  assert.deepEqual(patient.day(), ['08:00 optional', '21:00 pending']);
});

test('renaming a medicine adds no revision', () => {
  const patient = newPatient();
  const id = patient.add(at('20:00', '08:00'));
  patient.edit(id, {}, { name: 'Glucophage' });
  assert.deepEqual(
    [patient.schedule(id).revisions.length, patient.doses()[0].name],
    [1, 'Glucophage'],
  );
});

test('the preview names the next reminder, past a dose that is already taken', () => {
  const patient = newPatient();
  const preview = (parts, existing?) =>
    previewNextDue(patient.source(), patient.timing(parts), patient.time.now, existing);
  assert.equal(preview({ ...at('08:00'), weekdays: [5] }), patient.instant('2027-01-08 08:00'));
  assert.equal(preview(at()), null);

  const id = patient.add(at('08:00'));
  patient.take(patient.doses());
  assert.equal(preview(at('09:00'), patient.schedule(id)), patient.instant('2027-01-05 09:00'));
});

test('a medicine is a duplicate by name, whatever its case or strength, but not of itself', () => {
  const patient = newPatient();
  const id = patient.add(at('08:00'));
  patient.add(at('08:00'), { name: 'Vitamin B12' });
  const duplicate = input => findDuplicateMedicine(patient.source().medicines, input)?.id;
  assert.equal(duplicate({ name: ' METFORMIN 850 mg' }), id);
  assert.equal(duplicate({ name: 'Metformin', id }), undefined);
  assert.equal(duplicate({ name: 'Vitamin B6' }), undefined);
  patient.deleteMedicine(patient.medicine(id));
  assert.equal(duplicate({ name: 'Metformin' }), undefined);
});
