import { namedZone, readingsOfRow, toIso, type ImportAnswers } from '@daykeel/domain';
import { openSheet } from '../../server/src/transfer/imports/csv-sheet';
import { surveyedRead } from '../../server/src/transfer/imports/surveyed-read';

export const NOW = Date.parse('2027-01-07T20:00:00Z');

function brief({ type, value1, value2, at, detail }) {
  const details = Object.entries(detail).map(([name, value]) => (value === true ? name : value));
  const time = toIso(at).replace(/(:00)?\.000Z/, 'Z');
  return [type, value2 ? `${value1}/${value2}` : value1, time, ...details]
    .filter(Boolean)
    .join(' ');
}

async function outcomesOf(slices, answers) {
  const setting = { answers, zone: namedZone('Europe/Berlin'), now: NOW };
  const outcomes: string[] = [];
  for await (const { rows } of slices) {
    for (const { line, entries } of rows) {
      const readings = readingsOfRow(entries, setting);
      if ('problem' in readings) outcomes.push(`line ${line}: ${readings.problem}`);
      else outcomes.push(...readings.map(brief));
    }
  }
  return outcomes;
}

function questionIn(refusal) {
  const { line, value, ...asked } = refusal.fields ?? {};
  if (value === undefined) throw refusal;
  return { answer: Object.keys(asked)[0], line: Number(line), value };
}

/** What a file gives in Berlin, with each reading as "type value time details", or what it leaves to ask. */
export async function readSheet(file: string | Buffer, given: ImportAnswers = {}) {
  const bytes = Buffer.from(file);
  const sheet = await openSheet({
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  });
  return surveyedRead(sheet, given, outcomesOf).catch(questionIn);
}

export const lines = (...rows: string[]) => rows.join('\n');
