import { BERLIN, NEW_YORK, at } from '../doses/patient';

/** Eight medicines at six times of day. */
export const MEDICINES = {
  Levothyroxine: at('06:00'),
  Metformin: at('08:00', '12:00', '18:00'),
  Ramipril: at('08:00', '22:00'),
  Levodopa: at('06:00', '08:00', '12:00', '14:00', '18:00', '22:00'),
  Methotrexate: { ...at('18:00'), weekdays: [5] },
  Gabapentin: { ...at('06:00'), everyHours: 8 },
  Estradiol: { ...at('22:00'), cycle: { on: 21, off: 7 }, homeZone: BERLIN },
  Prednisolone: {
    ...at('08:00'),
    startDate: '2027-02-01',
    steps: [30, 20, 10].map(amount => ({ days: 7, amount })),
  },
};

/** Where the patient lands, by day of the year. */
export const FLIGHTS = {
  60: NEW_YORK,
  80: BERLIN,
  150: 'Asia/Kolkata',
  164: BERLIN,
  270: 'Australia/Sydney',
  285: BERLIN,
};

/** Thirty days in which the app is not opened or woken by the person, across the autumn clock change. */
export const isUnopened = (day: number) => day >= 295 && day < 325;

/** Two weeks without Android's permission for exact alarms. */
export const lacksExactAlarms = (day: number) => day >= 200 && day < 214;

/** Android's battery saving is on for the last five of the unopened days. */
export const savesBattery = (day: number) => day >= 320 && day < 327;
