import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY } from '@daykeel/domain';
import { BACKGROUND, PAST_DATA } from '../../dev/app/stand-ins/health-connect/system';
import { useTestServer } from '../support/server';
import { healthPhone } from './health-phone';
import { at, hourOfSteps, NOW, sample } from './samples';

const server = useTestServer();
beforeEach(() => server.clock.set(NOW));

const weight = (time: string, kilograms: number) => sample('weight', at(time), kilograms);

test('only the types that are on are asked for and read', async () => {
  const { connect, health, android, write, values } = await healthPhone(server);
  write(hourOfSteps(at('06:00'), 500), sample('heart_rate', at('06:00'), 70));
  await connect(['steps']);
  assert.deepEqual(android.asked, ['Steps', BACKGROUND, PAST_DATA]);
  assert.ok(android.reads.every(call => call.endsWith(' Steps')));
  assert.deepEqual([values('steps'), values('heart_rate')], [[500], []]);

  await health.switchType('heart_rate', true);
  await health.sync();
  assert.deepEqual(values('heart_rate'), [70]);
});

test('a partial grant connects what was allowed, and a refusal connects nothing', async () => {
  const { connect, health, android, status } = await healthPhone(server);
  android.refuses = ['Weight'];
  assert.deepEqual(await connect(['weight']), ['weight']);
  assert.equal(health.settings.getState().on, false);
  assert.deepEqual(await connect(['steps', 'weight']), ['weight']);
  assert.deepEqual([health.settings.getState().types, status()], [['steps'], 'connected']);
});

test('a removed permission is an error that holds up no other type, and fixing it catches up', async () => {
  const { connect, health, android, system, write, values, status } = await healthPhone(server);
  await connect(['steps', 'weight']);
  system.state.setState({ granted: ['Steps'] });
  write(hourOfSteps(at('06:00'), 500), weight('06:00', 80));
  await health.sync();
  assert.deepEqual([status(), values('steps'), values('weight')], ['error', [500], []]);

  android.refuses = ['Weight'];
  await health.fixPermissions();
  assert.equal(android.settingsOpened, 1);
  android.refuses = [];
  await health.fixPermissions();
  await health.sync();
  assert.deepEqual([status(), values('weight')], ['connected', [80]]);
});

test('a wake-up in the background imports and sends, where Android allows it', async () => {
  const { connect, android, system, write, values, phone, status } = await healthPhone(server);
  await connect(['weight']);
  android.foreground = false;
  write(weight('06:00', 80));
  await phone.app.wake.emit();
  assert.deepEqual([values('weight'), phone.status().unsent], [[80], 0]);

  system.state.setState({ granted: ['Weight'] });
  write(weight('07:00', 81));
  await phone.app.wake.emit();
  assert.deepEqual([values('weight'), status()], [[80], 'connected']);
});

test('a used-up quota and a full disk are told, and lose nothing', async () => {
  const { connect, health, system, write, values, phone } = await healthPhone(server);
  await connect(['weight']);
  write(weight('06:00', 80));
  const troubleAfterSync = () => health.sync().then(() => health.activity.getState().trouble);

  system.state.setState({ quotaUsedUp: true });
  assert.equal(await troubleAfterSync(), 'busy');
  system.state.setState({ quotaUsedUp: false });
  phone.state.diskFull = true;
  assert.equal(await troubleAfterSync(), 'storage');
  phone.state.diskFull = false;
  assert.equal(await troubleAfterSync(), null);
  assert.deepEqual(values('weight'), [80]);
});

test('where older history is refused, the last weeks and all that follows still arrive', async () => {
  const { connect, health, android, write, values } = await healthPhone(server);
  let weeksRead = 0;
  android.beforeRead = call => {
    if (call === 'readRecords' && ++weeksRead > 4) throw { code: 'PERMISSION_ERROR' };
  };
  write(sample('weight', NOW - 20 * DAY, 82));
  await connect(['weight']);
  write(weight('07:00', 80));
  await health.sync();
  assert.deepEqual([values('weight'), health.activity.getState().trouble], [[82, 80], null]);
});

test('Disconnect stops reads at once, though Android would still allow them', async () => {
  const { connect, health, android, write, values, phone, status } = await healthPhone(server);
  write(weight('06:00', 80));
  android.beforeRead = call => call === 'readRecords' && health.disconnect('keep');
  await connect(['weight']);
  await phone.app.wake.emit();
  assert.deepEqual(android.reads, ['getChanges Weight', 'readRecords Weight']);
  assert.deepEqual([values('weight'), status()], [[], 'disconnected']);
});

test('removing what was imported and connecting again restores all but a reading deleted singly', async () => {
  const { connect, health, write, values, readings, phone } = await healthPhone(server);
  write(weight('05:00', 80), weight('06:00', 180), weight('07:00', 81));
  await connect(['weight']);
  phone.account.records.apply([{ entity: 'reading', record: readings('weight')[1], remove: true }]);
  health.disconnect('remove');
  await health.sync();
  await phone.sync();
  assert.deepEqual(values('weight'), []);

  await connect(['weight']);
  await phone.sync();
  assert.deepEqual(values('weight'), [80, 81]);
});
