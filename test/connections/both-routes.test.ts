import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY,
  HEALTH_TYPES,
  latestWithoutEchoes,
  SECOND,
  sleepByDay,
  stepsByDay,
} from '@daykeel/domain';
import { demoDevices } from '../../dev/demo/devices';
import { ReadingQueries } from '../../server/src/records/reading-queries';
import { healthPhone } from './health-phone';
import { at, BERLIN, NOW, sample } from './samples';
import { useWearables } from './wearables';

const world = useWearables();

function counted(series) {
  const byDay = { steps: stepsByDay, sleep: sleepByDay }[series.type];
  return byDay ? byDay(series, BERLIN).map(({ total }) => total) : series.values.length;
}

test('one watch seen through both routes counts once for every type, on the phone and the care side', async () => {
  const all = demoDevices(BERLIN);
  const days = { from: at('00:00') - 2 * DAY, to: at('00:00') };
  const devices = (type, { from, to }) =>
    all(type, { from: Math.max(from, days.from), to: Math.min(to, days.to) });
  const { connect, phone, series, readings } = await healthPhone(world.server, { devices });
  await connect();
  await phone.sync();
  const once = HEALTH_TYPES.map(type => counted(series(type)));

  world.gateway.devices = devices;
  await world.link(phone.me);
  await phone.sync();
  for (const type of HEALTH_TYPES)
    assert.equal(new Set(readings(type).map(({ source }) => source)).size, 2, type);

  assert.deepEqual(
    HEALTH_TYPES.map(type => counted(series(type))),
    once,
  );
  const careSide = HEALTH_TYPES.map(type =>
    world.server.app.get(ReadingQueries).seriesOf(phone.me.id, type, days),
  );
  assert.deepEqual((await Promise.all(careSide)).map(counted), once);
});

test('only the same value at the same minute by another route is left out', () => {
  const glucose = (source, seconds, value) =>
    sample('glucose', NOW + seconds * SECOND, value, { source });
  const kept = (...readings) => latestWithoutEchoes('glucose', readings.toReversed()).length;
  assert.equal(
    kept(glucose('file', 0, 101), glucose('wearable', 40, 100), glucose('health_connect', 40, 100)),
    1,
  );
  assert.equal(kept(glucose('health_connect', 0, 100), glucose('wearable', 0, 52)), 2);
  assert.equal(kept(glucose('health_connect', 0, 100), glucose('wearable', 60, 100)), 2);
  assert.equal(kept(glucose('health_connect', 0, 100), glucose('health_connect', 30, 100)), 2);
  assert.equal(
    kept(
      glucose('health_connect', 0, 100),
      glucose('wearable', 0, 100),
      glucose('wearable', 30, 100),
    ),
    2,
  );
  assert.equal(kept(glucose('manual', 0, 100), glucose('manual', 0, 100)), 2);
});

test('a measurement that two apps or two makers pass on counts once', () => {
  const weighed = source => sample('weight', NOW, 80, { source });
  const copies = ['wearable', 'wearable', 'health_connect', 'health_connect'].map(weighed);
  assert.deepEqual(latestWithoutEchoes('weight', copies), [weighed('health_connect')]);
});
