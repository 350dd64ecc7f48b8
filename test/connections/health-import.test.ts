import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY, HEALTH_TYPES, HOUR, MINUTE, sleepByDay, stepsByDay } from '@daykeel/domain';
import { recordsOf } from '../../dev/app/stand-ins/health-connect/records';
import { demoDevices } from '../../dev/demo/devices';
import { clientFor } from '../../dev/demo/enrol';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { WELL_EQUIPPED } from '../../dev/demo/persona';
import { seedHistory } from '../../dev/demo/seed-history';
import { useTestServer } from '../support/server';
import { healthPhone } from './health-phone';
import { at, BERLIN, hourOfSteps, NOW, sample } from './samples';

const server = useTestServer();
beforeEach(() => server.clock.set(NOW));

const manyGlucose = Array.from({ length: 2500 }, (_, index) =>
  sample('glucose', NOW - (index + 1) * 3 * MINUTE, 90 + (index % 50)),
);

test('2,500 records in three pages import once, however often they are synced', async () => {
  const { connect, health, write, values, phone } = await healthPhone(server);
  write(...manyGlucose);
  await connect(['glucose']);
  await phone.sync();
  health.disconnect('keep');
  await connect(['glucose']);
  write(...manyGlucose);
  await health.sync();
  await phone.sync();

  assert.equal(values('glucose').length, 2500);
  const [{ count }] = await server.sql(
    `SELECT count(*) FROM records WHERE patient_id = $1 AND entity = 'reading'`,
    [phone.me.id],
  );
  assert.equal(count, 2500);
});

test('an import that the app’s death cuts short goes on from its page', async () => {
  const own = await healthPhone(server);
  own.write(...manyGlucose);
  const pagesRead = () => own.android.reads.filter(call => call.startsWith('readRecords')).length;
  own.android.beforeRead = () => pagesRead() === 3 && own.phone.kill();
  await own.connect(['glucose']);

  const added = [];
  own.android.beforeRead = () => added.push(own.health.activity.getState().tally?.added ?? 0);
  await own.reopen();
  await own.health.sync();
  assert.equal(Math.max(...added), 500);
  assert.equal(own.values('glucose').length, 2500);
});

test('3,000 steps from the phone and 3,100 from the watch in one hour are 3,100, and empty hours store nothing', async () => {
  const { connect, write, system, readings } = await healthPhone(server);
  const [fromWatch] = write(hourOfSteps(at('06:00'), 3100));
  system.records.put([
    { ...fromWatch, count: 3000, metadata: { id: 'phone', dataOrigin: 'android' } },
  ]);
  await connect(['steps']);
  assert.deepEqual(
    readings('steps').map(({ takenAt, value1, spanMinutes }) => [takenAt, value1, spanMinutes]),
    [['2027-01-07T05:00:00.000Z', 3100, 60]],
  );
});

test('hours of steps begin on the patient’s own hour where the zone is half an hour off', async () => {
  const { connect, write, readings, phone } = await healthPhone(server);
  phone.travelTo('Asia/Kolkata');
  write(hourOfSteps(Date.parse('2027-01-06T18:30:00Z'), 400));
  await connect(['steps']);
  assert.deepEqual(
    readings('steps').map(({ takenAt }) => takenAt),
    ['2027-01-06T18:30:00.000Z'],
  );
});

test('three sleep records from 23:00 are 7 h 05 min on the waking date', async () => {
  const { connect, write, series } = await healthPhone(server);
  const bed = at('23:00', '2027-01-06');
  write(
    ...['01:18', '03:40', '06:05'].map(woke =>
      sample('sleep', at(woke), (at(woke) - bed) / MINUTE),
    ),
  );
  await connect(['sleep']);
  assert.deepEqual(
    sleepByDay(series('sleep'), BERLIN).map(({ date, total }) => [date, total]),
    [['2027-01-07', 425]],
  );
});

test('each type arrives in its stored unit, and sleep without the time awake', async () => {
  const { connect, write, readings } = await healthPhone(server);
  write(
    sample('bp', at('07:00'), 128, { value2: 82 }),
    sample('weight', at('07:00'), 78.4000015),
    sample('glucose', at('07:00'), 100.8, { sensor: true }),
    sample('sleep', at('07:00'), 430, { spanMinutes: 465 }),
  );
  await connect();
  const [[bp], [weight], [glucose], [sleep]] = ['bp', 'weight', 'glucose', 'sleep'].map(readings);
  assert.deepEqual([bp.value1, bp.value2, bp.source], [128, 82, 'health_connect']);
  assert.deepEqual([weight.value1, glucose.value1, glucose.sensor], [78.4, 101, true]);
  assert.deepEqual([sleep.value1, sleep.spanMinutes], [430, 465]);
});

