import type { PoolClient } from 'pg';
import type { EntityManager } from 'typeorm';

/**
 * A statement that each connection parses and plans once, for the few that every request runs.
 * Its plan is kept, so it must not scan a table that can grow a thousandfold within a minute.
 */
export const prepared =
  <Row extends object>(name: string, text: string) =>
  async (manager: EntityManager, values: unknown[]): Promise<Row[]> => {
    const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
      const client: PoolClient = await runner.connect();
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      if (runner !== manager.queryRunner) await runner.release();
    }
  };
