import type { DataSource } from 'typeorm';

/** Makes copies of the server that start together change the schema one after another. */
export const withSchemaLock = <T>(database: DataSource, change: () => Promise<T>): Promise<T> =>
  database.transaction(async holder => {
    await holder.query('SET LOCAL lock_timeout = 0');
    await holder.query(`SELECT pg_advisory_xact_lock(hashtext('daykeel schema'))`);
    return change();
  });
