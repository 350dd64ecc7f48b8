import {
  answerSpan,
  clockPlaceOf,
  dosesIn,
  latestRevision,
  type Dose,
  type DoseSource,
} from '../doses';
import {
  instantOf,
  localDateOf,
  shiftDays,
  weekStartOf,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Zone,
} from '../time';

interface DatedTarget {
  at: Instant;
  keys: string[];
}

interface RepeatingTarget {
  time: LocalTime;
  weekday?: number;
  slots: string[];
}

/** What a notification is about. It travels inside the notification, and holds no names. */
export type ReminderTarget = DatedTarget | RepeatingTarget;

/** The most doses that the notification can have been written for. */
export const doseCountOf = (target: ReminderTarget): number =>
  ('keys' in target ? target.keys : target.slots).length;

/** The date and slot of a dose that moves with the phone's clock, as a repeat does. */
const localPlace = (dose: Dose) =>
  latestRevision(dose.schedule).homeZone ? undefined : clockPlaceOf(dose);

/** Names a dose without its date. */
export const slotName = (dose: Dose): string =>
  `${dose.schedule.id}/${localPlace(dose)?.slot ?? ''}`;

/** Each turn of a repeat replaces the one before, so the one on screen is the latest. */
function latestTurn({ time, weekday }: RepeatingTarget, now: Instant, deviceZone: Zone): LocalDate {
  const today = localDateOf(now, deviceZone);
  const date = instantOf(today, time, deviceZone) <= now ? today : shiftDays(today, -1);
  return weekday ? weekStartOf(date, weekday) : date;
}

/** The doses that a delivered notification stands for, as they are now. */
export function dosesOfTarget(
  source: DoseSource,
  target: ReminderTarget,
  now: Instant,
  deviceZone: Zone,
): Dose[] {
  const around = (at: Instant) => dosesIn(source, answerSpan({ from: at, to: at }), now);
  if ('keys' in target) return around(target.at).filter(({ key }) => target.keys.includes(key));

  const date = latestTurn(target, now, deviceZone);
  const deliveredAt = instantOf(date, target.time, deviceZone);
  return around(deliveredAt).filter(dose => {
    const place = localPlace(dose);
    return (
      target.slots.includes(slotName(dose)) &&
      (place ? place.date === date : dose.dueAt === deliveredAt)
    );
  });
}
