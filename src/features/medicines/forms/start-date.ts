import {
  dateOfDayNumber,
  dayFilter,
  dayNumber,
  type LocalDate,
  type Timing,
} from '@daykeel/domain';
import { amountRuleInForce, firstTiming, type TimingDraft } from './timing-draft';
import { timingDraftSchema } from './timing-schema';

const LONGEST_CYCLE = 730;

const tapers = (draft: TimingDraft) => amountRuleInForce(draft) === 'taper';

/** The days that a draft has doses on, whatever is unfinished in its other fields. */
const daysOf = (draft: TimingDraft, startDate: LocalDate): Timing =>
  timingDraftSchema.safeParse({
    ...draft,
    pace: 'clock',
    times: draft.times.slice(0, 1),
    amountRule: 'same',
    startDate,
    endDate: null,
  }).data ?? firstTiming(startDate);

function nearestDoseDay(timing: Timing, from: number, step: 1 | -1): number {
  const days = Array.from({ length: LONGEST_CYCLE }, (_, distance) => from + distance * step);
  return days.find(dayFilter(timing)) ?? from;
}

/** A changed cycle goes on from the one under way, and "every so many days" from the last dose. */
function cycleStart(before: Timing, cycle: NonNullable<Timing['cycle']>, today: number): number {
  const [old, start] = [before.cycle, dayNumber(before.startDate)];
  if (old?.on === cycle.on && old.off === cycle.off) return start;
  const began = old
    ? today - ((today - start) % (old.on + old.off))
    : nearestDoseDay(before, today, -1);
  return today - began < cycle.on + cycle.off ? began : today;
}

function fittingStart(draft: TimingDraft, saved: TimingDraft, today: LocalDate): LocalDate {
  const { startDate } = saved;
  if (startDate >= today || (tapers(draft) && tapers(saved))) return startDate;

  const days = daysOf(draft, startDate);
  if (!days.cycle) {
    const beginsInterval = draft.pace === 'interval' && saved.pace !== 'interval';
    return tapers(draft) || beginsInterval ? today : startDate;
  }
  const start = dateOfDayNumber(cycleStart(daysOf(saved, startDate), days.cycle, dayNumber(today)));
  return tapers(draft)
    ? dateOfDayNumber(nearestDoseDay({ ...days, startDate: start }, dayNumber(today), 1))
    : start;
}

/**
 * The draft after a change. Tapers, cycles and intervals count from the start date, so it follows
 * them until the person sets it: from an old date, a new taper would be over before it began, and a
 * new cycle could put a dose on the day after the last.
 */
export function changedDraft(
  draft: TimingDraft,
  part: Partial<TimingDraft>,
  saved: TimingDraft,
  today: LocalDate,
): TimingDraft {
  const next = { ...draft, ...part };
  const follows = next.startDate === fittingStart(draft, saved, today);
  return follows ? { ...next, startDate: fittingStart(next, saved, today) } : next;
}
