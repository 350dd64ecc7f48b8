import { z } from 'zod';
import { idSchema } from '../common';
import type { ReadingType, ReadingUnit } from '../readings';
import { zoneNameSchema } from '../time';

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;
export const MAX_LISTED_REJECTIONS = 1000;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** French meters and diaries give glucose in grams a litre. */
export type FileUnit = ReadingUnit | 'g/L';

/** The measures that come in more than one unit. */
export const FILE_UNITS = {
  glucose: ['mg/dL', 'mmol/L', 'g/L'],
  weight: ['kg', 'lb'],
  temperature: ['°C', '°F'],
  sleep: ['h', 'min'],
} as const satisfies Partial<Record<ReadingType, readonly FileUnit[]>>;
export type TypeWithUnits = keyof typeof FILE_UNITS;

/** What a person can be asked, where the file does not tell. */
const importAnswersSchema = z
  .object({
    dateOrder: z.string().toLowerCase().pipe(z.enum(DATE_ORDERS)),
    glucoseUnit: z.enum(FILE_UNITS.glucose),
    weightUnit: z.enum(FILE_UNITS.weight),
    temperatureUnit: z.enum(FILE_UNITS.temperature),
    sleepUnit: z.enum(FILE_UNITS.sleep),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

export const importQuerySchema = importAnswersSchema.extend({
  /** For times that name no zone. */
  timeZone: zoneNameSchema,
  preview: z.stringbool().optional(),
  /** Chosen by a client that wants to follow the progress. */
  id: idSchema.optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** `answer` names the parameter that settles it, and `value` is an example from `line`. */
export interface ImportQuestion {
  answer: keyof ImportAnswers;
  line: number;
  value: string;
}

export interface RejectedRow {
  line: number;
  message: string;
  /** The cell at fault. */
  value: string;
}

export interface FoundMeasure {
  type: ReadingType;
  count: number;
  units: FileUnit[];
}

export interface ImportResult {
  /** Null unless readings were saved. */
  id: string | null;
  added: number;
  duplicates: number;
  /** The first `MAX_LISTED_REJECTIONS` of `rejectedCount`. */
  rejected: RejectedRow[];
  rejectedCount: number;
  found: FoundMeasure[];
  /** The times of the earliest and the latest reading in the file. */
  taken: { first: string; last: string } | null;
  unusedColumns: string[];
}

export interface FileImport {
  id: string;
  startedAt: string;
  /** From 0 to 1. */
  progress: number;
  /** Null while it runs. */
  added: number | null;
  types: ReadingType[];
}
