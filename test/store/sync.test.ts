import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '@daykeel/domain';
import sharp from 'sharp';
import { retryDelay } from '../../src/services/sync/scheduler';
import { useTestServer } from '../support/server';
import { changed, dose, EVER, heartRates, medicine, NOON, weight } from './drafts';
import { noAnswer, phoneOn, signedInPhone, syncInTurn, twoPhones, until } from './phones';

const server = useTestServer();

test('what is saved offline goes out by itself once the connection is back', async () => {
  const [phone, tablet] = await twoPhones(server);
  phone.setOnline(false);
  phone.account.records.apply([weight(NOON)]);
  await phone.restart();
  phone.setOnline(true);
  await until(phone.account.sync.status, ({ unsent }) => unsent === 0);
  await tablet.app.wake.emit();
  assert.equal(tablet.account.records.readings('weight', EVER).length, 1);
});

test('when a reply is lost, sending again changes nothing', async () => {
  const [phone, tablet] = await twoPhones(server);
  const taken = dose(NOON);
  phone.line.carry = (_, send) => send().then(() => Promise.reject(noAnswer()));
  phone.account.records.apply([taken]);
  await syncInTurn(phone, tablet);
  assert.deepEqual([phone.status().unsent, phone.status().trouble], [1, 'network']);

  tablet.account.records.apply([changed(taken, { status: 'skipped' })]);
  phone.line.carry = (_, send) => send();
  await syncInTurn(tablet, phone, tablet);
  for (const { account } of [phone, tablet]) {
    assert.deepEqual(
      account.records.occurrences(EVER).map(({ status }) => status),
      ['skipped'],
    );
  }
});

test('an edit made while a pull is under way is not overwritten by it', async () => {
  const [phone, tablet] = await twoPhones(server);
  const edit = medicine();
  tablet.account.records.apply([edit]);
  await tablet.sync();
  const names = new Set();
  phone.account.records.subscribe(() => names.add(phone.account.records.list('medicine')[0].name));
  phone.line.carry = async (_, send) => {
    const reply = await send();
    if (names.size === 0) phone.account.records.apply([changed(edit, { name: 'Ramipril' })]);
    return reply;
  };
  await syncInTurn(phone, tablet);
  assert.deepEqual([...names], ['Ramipril']);
  assert.equal(tablet.account.records.list('medicine')[0].name, 'Ramipril');
});

test("a phone whose clock is a day ahead stamps by the server's, and a later edit elsewhere wins", async () => {
  const [phone, tablet] = await twoPhones(server);
  const edit = medicine();
  phone.state.clockError = DAY;
  phone.account.records.apply([edit]);
  await phone.account.imports.upsert(heartRates(1));
  await syncInTurn(phone, tablet);
  const stamps = phone.line.requests.flatMap(({ changes }) =>
    changes.map(({ record }) => Date.parse(record.updatedAt)),
  );
  assert.ok(Math.max(...stamps) < server.clock.now() + SECOND);

  tablet.account.records.apply([changed(edit, { name: 'Ramipril' })]);
  await syncInTurn(tablet, phone);
  assert.equal(phone.account.records.list('medicine')[0].name, 'Ramipril');
});

test('a dose goes before a large import, in batches of 500, and a removed source goes everywhere', async () => {
  const [phone, tablet] = await twoPhones(server);
  const onTablet = () => tablet.account.records.series('heart_rate', EVER).times.length;
  phone.state.online = false;
  await phone.account.imports.upsert(heartRates(1200));
  phone.account.records.apply([dose(NOON)]);
  [phone.state.online, phone.line.requests] = [true, []];
  await syncInTurn(phone, tablet);
  assert.deepEqual(
    phone.line.requests.map(({ changes }) => changes.length),
    [500, 500, 201],
  );
  assert.equal(phone.line.requests[0].changes[0].entity, 'occurrence');
  assert.equal(onTablet(), 1200);

  await phone.account.imports.withdraw({ source: 'health_connect' });
  await syncInTurn(phone, tablet);
  assert.equal(onTablet(), 0);
  await phone.account.imports.upsert(heartRates(1200));
  await syncInTurn(phone, tablet);
  assert.equal(onTablet(), 1200);
});

