import express, { Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { LocalServer } from '../server/start-server';
import { phoneLines } from './phone-lines';
import type { WebApp } from './web-app';

export interface Workbench {
  url: string;
  stop(): void;
}

const MAILS_SHOWN = 5;

/** Serves the app to browsers on loopback, with the server and the panel's controls behind it. */
export async function startWorkbench(
  server: Pick<LocalServer, 'url' | 'mailbox' | 'clock'>,
  webApp: WebApp,
  port = 0,
): Promise<Workbench> {
  const lines = phoneLines(server.url);
  const seeded = new Set(server.mailbox.messages());
  const newMail = () =>
    server.mailbox
      .messages()
      .slice(0, MAILS_SHOWN)
      .filter(mail => !seeded.has(mail));
  const controls = Router()
    .use(express.json())
    .get('/mail', (_, response) => void response.json(newMail()))
    .get('/clock', (_, response) => void response.json({ offset: server.clock.offset() }))
    .put('/clock', (request, response) => {
      const { instant } = request.body as { instant: number | null };
      if (instant === null) server.clock.reset();
      else server.clock.set(instant);
      response.end();
    })
    .put('/lines/:line', (request, response) => {
      lines.setOffline(request.params.line, (request.body as { offline: boolean }).offline);
      response.end();
    });

  const routes = express().use('/api', lines.router).use('/dev', controls);
  const http = createServer(routes);
  routes.use(await webApp(http));
  const listen = (on: number) => once(http.listen(on, '127.0.0.1'), 'listening');
  await listen(port).catch(() => listen(0));

  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    stop: () => http.close().closeAllConnections(),
  };
}
