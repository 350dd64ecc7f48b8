import {
  importedReadingId,
  isDerivedId,
  toIso,
  type Instant,
  type Reading,
  type SampleDetail,
} from '@daykeel/domain';

/**
 * Where a sample stands with the server. This mark is the imports' whole queue: `again` is to be
 * sent after a restore. A removed sample loses its value and is `withdrawn`, then `gone` once the
 * server knows; it stays so that the removal can be repeated after a restore.
 */
export const SAMPLE_STATES = ['sent', 'unsent', 'again', 'withdrawn', 'gone'] as const;
export type SampleState = (typeof SAMPLE_STATES)[number];

export const isUnsent = ({ state }: Sample): boolean => state !== 'sent' && state !== 'gone';
export const isRemoved = (state: SampleState): boolean => state === 'withdrawn' || state === 'gone';

/** An imported reading, reduced to what sets it apart from its neighbours. */
export interface Sample {
  time: Instant;
  value: number;
  stamp: Instant;
  /** The first 32 bits of the id. The id itself follows from the external id. */
  print: number;
  /** The UUID within the external id, or empty. */
  uuid: string;
  /** All other fields as JSON, with the time and the UUID cut out of the external id. */
  shape: string;
  state: SampleState;
}

export type ImportedReading = Reading & { externalId: string };
type Shape = Omit<ImportedReading, 'id' | 'takenAt' | 'value1' | 'updatedAt'>;

// No stored text can hold a NUL, so these cannot clash with a real external id.
const UUID_GAP = '\0u';
const ISO_GAP = '\0i';
const MILLISECONDS_GAP = '\0m';
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const UUID_LENGTH = 36;

export const isImported = (reading: Reading): reading is ImportedReading =>
  Boolean(reading.externalId) && isDerivedId(reading.id);

/** Its time is part of its identity, so no sample on another day can be the same reading. */
export const isPinned = ({ externalId, takenAt }: ImportedReading): boolean =>
  externalId.includes(takenAt) || externalId.includes(String(Date.parse(takenAt)));

/** Whether the reading packs down to a sample. Any other is kept as a whole row. */
export const isSample = (reading: Reading): reading is ImportedReading =>
  isImported(reading) && (isPinned(reading) || UUID.test(reading.externalId.slice(-UUID_LENGTH)));

export const printOf = (id: string): number => parseInt(id.slice(0, 8), 16) | 0;

export function toSample(reading: ImportedReading, state: SampleState): Sample {
  const { id, takenAt, value1, updatedAt, ...rest } = reading;
  const time = Date.parse(takenAt);
  const uuid = UUID.exec(rest.externalId)?.[0] ?? '';
  rest.externalId = (uuid ? rest.externalId.replace(uuid, UUID_GAP) : rest.externalId)
    .replace(takenAt, ISO_GAP)
    .replace(String(time), MILLISECONDS_GAP);
  const [stamp, shape] = [Date.parse(updatedAt), JSON.stringify(rest)];
  return { time, value: value1, stamp, print: printOf(id), uuid, shape, state };
}

let lastParsed: { text: string; shape: Shape } | undefined;

export function shapeOf({ shape: text }: Pick<Sample, 'shape'>): Shape {
  if (lastParsed?.text !== text) lastParsed = { text, shape: JSON.parse(text) as Shape };
  return lastParsed.shape;
}

export const externalIdOf = (sample: Sample): string =>
  shapeOf(sample)
    .externalId.replace(MILLISECONDS_GAP, String(sample.time))
    .replace(ISO_GAP, () => toIso(sample.time))
    .replace(UUID_GAP, sample.uuid);

export const sampleIdOf = (sample: Sample, patientId: string): string =>
  importedReadingId(patientId, externalIdOf(sample));

/** Pass the id where it is known: deriving it is most of the cost. */
export function toReading(sample: Sample, patientId: string, id?: string): ImportedReading {
  const externalId = externalIdOf(sample);
  return {
    ...shapeOf(sample),
    id: id ?? importedReadingId(patientId, externalId),
    externalId,
    value1: sample.value,
    takenAt: toIso(sample.time),
    updatedAt: toIso(sample.stamp),
  };
}

export function detailOf(shape: string): SampleDetail {
  const { source, value2, note, mealTag, spanMinutes, sensor, beyondLimit } = shapeOf({ shape });
  return { source, value2, note, mealTag, spanMinutes, sensor, beyondLimit };
}
