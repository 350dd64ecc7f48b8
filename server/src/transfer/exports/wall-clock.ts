import { MINUTE, timeOfMinute, toIso, type Instant, type Zone } from '@daykeel/domain';

/** An instant as the patient's clock showed it, in the parts of ISO 8601. */
export function wallClockOf(at: Instant, zone: Zone) {
  const ahead = zone(at);
  const iso = toIso(at + ahead);
  return {
    date: iso.slice(0, 10),
    time: iso.slice(11, 19),
    milliseconds: iso.slice(20, 23),
    offset: (ahead < 0 ? '-' : '+') + timeOfMinute(Math.abs(ahead) / MINUTE),
  };
}

export function zonedIso(at: Instant, zone: Zone): string {
  const { date, time, milliseconds, offset } = wallClockOf(at, zone);
  return `${date}T${time}.${milliseconds}${offset}`;
}
