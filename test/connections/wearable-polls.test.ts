import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@daykeel/domain';
import { createWearableGateway } from '../../server/src/wearables/open-wearables/gateway';
import { WearablePoller } from '../../server/src/wearables/wearable-poller';
import { signedInPhone } from '../store/phones';
import { link } from '../support/care-team';
import { at, hourOfSteps, NOW, sample } from './samples';
import { PATH, useWearables } from './wearables';

const world = useWearables();

const weight = (time: number, kilograms: number) => sample('weight', time, kilograms);

test('the job brings a late 03:00 sample to the care team with no phone involved', async () => {
  const { server } = world;
  const patient = await world.linkedPatient();
  const doctor = await server.signUp({ role: 'doctor' });
  await link(patient, doctor);
  server.clock.set(at('10:00'));
  world.measured = [sample('glucose', at('03:00'), 52)];
  await server.app.get(WearablePoller).promptDue();
  await world.settled();
  const [{ value1, flag, source }] = await patient.readings('glucose', doctor);
  assert.deepEqual([value1, flag, source], [52, 'low', 'wearable']);
});

test('a watch that uploads a week late is caught within a day', async () => {
  const patient = await world.linkedPatient();
  world.measured = [weight(NOW - 7 * DAY, 80)];
  world.server.clock.set(NOW + 25 * HOUR);
  await patient.poll();
  assert.deepEqual(await patient.values('weight'), [80]);
});

test('a signed webhook prompts a poll; an unsigned or old one is refused', async () => {
  const { server, gateway } = world;
  const patient = await world.linkedPatient();
  world.measured = [weight(at('07:00'), 80)];
  const event = { type: 'sync.completed', data: { user_id: patient.gatewayId } };
  assert.equal((await server.nobody.post(`${PATH}/webhook`, event)).status, 401);
  assert.equal(
    await gateway.notify(event.type, patient.gatewayId, new Date(Date.now() - 6 * MINUTE)),
    401,
  );
  assert.equal(await gateway.notify(event.type, patient.gatewayId), 204);
  await world.settled();
  assert.deepEqual(await patient.values('weight'), [80]);
});

test('2,500 samples in three pages import once, and only for the chosen types', async () => {
  world.measured = Array.from({ length: 2500 }, (_, index) =>
    sample('heart_rate', NOW - (index + 1) * MINUTE, 60),
  );
  world.measured.push(weight(NOW - 20 * DAY, 80));
  const patient = await world.linkedPatient({ types: ['heart_rate'] });
  await patient.poll();
  assert.deepEqual(
    [(await patient.values('heart_rate')).length, await patient.values('weight')],
    [2500, []],
  );

  world.server.clock.set(NOW + 2 * HOUR);
  await patient.put(`${PATH}/garmin`, { types: ['weight'] });
  await world.settled();
  assert.deepEqual(await patient.values('weight'), [80]);
});

test('pressures are paired, a sensor is told from a meter, and invalid values are counted', async () => {
  world.measured = [
    sample('bp', at('06:00'), 128, { value2: 82 }),
    sample('bp', at('07:00'), 120, { value2: 130 }),
    sample('heart_rate', at('06:00'), null),
    sample('glucose', at('01:00'), 140),
    ...[0, 1, 2, 3, 4].map(step => sample('glucose', at('05:00') + step * 15 * MINUTE, 100)),
  ];
  const patient = await world.linkedPatient();
  assert.deepEqual(
    (await patient.readings('bp')).map(({ value1, value2 }) => [value1, value2]),
    [[128, 82]],
  );
  assert.deepEqual(
    (await patient.readings('glucose')).map(({ sensor }) => Boolean(sensor)),
    [false, true, true, true, true, true],
  );
  assert.equal((await patient.account()).invalid, 2);
});

