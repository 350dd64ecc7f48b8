import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const ROOT = join(__dirname, '../..');

export const LOAD_TYPESCRIPT = ['-r', '@swc-node/register'];

const FROM_SOURCE = [...LOAD_TYPESCRIPT, 'server/src/main.ts'];
export const FROM_BUILD = ['--max-old-space-size=512', 'server/dist/main.js'];

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The production entry in a process of its own. Rejects with what it said if it ends instead. */
export async function startServerProcess(
  environment: Record<string, string>,
  { entry = FROM_SOURCE, onLog = (text: string): unknown => process.stdout.write(text) } = {},
) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, ...environment, PORT: String(port) };
  const child = spawn(process.execPath, entry, { cwd: ROOT, env });
  const closed = once(child, 'close');
  let complaint = '';
  child.stdout.setEncoding('utf8').on('data', onLog);
  child.stderr.setEncoding('utf8').on('data', text => {
    complaint += text;
    onLog(text);
  });

  async function untilHealthy() {
    while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
      const ended = await Promise.race([closed, pause(100)]);
      if (ended) throw new Error(`The server ended with code ${child.exitCode}. ${complaint}`);
    }
  }
  await untilHealthy();

  return {
    url,
    pid: child.pid as number,
    untilHealthy,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
