import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ContractServer } from './contract-server';
import { march, outsideClient } from './outside-client';

const statuses = doses => doses.map(({ status }) => status);
const takenAt = (time: string) => ({ status: 'taken', actedAt: time, updatedAt: time });
const days = (length: number) => Array.from({ length }, (_, index) => index + 1);

export function outsideDosesContract(server: ContractServer) {
  test('pending doses sent 14 days ahead are listed once, turn missed, and can be recorded late', async () => {
    const { plan, phone, doses, goTo, edit, roster } = await outsideClient(server);
    const { medicine, schedule, pending } = plan(['20:00', '08:00']);
    const ahead = days(14).flatMap(day => ['08:00', '20:00'].map(at => pending(march(day, at))));
    assert.deepEqual((await phone(...ahead, schedule, medicine)).refused, []);
    assert.deepEqual(statuses(await doses('2027-03-31')), Array(28).fill('pending'));

    goTo(march(1, '10:01'));
    assert.deepEqual(statuses(await doses()), ['missed', 'pending']);
    assert.deepEqual(await roster(), ['needs_attention']);
    await phone(
      edit(ahead[0], { status: 'taken', actedAt: march(1, '09:00'), lateRecorded: true }),
    );
    const [{ id, status, lateRecorded }] = await doses();
    assert.deepEqual([id, status, lateRecorded], [ahead[0].record.id, 'taken', true]);
    assert.deepEqual(await roster(), ['stable']);
  });

  test('an answer or a moved time is not echoed, though the server adds fields to it', async () => {
    const { plan, phone, goTo, edit, doses } = await outsideClient(server);
    const { medicine, schedule, pending } = plan(['08:00']);
    await phone(medicine, schedule);
    goTo(march(1, '08:05'));
    const { refused, changes } = await phone(
      edit(pending(march(1, '08:00')), takenAt(march(1, '08:05'))),
      edit(schedule, { times: ['09:00'] }),
      pending(march(1, '09:00')),
    );
    assert.deepEqual([refused, changes, (await phone()).changes], [[], [], []]);
    assert.deepEqual(statuses(await doses()), ['taken']);
  });

  test('an offline Take beats a dose that was planned later, and loses to a later Undo', async () => {
    const { plan, phone, tablet, goTo, edit, doses } = await outsideClient(server);
    const { medicine, schedule, pending } = plan(['08:00']);
    goTo(march(1, '09:00'));
    const planned = pending(march(1, '08:00'));
    const take = edit(planned, takenAt(march(1, '08:05')));
    await tablet(medicine, schedule, planned);
    await phone(take);
    assert.deepEqual(statuses(await doses()), ['taken']);

    goTo(march(1, '09:10'));
    await tablet(edit(planned, {}));
    await phone(take);
    assert.deepEqual(statuses(await doses()), ['pending']);
  });

  test('one dose taken on two devices under two ids is one dose', async () => {
    const { plan, phone, tablet, goTo, edit, doses } = await outsideClient(server);
    const { medicine, schedule, pending } = plan(['08:00']);
    goTo(march(1, '09:00'));
    const take = time => edit(pending(march(1, '08:00')), takenAt(march(1, time)));
    await phone(take('08:05'), medicine, schedule);
    await tablet(take('08:20'));
    assert.deepEqual(statuses(await doses()), ['taken']);
  });

  test('ten days sent at once with their old stamps count as they happened', async () => {
    const client = await outsideClient(server, march(10, '12:00'));
    const { medicine, schedule, pending } = client.plan(['08:00'], march(1, '07:00'));
    const take = day => client.edit(pending(march(day, '08:00')), takenAt(march(day, '08:03')));
    await client.phone(medicine, schedule, ...days(8).map(take));
    const expected = [...Array(8).fill('taken'), 'missed', 'missed'];
    assert.deepEqual(statuses(await client.doses('2027-03-10')), expected);
    assert.deepEqual(await client.roster(), ['stable']);
    client.goTo(march(11, '12:00'));
    assert.deepEqual(await client.roster(), ['needs_attention']);
  });

  test('a changeId that once had its stamp clamped can be used for another change', async () => {
    const { reading, phone, goTo, edit, readings } = await outsideClient(server);
    const weight = reading('weight', 80, 'kg', { updatedAt: march(2, '07:00') });
    await phone(weight);
    goTo(march(1, '08:00'));
    assert.deepEqual((await phone(edit(weight, { value1: 81 }))).refused, []);
    assert.equal((await readings())[0].value1, 81);
  });

  test('a changeId comes back exactly as it was sent', async () => {
    const { reading, phone } = await outsideClient(server);
    const { results } = await phone({ ...reading('pulse', 70, 'bpm'), changeId: ' a/é ' });
    assert.deepEqual(results, [{ changeId: ' a/é ', status: 'applied' }]);
  });
}
