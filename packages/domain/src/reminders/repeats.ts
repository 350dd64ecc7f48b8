import {
  isMedicineDose,
  lastDateOf,
  lastTakenWarning,
  latestRevision,
  type Dose,
  type Schedule,
} from '../doses';
import {
  datesBetween,
  DAY,
  instantOf,
  localDateOf,
  weekdayOf,
  type Instant,
  type LocalTime,
} from '../time';
import type { DoseReminder, DueTimes, PlanInput } from './reminder';
import { slotName } from './target';

/** Leaves room among iOS's 64 for one-off reminders and follow-ups. */
const MAX_REPEATS = 36;

/** One moment at which a repeat would fire. */
interface Turn {
  at: Instant;
  weekday: number;
  doses: Dose[];
  /** A repeat would be right to fire then, and to go on firing. */
  repeatable: boolean;
  slots: string[];
  /** Equal for turns that a notification would describe alike. */
  content: string;
}

/** Goes on for ever at the same local times on the same weekdays. */
export function isSteady(schedule: Schedule): boolean {
  const revision = latestRevision(schedule);
  const { paused, everyHours, cycle, monthDays, homeZone } = revision;
  return !(paused || everyHours || cycle || monthDays || homeZone || lastDateOf(revision));
}

function turnAt(
  at: Instant,
  weekday: number,
  doses: Dose[],
  { source, now, deviceZone }: PlanInput,
): Turn {
  const warns = at < now + 2 * DAY && doses.some(dose => lastTakenWarning(source, dose, now));
  const slots = doses.map(slotName);
  return {
    at,
    weekday,
    doses,
    repeatable:
      !warns && source.zone(at) === deviceZone(at) && doses.some(dose => isSteady(dose.schedule)),
    slots,
    content: [...slots, ...doses.map(({ amount }) => amount)].join(),
  };
}

/** A repeat must never call for medicine on a day that has only a task. */
const canRepeat = (turns: Turn[]) =>
  turns.every(turn => turn.repeatable) &&
  new Set(turns.map(turn => turn.doses.some(isMedicineDose))).size === 1;

const varies = (turns: Turn[]) => turns.some(turn => turn.content !== turns[0]?.content);

/** Splits one time's turns into at most `room` repeats: one daily, or else some weekly. */
function seriesOf(turns: Turn[], room: number): Turn[][] {
  const weekly = [...new Set(turns.map(turn => turn.weekday))]
    .map(weekday => turns.filter(turn => turn.weekday === weekday))
    .filter(canRepeat);
  const weeklySaysMore = varies(turns) && weekly.length <= room && !weekly.some(varies);
  return (canRepeat(turns) && !weeklySaysMore ? [turns] : weekly).slice(0, room);
}

function repeatOf(time: LocalTime, [next, ...later]: Turn[]): DoseReminder[] {
  if (!next) return [];
  const turns = [next, ...later];
  const weekday = later.every(turn => turn.weekday === next.weekday) ? next.weekday : undefined;
  return [
    {
      id: weekday ? `weekly-${weekday}-${time}` : `daily-${time}`,
      kind: 'due',
      at: next.at,
      repeat: weekday ? 'weekly' : 'daily',
      doses: next.doses,
      varies: varies(turns),
      target: { time, weekday, slots: [...new Set(turns.flatMap(turn => turn.slots))].sort() },
    },
  ];
}

/** The repeats that need no topping up, and the instants before `until` that they cover. */
export function planRepeats(input: PlanInput, dueTimes: DueTimes, until: Instant) {
  const { source, now, deviceZone } = input;
  const times = [
    ...new Set(source.schedules.filter(isSteady).flatMap(schedule => schedule.times)),
  ].sort();
  const dates = datesBetween(localDateOf(now, deviceZone), localDateOf(until, deviceZone));
  const repeats: DoseReminder[] = [];
  const covered = new Set<Instant>();

  times.slice(0, MAX_REPEATS).forEach((time, index, { length }) => {
    const turns = dates.flatMap(date => {
      const at = instantOf(date, time, deviceZone);
      return at > now && at < until
        ? [turnAt(at, weekdayOf(date), dueTimes.get(at) ?? [], input)]
        : [];
    });
    const keptForLaterTimes = length - index - 1;
    for (const series of seriesOf(turns, MAX_REPEATS - repeats.length - keptForLaterTimes)) {
      repeats.push(...repeatOf(time, series));
      series.forEach(turn => covered.add(turn.at));
    }
  });
  return { repeats, covered };
}
