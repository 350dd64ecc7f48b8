import type { ReadingType } from '@daykeel/domain';

export interface Resource {
  resourceType: string;
  id: string;
  [element: string]: unknown;
}

export const urlOf = (id: string) => `urn:uuid:${id}`;
export const referenceTo = (id: string) => ({ reference: urlOf(id) });
export type Reference = ReturnType<typeof referenceTo>;

export const concept = (system: string, code: string, text?: string) => ({
  coding: [{ system, code }],
  text,
});
export const loinc = (code: string, text?: string) => concept('http://loinc.org', code, text);
export const hl7 = (system: string, code: string) =>
  concept(`http://terminology.hl7.org/CodeSystem/${system}`, code);

const vitalSign = (code: string, unit: string) => ({ code, unit, category: 'vital-signs' });

/** LOINC codes and UCUM units. */
export const MEASURE_CODES: Record<ReadingType, { code: string; unit: string; category: string }> =
  {
    bp: vitalSign('85354-9', 'mm[Hg]'),
    pulse: vitalSign('8867-4', '/min'),
    heart_rate: vitalSign('8867-4', '/min'),
    weight: vitalSign('29463-7', 'kg'),
    temperature: vitalSign('8310-5', 'Cel'),
    spo2: vitalSign('2708-6', '%'),
    glucose: { code: '2339-0', unit: 'mg/dL', category: 'laboratory' },
    steps: { code: '41950-7', unit: '/d', category: 'activity' },
    sleep: { code: '93832-4', unit: 'min', category: 'activity' },
  };

/** An hour's count under the code for a day's would read as that day's total. */
export const PART_DAY_STEPS = { code: '55423-8', unit: '{steps}', category: 'activity' };

export const PRESSURE_CODES = { systolic: '8480-6', diastolic: '8462-4' };

export const quantity = (value: number, unit: string) => ({
  value,
  unit,
  system: 'http://unitsofmeasure.org',
  code: unit,
});

/** FHIR allows no empty list and no empty text. */
export function notesOf(...texts: (string | null | undefined)[]) {
  const notes = texts.flatMap(text => (text ? { text } : []));
  return notes.length > 0 ? notes : undefined;
}
