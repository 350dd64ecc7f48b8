import { namedZone, newId, type ImportQuery, type ImportResult } from '@daykeel/domain';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { Clock } from '../../common/clock';
import { RecordWriter, type ServerEdit } from '../../records/record-writer';
import { batchesOf } from './batches';
import { openSheet, type CsvSheet } from './csv-sheet';
import { ImportHistory, type ProgressListener } from './import-history';
import type { ImportKey } from './import.entity';
import { readingEdits } from './reading-edit';
import type { FileBytes } from './received-file';
import { newStagedReadings, stageRows } from './staging';
import { surveyedRead } from './surveyed-read';

/** Each holds a connection for as long as it runs, so further ones wait their turn. */
const IMPORTS_AT_ONCE = 2;
/** About how much of an import's time goes on reading the file. */
const READING_SHARE = 0.25;

const withdrawal = ({ id }: { id: string }): ServerEdit => ({
  entity: 'reading',
  record: { id, deleted: true, withdrawn: true },
});

@Injectable()
export class ImportsService {
  private readonly inTurn = pLimit(IMPORTS_AT_ONCE);

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly writer: RecordWriter,
    private readonly history: ImportHistory,
  ) {}

  async import(patientId: string, file: FileBytes, query: ImportQuery): Promise<ImportResult> {
    const sheet = await openSheet(file);
    const key = { patientId, id: query.id ?? newId() };
    const run = (onProgress?: ProgressListener) =>
      this.inTurn(() => this.run(key, sheet, query, onProgress));
    return query.preview ? run() : this.history.track(key, run);
  }

  undo(key: ImportKey): Promise<void> {
    return this.inTurn(() =>
      this.database.transaction(async manager => {
        await this.history.forget(manager, key);
        // Quotes within values are escaped, so this piece of JSON can match only the field itself.
        const imported = batchesOf<{ id: string }>(
          manager,
          'SELECT id FROM records WHERE patient_id = $1 AND seq > 0 AND strpos(body, $2) > 0 ORDER BY seq',
          [key.patientId, `"importId":"${key.id}"`],
        );
        for await (const batch of imported) {
          await this.writer.write(manager, key.patientId, batch.map(withdrawal));
        }
      }),
    );
  }

  private run(key: ImportKey, sheet: CsvSheet, query: ImportQuery, onProgress?: ProgressListener) {
    const [zone, now] = [namedZone(query.timeZone), this.clock.now()];
    const options = { onlyNew: true, dryRun: query.preview };

    return this.database.transaction(async manager => {
      const findings = await surveyedRead(sheet, query, (slices, answers) =>
        stageRows(manager, slices, { answers, zone, now }, share =>
          onProgress?.(READING_SHARE * share),
        ),
      );
      // A preview locks the patient's records for one batch at a time, not until it ends.
      const writing = query.preview ? this.database.manager : manager;
      let added = 0;
      const save = async (edits: ServerEdit[]) => {
        const outcomes = await this.writer.write(writing, key.patientId, edits, options);
        added += outcomes.filter(outcome => outcome === 'added').length;
        if (added > 0)
          await onProgress?.(READING_SHARE + ((1 - READING_SHARE) * added) / findings.count());
      };
      // Each batch gets its ids while PostgreSQL stores the one before.
      let ready: ServerEdit[] = [];
      for await (const batch of newStagedReadings(manager, key.patientId)) {
        [ready] = await Promise.all([readingEdits(batch, key, now), save(ready)]);
      }
      await save(ready);

      const result = { ...findings.resultWith(added), unusedColumns: sheet.layout.unused };
      if (query.preview || added === 0) return result;
      await this.history.finish(manager, key, result);
      return { ...result, id: key.id };
    });
  }
}
