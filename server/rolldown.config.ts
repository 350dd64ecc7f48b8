import { readdirSync } from 'node:fs';
import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

const packages = Object.keys(manifest.dependencies).filter(name => name !== '@daykeel/domain');
const commands = readdirSync('src/commands').map(file => `src/commands/${file}`);

export default defineConfig({
  input: ['src/main.ts', 'src/scan/reader-process.ts', ...commands],
  platform: 'node',
  tsconfig: 'tsconfig.json',
  // The domain package is TypeScript source, so it is bundled. Other packages stay where they are.
  external: id => packages.some(name => id === name || id.startsWith(`${name}/`)),
  // Nest, TypeORM's migrations and the OpenAPI document all go by class names.
  output: { dir: 'dist', format: 'cjs', cleanDir: true, keepNames: true, sourcemap: true },
});
