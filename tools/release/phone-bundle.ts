import assert from 'node:assert/strict';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OUTPUT, ROOT, run, shippedSources } from './workspace';

const HERMES_FOLDERS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle, checks what is in it, and compiles it as a phone build would. */
export function checkPhoneBundle(platform: 'android' | 'ios'): void {
  const bundle = join(OUTPUT, `${platform}.js`);
  mkdirSync(OUTPUT, { recursive: true });
  run(
    'npx',
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  assert.ok(
    shippedSources(bundle).includes('src/platform/native/ports.ts'),
    'The native adapters are missing',
  );

  run(hermesc, '-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle);
  console.log(
    `${platform}: ${(statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of Hermes bytecode, with no tooling`,
  );
}
