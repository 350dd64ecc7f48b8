import {
  createRowReader,
  createSurvey,
  namedZone,
  toIso,
  type ImportAnswers,
} from '@daykeel/domain';
import { openSheet } from '../../server/src/transfer/imports/csv-sheet';

export const NOW = Date.parse('2027-01-07T20:00:00Z');

/** What a file gives in Berlin, with each reading as "type value time", and its details if it has any. */
export async function readSheet(file: string | Buffer, given: ImportAnswers = {}) {
  const sheet = await openSheet(async (start, length) =>
    Buffer.from(file).subarray(start, start + length),
  );
  const survey = createSurvey(sheet.layout);
  for await (const row of sheet.rows()) survey.add(row);
  const conclusion = survey.conclude(given);
  if ('question' in conclusion) return conclusion.question;

  const readingsOf = createRowReader(sheet.layout, {
    ...conclusion,
    zone: namedZone('Europe/Berlin'),
    now: NOW,
  });
  const outcomes: string[] = [];
  for await (const { line, cells } of sheet.rows()) {
    const readings = readingsOf(cells);
    if ('problem' in readings) outcomes.push(`line ${line}: ${readings.problem}`);
    for (const { type, value1, value2, at, detail } of 'problem' in readings ? [] : readings) {
      const details = Object.entries(detail).map(([name, value]) =>
        value === true ? name : value,
      );
      const time = toIso(at).replace(/(:00)?\.000Z/, 'Z');
      outcomes.push(
        [type, value2 ? `${value1}/${value2}` : value1, time, ...details].filter(Boolean).join(' '),
      );
    }
  }
  return outcomes;
}

export const lines = (...rows: string[]) => rows.join('\n');
