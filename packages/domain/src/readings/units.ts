import type { UnitChoices } from '../account';
import type { ReadingType } from './reading-types';

interface UnitRule {
  /** Decimal places on screen, and in the stored value that it becomes. */
  shown: number;
  kept: number;
  /** stored = (value - zero) * factor */
  factor?: number;
  zero?: number;
  /** How other programs write it, in lower case and without spaces. */
  spellings: RegExp;
}

const UNITS = {
  mmHg: { shown: 0, kept: 0, spellings: /^(mm[/_[]?hg\]?)?$/ },
  bpm: { shown: 0, kept: 0, spellings: /^(bpm|(beats|\{beats\}|count|1)?(\/|per)min(ute)?)?$/ },
  'mg/dL': { shown: 0, kept: 0, spellings: /^mg[/_]?dl$/ },
  'mmol/L': { shown: 1, kept: 0, factor: 18.016, spellings: /^mmol([/_]?l)?$/ },
  kg: { shown: 1, kept: 2, spellings: /^(kg|kilogram)s?$/ },
  lb: { shown: 1, kept: 2, factor: 0.45359237, spellings: /^(lbs?|pounds?|\[lb_av\])$/ },
  steps: { shown: 0, kept: 0, spellings: /^(steps?|\{steps\}|count|\/d)?$/ },
  min: { shown: 0, kept: 0, spellings: /^min(ute)?s?$/ },
  h: { shown: 1, kept: 0, factor: 60, spellings: /^(h|hrs?|hours?)$/ },
  '%': { shown: 0, kept: 0, spellings: /^(%|percent)?$/ },
  '°C': { shown: 1, kept: 2, spellings: /^((°|º|deg)?c|℃|cel(sius)?)$/ },
  '°F': {
    shown: 1,
    kept: 2,
    factor: 5 / 9,
    zero: 32,
    spellings: /^((°|º|deg)?f|℉|\[degf\]|fahrenheit)$/,
  },
} satisfies Record<string, UnitRule>;
export type ReadingUnit = keyof typeof UNITS;

/** The unit that each type is stored and sent in. */
export const STORED_UNITS = {
  bp: 'mmHg',
  pulse: 'bpm',
  glucose: 'mg/dL',
  weight: 'kg',
  heart_rate: 'bpm',
  steps: 'steps',
  sleep: 'min',
  spo2: '%',
  temperature: '°C',
} as const satisfies Record<ReadingType, ReadingUnit>;

const OTHER_UNITS: Partial<Record<ReadingType, ReadingUnit>> = {
  glucose: 'mmol/L',
  weight: 'lb',
  temperature: '°F',
  sleep: 'h',
};

/** The units that a type can be measured in, the stored one first. */
export const unitsOf = (type: ReadingType): ReadingUnit[] =>
  [STORED_UNITS[type], OTHER_UNITS[type]].filter(unit => unit !== undefined);

/** The unit that `text` names, if this type can be measured in it. */
export function readUnit(type: ReadingType, text: string): ReadingUnit | undefined {
  if (text === STORED_UNITS[type]) return STORED_UNITS[type];
  const plain = text.toLowerCase().replace(/\s/g, '');
  return unitsOf(type).find(unit => UNITS[unit].spellings.test(plain));
}

/** The unit that a person reads and types this measure in. Sleep is in hours. */
export function unitOf(type: ReadingType, choices: UnitChoices): ReadingUnit {
  if (type === 'glucose') return choices.glucoseUnit;
  if (type === 'weight') return choices.weightUnit;
  if (type === 'temperature') return choices.temperatureUnit;
  return type === 'sleep' ? 'h' : STORED_UNITS[type];
}

export const decimalsOf = (unit: ReadingUnit): number => UNITS[unit].shown;

const rounded = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A value in `unit` as it is stored: glucose, for one, in whole mg/dL. */
export function toStored(value: number, unit: ReadingUnit): number {
  const { factor = 1, zero = 0, kept }: UnitRule = UNITS[unit];
  return rounded((value - zero) * factor, kept);
}

/** A stored value in `unit`, unrounded, for placing it on a chart. */
export function fromStoredExactly(stored: number, unit: ReadingUnit): number {
  const { factor = 1, zero = 0 }: UnitRule = UNITS[unit];
  return stored / factor + zero;
}

/** A stored value in `unit`, rounded as it is shown. */
export const fromStored = (stored: number, unit: ReadingUnit): number =>
  rounded(fromStoredExactly(stored, unit), decimalsOf(unit));
