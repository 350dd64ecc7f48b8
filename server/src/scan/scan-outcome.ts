import type { ScanHints, ScanResult } from '@daykeel/domain';

export type ImageProblem = 'not_an_image' | 'too_many_pixels';
export type ScanFailure = ImageProblem | 'unreadable' | 'reader_busy';
export type ScanOutcome = ScanResult | ScanFailure;

export interface ScanRequest {
  image: Uint8Array;
  hints: ScanHints;
}
