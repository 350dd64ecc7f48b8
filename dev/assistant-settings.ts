import { existsSync } from 'node:fs';
import { readSettings, type Settings } from '../server/src/settings';
import { localEnvironment } from './server/environment';

const naming = <T>(values: Record<string, T>) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name.startsWith('ASSISTANT_')));

/** The real language model that the developer has named, in the environment or in .env, if any. */
export function assistantSettings(): Partial<Settings> {
  if (existsSync('.env')) process.loadEnvFile();
  const required = localEnvironment('postgres://127.0.0.1', 'smtp://127.0.0.1');
  return naming(readSettings({ ...required, ...naming(process.env) }));
}
