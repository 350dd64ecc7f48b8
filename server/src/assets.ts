import { join } from 'node:path';

/** A file under server/assets. This module lies one level below server/ in src/ and in dist/. */
export const assetPath = (...parts: string[]): string => join(__dirname, '..', 'assets', ...parts);
