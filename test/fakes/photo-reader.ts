import type { ScanResult } from '@daykeel/domain';
import type { PhotoReader } from '../../server/src/scan/photo-reader';

export const FAKE_SCAN: ScanResult = {
  type: 'bp',
  value1: 128,
  value2: 82,
  pulse: 70,
  unit: 'mmHg',
  confidence: 0.97,
  fieldConfidence: { value1: 0.99, value2: 0.98, pulse: 0.97, unit: 1 },
};

/** Sees 128/82 with a pulse of 70 in every photo. */
export const fakePhotoReader: PhotoReader = { read: async () => FAKE_SCAN, close() {} };
