import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { BUNDLED_DRUGS } from '../../server/src/drugs/bundled-drugs';
import { readDrugName } from '../../src/features/medicines/forms/drug-name';
import { useTestServer } from '../support/server';

const server = useTestServer();

let patient;
const ask = async q => (patient ??= await server.signUp()).get(`/drugs?q=${encodeURIComponent(q)}`);
const names = async q => (await ask(q)).body.map(({ name }) => name);

const rrfLine = (rxcui, termType, name, { source = 'RXNORM', suppressed = 'N' } = {}) =>
  `${rxcui}|ENG||||||1|1|${rxcui}||${source}|${termType}|${rxcui}|${name}||${suppressed}|4096|\r\n`;

async function loadDrugs(text) {
  const folder = await mkdtemp(join(tmpdir(), 'rxnorm-'));
  const file = join(folder, 'RXNCONSO.RRF');
  await writeFile(file, text);
  const command = ['-r', '@swc-node/register', 'server/src/commands/load-drugs.ts', file];
  const env = { ...process.env, DATABASE_URL: server.database.url };
  return promisify(execFile)(process.execPath, command, { env }).finally(() =>
    rm(folder, { recursive: true }),
  );
}

test('the bundled list has over 1,000 products, each with its own code and a strength', () => {
  assert.ok(BUNDLED_DRUGS.length > 1000);
  assert.equal(new Set(BUNDLED_DRUGS.map(({ rxcui }) => rxcui)).size, BUNDLED_DRUGS.length);
  assert.deepEqual(
    BUNDLED_DRUGS.filter(({ name }) => !readDrugName(name).strength),
    [],
  );
});

test('the plain product comes first, whatever the case and despite one typo', async () => {
  for (const q of [
    'metf',
    'METFORMIN',
    'metfromin',
    'metformine',
    'metfomin',
    ' metformin 500mg ',
  ]) {
    assert.deepEqual((await ask(q)).body[0], { name: 'Metformin 500 mg', rxcui: '861007' }, q);
  }
});

test('a name spelled right brings no look-alikes, and a strength is never corrected', async () => {
  assert.ok((await names('hydralazine')).every(name => name.startsWith('Hydralazine')));
  assert.equal((await names('ramipril 2,5'))[0], 'Ramipril capsule 2.5 mg');
  assert.deepEqual(await names('metformin 501'), []);
});

test('international names and brands are found', async () => {
  assert.match((await names('paracetamol'))[0], /^Acetaminophen/);
  assert.deepEqual(await names('jardiance'), ['Jardiance 10 mg', 'Jardiance 25 mg']);
});

test('a query with no words finds nothing, and an overlong one is refused', async () => {
  for (const q of ['', '%', 'zzzzzz']) assert.deepEqual(await names(q), []);
  assert.equal((await ask('a'.repeat(601))).status, 422);
});

test('a running server takes up a loaded release, and a broken file changes nothing', async () => {
  const release = [
    '\ufeff',
    rrfLine(861007, 'SCD', 'metformin hydrochloride 500 MG Oral Tablet'),
    rrfLine(1, 'PSN', 'Examplex 50 MCG Oral Tablet'),
    rrfLine(1, 'SBD', 'examplamide 0.05 MG Oral Tablet [Examplex]'),
    rrfLine(2, 'SCD', 'examplamide 9 MG Oral Tablet', { suppressed: 'O' }),
    rrfLine(3, 'SCD', 'examplamide 7 MG Oral Tablet', { source: 'MTHSPL' }),
    rrfLine(4, 'IN', 'examplamide'),
  ].join('');
  assert.equal((await loadDrugs(release)).stdout, 'Loaded 2 products.\n');
  await assert.rejects(
    loadDrugs(release.slice(0, -20)),
    /not changed\. Line 6 is not a whole line/,
  );

  assert.deepEqual((await ask('examplamide')).body, [
    { name: 'Examplex 50 MCG Oral Tablet', rxcui: '1' },
  ]);
  assert.deepEqual(await names('metformin'), ['Metformin 500 mg']);
});
