import { z } from 'zod';
import type { NumberFieldName, ReadingType, ReadingUnit } from '../readings';

/** What the five kinds of device measure. */
export const DEVICE_TYPES = ['bp', 'glucose', 'weight', 'spo2', 'temperature'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const scanHintsSchema = z.object({
  /** A pulse is read from a pressure monitor or an oximeter. */
  type: z.enum([...DEVICE_TYPES, 'pulse']).optional(),
  /** The unit to assume where the display leaves it open. */
  unit: z.string().max(20).optional(),
});
export type ScanHints = z.infer<typeof scanHintsSchema>;
export type ScannedType = NonNullable<ScanHints['type']>;

export const isScannedType = (type: ReadingType | undefined): type is ScannedType =>
  scanHintsSchema.shape.type.unwrap().safeParse(type).success;

export type ScanField = NumberFieldName | 'unit';

/** The box around the numbers, from the photo's centre, in lengths of the photo's long side. */
export interface DisplayPlace {
  x: number;
  y: number;
  width: number;
  height: number;
  /** How far the numbers are turned clockwise, in radians. */
  angle: number;
}

/** What a photo of a device shows, in the device's own unit. */
export interface ScanResult {
  type: DeviceType;
  value1: number;
  value2: number | null;
  pulse: number | null;
  unit: ReadingUnit;
  /** From 0 to 1: that of the least certain number. */
  confidence: number;
  fieldConfidence: Partial<Record<ScanField, number>>;
  place?: DisplayPlace;
}

const CLEAR_FROM = 0.85;

/** The fields that the person should compare with the device. */
export const doubtfulFields = ({ fieldConfidence }: ScanResult): ScanField[] =>
  (['value1', 'value2', 'pulse', 'unit'] as const).filter(
    field => (fieldConfidence[field] ?? 1) < CLEAR_FROM,
  );
