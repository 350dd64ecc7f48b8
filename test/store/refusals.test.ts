import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '@daykeel/domain';
import { AxiosError } from 'axios';
import { useTestServer } from '../support/server';
import { changed, dose, EVER, medicine, NOON, weight } from './drafts';
import { signedInPhone, syncInTurn, twoPhones } from './phones';

const server = useTestServer();
const tomorrow = () => server.clock.now() + DAY;
const counts = phone => [phone.status().unsent, phone.status().rejected];
const waitingIds = phone => phone.account.sync.waiting().map(({ change }) => change.changeId);
const weighIns = phone => phone.account.records.series('weight', EVER).times;

/** As a proxy would, without the request reaching the server. */
function refuseRequestsWith(phone, offends) {
  phone.line.carry = ({ changes }, send, request) =>
    changes.some(({ record }) => offends(record))
      ? Promise.reject(new AxiosError('Too large', '', request, null, { status: 413 } as never))
      : send();
}

test('one bad change blocks nothing, and waits on the phone until it is fixed', async () => {
  const [phone, tablet] = await twoPhones(server);
  const bad = weight(tomorrow());
  phone.account.records.apply([dose(NOON), bad, dose(NOON)]);
  await syncInTurn(phone, tablet);
  await phone.restart();
  assert.equal(tablet.account.records.occurrences(EVER).length, 2);
  assert.deepEqual([counts(phone), weighIns(phone).length], [[0, 1], 1]);
  assert.match(JSON.stringify(phone.account.sync.waiting()[0].refusal), /in the future/);

  phone.account.records.apply([changed(bad, { takenAt: toIso(NOON) })]);
  await syncInTurn(phone, tablet);
  await phone.restart();
  assert.deepEqual([counts(phone), weighIns(phone), weighIns(tablet)], [[0, 0], [NOON], [NOON]]);
});

test("discarding goes back to the server's copy, or to nothing", async () => {
  const phone = await signedInPhone(server);
  const known = weight(NOON);
  phone.account.records.apply([known]);
  await phone.sync();
  phone.account.records.apply([changed(known, { takenAt: toIso(tomorrow()) }), weight(tomorrow())]);
  await phone.sync();
  phone.account.sync.discard(waitingIds(phone));
  await phone.restart();
  assert.deepEqual([counts(phone), weighIns(phone)], [[0, 0], [NOON]]);
});

test('a refused change can be sent again as it is', async () => {
  const [phone, tablet] = await twoPhones(server);
  phone.account.records.apply([weight(tomorrow())]);
  await phone.sync();
  server.clock.advance(DAY);
  phone.account.sync.retry(waitingIds(phone));
  await syncInTurn(phone, tablet);
  assert.deepEqual([counts(phone), weighIns(tablet).length], [[0, 0], 1]);
});

test('when a whole request is refused, only the change that causes it is set aside', async () => {
  const [phone, tablet] = await twoPhones(server);
  const doses = Array.from({ length: 9 }, () => dose(NOON));
  refuseRequestsWith(phone, record => record.id === doses[5].record.id && record.status);
  phone.account.records.apply(doses);
  await syncInTurn(phone, tablet);
  assert.deepEqual([counts(phone), tablet.account.records.occurrences(EVER).length], [[0, 1], 8]);
});

test('discarding an edit whose request was refused whole keeps the medicine', async () => {
  const phone = await signedInPhone(server);
  const known = medicine();
  phone.account.records.apply([known]);
  await phone.sync();
  refuseRequestsWith(phone, record => record.strength === '850 mg');
  phone.account.records.apply([changed(known, { strength: '850 mg' })]);
  await phone.sync();
  phone.account.sync.discard(waitingIds(phone));
  const strengths = phone.account.records.list('medicine').map(({ strength }) => strength);
  assert.deepEqual([counts(phone), strengths], [[0, 0], ['500 mg']]);
});
