import {
  MINUTE,
  readingsOfRow,
  type FileReading,
  type FileSetting,
  type Instant,
  type Measurement,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import { asLines, lines } from '../../database/columns';
import { BATCH, batchesOf } from './batches';
import type { SheetSlice } from './csv-sheet';
import { createFindings, type Findings } from './findings';

/*
 * A file's readings wait in a temporary table, where PostgreSQL sorts them and finds the
 * duplicates. The server's memory then holds one batch, however long the file.
 */

export interface StagedReading extends Measurement {
  at: Instant;
  /** A `FileReadingDetail` as JSON. */
  detail: string;
  /** Another reading of its type, in the file or stored, has the same time. */
  sharesTime: boolean;
}

const insert = (manager: EntityManager, readings: readonly FileReading[]) =>
  manager.query(
    `INSERT INTO staged SELECT * FROM unnest(
       ${lines('$1')}, ${lines('$2')}::bigint[], ${lines('$3')}::float8[], ${lines('$4')}::float8[],
       ${lines('$5')})`,
    [
      asLines(readings, ({ type }) => type),
      asLines(readings, ({ at }) => at),
      asLines(readings, ({ value1 }) => value1),
      asLines(readings, ({ value2 }) => value2),
      asLines(readings, ({ detail }) => JSON.stringify(detail)),
    ],
  );

/** Stages the rows' readings, in place of any that this transaction staged before. */
export async function stageRows(
  manager: EntityManager,
  slices: AsyncIterable<SheetSlice>,
  setting: FileSetting,
  onProgress: (share: number) => unknown,
): Promise<Findings> {
  await manager.query(
    `DROP TABLE IF EXISTS pg_temp.staged;
     CREATE TEMPORARY TABLE staged (
       type text COLLATE "C", at bigint, value1 float8, value2 float8, detail text COLLATE "C"
     ) ON COMMIT DROP`,
  );
  const findings = createFindings();
  const batch: FileReading[] = [];
  for await (const { rows, share } of slices) {
    for (const { line, entries } of rows) {
      const readings = readingsOfRow(entries, setting);
      if ('problem' in readings) {
        findings.reject({ line, message: readings.problem, value: readings.cell });
      } else {
        readings.forEach(findings.add);
        batch.push(...readings);
      }
    }
    if (batch.length >= BATCH) await insert(manager, batch.splice(0));
    await onProgress(share);
  }
  await insert(manager, batch);
  return findings;
}

/**
 * The staged readings that the patient does not have from any source, once each and in order.
 * A time without seconds stands for any moment of its minute.
 */
export const newStagedReadings = (manager: EntityManager, patientId: string) =>
  batchesOf<StagedReading>(
    manager,
    `WITH stored AS (
       SELECT type, moment.at, value1, value2, NULL AS detail
       FROM (SELECT DISTINCT type, at FROM staged) moment, LATERAL (
         SELECT value1, value2 FROM records
         WHERE patient_id = $1 AND kind = type AND at >= moment.at
           AND at < moment.at + CASE moment.at % ${MINUTE} WHEN 0 THEN ${MINUTE} ELSE 1 END
         ORDER BY at) same_time
     )
     SELECT type, at, value1, value2, detail, "sharesTime" FROM (
       SELECT *, bool_or(detail IS NULL) OVER (PARTITION BY type, at, value1, value2) AS known,
              count(*) OVER (PARTITION BY type, at) > 1 AS "sharesTime"
       FROM (TABLE staged UNION TABLE stored) readings
     ) compared WHERE NOT known ORDER BY type, at`,
    [patientId],
  );
