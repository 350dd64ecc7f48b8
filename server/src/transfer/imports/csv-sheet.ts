import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { readHeader, type SheetLayout, type SheetRow } from '@daykeel/domain';
import { CsvError, parse, type Options, type Parser } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { malformedCsv, noHeader, notText } from './refusals';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTES = 32 * 1024;
const MOST_TITLE_ROWS = 50;
const MOST_COLUMNS = 250;
const LINE_BREAKS = /\r\n|\n|\r/g;

const CSV: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MOST_COLUMNS,
  max_record_size: SLICE_BYTES,
};

export interface CsvSheet {
  layout: SheetLayout;
  /** The rows beneath the header. Other requests are served between the slices of the file. */
  rows(): AsyncIterable<SheetRow>;
}

const linesIn = (cells: readonly string[]) =>
  cells.reduce((lines, cell) => lines + (cell.match(LINE_BREAKS)?.length ?? 0), 1);

const isGarbled = (cells: readonly string[]) => cells.some(cell => cell.includes('\ufffd'));

/** The row near the top that names the most measures, under whichever delimiter shows it. */
function findHeader(file: Buffer) {
  const headers = DELIMITERS.flatMap(delimiter => {
    const lastLines: number[] = [];
    const top = parseAtOnce(file.subarray(0, SLICE_BYTES), {
      ...CSV,
      delimiter,
      to: MOST_TITLE_ROWS,
      skip_records_with_error: true,
      on_record(cells, { lines }) {
        lastLines.push(lines);
        return cells;
      },
    });
    const index = top.findIndex(readHeader);
    const layout = readHeader(top[index] ?? []);
    return layout ? { delimiter, layout, line: (lastLines[index - 1] ?? 0) + 1 } : [];
  });
  return headers.sort((a, b) => b.layout.values.length - a.layout.values.length)[0];
}

type Header = NonNullable<ReturnType<typeof findHeader>>;

async function* rowsBeneath(header: Header, file: Buffer, mayBeGarbled: boolean) {
  const rows: SheetRow[] = [];
  let [filledLines, emptyAbove] = [0, 0];
  const nextLine = () => header.line + filledLines + parser.info.empty_lines - emptyAbove;
  const parser: Parser = parse({
    ...CSV,
    delimiter: header.delimiter,
    // The parser is slow on rows of another width than its first, so it must start at the header.
    from_line: header.line,
    skip_empty_lines: true,
    on_record(cells) {
      if (mayBeGarbled && isGarbled(cells)) throw notText();
      if (filledLines === 0) emptyAbove = parser.info.empty_lines;
      else rows.push({ line: nextLine(), cells });
      filledLines += linesIn(cells);
      return null;
    },
  });
  const failure = finished(parser.resume()).catch((error: unknown) => error);

  for (let start = 0; start < file.length && !parser.errored; start += SLICE_BYTES) {
    parser.write(file.subarray(start, start + SLICE_BYTES));
    yield* rows.splice(0);
    await setImmediate();
  }
  parser.end();
  const error = await failure;
  if (error) throw error instanceof CsvError ? malformedCsv(nextLine()) : error;
  yield* rows;
}

export function openSheet(file: Buffer): CsvSheet {
  const [header, mayBeGarbled] = [findHeader(file), !isUtf8(file)];
  if (!header) throw mayBeGarbled ? notText() : noHeader();
  return { layout: header.layout, rows: () => rowsBeneath(header, file, mayBeGarbled) };
}
