import { guardedCell } from '@daykeel/domain';
import { stringify, type Options } from 'csv-stringify/sync';

export type Cell = string | number | null | undefined;

/** Where decimals take a comma, spreadsheets expect semicolons between cells. */
function dialectOf(locale: string): Options {
  const decimalComma = (0.5).toLocaleString(locale).includes(',');
  return {
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    cast: {
      number: number => (decimalComma ? String(number).replace('.', ',') : String(number)),
      // Quotes keep a note in one cell, whichever mark a spreadsheet splits at.
      string: text =>
        /[,;\t\r\n]/.test(text) ? { value: guardedCell(text), quoted: true } : guardedCell(text),
    },
  };
}

/** A sheet with a row for each item of each page. */
export async function* csvOf<Item>(
  locale: string,
  header: string[],
  pages: AsyncIterable<Item[]>,
  rowsOf: (page: Item[]) => Cell[][],
) {
  const dialect = dialectOf(locale);
  yield stringify([header], { ...dialect, bom: true });
  for await (const page of pages) yield stringify(rowsOf(page), dialect);
}
