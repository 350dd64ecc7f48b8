import { SECOND } from '@daykeel/domain';
import { z } from 'zod';
import { GatewayFailure } from '../wearable-gateway';

const PAGE_SIZE = '1000';

type Query = Record<string, string | string[]>;

const pageSchema = z.object({
  data: z.array(z.unknown()),
  pagination: z.object({ next_cursor: z.string().nullish(), has_more: z.boolean() }),
});

function refusal({ status, headers }: Response) {
  const retryAfter = (Number(headers.get('retry-after')) || 0) * SECOND;
  return new GatewayFailure(`The wearable gateway answered ${status}`, status, retryAfter);
}

export function createClient(url: string, apiKey: string, timeout: number) {
  async function call<T>(
    method: string,
    path: string,
    schema: z.ZodType<T>,
    query: Query = {},
  ): Promise<T> {
    const pairs = Object.entries(query).flatMap(([name, values]) =>
      [values].flat().map((value): [string, string] => [name, value]),
    );
    try {
      const response = await fetch(`${url}/api/v1${path}?${new URLSearchParams(pairs)}`, {
        method,
        headers: { 'X-Open-Wearables-API-Key': apiKey, 'Content-Type': 'application/json' },
        body: method === 'POST' ? '{}' : undefined,
        // Following one would hand the key to another address.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeout),
      });
      const text = await response.text();
      if (!response.ok) throw refusal(response);
      return schema.parse(JSON.parse(text || 'null'));
    } catch (error) {
      if (error instanceof GatewayFailure) throw error;
      throw new GatewayFailure(
        `The wearable gateway gave no usable answer (${(error as Error).name})`,
      );
    }
  }

  return {
    call,

    /** The entries are left unchecked, so that one bad entry does not spoil its page. */
    async *pages(path: string, query: Query): AsyncGenerator<unknown[]> {
      const visited = new Set<string>();
      for (let position: Query = {}; ;) {
        const { data, pagination } = await call('GET', path, pageSchema, {
          ...query,
          ...position,
          limit: PAGE_SIZE,
        });
        yield data;
        if (!pagination.has_more) return;
        const cursor = pagination.next_cursor;
        if (!cursor || visited.has(cursor))
          throw new GatewayFailure('The wearable gateway gave no way to its next page');
        visited.add(cursor);
        position = { cursor };
      }
    },

    async remove(path: string): Promise<void> {
      await call('DELETE', path, z.unknown()).catch((failure: GatewayFailure) => {
        if (failure.status !== 404) throw failure;
      });
    },
  };
}
export type Client = ReturnType<typeof createClient>;
