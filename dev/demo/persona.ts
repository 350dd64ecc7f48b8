import type { ReadingType } from '@daykeel/domain';

export interface PersonaMedicine {
  name: string;
  strength: string;
  times: string[];
  weekdays?: number[];
  doseAmount?: number;
  doseUnit?: string;
  instruction?: string;
  /** How many are in the box today, if the patient counts them. */
  supply?: number;
  /** It began this many days ago, and not with the rest of the history. */
  sinceDays?: number;
}

/** An invented patient: what they take, what they measure, and how it tends to go. */
export interface Persona {
  medicines: PersonaMedicine[];
  tasks?: { title: string; times: string[]; readingType?: ReadingType }[];
  /** The share of doses that they take. */
  adherence: number;
  /** Usual systolic and diastolic, and how far readings stray. */
  pressure?: [systolic: number, diastolic: number, spread: number];
  glucose?: { usual: number; sensor: boolean; /** The share of days with a low. */ lows: number };
  weight?: number;
  /** Brings heart rate, steps and sleep. */
  watch?: boolean;
  /** They have recorded nothing for this many days. */
  silentDays?: number;
}

/** Type 2 diabetes and high blood pressure, with a glucose sensor and a watch. */
export const WELL_EQUIPPED: Persona = {
  medicines: [
    {
      name: 'Metformin',
      strength: '500 mg',
      times: ['08:00', '20:00'],
      instruction: 'With food',
      supply: 46,
    },
    { name: 'Ramipril', strength: '5 mg', times: ['08:00'], doseUnit: 'capsule', supply: 24 },
    { name: 'Amlodipine', strength: '5 mg', times: ['08:00'], sinceDays: 24 },
    { name: 'Atorvastatin', strength: '20 mg', times: ['20:00'] },
  ],
  tasks: [
    { title: 'Morning blood pressure', times: ['07:30'], readingType: 'bp' },
    { title: 'Afternoon walk', times: ['16:30'] },
  ],
  adherence: 0.95,
  pressure: [128, 81, 5],
  glucose: { usual: 116, sensor: true, lows: 0.2 },
  weight: 78.4,
  watch: true,
};
