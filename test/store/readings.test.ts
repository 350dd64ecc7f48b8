import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dosesToday, EVERY_WEEKDAY, HOUR, MINUTE, saveTask, toIso } from '@daykeel/domain';
import { daysToFill, historyReader, historyRows } from '../../src/features/readings/history';
import { createReadingActions } from '../../src/features/readings/reading-actions';
import { findReading, latestFigure } from '../../src/features/readings/reading-lookup';
import { doseSourceOf } from '../../src/services/doses/dose-source';
import { EVER, heartRates, NOON, offlinePhone, weight } from './drafts';

const pressure = (at = NOON) => ({
  type: 'bp',
  value1: 128,
  value2: 82,
  unit: 'mmHg',
  takenAt: toIso(at),
});
const pulse = (value1, at = NOON) => ({ type: 'pulse', value1, unit: 'bpm', takenAt: toIso(at) });

async function patient() {
  const { account } = await offlinePhone();
  const { records } = account;
  return {
    account,
    records,
    actions: createReadingActions(account, { now: () => NOON }),
    all: type => records.readings(type, EVER),
  };
}

test('a pressure and its pulse are edited, deleted and brought back together', async () => {
  const { actions, all } = await patient();
  const pulses = () => all('pulse').map(({ value1, takenAt }) => [value1, Date.parse(takenAt)]);
  actions.add([pressure(), pulse(70)]);

  actions.change(all('bp')[0], [pressure(NOON - DAY), pulse(72, NOON - DAY)]);
  assert.deepEqual([all('bp').length, pulses()], [1, [[72, NOON - DAY]]]);

  const undoChange = actions.change(all('bp')[0], [pressure(NOON - DAY)]);
  assert.deepEqual(pulses(), []);
  undoChange();

  const undoRemove = actions.remove(all('bp')[0]);
  assert.deepEqual([all('bp'), pulses()], [[], []]);
  undoRemove();
  assert.deepEqual([all('bp').length, pulses()], [1, [[72, NOON - DAY]]]);
});

test('logging completes the reading task, and Undo opens it again', async () => {
  const { actions, records, all } = await patient();
  const timing = { times: [{ time: '12:30' }], weekdays: EVERY_WEEKDAY, startDate: '2026-03-10' };
  const task = { subjectType: 'reading', readingType: 'bp', title: 'Pressure', timing };
  records.apply(saveTask(doseSourceOf(records), task, NOON - DAY));
  const statuses = () => dosesToday(doseSourceOf(records), NOON).map(({ status }) => status);

  const undo = actions.add([pressure()]);
  assert.deepEqual(statuses(), ['taken']);
  undo();
  assert.deepEqual([statuses(), all('bp')], [['pending'], []]);
});

test('the latest steps are the day’s total', async () => {
  const { records } = await patient();
  const hour = (at, value1) =>
    weight(at, { type: 'steps', unit: 'steps', value1, spanMinutes: 60 });
  records.apply([hour(NOON - DAY, 900), hour(NOON - 2 * HOUR, 3000), hour(NOON - HOUR, 500)]);
  assert.equal(latestFigure(records, 'steps').value1, 3500);
});

test('the history skips empty years and reads only the days that are asked for', async () => {
  const { records } = await patient();
  records.apply([0, 1, 800, 801].map(daysAgo => weight(NOON - daysAgo * DAY)));
  const dates = (count, last?) =>
    historyReader(records, ['weight', 'bp'], last)(count).map(({ date }) => date);
  assert.deepEqual(dates(3), ['2026-03-10', '2026-03-09', '2023-12-31']);
  assert.deepEqual(dates(9, '2025-01-01'), ['2023-12-31', '2023-12-30']);
});

test('history first reads as many days as fill the list, and stops where they run out', async () => {
  const { records } = await patient();
  records.apply([0, 1, 2, 3].map(daysAgo => weight(NOON - daysAgo * DAY)));
  const readDays = historyReader(records, ['weight']);
  assert.equal(daysToFill(readDays, 5), 3);
  assert.equal(readDays(daysToFill(readDays, 50)).length, 4);
});

test('a day’s watch samples are one row until opened, and each leads to its reading', async () => {
  const { account, records } = await patient();
  await account.imports.upsert(heartRates(50));
  records.apply([weight(NOON - MINUTE), weight(NOON, { type: 'heart_rate', unit: 'bpm' })]);
  const days = historyReader(records, ['weight', 'heart_rate'])(5);

  const closed = historyRows(days, new Set());
  assert.deepEqual(
    closed.map(({ kind }) => kind),
    ['day', 'sample', 'sample', 'bundle'],
  );
  const samples = historyRows(days, new Set([closed[3].key])).slice(4);
  assert.equal(samples.length, 50);
  const found = findReading(records, { type: 'heart_rate', takenAt: samples[0].takenAt });
  assert.deepEqual([found.source, found.value1], ['health_connect', samples[0].reading.value1]);
});
