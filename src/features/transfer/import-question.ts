import { DATE_ORDERS, FILE_UNITS, type ImportQuestion } from '@daykeel/domain';
import { ApiError } from '../../services/http/api-error';

export const POSSIBLE_ANSWERS = {
  dateOrder: DATE_ORDERS,
  glucoseUnit: FILE_UNITS.glucose,
  weightUnit: FILE_UNITS.weight,
  temperatureUnit: FILE_UNITS.temperature,
  sleepUnit: FILE_UNITS.sleep,
};

/** What the server needs to be told, if that is why it refused a file. */
export function questionIn(error: unknown): ImportQuestion | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { line, value } = error.fields;
  const asked = Object.keys(POSSIBLE_ANSWERS) as ImportQuestion['answer'][];
  const answer = asked.find(name => name in error.fields);
  return answer && value ? { answer, line: Number(line), value } : undefined;
}
