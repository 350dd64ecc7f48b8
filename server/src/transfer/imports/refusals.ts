import { FILE_UNITS, type ImportQuestion, type TypeWithUnits } from '@daykeel/domain';
import { Refusal } from '../../common/refusal';

export const notText = () =>
  new Refusal(
    422,
    'not_text',
    'The file is not CSV text in the UTF-8 encoding. Save it as "CSV UTF-8"',
  );

export const noHeader = () =>
  new Refusal(
    422,
    'no_header',
    'No header row was found. It must name a date column and a measure, such as Date, Systolic, Diastolic',
  );

export const malformedCsv = (line: number) =>
  new Refusal(
    422,
    'malformed_csv',
    `Line ${line} is too long, or opens a quotation mark that is never closed`,
    {
      line: String(line),
    },
  );

export function unanswered({ answer, line, value }: ImportQuestion): Refusal {
  const type = answer.replace('Unit', '') as TypeWithUnits;
  const [code, doubt, choices] =
    answer === 'dateOrder'
      ? ['date_order_unknown', 'whether the day or the month comes first in a date', 'dmy or mdy']
      : ['unit_unknown', `the unit of ${type}`, FILE_UNITS[type].join(' or ')];
  const message = `The file does not tell ${doubt}: line ${line} has "${value}". Set ${answer} to ${choices}`;
  return new Refusal(422, code, message, { [answer]: message, line: String(line), value });
}
