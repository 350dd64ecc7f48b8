import assert from 'node:assert/strict';
import { globSync } from 'tinyglobby';
import { ROOT, run, shippedSources } from './workspace';

export function checkServerBuild(): void {
  run('npm', 'run', 'build', '-w', 'server');
  const sources = globSync('server/dist/**/*.js.map', { cwd: ROOT, absolute: true }).flatMap(map =>
    shippedSources(map.replace(/\.map$/, '')),
  );
  assert.ok(sources.includes('server/src/main.ts'), "The server's entry is missing");
  console.log(`server: ${sources.length} source files, with no tooling`);
}
