import type { EntityManager } from 'typeorm';

export const BATCH = 2000;

/** A query's rows as they were when it began, a batch at a time, within the manager's transaction. */
export async function* batchesOf<Row>(manager: EntityManager, query: string, values: unknown[]) {
  await manager.query(`DECLARE batches NO SCROLL CURSOR FOR ${query}`, values);
  const next = () => manager.query<Row[]>(`FETCH ${BATCH} FROM batches`);
  for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
  await manager.query('CLOSE batches');
}
