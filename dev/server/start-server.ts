import type { NestExpressApplication } from '@nestjs/platform-express';
import { createServer, stopServer } from '../../server/src/create-server';
import { productionPorts, type ServerPorts } from '../../server/src/ports';
import { createPhotoReader } from '../../server/src/scan/photo-reader';
import { readSettings, type Settings } from '../../server/src/settings';
import { createDatabase, type DevDatabase } from './database';
import { localEnvironment } from './environment';
import { startMailbox, type Mailbox } from './mailbox';
import { createMovableClock, type MovableClock } from './movable-clock';
import { LOAD_TYPESCRIPT } from './server-process';

const LOOPBACK_PAGE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const DRAIN_TIME = 1000;

export interface LocalServerOptions {
  /** A database to use and keep. Without one, a new database lasts until `stop`. */
  databaseName?: string;
  settings?: Partial<Settings>;
  ports?: Partial<ServerPorts>;
}

export interface LocalServer {
  url: string;
  app: NestExpressApplication;
  clock: MovableClock;
  mailbox: Mailbox;
  database: DevDatabase;
  stop(): Promise<void>;
}

/** The real server on loopback, with a movable clock and a mailbox that can be read. */
export async function startLocalServer(options: LocalServerOptions = {}): Promise<LocalServer> {
  const database = await createDatabase(options.databaseName);
  const mailbox = await startMailbox();
  const clock = createMovableClock();
  const defaults = readSettings(localEnvironment(database.url, mailbox.url));
  const settings = { ...defaults, ...options.settings };

  let app: NestExpressApplication | undefined;
  async function stop() {
    if (app) await stopServer(app, DRAIN_TIME);
    await mailbox.close();
    if (!options.databaseName) await database.drop();
  }

  try {
    const photoReader = createPhotoReader(LOAD_TYPESCRIPT);
    const ports = { ...productionPorts(settings), clock, photoReader, ...options.ports };
    app = await createServer({ settings, ports });
    app.enableCors({ origin: LOOPBACK_PAGE, exposedHeaders: '*', maxAge: 3600 });
    await app.listen(settings.PORT, settings.HOST);
    return { url: await app.getUrl(), app, clock, mailbox, database, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
