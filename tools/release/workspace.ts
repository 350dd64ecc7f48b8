import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { DEMO_PASSWORD } from '../../dev/demo/logins';

export const ROOT = join(__dirname, '../..');
export const OUTPUT = join(ROOT, '.cache/release');

/** Runs a program in the project's root and returns what it printed. */
export const run = (program: string, ...args: string[]): string =>
  execFileSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 2 ** 26,
    env: { ...process.env, DAYKEEL_SERVER_URL: 'https://daykeel.example' },
  });

/** Reads a bundle's source map, refuses any tooling in it, and returns its sources. */
export function shippedSources(bundle: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  const paths = sources.map(source =>
    relative(ROOT, resolve(dirname(bundle), source)).replaceAll(sep, '/'),
  );
  const tooling = paths.filter(path =>
    /^(dev|test|bench|tools)\/|\.test\.ts$|\/react-native-web\//.test(path),
  );
  assert.deepEqual(tooling, [], `${bundle} holds tooling`);
  assert.ok(!readFileSync(bundle, 'utf8').includes(DEMO_PASSWORD), `${bundle} holds a test login`);
  return paths;
}
