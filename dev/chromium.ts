import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first because it starts pages much faster. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** The browser that tests and benchmarks drive. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  const found = process.env.CHROMIUM_PATH || onPath;
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it.');
  return found;
}
