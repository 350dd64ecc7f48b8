import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Cluster } from './cluster';
import type { Sabotage } from './guards';
import { count, type Luck, type Tally } from './luck';

const overHttp = getAdapter('http');

/** Lies beneath a phone's HTTP client, and spreads its requests over both servers. */
export function createNetwork(cluster: Cluster, luck: Luck, tally: Tally, sabotage: Sabotage) {
  const delayed: InternalAxiosRequestConfig[] = [];

  async function deliver(request: InternalAxiosRequestConfig) {
    const server = luck.pick(cluster.servers.filter(({ url }) => url));
    try {
      return await overHttp({ ...request, baseURL: server.url, proxy: false });
    } catch (error) {
      const status = (error as AxiosError).response?.status;
      count(tally, status ? `requests answered ${status}` : 'requests cut off by a killed server');
      throw error;
    }
  }

  async function deliverBadly(request: InternalAxiosRequestConfig) {
    function fail(fault: string): never {
      count(tally, fault);
      throw new AxiosError(fault, AxiosError.ERR_NETWORK, request);
    }
    if (luck.chance(0.06)) fail('requests lost');
    if (luck.chance(0.08)) {
      delayed.push(request);
      fail('requests delivered late, out of order');
    }
    const twice = luck.chance(0.1);
    if (twice) count(tally, 'requests duplicated');
    const [response] = await Promise.all([
      deliver(request),
      twice && deliver(request).catch(() => {}),
    ]);
    return luck.chance(0.12) ? fail('replies lost') : response;
  }

  const network = {
    calm: true,
    adapter: (async request => {
      const response = await (network.calm ? deliver(request) : deliverBadly(request));
      if (request.url !== '/sync' || !sabotage.alterReply) return response;
      const reply = JSON.parse(response.data);
      sabotage.alterReply(reply, JSON.parse(request.data).changes);
      return { ...response, data: reply };
    }) as AxiosAdapter,

    /** The phone gave up on these long ago, so nobody reads the replies. */
    async deliverLate(most: number) {
      for (let left = most; left > 0 && delayed.length > 0; left--) {
        await deliver(delayed.splice(luck.below(delayed.length), 1)[0]).catch(() => {});
      }
    },
  };
  return network;
}
