import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, newId, toIso } from '@daykeel/domain';
import { aMedicine, aReading, aSchedule, aTakenDose, deleted, edited } from '../support/changes';
import { twoDevices, type ContractServer } from './contract-server';

const MARCH_26 = Date.parse('2027-03-26T00:00Z');
const at = (day: number, hour: number) => MARCH_26 + day * DAY + hour * HOUR;

export function historyContract(server: ContractServer) {
  async function dailyAtEight(timeZone = 'UTC') {
    server.clock.set(MARCH_26);
    const { patient, phone, tablet } = await twoDevices(server, timeZone);
    const medicine = aMedicine(MARCH_26);
    const schedule = aSchedule(MARCH_26, { medicineId: medicine.record.id });
    await phone.store([medicine, schedule]);

    const take = (due: number) => aTakenDose(due, { scheduleId: schedule.record.id });
    const doses = async (days: number, field = 'status') => {
      const query = `from=${toIso(MARCH_26)}&to=${toIso(at(days, 0))}`;
      const { body } = await patient.get(`/patients/${patient.id}/occurrences?${query}`);
      return body.items.map(item => item[field]);
    };
    return { phone, tablet, medicine, schedule, take, doses };
  }

  test('readings come oldest first with their flags, in pages that skip and repeat nothing', async () => {
    const { patient, phone, now } = await twoDevices(server);
    await phone.store([
      aReading(now - MINUTE, { value1: 250 }),
      aReading(now - 3 * MINUTE, { value1: 3.8, unit: 'mmol/L' }),
      ...[1, 2, 3].map(() =>
        aReading(now - 2 * MINUTE, { type: 'pulse', value1: 70, unit: 'bpm' }),
      ),
    ]);
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const query = `limit=2${cursor && `&cursor=${cursor}`}`;
      const { body } = await patient.get(`/patients/${patient.id}/readings?${query}`);
      items.push(...body.items);
      cursor = body.nextCursor;
    }
    assert.deepEqual(
      items.map(({ flag }) => flag),
      ['low', 'normal', 'normal', 'normal', 'high'],
    );
    assert.equal(new Set(items.map(({ id }) => id)).size, 5);
  });

  test("readings can be narrowed to a type and to one of the patient's own days", async () => {
    server.clock.set(at(2, 0));
    const { patient, phone } = await twoDevices(server, 'Asia/Tokyo');
    await phone.store([
      ...[-10, -9, 14, 15].map(hour => aReading(at(0, hour), { value1: 100 + hour })),
      aReading(at(0, 0), { type: 'weight', value1: 80, unit: 'kg' }),
    ]);
    const query = 'type=glucose&from=2027-03-26&to=2027-03-26';
    const { body } = await patient.get(`/patients/${patient.id}/readings?${query}`);
    assert.deepEqual(
      body.items.map(({ value1 }) => value1),
      [91, 114],
    );
  });

  test("someone else's id gets the same 404 as an unknown one", async () => {
    const [maria, other] = [await server.signUp(), await server.signUp()];
    for (const id of [other.id, newId(), 'nonsense']) {
      const { status, body } = await maria.get(`/patients/${id}/readings`);
      assert.deepEqual([status, body], [404, { code: 'not_found', message: 'Not found' }]);
    }
  });

  test('an unanswered dose turns missed two hours after it was due', async () => {
    const { doses } = await dailyAtEight();
    server.clock.set(at(0, 10) - MINUTE);
    assert.deepEqual(await doses(2), ['pending', 'pending']);
    server.clock.set(at(0, 10));
    assert.deepEqual(await doses(2), ['missed', 'pending']);
  });

  test('doses are planned fourteen days ahead', async () => {
    const { doses } = await dailyAtEight();
    assert.equal((await doses(60)).length, 14);
  });

  test('a Take made offline beats a later "missed", in either order', async () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const { phone, take, doses } = await dailyAtEight();
      server.clock.set(at(0, 11));
      const taken = take(at(0, 8));
      const changes = [taken, edited(taken, at(0, 10), { status: 'missed', actedAt: null })];
      for (const index of order) await phone.send(changes[index]);
      assert.deepEqual(await doses(1), ['taken']);
    }
  });

  test('moving a time leaves past doses as they were, and adds none today', async () => {
    const { phone, schedule, take, doses } = await dailyAtEight();
    server.clock.set(at(1, 8.5));
    await phone.store([take(at(1, 8))]);
    await phone.store([edited(schedule, at(1, 8.5), { times: ['09:00'] })]);

    assert.deepEqual(await doses(3), ['missed', 'taken', 'pending']);
    assert.deepEqual(await doses(3, 'scheduledAt'), [at(0, 8), at(1, 8), at(2, 9)].map(toIso));
  });

  test('deleting a medicine, its schedule or both ends its doses and keeps its history', async () => {
    for (const parts of [['medicine'], ['schedule'], ['medicine', 'schedule']]) {
      const plan = await dailyAtEight();
      server.clock.set(at(1, 12));
      await plan.phone.store([plan.take(at(0, 8))]);
      await plan.phone.store(parts.map(part => deleted(plan[part], at(1, 12))));
      server.clock.set(at(6, 0));
      assert.deepEqual(await plan.doses(8), ['taken', 'missed']);
    }
  });

  test('a phone that travels moves the doses, and a tablet left at home does not move them back', async () => {
    const { phone, tablet, doses } = await dailyAtEight('Europe/Berlin');
    server.clock.set(at(2, 20));
    phone.timeZone = 'America/New_York';
    await phone.send();
    await tablet.send();

    const expected = [at(0, 7), at(1, 7), at(2, 6), at(3, 12)];
    assert.deepEqual(await doses(4, 'scheduledAt'), expected.map(toIso));
  });
}
