import { createHmac } from 'node:crypto';
import type { Settings } from '../settings';

/** A hash that cannot be reversed by guessing, however short the parts, without APP_SECRET. */
export const keyedHash = (settings: Settings, ...parts: string[]): Buffer =>
  createHmac('sha256', settings.APP_SECRET).update(JSON.stringify(parts)).digest();
