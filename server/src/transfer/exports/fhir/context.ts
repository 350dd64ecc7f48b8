import type { Reader } from '../../reader';
import type { OpenRecord } from '../record-pages';
import type { Reference } from './codes';

/** What every resource of one bundle is written from. */
export interface BundleContext {
  subject: Reference;
  record: OpenRecord;
  reader: Reader;
}
