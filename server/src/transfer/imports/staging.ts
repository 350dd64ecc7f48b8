import {
  createRowReader,
  MINUTE,
  type FileReading,
  type FileSetting,
  type Instant,
  type Measurement,
} from '@daykeel/domain';
import type { EntityManager } from 'typeorm';
import { BATCH, batchesOf } from './batches';
import type { CsvSheet } from './csv-sheet';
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
       $1::text[], $2::bigint[], $3::float8[], $4::float8[], string_to_array($5, chr(10)))`,
    [
      readings.map(({ type }) => type),
      readings.map(({ at }) => at),
      readings.map(({ value1 }) => value1),
      readings.map(({ value2 }) => value2),
      readings.map(({ detail }) => JSON.stringify(detail)).join('\n'),
    ],
  );

export async function stageSheet(
  manager: EntityManager,
  sheet: CsvSheet,
  setting: FileSetting,
  onLine: (line: number) => unknown,
): Promise<Findings> {
  await manager.query(
    `CREATE TEMPORARY TABLE staged (
       type text COLLATE "C", at bigint, value1 float8, value2 float8, detail text COLLATE "C"
     ) ON COMMIT DROP`,
  );
  const findings = createFindings(sheet.layout.unused);
  const readingsOf = createRowReader(sheet.layout, setting);
  const batch: FileReading[] = [];
  for await (const { line, cells } of sheet.rows()) {
    const readings = readingsOf(cells);
    if ('problem' in readings) {
      findings.reject({ line, message: readings.problem, value: readings.cell });
      continue;
    }
    readings.forEach(findings.add);
    if (batch.push(...readings) < BATCH) continue;
    await insert(manager, batch.splice(0));
    await onLine(line);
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
