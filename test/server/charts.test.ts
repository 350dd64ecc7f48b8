import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE } from '@daykeel/domain';
import { linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule, aTakenDose } from '../support/changes';
import { chartOf, on, stream, type Sample } from '../support/chart-facts';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();
const NOW = on('01-07 21:00');

beforeEach(() => server.clock.set(NOW));

async function linkedPatient(changes) {
  const { patient, member: doctor, linkId } = await linkedPair(server);
  await syncDevice(patient, 'Europe/Berlin').store(changes);
  return { patient, doctor, linkId, read: path => doctor.get(`/patients/${patient.id}/${path}`) };
}

test("a month of 5-minute glucose is the phone's own chart, in under 30 KB", async () => {
  const start = on('2026-12-01 00:00');
  const glucose: Sample[] = [
    ...stream(start, 31 * 288, 5 * MINUTE, i => Math.round(150 + 110 * Math.sin(i / 17))),
    ...Array.from({ length: 124 }, (_, i): Sample => [
      start + (i * 360 + 1) * MINUTE,
      200 + i,
      { mealTag: 'after_meal' },
    ]),
  ];
  const { read } = await linkedPatient(
    glucose.map(([at, value1, detail]) => aReading(at, { value1, ...detail })),
  );
  const { body } = await read('chart?type=glucose&length=month&first=2026-12-01');
  const onPhone = JSON.stringify(
    chartOf('glucose', 'month', '2026-12-01', { glucose }, { now: NOW }),
  );
  assert.deepEqual(body, JSON.parse(onPhone));
  assert.equal(body.figures.average.count, glucose.length);
  assert.ok(onPhone.length < 30_000);
});

function weekOfDoses() {
  const monday = on('01-04 06:00');
  const [metformin, ramipril] = [aMedicine(monday), aMedicine(monday, { name: 'Ramipril' })];
  const schedules = [
    aSchedule(monday, { medicineId: metformin.record.id }),
    aSchedule(monday, { medicineId: ramipril.record.id, times: ['20:00'] }),
    aSchedule(monday, { subjectType: 'activity', title: 'Walk', times: ['16:00'] }),
  ];
  const taken = (index, when) => aTakenDose(on(when), { scheduleId: schedules[index].record.id });
  const answers = [
    ...['04', '05', '07'].map(day => taken(0, `01-${day} 08:00`)),
    taken(1, '01-04 20:00'),
    taken(2, '01-05 16:00'),
  ];
  return [metformin, ramipril, ...schedules, ...answers];
}

test('a report has adherence overall and for each medicine, without tasks or pending doses', async () => {
  const { read } = await linkedPatient(weekOfDoses());
  const { body } = await read('report?length=week&first=2027-01-04');
  assert.deepEqual(body.adherence, {
    taken: 4,
    skipped: 0,
    missed: 3,
    pending: 7,
    due: 7,
    percent: 57,
  });
  assert.equal(body.previousAdherence.percent, null);
  assert.deepEqual(
    body.medicines.map(({ name, percent }) => `${name} ${percent}`),
    ['Metformin 75', 'Ramipril 33'],
  );
  assert.deepEqual(body.tasks, [{ title: 'Walk', done: 1, due: 4 }]);
});

test('a chart marks doses taken and missed, and the start of each medicine', async () => {
  const { read } = await linkedPatient(weekOfDoses());
  const { body } = await read('chart?type=bp&length=week&first=2027-01-04');
  assert.deepEqual(
    body.doses.map(({ missed, names }) => (missed ? names.join() : 'taken')),
    ['taken', 'taken', 'taken', 'Ramipril', 'Metformin', 'Ramipril', 'taken'],
  );
  assert.deepEqual(
    body.changes.map(({ kind }) => kind),
    ['started', 'started'],
  );
});

test("a day is the patient's own, and its flags follow a new range", async () => {
  const { read, doctor, patient } = await linkedPatient([
    aReading(on('01-07 00:30'), { value1: 160 }),
  ]);
  const above = async () =>
    (await read('chart?type=glucose&length=day&first=2027-01-07')).body.figures.above;
  assert.equal(await above(), 0);
  await doctor.put(`/patients/${patient.id}/ranges/glucose`, { low: 80, high: 140 });
  assert.equal(await above(), 1);
  assert.deepEqual((await read('last-measured')).body, { glucose: on('01-07 00:30') });
});

test('a year of anything but weight, or a malformed period, is refused', async () => {
  const { read } = await linkedPatient([]);
  assert.equal((await read('chart?type=weight&length=year&first=2027-01-01')).status, 200);
  for (const path of [
    'chart?type=glucose&length=year&first=2027-01-01',
    'chart?type=bp&length=day&first=2027-02-30',
    'chart?type=mood&length=day&first=2027-01-01',
    'report?length=year&first=2027-01-01',
    'report',
  ]) {
    assert.equal((await read(path)).status, 422, path);
  }
});

test('unlinking ends access to charts and reports at once', async () => {
  const { read, patient, linkId } = await linkedPatient([]);
  const paths = [
    'chart?type=bp&length=day&first=2027-01-07',
    'report?length=day&first=2027-01-07',
    'last-measured',
  ];
  const statuses = () => Promise.all(paths.map(async path => (await read(path)).status));
  assert.deepEqual(await statuses(), [200, 200, 200]);
  await patient.delete(`/links/${linkId}`);
  assert.deepEqual(await statuses(), [404, 404, 404]);
});