test('a new phone has its medicines first, and resumes an interrupted download', async () => {
  const old = await signedInPhone(server);
  await old.account.imports.upsert(heartRates(4500));
  old.account.records.apply([medicine()]);
  await old.sync();

  const phone = phoneOn(server);
  phone.state.online = false;
  await phone.signIn(old.me);
  assert.equal(phone.status().hasRecent, false);
  phone.state.online = true;
  phone.line.carry = ({ cursor }, send) => (cursor ? Promise.reject(noAnswer()) : send());
  await phone.sync();
  const { hasRecent, download } = phone.status();
  assert.ok(hasRecent && download! > 0.3 && download! < 0.6, `${download}`);
  assert.equal(phone.account.records.list('medicine').length, 1);

  phone.line.carry = (_, send) => send();
  await phone.restart();
  await phone.sync();
  assert.equal(phone.status().download, null);
  assert.deepEqual(
    phone.account.records.series('heart_rate', EVER).values,
    old.account.records.series('heart_rate', EVER).values,
  );
});

test('only a device whose own zone changes moves the patient', async () => {
  const phone = await signedInPhone(server);
  const tablet = phoneOn(server);
  tablet.state.timeZone = 'Asia/Dubai';
  await tablet.signIn(phone.me);
  assert.equal(tablet.account.records.zone()(NOON), HOUR);

  phone.state.online = false;
  phone.travelTo('Asia/Tokyo');
  const offsetOn = ({ account }) => account.records.zone()(server.clock.now() + MINUTE);
  assert.equal(offsetOn(phone), 9 * HOUR);
  phone.state.online = true;
  await tablet.restart();
  await syncInTurn(phone, tablet, phone);
  assert.deepEqual([offsetOn(phone), offsetOn(tablet)], [9 * HOUR, 9 * HOUR]);
  assert.equal(tablet.account.records.zone()(NOON), HOUR);
});

test('a photo taken offline reaches a second device, which then has it offline too', async () => {
  const [phone, tablet] = await twoPhones(server);
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  phone.state.online = false;
  const photoUri = phone.account.photos.add({ base64: jpeg.toString('base64') });
  assert.equal(phone.status().unsent, 1);
  assert.equal(await tablet.account.photos.load(photoUri), null);

  phone.state.online = true;
  await phone.restart();
  await phone.sync();
  const loaded = await tablet.account.photos.load(photoUri);
  assert.equal((await sharp(Buffer.from(loaded!.split(',')[1], 'base64')).metadata()).width, 8);
  tablet.app.api.defaults.adapter = () => Promise.reject(noAnswer());
  assert.equal(await tablet.account.photos.load(photoUri), loaded);
});

test("a hotel's sign-in page in place of the reply loses nothing", async () => {
  const phone = await signedInPhone(server);
  phone.line.carry = async () => ({ status: 200, headers: {}, data: '<html>Welcome</html>' });
  phone.account.records.apply([dose(NOON)]);
  await phone.sync();
  assert.deepEqual([phone.status().unsent, phone.status().trouble], [1, 'network']);
});

test('a full disk is reported, and the pull is made good once there is room', async () => {
  const [phone, tablet] = await twoPhones(server);
  tablet.account.records.apply([dose(NOON)]);
  phone.state.diskFull = true;
  await syncInTurn(tablet, phone);
  assert.equal(phone.status().trouble, 'storage');
  phone.state.diskFull = false;
  await phone.sync();
  assert.deepEqual(
    [phone.status().trouble, phone.account.records.occurrences(EVER).length],
    [null, 1],
  );
});

test('the wait between attempts doubles up to five minutes', () => {
  assert.deepEqual(
    [1, 2, 3, 2000].map(failures => retryDelay(failures, 1)),
    [2000, 4000, 8000, 5 * MINUTE],
  );
  assert.equal(retryDelay(1, 0), 1000);
});

for (const edited of [false, true]) {
  test(`the withdrawal of ${edited ? 'an edited' : 'a'} sample is repeated after a restore, even once it has been echoed`, async () => {
    const phone = await signedInPhone(server);
    const { imports, records } = phone.account;
    await imports.upsert(heartRates(1));
    await phone.sync();
    const [record] = records.readings('heart_rate', EVER);
    if (edited) records.apply([{ entity: 'reading', record: { ...record, note: 'Stairs' } }]);
    await imports.withdraw({ source: record.source });

    async function withdrawalsSent(alterReply) {
      const sent = [];
      phone.line.carry = async ({ changes }, send) => {
        const response = await send();
        sent.push(...changes.filter(change => change.record.withdrawn));
        return { ...response, data: { ...JSON.parse(response.data), ...alterReply(sent) } };
      };
      await phone.sync();
      return sent.map(change => change.record.id);
    }
    assert.deepEqual(await withdrawalsSent(changes => ({ changes })), [record.id]);
    const firstReply = [{ resend: true }];
    assert.deepEqual(await withdrawalsSent(() => firstReply.pop()), [record.id]);
  });
}
