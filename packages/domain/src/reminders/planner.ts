import { dosesIn, isMissedAt, nextDose, withSchedules, type Dose } from '../doses';
import { DAY, MINUTE, type Instant } from '../time';
import { planRefills } from './refills';
import { groupByInstant, type DoseReminder, type PlanInput, type Reminder } from './reminder';
import { isSteady, planRepeats } from './repeats';

/** iOS holds 64 and Android fewer than 50. One is kept free for the test reminder. */
export const PENDING_LIMITS = { android: 48, ios: 63 };

/** Android tops up at each delivery. On iOS nothing can, so it looks further. */
const HORIZONS = { android: 14 * DAY, ios: 35 * DAY };

/** Follow-ups never crowd out first reminders. */
const MAX_FOLLOW_UPS = 14;

const isOpen = (dose: Dose) => dose.status === 'pending' && !dose.optional;

export function reminderAt(at: Instant, doses: Dose[]): DoseReminder {
  // One press must never take two doses of one medicine.
  const newest = doses.filter(
    dose => !doses.some(other => other.schedule === dose.schedule && other.dueAt > dose.dueAt),
  );
  const inTime = newest.filter(dose => !isMissedAt(dose.dueAt, at));
  const about = inTime.length > 0 ? inTime : doses;
  const laterKind = inTime.length > 0 ? 'again' : 'missed';
  return {
    id: `at-${at}`,
    kind: doses.some(dose => dose.dueAt === at) ? 'due' : laterKind,
    at,
    doses: about,
    target: { at, keys: about.map(({ key }) => key) },
  };
}

function followUpsOf(dose: Dose, { followUpMinutes, snoozes, now }: PlanInput): Instant[] {
  if (!followUpMinutes || dose.dueAt > now + DAY) return [];
  const [step, times] = [followUpMinutes * MINUTE, [] as Instant[]];
  const first = Math.max(dose.dueAt, snoozes[dose.key] ?? 0) + step;
  for (let at = first; !isMissedAt(dose.dueAt, at); at += step) times.push(at);
  return times;
}

/** Snoozes and follow-ups. One that meets a repeat waits a minute, since a repeat's words are fixed. */
function laterTurns(doses: Dose[], covered: ReadonlySet<Instant>, input: PlanInput) {
  const followUps = groupByInstant(
    doses.filter(isOpen).flatMap(dose => followUpsOf(dose, input).map(at => [at, dose] as const)),
  );
  const nearest = [...followUps].filter(([at]) => at > input.now).slice(0, MAX_FOLLOW_UPS);
  const snoozed = doses.flatMap(dose => {
    const until = dose.dueAt < input.now + DAY && !dose.answer && input.snoozes[dose.key];
    return until && until > dose.dueAt ? [[until, dose] as const] : [];
  });
  return [
    ...snoozed,
    ...nearest.flatMap(([at, group]) => group.map(dose => [at, dose] as const)),
  ].map(([at, dose]) => [covered.has(at) ? at + MINUTE : at, dose] as const);
}

/** The first dose past the horizon that no repeat is sure to cover. */
function firstBeyond(
  until: Instant,
  open: Dose[],
  covered: ReadonlySet<Instant>,
  { source, now }: PlanInput,
) {
  const repeated = new Set(open.map(dose => dose.schedule));
  for (const dose of open)
    if (!covered.has(dose.dueAt) && dose.dueAt > now) repeated.delete(dose.schedule);
  return nextDose(
    withSchedules(source, schedule => !repeated.has(schedule) || !isSteady(schedule)),
    until - 1,
  );
}

/**
 * The notifications that should exist, earliest first: one for each time, within the platform's
 * limit. Those whose time has come stay in the plan while their doses are open, because the system
 * may be late with them.
 */
export function planReminders(input: PlanInput): Reminder[] {
  const { source, now, os } = input;
  const until = (nextDose(source, now)?.dueAt ?? now) + HORIZONS[os];
  const doses = dosesIn(source, { from: now - DAY, to: until }, now);
  const open = doses.filter(isOpen);
  const firstTurn = (dose: Dose) => [dose.dueAt, dose] as const;

  const { repeats, covered } =
    os === 'ios'
      ? planRepeats(input, groupByInstant(open.map(firstTurn)), until)
      : { repeats: [], covered: new Set<Instant>() };
  const unrepeated = open.filter(dose => !covered.has(dose.dueAt));
  const times = [
    ...groupByInstant([...unrepeated.map(firstTurn), ...laterTurns(doses, covered, input)]),
  ];

  const refills = planRefills(input);
  const passed = times.filter(([at]) => at <= now).length;
  const room = passed + PENDING_LIMITS[os] - repeats.length - refills.length - 1;
  const plan: Reminder[] = [
    ...repeats,
    ...refills,
    ...times.slice(0, room).map(([at, group]) => reminderAt(at, group)),
  ];

  const runsOutAt = times[room]?.[0] ?? firstBeyond(until, open, covered, input)?.dueAt;
  if (runsOutAt) plan.push({ id: 'reopen', kind: 'reopen', at: runsOutAt + MINUTE });
  return plan.sort((a, b) => a.at - b.at);
}
