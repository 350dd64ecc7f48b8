import {
  dayNumber,
  derivedId,
  importedReadingId,
  instantOf,
  MINUTE,
  STORED_UNITS,
  toIso,
  weekdayOf,
  type LocalDate,
  type Reading,
  type Zone,
} from '@daykeel/domain';
import { dice, type Dice } from './dice';
import type { Persona } from './persona';
import { watchExternalId } from './watch-ids';

type Sample = Pick<Reading, 'type' | 'value1'> & Partial<Reading> & { minute: number };

const EVERY_FIVE_MINUTES = Array.from({ length: 288 }, (_, index) => index * 5);
const WALK = 16 * 60 + 50;
const imported = { source: 'health_connect' } as const;

/** A rise that peaks at `peak` and is mostly gone `width` minutes either side. */
const hump = (minute: number, peak: number, width: number) =>
  Math.exp(-(((minute - peak) / width) ** 2));

function pressure(
  roll: Dice,
  [systolic, diastolic, spread]: NonNullable<Persona['pressure']>,
): Sample[] {
  const sittings = [
    { minute: roll.around(455, 6), lift: spread * 0.9 },
    { minute: roll.around(1175, 18), lift: -spread * 0.7 },
  ];
  return sittings
    .filter((_, index) => index === 0 || roll.chance(0.92))
    .flatMap(({ minute, lift }): Sample[] => {
      const above = roll.around(lift, spread);
      return [
        {
          type: 'bp',
          minute,
          value1: Math.round(systolic + above),
          value2: Math.round(roll.around(diastolic + above * 0.55, spread * 0.35)),
          note: above > spread * 2.4 ? 'After a short night' : undefined,
        },
        { type: 'pulse', minute, value1: Math.round(roll.around(71, 4)) },
      ];
    });
}

function glucose(roll: Dice, { usual, sensor, lows }: NonNullable<Persona['glucose']>): Sample[] {
  const meals = [535, 825, 1190].map(peak => ({
    peak: roll.around(peak, 20),
    rise: roll.around(sensor ? 56 : 35, sensor ? 20 : 6),
  }));
  const low = {
    peak: sensor ? roll.between(170, 280) : 435,
    fall: roll.chance(lows) ? usual - roll.between(50, 66) : 0,
  };
  const [swell, phase] = [roll.between(3, 7), roll.between(0, 6)];
  const level = (minute: number) =>
    Math.round(
      meals.reduce(
        (sum, meal) => sum + meal.rise * hump(minute, meal.peak, minute < meal.peak ? 48 : 85),
        usual,
      ) -
        low.fall * hump(minute, low.peak, 45) +
        swell * Math.sin(minute / 37 + phase) * Math.sin((minute / 1440) * Math.PI),
    );
  const sticks: Sample[] = [
    { type: 'glucose', minute: 436, value1: level(436), mealTag: 'fasting' },
    { type: 'glucose', minute: 868, value1: level(868), mealTag: 'after_meal' },
  ];
  if (!sensor) return sticks;
  const dropout = roll.chance(0.15) ? roll.between(600, 1300) : Infinity;
  return EVERY_FIVE_MINUTES.filter(minute => minute < dropout || minute > dropout + 70)
    .map((minute): Sample => ({
      type: 'glucose',
      minute,
      value1: level(minute),
      sensor: true,
      ...imported,
    }))
    .concat(sticks);
}

function watch(roll: Dice, date: LocalDate): Sample[] {
  const effort = roll.chance(0.75) ? roll.between(0.7, 1.3) : 0;
  const resting = roll.around(59, 1.5);
  let drift = 0;
  const heart = EVERY_FIVE_MINUTES.map((minute): Sample => {
    drift = drift * 0.8 + roll.around(0, 1.5);
    const awake = 15 * hump(minute, 860, 440) ** 2 + 9 * hump(minute, 480, 70);
    return {
      type: 'heart_rate',
      minute,
      value1: Math.round(resting + awake + drift + 38 * effort * hump(minute, WALK, 22)),
      ...imported,
    };
  });
  const steps = Array.from({ length: 15 }, (_, index): Sample => {
    const minute = (index + 7) * 60;
    const count = roll.between(60, 520) + 2600 * effort * hump(minute + 30, WALK, 50);
    return { type: 'steps', minute, value1: Math.round(count), spanMinutes: 60, ...imported };
  });
  const woke = Math.round(roll.around(weekdayOf(date) > 5 ? 420 : 398, 9));
  const inBed = woke + Math.round(roll.around(62, 34));
  const sleep: Sample[] = [
    {
      type: 'sleep',
      minute: woke,
      value1: inBed - Math.round(roll.between(12, 40)),
      spanMinutes: inBed,
      ...imported,
    },
    { type: 'sleep', minute: 905, value1: Math.round(roll.between(20, 45)), ...imported },
  ];
  return [...heart, ...steps, ...sleep.slice(0, roll.chance(0.06) ? 0 : roll.chance(0.2) ? 2 : 1)];
}

const weight = (roll: Dice, usual: number, date: LocalDate): Sample[] =>
  dayNumber(date) % 2
    ? []
    : [
        {
          type: 'weight',
          minute: 428,
          value1:
            Math.round(10 * roll.around(usual + 1.4 * Math.sin(dayNumber(date) / 47), 0.15)) / 10,
        },
      ];

export interface Subject {
  persona: Persona;
  patientId: string;
  zone: Zone;
  seed: string;
}

/** All that the persona measures on one day. It depends only on the seed and the date. */
export function dayOfReadings(
  { persona, patientId, zone, seed }: Subject,
  date: LocalDate,
): Reading[] {
  const roll = dice(seed, date);
  const midnight = instantOf(date, '00:00', zone);
  const end = instantOf(date, '23:59', zone);
  const samples = [
    persona.pressure ? pressure(roll, persona.pressure) : [],
    persona.glucose ? glucose(roll, persona.glucose) : [],
    persona.watch ? watch(roll, date) : [],
    persona.weight ? weight(roll, persona.weight, date) : [],
  ].flat();

  return samples.flatMap(({ minute, ...sample }, index) => {
    const at = midnight + Math.round(minute) * MINUTE;
    if (at > end) return [];
    const externalId = sample.source && watchExternalId(sample.type, at);
    const id = externalId
      ? importedReadingId(patientId, externalId)
      : derivedId(patientId, date, index);
    const takenAt = toIso(at);
    return {
      id,
      updatedAt: takenAt,
      takenAt,
      unit: STORED_UNITS[sample.type],
      source: 'manual',
      externalId,
      ...sample,
    };
  });
}
