import { supplyOf } from '../doses';
import { DAY, HOUR, instantOf, localDateOf, shiftDays, type Instant, type Zone } from '../time';
import { groupByInstant, type PlanInput, type RefillReminder } from './reminder';

/** When a pharmacy is open, and seldom a dose time. */
const REFILL_TIME = '10:30';
const MAX_REFILL_REMINDERS = 3;

/** Android may hold an inexact alarm back, and leaving the plan meanwhile would cancel it. */
const LONGEST_DELAY = 8 * HOUR;

function refillTimeAfter(instant: Instant, zone: Zone): Instant {
  const date = localDateOf(instant, zone);
  const sameDay = instantOf(date, REFILL_TIME, zone);
  return sameDay > instant ? sameDay : instantOf(shiftDays(date, 1), REFILL_TIME, zone);
}

/** For each tracked medicine, the next morning on which it is low. */
export function planRefills({ source, stockChanges, now }: PlanInput): RefillReminder[] {
  const mornings = source.medicines.flatMap(medicine => {
    const supply = medicine.active && supplyOf(source, medicine, stockChanges, now);
    if (!supply || !medicine.supply || (!supply.low && supply.runsOutAt === null)) return [];
    const lowAt = (supply.runsOutAt ?? now) - medicine.supply.remindDays * DAY;
    const times = [now - LONGEST_DELAY, now].map(from =>
      refillTimeAfter(Math.max(from, lowAt), source.zone),
    );
    return [...new Set(times)].map(at => [at, medicine] as const);
  });
  return [...groupByInstant(mornings)]
    .slice(0, MAX_REFILL_REMINDERS)
    .map(([at, medicines]) => ({ id: `refill-${at}`, kind: 'refill', at, medicines }));
}
