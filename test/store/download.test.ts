import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/server';
import { dose, EVER, heartRates, NOON } from './drafts';
import { phoneOn, signedInPhone } from './phones';

const server = useTestServer();
const THREE_PAGES = 4100;

async function newPhoneWithHistory() {
  const old = await signedInPhone(server);
  await old.account.imports.upsert(heartRates(THREE_PAGES));
  await old.sync();
  const phone = phoneOn(server);
  phone.state.online = false;
  await phone.signIn(old.me);
  phone.state.online = true;
  return { phone, held: () => phone.account.records.series('heart_rate', EVER).times.length };
}

test('a download asks for each page once, before it has filed the last', async () => {
  const { phone, held } = await newPhoneWithHistory();
  const heldWhenAsked: number[] = [];
  phone.line.carry = async (_, send) => {
    const { download } = phone.status();
    if (download !== null) heldWhenAsked.push(Math.round(download * THREE_PAGES));
    return send();
  };
  await phone.sync();
  assert.deepEqual(heldWhenAsked, [0, 0, 2000]);
  assert.equal(held(), THREE_PAGES);
});

test('a dose taken during a download goes out before it ends, and no page is skipped', async () => {
  const { phone, held } = await newPhoneWithHistory();
  const unmarked = [dose(NOON)];
  let heldWhenSent = Infinity;
  phone.line.carry = ({ cursor, changes }, send) => {
    if (cursor) phone.account.records.apply(unmarked.splice(0));
    if (changes.some(({ entity }) => entity === 'occurrence')) heldWhenSent = held();
    return send();
  };
  await phone.sync();
  assert.ok(heldWhenSent < THREE_PAGES);
  assert.deepEqual([held(), phone.status().unsent], [THREE_PAGES, 0]);
});
