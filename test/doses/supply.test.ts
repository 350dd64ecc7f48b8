import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, DAY, supplyOf } from '@daykeel/domain';
import { at, newPatient } from './patient';

function tracked(timing, supplyCount, doseAmount = 1) {
  const patient = newPatient();
  const id = patient.add(timing, {
    supply: { refillAmount: 60, remindDays: 7 },
    supplyCount,
    doseAmount,
  });
  const supply = (source = patient.source()) =>
    supplyOf(source, patient.medicine(id), patient.records.list('stock_change'), patient.time.now);
  return { patient, id, supply };
}

test('Take pressed twice is one record and one tablet, and Undo restores both', () => {
  const { patient, supply } = tracked(at('08:00'), 30);
  patient.goTo('08:00');
  const row = patient.doses();
  patient.take(row);
  patient.goTo('08:01');
  patient.take(row);
  assert.equal(patient.doses()[0].actedAt, patient.instant('08:00'));
  assert.deepEqual([patient.day(), supply().left], [['08:00 taken'], 29]);
  patient.undo(row);
  assert.deepEqual([patient.day(), supply().left], [['08:00 pending'], 30]);
});

test('the supply runs out at the first dose that it cannot cover, until it is refilled', () => {
  const { patient, id, supply } = tracked(at('08:00', '20:00'), 5);
  assert.deepEqual(supply(), {
    left: 5,
    runsOutAt: patient.instant('2027-01-06 20:00'),
    low: true,
  });
  const undo = patient.refill(id, 60);
  assert.deepEqual([supply().left, supply().low], [65, false]);
  undo();
  assert.equal(supply().left, 5);
});

test('a course with just enough never runs out, in fractions too', () => {
  const { supply } = tracked({ ...at('08:00'), endDate: '2027-01-06' }, 0.3, 0.1);
  assert.deepEqual(supply(), { left: 0.3, runsOutAt: null, low: false });
});

test('a count already allows for a dose that is recorded after it', () => {
  const { patient, id, supply } = tracked(at('08:00'), 30);
  patient.goTo('12:00');
  patient.countSupply(id, 20);
  patient.takeAt(patient.doses()[0], patient.instant('08:00'));
  assert.equal(supply().left, 20);
});

test('a year of refills stays exact, and only recent months are read', () => {
  const { patient, id, supply } = tracked(at('08:00'), 40);
  const days = datesBetween('2027-01-04', '2027-12-31');
  for (const date of days) {
    patient.goTo(`${date} 08:00`);
    patient.take(patient.doses());
    if (date.endsWith('-01')) patient.refill(id, 31);
  }
  let earliest = Infinity;
  const answers = span => {
    earliest = Math.min(earliest, span.from);
    return patient.records.occurrences(span);
  };
  assert.equal(supply({ ...patient.source(), answers }).left, 40 + 11 * 31 - days.length);
  assert.ok(earliest > patient.time.now - 70 * DAY);
});
