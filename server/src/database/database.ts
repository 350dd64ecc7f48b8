import { SECOND } from '@daykeel/domain';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Client, type ClientConfig } from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { withSchemaLock } from './schema-lock';

/**
 * A connection that is cut as it leaves the pool reports that before TypeORM listens, which would
 * end the process. Its next query fails anyway, and that failure is the one that gets logged.
 */
class SurvivingClient extends Client {
  constructor(config?: ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

const optionsFor = (url: string, poolSize?: number): DataSourceOptions => ({
  type: 'postgres',
  url,
  poolSize,
  migrations,
  applicationName: 'daykeel',
  connectTimeoutMS: 10 * SECOND,
  installExtensions: false,
  parseInt8: true,
  extra: {
    Client: SurvivingClient,
    // Compiling a query that looks up thousands of patients takes longer than running it.
    // Syncs that wait for a long import give up before the phone retries, or they would fill the pool.
    options: '-c jit=off -c lock_timeout=14s',
  },
});

async function openMigrated(options: DataSourceOptions): Promise<DataSource> {
  const database = await new DataSource(options).initialize();
  try {
    await withSchemaLock(database, () => database.runMigrations({ transaction: 'all' }));
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

/** A migrated connection, for commands that run without the server. */
export const openDatabase = (url: string) => openMigrated(optionsFor(url));

export function databaseModule(settings: Settings) {
  const options = optionsFor(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  return TypeOrmModule.forRootAsync({
    useFactory: () => ({ ...options, autoLoadEntities: true, toRetry: () => false }),
    dataSourceFactory: (withEntities = options) => openMigrated(withEntities),
  });
}
