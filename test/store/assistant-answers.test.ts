import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as domain from '@daykeel/domain';
import { createAnswerText } from '../../src/features/assistant/answer-text';
import { createWording } from '../../src/i18n/wording';
import { doseSourceOf } from '../../src/services/doses/dose-source';
import { offlinePhone, someone, weight } from './drafts';

const wording = createWording({ language: 'en', country: 'GB', hour12: false, firstWeekday: 1 });

/** Metformin at 08:00 and 20:00 since yesterday morning; only the first dose was taken. */
async function patient() {
  const { records } = (await offlinePhone()).account;
  const at = (time, day = '10') => domain.instantOf(`2026-03-${day}`, time, records.zone());
  const metformin = {
    name: 'Metformin',
    strength: '500 mg',
    doseAmount: 1,
    doseUnit: 'tablet',
    timing: {
      times: [{ time: '08:00' }, { time: '20:00' }],
      weekdays: domain.EVERY_WEEKDAY,
      startDate: '2026-03-09',
    },
  };
  records.apply(domain.saveMedicine(doseSourceOf(records), metformin, at('07:00', '09')));
  const [first] = domain.dosesToday(doseSourceOf(records), at('08:00', '09'));
  records.apply(domain.takeDose(first, at('08:00', '09')));

  const text = (units = {}) =>
    createAnswerText(
      wording,
      { ...someone().user, ...units },
      {
        doses: doseSourceOf(records),
        stockChanges: [],
        ranges: domain.DEFAULT_RANGES,
        series: records.series,
      },
      at('08:30'),
    );
  const glucose = (value1, day) =>
    records.apply([weight(at('07:00', day), { type: 'glucose', unit: 'mg/dL', value1 })]);
  return { text, glucose };
}

test('the next dose comes after any that is due now', async () => {
  const [due, next, framing] = (await patient()).text().answer('nextDose').split('\n\n');
  assert.equal(due, 'Due now:\n• Today 08:00 · Metformin · 500 mg · 1 tablet');
  assert.equal(next, 'Your next dose:\n• Today 20:00 · Metformin · 500 mg · 1 tablet');
  assert.match(framing, /not a diagnosis/);
});

test('missed doses are listed, and an open one is not among them', async () => {
  const [list] = (await patient()).text().answer('missed').split('\n\n');
  assert.match(list, /^1 dose was missed.*\n• Yesterday 20:00 · Metformin[^\n]*$/);
});

test('the week’s figures cover seven days, in the patient’s unit', async () => {
  const { text, glucose } = await patient();
  glucose(400, '03');
  glucose(110, '04');
  glucose(250, '10');
  const answer = text({ glucoseUnit: 'mmol/L' }).answer('figures');
  assert.match(answer, /Blood pressure: no readings/);
  assert.match(
    answer,
    /2 readings\n• Average 10.0\u00a0mmol\/L\n• Lowest 6.1, highest 13.9\n• 1 above/,
  );
});

test('the visit’s topics are what was out of range and what was not taken', async () => {
  const { text, glucose } = await patient();
  glucose(110, '04');
  assert.doesNotMatch(text().answer('visit'), /Glucose/);
  glucose(60, '01');
  assert.match(text().answer('visit'), /1 below your safe range[^]*Metformin: 1 of 2 doses taken/);
});