test('a day’s steps stay on their date for a patient in another zone than the watch', async () => {
  world.measured = [
    hourOfSteps(at('12:00', '2027-01-06'), 900),
    hourOfSteps(at('13:00', '2027-01-06'), 0),
  ];
  const patient = await world.linkedPatient();
  assert.deepEqual(
    (await patient.readings('steps')).map(({ takenAt, value1, spanMinutes }) => [
      takenAt,
      value1,
      spanMinutes,
    ]),
    [
      ['2027-01-06T00:00:00.000Z', 900, undefined],
      ['2027-01-06T11:00:00.000Z', 900, 60],
    ],
  );
});

test('a new value updates the one row and keeps its note, and a deleted reading stays deleted', async () => {
  world.measured = [weight(at('06:00'), 87), weight(at('07:00'), 180)];
  const phone = await signedInPhone(world.server);
  const patient = await world.linkedPatient({}, phone.me);
  await phone.sync();
  const [wrong, noted] = phone.account.records.latestReadings('weight', 2);
  phone.account.records.apply([
    { entity: 'reading', record: wrong, remove: true },
    { entity: 'reading', record: { ...noted, note: 'With shoes on' } },
  ]);
  await phone.sync();
  world.measured[0].value1 = 78;
  await patient.poll();
  assert.deepEqual(
    (await patient.readings('weight')).map(({ value1, note }) => [value1, note]),
    [[78, 'With shoes on']],
  );
});

test('a 429 is waited out for as long as it asks, and repeated 5xx for longer each time', async () => {
  const { server, gateway } = world;
  const patient = await world.linkedPatient();
  async function callsAt(minutes: number) {
    gateway.calls = [];
    server.clock.set(NOW + minutes * MINUTE);
    await patient.poll();
    return gateway.calls.length > 0;
  }
  gateway.outage = { status: 500 };
  assert.deepEqual(
    [await callsAt(0), await callsAt(0.5), await callsAt(1.5), await callsAt(3)],
    [true, false, true, false],
  );
  gateway.outage = { status: 429, retryAfterSeconds: 3600 };
  assert.deepEqual([await callsAt(4), await callsAt(60), await callsAt(65)], [true, false, true]);
});

test('an outage of 40 days that begins half-way through a poll loses nothing', async () => {
  const { server, gateway } = world;
  const patient = await world.linkedPatient();
  world.measured = [weight(NOW + HOUR, 80), weight(NOW + 39 * DAY, 78)];
  gateway.outage = { status: 503, matching: /types=weight/ };
  server.clock.set(NOW + 5 * DAY);
  await patient.poll();
  assert.deepEqual(await patient.values('weight'), []);

  gateway.outage = null;
  server.clock.set(NOW + 40 * DAY);
  await patient.poll();
  assert.deepEqual(await patient.values('weight'), [80, 78]);
});

test('one maker that keeps failing does not hold back another', async () => {
  const { server, gateway } = world;
  const patient = await world.linkedPatient();
  await world.link(patient, { provider: 'withings' });
  for (const [hour, failing] of [
    [1, 'garmin'],
    [2, 'withings'],
  ]) {
    world.measured = [weight(NOW + hour * HOUR, 80 + hour)];
    gateway.outage = { status: 500, matching: new RegExp(`provider=${failing}`) };
    server.clock.set(NOW + (hour + 0.5) * HOUR);
    await patient.poll();
  }
  assert.deepEqual(await patient.values('weight'), [81, 82]);
});

test('a gateway that stays silent, or refuses the key, fails without giving the key away', async () => {
  const { settings } = world.gateway;
  const wrongKey = createWearableGateway({ ...settings, WEARABLES_API_KEY: 'wrong' });
  await assert.rejects(wrongKey.makers(), { message: 'The wearable gateway answered 401' });
  world.gateway.outage = {};
  await assert.rejects(createWearableGateway(settings, 20).makers(), {
    message: 'The wearable gateway gave no usable answer (TimeoutError)',
  });
});
