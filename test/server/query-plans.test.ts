import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '@daykeel/domain';
import { ALL_TIME, ReadingQueries } from '../../server/src/records/reading-queries';
import { startDownload } from '../../server/src/sync/first-download';
import { pull } from '../../server/src/sync/pull';
import { useTestServer } from '../support/server';

const server = useTestServer();

test('no page sorts the history of a patient whom the statistics take for average', async () => {
  await server.sql(
    `INSERT INTO records (patient_id, id, seq, at, restored, entity, kind, body)
     SELECT md5((n % 100)::text)::uuid, gen_random_uuid(), n, n, false, 'reading',
            CASE WHEN n <= 500 THEN 'safe_range' ELSE 'glucose' END, rpad('{}', 300)
     FROM generate_series(1, 20000) n`,
  );
  await server.sql('ANALYZE records');
  const steps: string[] = [];
  const explaining = {
    async query(sql, values) {
      steps.push(...(await server.sql(`EXPLAIN ${sql}`, values)).map(row => row['QUERY PLAN']));
      return [];
    },
  } as never;

  const [{ patientId }] = await server.sql('SELECT patient_id AS "patientId" FROM records LIMIT 1');
  const seq = 1_000_000;
  const position = { seen: 0, download: startDownload(seq, server.clock.now()) };
  await pull(explaining, { patientId, seq } as never, newId(), position);
  const readings = new ReadingQueries(explaining);
  await readings.page(patientId, { types: ['glucose', 'bp'], span: ALL_TIME, limit: 10_000 });
  await readings.latest(patientId, 'glucose', 500);

  assert.ok(steps.some(step => step.includes('records_by_time')));
  assert.deepEqual(
    steps.filter(step => /Sort +\(/.test(step)),
    [],
    steps.join('\n'),
  );
});
