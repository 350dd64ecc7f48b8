import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, MINUTE, toIso } from '@daykeel/domain';
import { parse } from 'csv-parse/sync';
import { Fhir } from 'fhir';
import { useTestServer } from '../support/server';
import { importFile, readingsOf } from '../transfer/requests';
import { lines, NOW } from '../transfer/sheets';
import { READINGS, variedPatient } from '../transfer/varied-patient';

const server = useTestServer();

const KEPT = [
  'type',
  'value1',
  'value2',
  'unit',
  'takenAt',
  'note',
  'mealTag',
  'spanMinutes',
  'sensor',
  'beyondLimit',
];
const contentOf = async patient =>
  (await readingsOf(patient)).map(reading => KEPT.map(field => reading[field]));

const OTHER_UNITS = { glucoseUnit: 'mmol/L', weightUnit: 'lb', temperatureUnit: '°F' };

test('an export imports as the same readings and notes, in every language and unit', async () => {
  const { patient } = await variedPatient(server);
  const [other, original] = [await server.signUp(), await contentOf(patient)];
  for (const choices of [{}, ...LANGUAGES.map(language => ({ language, ...OTHER_UNITS }))]) {
    const { body: file } = await patient.get(
      `/exports/readings.csv?${new URLSearchParams(choices)}`,
    );
    const { body } = await importFile(other, file, { timeZone: 'Asia/Tokyo' });
    assert.deepEqual(await contentOf(other), original, JSON.stringify(choices));
    await other.delete(`/imports/${body.id}`);

    const { added, duplicates } = (await importFile(patient, file)).body;
    assert.deepEqual([added, duplicates], [0, READINGS.length]);
  }
});

test('the readings open in a spreadsheet, where a note starting with = stays text', async () => {
  const { patient } = await variedPatient(server);
  const { body, headers } = await patient.get('/exports/readings.csv');
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(String(body), /^\ufeffDate,Time,Systolic \(mmHg\),.*\r\n/);
  const { Date: date, Time, Note, ...rest } = parse(body, { columns: true, bom: true }).at(-1);
  assert.deepEqual([date, Time, Note], ['2027-01-07', '19:59:58', `'=HYPERLINK("x")`]);
  assert.equal(rest['Outside safe range'], 'High');
  assert.match(String((await patient.get('/exports/readings.csv?language=de')).body), /;78,43;/);
});

test('an export longer than a page holds each reading once, and can be limited to some days', async () => {
  const patient = await server.signUp();
  const rows = Array.from(
    { length: 2100 },
    (_, i) => `${toIso(NOW - Math.floor(i / 3) * 5 * MINUTE)},${60 + (i % 3)}`,
  );
  await importFile(patient, lines('Date,Heart rate', ...rows));
  const exported = async (query = '') =>
    parse((await patient.get(`/exports/readings.csv${query}`)).body, { from: 2 });
  assert.equal(new Set((await exported()).map(String)).size, rows.length);
  assert.equal((await exported('?from=2027-01-06&to=2027-01-06')).length, 288 * 3);
});

test('the doses include those that were missed, by the clock of the patient', async () => {
  const { patient } = await variedPatient(server);
  const rows = parse((await patient.get('/exports/doses.csv')).body, { from: 2 });
  assert.deepEqual(rows.map(String), [
    "2027-01-05,08:00,'@Metformin,500 mg,1 tablet,Missed,,,UTC+01:00",
    "2027-01-06,08:00,'@Metformin,500 mg,1 tablet,Taken,2027-01-06 08:09,,UTC+01:00",
    "2027-01-07,08:00,'@Metformin,500 mg,1 tablet,Missed,,,UTC+01:00",
  ]);
});

test('the whole record is a valid FHIR R4 bundle whose references all resolve', async () => {
  const { patient } = await variedPatient(server);
  const { body: bundle } = await patient.get('/exports/record.json');
  const { valid, messages } = new Fhir().validate(bundle, { errorOnUnexpected: true });
  assert.deepEqual(
    messages.filter(({ severity }) => severity === 'error'),
    [],
  );
  assert.ok(valid);
  assert.deepEqual([...new Set(bundle.entry.map(({ resource }) => resource.resourceType))].sort(), [
    'Communication',
    'Goal',
    'MedicationAdministration',
    'MedicationStatement',
    'Observation',
    'Patient',
    'ServiceRequest',
    'Task',
  ]);
  const urls = new Set(bundle.entry.map(({ fullUrl }) => fullUrl));
  assert.equal(urls.size, bundle.entry.length);
  for (const [, url] of JSON.stringify(bundle).matchAll(/"reference":"(.*?)"/g))
    assert.ok(urls.has(url));
  assert.doesNotMatch(JSON.stringify(bundle), /":(null|""|\[\]|\{\})/);
});

test('each observation has its LOINC code and UCUM unit', async () => {
  const { patient } = await variedPatient(server);
  const { entry } = (await patient.get('/exports/record.json')).body;
  const stated = entry
    .flatMap(({ resource }) =>
      resource.resourceType === 'Observation' ? [resource, ...(resource.component ?? [])] : [],
    )
    .map(({ code, valueQuantity: { comparator, value, code: unit } = {} }) =>
      [code.coding[0].code, comparator, value, unit].filter(part => part !== undefined).join(' '),
    );
  const expected = [
    '85354-9',
    '8480-6 152 mm[Hg]',
    '8462-4 94 mm[Hg]',
    '8867-4 71 /min',
    '8867-4 145 /min',
    '2339-0 100 mg/dL',
    '2339-0 < 40 mg/dL',
    '29463-7 78.43 kg',
    '41950-7 8500 /d',
    '55423-8 0 {steps}',
    '93832-4 425 min',
    '2708-6 97 %',
    '8310-5 36.83 Cel',
  ];
  assert.deepEqual(
    expected.filter(one => !stated.includes(one)),
    [],
  );
});
