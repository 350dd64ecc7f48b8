import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { ContractServer } from './contract-server';
import { march, outsideClient } from './outside-client';

/** Type, values and unit as sent; then the stored first value and its flag. */
const READINGS = [
  ['glucose', [250], 'mg/dl', 250, 'high'],
  ['glucose', [1.1], 'mmol', 20, 'low'],
  ['glucose', [3.8], 'mmol/l', 68, 'low'],
  ['glucose', [3.9], 'mmol_l', 70, 'normal'],
  ['glucose', [10], 'MMOL/L', 180, 'normal'],
  ['glucose', [10.1], 'mmol/L', 182, 'high'],
  ['glucose', [33.3], 'mmol/L', 600, 'high'],
  ['bp', [139, 89], 'mmHg', 139, 'normal'],
  ['bp', [140, 89], 'mm Hg', 140, 'high'],
  ['bp', [150, 55], 'mm/Hg', 150, 'high'],
  ['pulse', [145], 'beats/min', 145, 'high'],
  ['heart_rate', [145], 'BPM', 145, 'normal'],
  ['weight', [200], 'lbs', 90.72, 'normal'],
  ['steps', [8500], 'count', 8500, 'normal'],
  ['sleep', [7.5], 'hours', 450, 'normal'],
  ['sleep', [425], 'minutes', 425, 'normal'],
  ['spo2', [97], 'percent', 97, 'normal'],
  ['temperature', [98.6], 'F', 37, 'normal'],
] as const;

export function outsideReadingsContract(server: ContractServer) {
  test('units are read in their usual spellings, and the flag that was sent is ignored', async () => {
    const { reading, phone, readings } = await outsideClient(server);
    const sent = READINGS.map(([type, [value1, value2 = null], unit]) =>
      reading(type, value1, unit, { value2 }),
    );
    assert.deepEqual((await phone(...sent)).refused, []);
    const stored = new Map((await readings()).map(({ id, value1, flag }) => [id, [value1, flag]]));
    assert.deepEqual(
      sent.map(({ record }) => stored.get(record.id)),
      READINGS.map(row => row.slice(3)),
    );
  });

  test('120/130 is refused in words, while a scanned reading with a long file address is kept', async () => {
    const { reading, phone, readings } = await outsideClient(server);
    const photoUri = `file:///${`Application/${randomUUID()}/`.repeat(5)}scan.jpg`;
    const { refused } = await phone(
      reading('bp', 120, 'mmHg', { value2: 130 }),
      reading('bp', 128, 'mmHg', { value2: 82, source: 'photo', photoUri }),
    );
    assert.deepEqual(
      refused.map(({ error }) => error.message),
      ['Systolic must exceed diastolic'],
    );
    assert.equal((await readings())[0].source, 'photo');
  });

  test('an import that comes again under a new id updates the one reading', async () => {
    const { reading, phone, readings, change, goTo } = await outsideClient(server);
    const source = 'health_connect';
    const steps = count => reading('steps', count, 'steps', { source, externalId: 'hc:1' });
    const connection = {
      provider: source,
      types: ['steps'],
      status: 'connected',
      lastSyncAt: null,
    };
    const first = await phone(change('connection', connection), steps(3000), steps(3000));
    assert.deepEqual(first.refused, []);
    goTo(march(1, '08:00'));
    await phone(steps(3100));
    assert.deepEqual(
      (await readings()).map(({ value1 }) => value1),
      [3100],
    );
  });

  test('a linked patient goes quiet after 72 hours, gets an instruction, and unlinks', async () => {
    const client = await outsideClient(server);
    const { patient, doctor, roster } = client;
    const again = await doctor.post('/links/redeem', { code: client.code });
    assert.equal(again.body.message, 'Code invalid or expired');

    const loggedOffline = client.reading('weight', 80, 'kg');
    client.goTo(march(4, '06:00'));
    await client.phone(loggedOffline);
    assert.deepEqual(await roster(), ['stable']);
    client.goTo(march(4, '08:00'));
    assert.deepEqual(await roster(), ['gone_quiet']);

    const note = { id: randomUUID(), kind: 'instruction', title: 'Salt', body: 'Use less.' };
    await doctor.post('/notes', { ...note, patientId: patient.id });
    const [{ id, authorId, readAt }] = (await patient.get('/notes')).body.items;
    assert.deepEqual([id, authorId, readAt], [note.id, doctor.id, null]);
    await patient.delete(`/links/${client.link.id}`);
    assert.deepEqual(await roster(), []);
  });
}
