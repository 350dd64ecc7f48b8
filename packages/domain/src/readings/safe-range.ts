import type { ReadingType } from './reading';

export type Flag = 'normal' | 'low' | 'high';

/** Inclusive limits in stored units; the second pair is for diastolic pressure. */
export interface RangeLimits {
  low: number;
  high: number;
  low2?: number | null;
  high2?: number | null;
}

/** A range that a member of the care team set. Only the server writes these. */
export interface SafeRange extends RangeLimits {
  id: string;
  patientId?: string;
  type: ReadingType;
  /** Null once that member's account is deleted. */
  setBy: string | null;
  setByName: string | null;
  updatedAt: string;
}
