import express, { type RequestHandler } from 'express';
import type { Server } from 'node:http';
import { join } from 'node:path';

/** Serves the app's browser build. */
export type WebApp = (http: Server) => RequestHandler | Promise<RequestHandler>;

const configFile = join(__dirname, '../vite.config.mts');

/** From source, reloading as files change. */
export const liveWebApp: WebApp = async http => {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile,
    server: { middlewareMode: true, ws: { server: http } },
  });
  return vite.middlewares;
};

/** What `buildWebApp` made: React in production mode, as on a phone. */
export const builtWebApp: WebApp = () => express.static(join(__dirname, '../../.cache/web'));

export async function buildWebApp(): Promise<void> {
  const { build } = await import('vite');
  await build({ configFile });
}
