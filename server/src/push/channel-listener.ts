import { SECOND } from '@daykeel/domain';
import { Client } from 'pg';

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** The connection is back after a break, in which notifications were missed. */
  onResumed(): void;
  onTrouble(error: unknown): void;
}

/** Listens to a PostgreSQL channel on a connection of its own. Resolves to the way to stop. */
export async function listenTo(url: string, channel: string, handlers: ChannelHandlers) {
  let client: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function connect() {
    client = new Client({
      connectionString: url,
      application_name: channel,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30 * SECOND,
    });
    client.on('notification', ({ payload }) => payload && handlers.onPayload(payload));
    client.on('error', handlers.onTrouble);
    // A failed attempt ends too, so this goes on until one succeeds.
    client.once('end', () => {
      if (!stopped) retry = setTimeout(reconnect, SECOND);
    });
    await client.connect();
    await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
  }

  function reconnect() {
    connect().then(handlers.onResumed, error => {
      handlers.onTrouble(error);
      void client.end();
    });
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
