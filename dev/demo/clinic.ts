import type { Persona, PersonaMedicine } from './persona';

const metformin: PersonaMedicine = {
  name: 'Metformin',
  strength: '850 mg',
  times: ['08:00', '19:00'],
};
const lisinopril: PersonaMedicine = { name: 'Lisinopril', strength: '10 mg', times: ['08:00'] };
const glargine: PersonaMedicine = {
  name: 'Insulin glargine',
  strength: '100 units/mL',
  times: ['21:30'],
  doseAmount: 18,
  doseUnit: 'unit',
};

/** The demo doctor's other patients: some need attention, one has gone quiet, the rest are stable. */
export const CLINIC: Record<string, Persona> = {
  'Samuel Adeyemi': {
    medicines: [metformin, glargine],
    adherence: 0.95,
    glucose: { usual: 104, sensor: false, lows: 0.4 },
  },
  'Ingrid Larsen': { medicines: [lisinopril], adherence: 0.92, pressure: [141, 87, 8], weight: 84 },
  'Tomás Rivera': { medicines: [metformin], adherence: 0.45, pressure: [122, 77, 3] },
  'Helen Park': { medicines: [], adherence: 1, pressure: [121, 76, 3], silentDays: 4 },
  'Priya Nair': {
    medicines: [metformin],
    adherence: 1,
    glucose: { usual: 108, sensor: false, lows: 0 },
  },
  'Walter Fischer': { medicines: [lisinopril], adherence: 1, pressure: [123, 77, 3], weight: 91 },
  'Leila Haddad': { medicines: [lisinopril, metformin], adherence: 0.97, pressure: [118, 74, 3] },
};
