import { DAY, HOUR, MINUTE, toIso } from '@daykeel/domain';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DoseAlerts } from '../../server/src/roster/dose-alerts';
import { link, linkedPair } from '../support/care-team';
import { aMedicine, aReading, aSchedule, aTakenDose, deleted } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';

const server = useTestServer();
const SEVEN = Date.parse('2027-03-01T07:00:00Z');
const EIGHT = SEVEN + HOUR;
beforeEach(() => server.clock.set(SEVEN));

async function aPatient(role?) {
  const pair = await linkedPair(server, role);
  const row = async (member = pair.member) => (await member.get('/roster')).body.items[0];
  return { ...pair, row, phone: syncDevice(pair.patient), path: `/patients/${pair.patient.id}` };
}

async function dailyAtEight(phone) {
  const medicine = aMedicine(SEVEN);
  const schedule = aSchedule(SEVEN, { medicineId: medicine.record.id });
  await phone.store([medicine, schedule]);
  return (day: number) => aTakenDose(EIGHT + day * DAY, { scheduleId: schedule.record.id });
}

test('the status follows the records and the clock', async () => {
  const { phone, row } = await aPatient();
  assert.equal((await row()).status, 'gone_quiet');
  await phone.store([aReading(SEVEN)]);
  assert.equal((await row()).status, 'stable');
  const low = aReading(SEVEN - HOUR, { value1: 52 });
  await phone.store([low]);
  assert.deepEqual((await row()).findings, [
    { type: 'glucose', flag: 'low', value1: 52, count: 1, worstAt: toIso(SEVEN - HOUR) },
  ]);
  await phone.store([deleted(low, SEVEN)]);
  server.clock.set(SEVEN + 71 * HOUR);
  assert.equal((await row()).status, 'stable');
  server.clock.set(SEVEN + 73 * HOUR);
  assert.equal((await row()).status, 'gone_quiet');
});

test('doses go missed while the patient’s app stays closed', async () => {
  const { phone, row } = await aPatient();
  const takenOnDay = await dailyAtEight(phone);
  server.clock.set(EIGHT + 6 * DAY);
  await phone.store([0, 1, 2, 3, 4, 5, 6].map(takenOnDay));
  assert.equal((await row()).adherence.percent, 100);
  server.clock.set(EIGHT + 9 * DAY + 3 * HOUR);
  const { status, adherence, quiet } = await row();
  assert.deepEqual([status, adherence.percent, quiet], ['needs_attention', 57, true]);
});

test('the last activity is a reading of any type or a taken dose, however old, and not a task', async () => {
  const { phone, row } = await aPatient();
  const [pills, walk] = [aSchedule(SEVEN), aSchedule(SEVEN, { subjectType: 'activity' })];
  const weight = at => aReading(at, { type: 'weight', unit: 'kg', value1: 80.5 });
  async function lastAfter(...changes) {
    await phone.store(changes);
    return (await row()).reasonAt;
  }

  assert.equal(
    await lastAfter(pills, walk, aTakenDose(SEVEN, { scheduleId: walk.record.id })),
    null,
  );
  assert.equal(await lastAfter(weight(SEVEN - 400 * DAY)), toIso(SEVEN - 400 * DAY));
  assert.equal(
    await lastAfter(weight(SEVEN - 5 * HOUR), aReading(SEVEN - 4 * HOUR), weight(SEVEN - 3 * HOUR)),
    toIso(SEVEN - 3 * HOUR),
  );
  assert.equal(
    await lastAfter(aTakenDose(SEVEN - HOUR, { scheduleId: pills.record.id })),
    toIso(SEVEN - HOUR),
  );
});

test('a measure without a standard range is judged once a member sets one', async () => {
  const { member, phone, row, path } = await aPatient();
  await phone.store([
    aReading(SEVEN, { type: 'weight', unit: 'kg', value1: 95, note: 'After\tlunch' }),
  ]);
  assert.equal((await row()).status, 'stable');
  await member.put(`${path}/ranges/weight`, { low: 60, high: 90 });
  const { findings, lastSyncAt } = await row();
  assert.deepEqual(findings, [
    { type: 'weight', flag: 'high', value1: 95, count: 1, worstAt: toIso(SEVEN) },
  ]);
  assert.match(lastSyncAt, /^2027-03-01T07:00:\d\d\.\d{3}Z$/);
});

test('a Reviewed mark is one member’s own, and only a new flag clears it, even a backdated one', async () => {
  const { patient, member, phone, row, path } = await aPatient();
  const other = await server.signUp({ role: 'doctor' });
  await link(patient, other);
  await phone.store([aReading(SEVEN, { value1: 250 })]);
  const { concerns } = (await member.get(`${path}/overview`)).body;
  await member.put(`${path}/review`, { concerns });
  await phone.store([aReading(SEVEN)]);
  assert.deepEqual([(await row()).reviewed, (await row(other)).reviewed], [true, false]);
  await phone.store([aReading(SEVEN - DAY, { value1: 200 })]);
  assert.equal((await row()).reviewed, false);
});

test('a flag that arrives between looking and marking stays unreviewed', async () => {
  const { member, phone, path } = await aPatient();
  await phone.store([aReading(SEVEN - HOUR, { value1: 250 })]);
  const { concerns } = (await member.get(`${path}/overview`)).body;
  await phone.store([aReading(SEVEN, { value1: 45 })]);
  assert.equal((await member.put(`${path}/review`, { concerns })).body.reviewed, false);
});

test('asking for rows by id gives only linked patients', async () => {
  const [mine, theirs] = [await aPatient(), await aPatient()];
  const { body } = await mine.member.get(
    `/roster?patientIds=${mine.patient.id},${theirs.patient.id}`,
  );
  assert.deepEqual(
    body.items.map(item => item.patientId),
    [mine.patient.id],
  );
});

test('a caregiver who asked is told once of each dose not marked, until the patient turns that off', async () => {
  const { patient, member, phone, linkId } = await aPatient('caregiver');
  const takenOnDay = await dailyAtEight(phone);
  const setAlerts = (person, on) => person.put(`/links/${linkId}/dose-alerts`, { on });
  async function alertsBy(day: number, afterDue = 2 * HOUR) {
    server.clock.set(EIGHT + day * DAY + afterDue);
    await Promise.all([1, 2].map(() => server.app.get(DoseAlerts).run()));
    return (await member.get('/push/messages')).body.items.length;
  }

  assert.equal(await alertsBy(0), 0, 'before asking');
  await setAlerts(member, true);
  assert.equal(await alertsBy(1, 115 * MINUTE), 0, 'while it may still be marked');
  assert.equal(await alertsBy(1), 1);
  assert.equal(await alertsBy(2, 0), 1, 'not again for the same dose');
  await phone.store([takenOnDay(2)]);
  assert.equal(await alertsBy(2), 1, 'not for a taken dose');

  assert.equal((await patient.get('/links')).body.items[0].doseAlertsWanted, true);
  await setAlerts(patient, false);
  await setAlerts(member, true);
  assert.equal(await alertsBy(3), 1, 'the caregiver cannot overrule the patient');
});
