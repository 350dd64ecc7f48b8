import { finished } from 'node:stream/promises';
import { createEntryReader, readHeader, type SheetLayout, type SheetRow } from '@daykeel/domain';
import { CsvError, parse, type Options, type Parser } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import type { FileBytes } from './received-file';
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

export interface SheetSlice {
  rows: SheetRow[];
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

export interface CsvSheet {
  layout: SheetLayout;
  /** The rows beneath the header. Other requests are served between the slices. */
  slices(): AsyncIterable<SheetSlice>;
}

const linesIn = (cells: readonly string[]) =>
  cells.reduce((lines, cell) => lines + (cell.match(LINE_BREAKS)?.length ?? 0), 1);

const isGarbled = (cells: readonly string[]) => cells.some(cell => cell.includes('\ufffd'));

/** A stray quotation mark runs on to the next one, and takes whole rows into its cell. */
const swallowsRows = (cell: string, { delimiter, layout }: Header) =>
  cell.startsWith('"') &&
  cell
    .split(LINE_BREAKS)
    .some((line, index) => index > 0 && line.split(delimiter).length >= layout.width);

/** Checks a file's slices in turn, between which a character may be split. */
function utf8Check() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (slice: Buffer): boolean => {
    try {
      decoder.decode(slice, { stream: slice.length === SLICE_BYTES });
      return true;
    } catch {
      return false;
    }
  };
}

/** The row near the top that names the most measures, under whichever delimiter shows it. */
function findHeader(firstSlice: Buffer) {
  const headers = DELIMITERS.flatMap(delimiter => {
    const lastLines: number[] = [];
    const top = parseAtOnce(firstSlice, {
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

async function* slicesBeneath(header: Header, file: FileBytes): AsyncIterable<SheetSlice> {
  const entriesOf = createEntryReader(header.layout);
  const isUtf8 = utf8Check();
  let mayBeGarbled = false;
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
      if (cells.some(cell => swallowsRows(cell, header))) throw malformedCsv(nextLine());
      if (filledLines === 0) emptyAbove = parser.info.empty_lines;
      else rows.push({ line: nextLine(), entries: entriesOf(cells) });
      filledLines += linesIn(cells);
      return null;
    },
  });
  const failure = finished(parser.resume()).catch((error: unknown) => error);

  for (let start = 0; start < file.size && !parser.errored; start += SLICE_BYTES) {
    const slice = await file.read(start, SLICE_BYTES);
    mayBeGarbled ||= !isUtf8(slice);
    parser.write(slice);
    yield { rows: rows.splice(0), share: start / file.size };
  }
  parser.end();
  const error = await failure;
  if (error) throw error instanceof CsvError ? malformedCsv(nextLine()) : error;
  yield { rows, share: 1 };
}

export async function openSheet(file: FileBytes): Promise<CsvSheet> {
  const firstSlice = await file.read(0, SLICE_BYTES);
  const header = findHeader(firstSlice);
  if (!header) throw utf8Check()(firstSlice) ? noHeader() : notText();
  return { layout: header.layout, slices: () => slicesBeneath(header, file) };
}
