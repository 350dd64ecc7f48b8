import type { ReadingUnit } from '@daykeel/domain';
import type { Mark } from './glyph';

/** How a device with one number writes it. */
export interface NumberStyle {
  type: 'glucose' | 'weight' | 'temperature';
  unit: ReadingUnit;
  mark: Mark;
  /** How common no, one and two decimal places are. */
  decimals: [number, number, number];
  /** The chance granted to a decimal point that was not seen. For glucose, next to none. */
  unseenPoint: number;
  /** Where most values lie, which tells apart devices and units that the display does not name. */
  usual: [low: number, high: number];
}

const GLUCOSE = { type: 'glucose', unseenPoint: 0.01 } as const;
const WEIGHT = { type: 'weight', unseenPoint: 0.2 } as const;
const TEMPERATURE = { type: 'temperature', mark: 'degrees', unseenPoint: 0.3 } as const;

export const NUMBER_STYLES: NumberStyle[] = [
  // Every valid glucose counts as usual, so that a dangerous one is never read as a likelier one.
  { ...GLUCOSE, unit: 'mg/dL', mark: 'mg/dL', decimals: [1, 0, 0], usual: [0, Infinity] },
  { ...GLUCOSE, unit: 'mmol/L', mark: 'mmol/L', decimals: [0, 1, 0], usual: [0, Infinity] },
  { ...WEIGHT, unit: 'kg', mark: 'kg', decimals: [0.06, 1, 0.4], usual: [42, 135] },
  { ...WEIGHT, unit: 'lb', mark: 'lb', decimals: [0.06, 1, 0.2], usual: [100, 350] },
  { ...TEMPERATURE, unit: '°C', decimals: [0, 1, 0.2], usual: [34, 42] },
  { ...TEMPERATURE, unit: '°F', decimals: [0, 1, 0.2], usual: [94, 107] },
];
