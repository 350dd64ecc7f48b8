import type { DataSource } from 'typeorm';
import type { IndexedDrug } from './drug-search';

/** Replaces the loaded release. Every running server switches to it by itself. */
export async function storeRelease(database: DataSource, products: IndexedDrug[]) {
  await database.transaction(async manager => {
    await manager.query('DELETE FROM drug_releases');
    await manager.query('INSERT INTO drug_releases (products) VALUES ($1)', [
      JSON.stringify(products),
    ]);
  });
}

/** Changes with each load, and is null before the first. */
export async function latestReleaseId(database: DataSource): Promise<number | null> {
  const [{ id }] = await database.query<[{ id: number | null }]>(
    'SELECT max(id) AS id FROM drug_releases',
  );
  return id;
}

export async function latestRelease(database: DataSource): Promise<IndexedDrug[] | undefined> {
  const [release] = await database.query<{ products: IndexedDrug[] }[]>(
    'SELECT products FROM drug_releases ORDER BY id DESC LIMIT 1',
  );
  return release?.products;
}
