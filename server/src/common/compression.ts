import { constants } from 'node:zlib';
import compression from 'compression';

/** The quickest setting of gzip and of Brotli, whichever the client takes. */
export const quickCompression = (threshold?: string) =>
  compression({ threshold, level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } });
