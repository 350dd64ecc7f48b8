import { namedZone, newId, SECOND } from '@daykeel/domain';
import express from 'express';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Webhook } from 'standardwebhooks';
import { demoDevices } from '../demo/devices';
import type { LocalServer } from '../server/start-server';
import { gatewayApi } from './api';
import { makerPages } from './consent';
import type { GatewayState } from './gateway-state';

/** A stand-in for Open Wearables on loopback. Every maker serves the demo patient's devices. */
export async function startGateway(timeZone: string) {
  const [apiKey, secret] = [newId(), `whsec_${randomBytes(24).toString('base64')}`];
  const zone = namedZone(timeZone);
  let server: Pick<LocalServer, 'url' | 'clock'> | undefined;

  const state: GatewayState = {
    now: () => server?.clock.now() ?? Date.now(),
    zone,
    devices: demoDevices(zone),
    users: new Map(),
    signIns: new Map(),
    outage: null,
    calls: [],
    async notify(type, userId, sentAt = new Date()) {
      if (!server) return undefined;
      const [id, body] = [`msg_${newId()}`, JSON.stringify({ type, data: { user_id: userId } })];
      const headers = {
        'content-type': 'application/json',
        'svix-id': id,
        'svix-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
        'svix-signature': new Webhook(secret).sign(id, sentAt, body),
      };
      const address = `${server.url}/connections/wearable/webhook`;
      return (await fetch(address, { method: 'POST', headers, body })).status;
    },
  };

  const http = express()
    .use('/api/v1', gatewayApi(state, apiKey))
    .use(makerPages(state))
    .listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  return Object.assign(state, {
    url,
    settings: { WEARABLES_URL: url, WEARABLES_API_KEY: apiKey, WEARABLES_WEBHOOK_SECRET: secret },
    /** Follows the server's clock, and sends it the webhooks. */
    serve: (started: NonNullable<typeof server>) => void (server = started),
    stop: () => http.close().closeAllConnections(),
  });
}
export type Gateway = Awaited<ReturnType<typeof startGateway>>;
