import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

// Node 20's test runner finds no TypeScript files by itself.
const named = process.argv.slice(2);
const files = named.length > 0 ? named : globSync('**/*.test.ts', { ignore: '**/node_modules/**' });
const flags = ['-r', '@swc-node/register', '--test', '--test-reporter=spec'];

process.exit(spawnSync(process.execPath, [...flags, ...files], { stdio: 'inherit' }).status ?? 1);
