import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { DAY, LANGUAGES, MINUTE, REPORT_LENGTHS } from '@daykeel/domain';
import PDFDocument from 'pdfkit';
import { fontFor } from '../../server/src/transfer/report/paper/fonts';
import { runsOf } from '../../server/src/transfer/report/paper/text-runs';
import { aMedicine, aReading, aSchedule } from '../support/changes';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { NOW } from '../transfer/sheets';
import { variedPatient } from '../transfer/varied-patient';

const server = useTestServer();

/** Fetches a report, and notes each piece of text as it is drawn. */
async function printed(t: TestContext, reader, patient, choices = {}) {
  const { mock } = t.mock.method(PDFDocument.prototype, 'text');
  const query = new URLSearchParams({
    length: 'week',
    first: '2027-01-04',
    country: 'GB',
    ...choices,
  });
  const { body, headers } = await reader.get(`/patients/${patient.id}/report.pdf?${query}`);
  const text = mock.calls
    .map(call => call.arguments[0])
    .join(' ')
    .replace(/\s+/g, ' ');
  mock.restore();
  assert.equal(headers.get('content-type'), 'application/pdf');
  return { text, pages: body.toString('latin1').match(/\/Type \/Page\b/g).length };
}

const medicinesNamed = (names: string[]) =>
  names.flatMap(name => {
    const medicine = aMedicine(NOW - 30 * DAY, { name });
    return [medicine, aSchedule(NOW - 30 * DAY, { medicineId: medicine.record.id })];
  });

test("the report has medicines, adherence, figures and flags, in the reader's units and the patient's time", async t => {
  const { patient, doctor } = await variedPatient(server);
  const { text } = await printed(t, doctor, patient, { glucoseUnit: 'mmol/L' });
  const expected = [
    'Maria Lopez',
    '4 Jan – 10 Jan 2027',
    '33% Medicine adherence 1 of 3 taken',
    '@Metformin 500 mg 1 tablet every day at 08:00',
    'Safe range 3.9–10.0 mmol/L Out of range: 3 9.6 mmol/L',
    'Lowest 1.1 Highest 33.3',
    '7 h 05 min',
    '19:59 Blood pressure 152/94 mmHg High',
    '<2.2 mmol/L Low',
  ];
  assert.deepEqual(
    expected.filter(words => !text.includes(words)),
    [],
    text,
  );
});

test('a report with nothing in it is one page that says so', async t => {
  const patient = await server.signUp();
  const { text, pages } = await printed(t, patient, patient);
  assert.equal(pages, 1);
  assert.match(text, /No medicines are listed.*Nothing was measured/);
});

test('thirty medicines, every measure and 200 flagged readings fit two pages, and no measure is crowded out', async t => {
  const { patient } = await variedPatient(server);
  const names = Array.from({ length: 29 }, (_, i) => `Medicine ${i + 10}`);
  const highs = Array.from({ length: 196 }, (_, i) =>
    aReading(NOW - i * 10 * MINUTE, { value1: 200 + i }),
  );
  await syncDevice(patient, 'Europe/Berlin').store([...medicinesNamed(names), ...highs]);
  const { text, pages } = await printed(t, patient, patient, { country: 'US' });
  assert.equal(pages, 2);
  assert.deepEqual(
    [...names, 'of 200', '152/94 mmHg High'].filter(words => !text.includes(words)),
    [],
  );
});

test('every language prints with a glyph for each letter, also for medicines in other scripts', async t => {
  const { patient } = await variedPatient(server);
  await syncDevice(patient, 'Europe/Berlin').store(
    medicinesNamed(['أَمْلُودِيبِين', 'हाइड्रोक्लोराइड', 'Метформин', 'x'.repeat(600)]),
  );
  for (const [index, language] of LANGUAGES.entries()) {
    const choices = {
      language,
      country: 'EG',
      first: '2027-01-07',
      length: REPORT_LENGTHS[index % 3],
    };
    const { text, pages } = await printed(t, patient, patient, choices);
    const missing = runsOf(text, 'ltr').flatMap(run =>
      [...run.text].filter(
        letter => !fontFor(run.script, '400Regular').hasGlyphForCodePoint(letter.codePointAt(0)),
      ),
    );
    assert.deepEqual(missing, [], language);
    assert.ok(pages <= 2 && text.includes('हाइड्रोक्लोराइड') && !text.includes('{{'), language);
  }
});

test('a right-to-left line is ordered by words, with its numbers and brackets the right way round', () => {
  const drawn = (line: string) => runsOf(line, 'rtl').map(({ text }) => text);
  assert.deepEqual(drawn('ضغط (الدم) 128/82'), ['128/82', ' (', 'الدم', ') ', 'ضغط']);
  // The font engine turns Arabic digits round again.
  assert.deepEqual(drawn('١٢٨'), ['٨٢١']);
});