test('a 03:00 sample that reaches the phone at 09:00, after an 08:00 sync, is imported', async () => {
  const { connect, health, write, values } = await healthPhone(server);
  await connect();
  server.clock.set(at('09:00'));
  write(sample('heart_rate', at('03:00'), 52), hourOfSteps(at('03:00'), 40));
  await health.sync();
  assert.deepEqual([values('heart_rate'), values('steps')], [[52], [40]]);
});

test('changed records update their rows, and deleted ones take theirs away', async () => {
  const { connect, health, write, values, system } = await healthPhone(server);
  const beat = sample('heart_rate', at('06:00'), 60);
  write(sample('weight', at('06:00'), 87), beat, sample('heart_rate', at('06:05'), 190));
  const doomed = write(sample('glucose', at('06:00'), 99), hourOfSteps(at('05:00'), 700));
  write(hourOfSteps(at('06:00'), 200));
  await connect();

  write(sample('weight', at('06:00'), 78), beat);
  system.records.remove(doomed);
  await health.sync();
  assert.deepEqual(['weight', 'heart_rate', 'glucose', 'steps'].map(values), [
    [78],
    [60],
    [],
    [200],
  ]);
});

test('when Health Connect clears itself after three months, the history stays', async () => {
  const { connect, health, write, values, system } = await healthPhone(server);
  const old = write(sample('weight', NOW - 80 * DAY, 80));
  await connect(['weight']);
  server.clock.set(NOW + 12 * DAY);
  system.records.remove(old);
  await health.sync();
  assert.deepEqual(values('weight'), [80]);
});

test('after a token has expired, the whole time away is read', async () => {
  const { connect, health, write, values } = await healthPhone(server);
  await connect(['weight']);
  write(sample('weight', NOW + DAY, 80), sample('weight', NOW + 99 * DAY, 77));
  server.clock.set(NOW + 100 * DAY);
  await health.sync();
  assert.deepEqual(values('weight'), [80, 77]);
});

test('an invalid record is counted and skipped', async () => {
  const { connect, health, write, values, system } = await healthPhone(server);
  await connect();
  const [valid] = write(sample('weight', at('06:00'), 80), sample('weight', at('06:30'), 3));
  write(sample('bp', at('06:00'), 120, { value2: 130 }), sample('heart_rate', NOW + HOUR, 70));
  system.records.put([{ ...valid, time: 'yesterday', metadata: { id: 'not a uuid' } }]);
  await health.sync();
  const { tally, trouble } = health.activity.getState();
  assert.deepEqual([tally, trouble], [{ added: 1, invalid: 4, progress: 1 }, null]);
  assert.deepEqual(values('weight'), [80]);
});

test('a tablet’s own Health Connect neither lowers nor removes the phone’s steps', async () => {
  const first = await healthPhone(server);
  first.write(hourOfSteps(at('05:00'), 900), hourOfSteps(at('06:00'), 3000));
  await first.connect(['steps']);
  await first.phone.sync();

  const tablet = await healthPhone(server, { person: first.phone.me, phoneModel: 'Tab S9' });
  tablet.write(hourOfSteps(at('05:00'), 12));
  await tablet.connect(['steps']);
  tablet.system.records.remove(recordsOf([hourOfSteps(at('04:00'), 1)]));
  await tablet.health.sync();
  assert.equal(stepsByDay(tablet.series('steps'), BERLIN)[0].total, 3900);
});

test('connecting does not double the demo patient’s samples', async () => {
  const all = demoDevices(BERLIN);
  const since = at('00:01', '2027-01-05');
  const devices = (type, { from, to }) => all(type, { from: Math.max(from, since), to });
  const { connect, readings, phone } = await healthPhone(server, { devices });
  await seedHistory(clientFor(server.url, phone.me), {
    persona: WELL_EQUIPPED,
    days: 2,
    now: NOW,
    timeZone: 'Europe/Berlin',
    seed: DEMO_LOGINS.patient.email,
  });
  await phone.sync();
  const worn = HEALTH_TYPES.filter(type => type !== 'bp' && type !== 'weight');
  const counts = () => worn.map(type => readings(type).length);
  const before = counts();
  await connect(worn);
  assert.deepEqual(counts(), before);
});
