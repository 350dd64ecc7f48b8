import { isDeepStrictEqual } from 'node:util';
import { createSurvey, type ImportAnswers } from '@daykeel/domain';
import type { CsvSheet, SheetSlice } from './csv-sheet';
import { unanswered } from './refusals';

type SliceReader<T> = (slices: AsyncIterable<SheetSlice>, answers: ImportAnswers) => Promise<T>;

/** The sheet's slices, and what those read so far say of its date order and units. */
function surveying(sheet: CsvSheet, given: ImportAnswers) {
  const survey = createSurvey();
  return {
    async *slices() {
      for await (const slice of sheet.slices()) {
        slice.rows.forEach(survey.add);
        yield slice;
      }
    },
    leavesDoubt: () => 'question' in survey.conclude(given),
    answers() {
      const conclusion = survey.conclude(given);
      if ('question' in conclusion) throw unanswered(conclusion.question);
      return conclusion.answers;
    },
  };
}

/**
 * Reads a sheet with the date order and units that the whole of it proves. Its first rows nearly
 * always tell the same, so `read` starts on their word, and runs again only if the rest differ.
 */
export async function surveyedRead<T>(sheet: CsvSheet, given: ImportAnswers, read: SliceReader<T>) {
  const top = surveying(sheet, given);
  for await (const { rows } of top.slices()) if (rows.length > 0 && !top.leavesDoubt()) break;
  const likely = top.answers();

  const whole = surveying(sheet, given);
  const result = await read(whole.slices(), likely);
  const proven = whole.answers();
  return isDeepStrictEqual(proven, likely) ? result : read(sheet.slices(), proven);
}
