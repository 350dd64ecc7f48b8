import {
  EVERY_WEEKDAY,
  minuteOfDay,
  timeOfMinute,
  type LocalDate,
  type LocalTime,
  type Timing,
} from '@daykeel/domain';
import { typedText } from './typed-text';

export const PACES = ['clock', 'interval', 'asNeeded'] as const;
export const DAY_RULES = ['weekdays', 'everyDays', 'monthDays', 'cycle'] as const;
export type DayRule = (typeof DAY_RULES)[number];
export const AMOUNT_RULES = ['same', 'perTime', 'taper'] as const;

export const PRESET_TIMES = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
};
export type Preset = keyof typeof PRESET_TIMES;
export const PRESETS: Preset[] = [1, 2, 3];

/**
 * A timing while it is edited. Numbers are text as typed, and the fields of a choice that is not
 * the current one keep their values, so that looking at another choice loses nothing.
 */
export interface TimingDraft {
  pace: (typeof PACES)[number];
  /** Never empty. An interval starts from the first. */
  times: { time: LocalTime; amount: string }[];
  everyHours: string;
  dayRule: DayRule;
  /** A saved timing may combine rules. The others stay in force until one is chosen. */
  furtherDayRules: DayRule[];
  weekdays: number[];
  everyDays: string;
  monthDays: number[];
  daysOn: string;
  daysOff: string;
  amountRule: (typeof AMOUNT_RULES)[number];
  steps: { amount: string; days: string }[];
  startDate: LocalDate;
  endDate: LocalDate | null;
  homeZone: string | null;
}

/** What each part of the timing editor takes. */
export interface TimingPartProps {
  draft: TimingDraft;
  change(part: Partial<TimingDraft>): void;
  /** The translated problem of a field, such as `steps.0.days`. */
  problem(path: string): string | undefined;
}

export const firstTiming = (today: LocalDate): Timing => ({
  times: PRESET_TIMES[1].map(time => ({ time })),
  weekdays: EVERY_WEEKDAY,
  startDate: today,
});

function paceOf({ times, everyHours }: Timing): TimingDraft['pace'] {
  if (times.length === 0) return 'asNeeded';
  return everyHours ? 'interval' : 'clock';
}

function dayRulesOf({ cycle, monthDays, weekdays }: Timing): DayRule[] {
  const rules: DayRule[] = [];
  if (cycle) rules.push(cycle.on === 1 ? 'everyDays' : 'cycle');
  if (monthDays) rules.push('monthDays');
  if (weekdays.length < EVERY_WEEKDAY.length) rules.push('weekdays');
  return rules;
}

function amountRuleOf({ steps, times }: Timing): TimingDraft['amountRule'] {
  if (steps) return 'taper';
  return times.some(({ amount }) => amount) ? 'perTime' : 'same';
}

export function draftOfTiming(timing: Timing): TimingDraft {
  const { startDate, cycle, steps } = timing;
  const [dayRule = 'weekdays', ...furtherDayRules] = dayRulesOf(timing);
  const { times } = timing.times.length > 0 ? timing : firstTiming(startDate);
  const onAndOff = (dayRule === 'cycle' && cycle) || { on: 21, off: 7 };
  const blankStep = { amount: null, days: 7 };
  return {
    pace: paceOf(timing),
    times: times.map(({ time, amount }) => ({ time, amount: typedText(amount) })),
    everyHours: typedText(timing.everyHours ?? 8),
    dayRule,
    furtherDayRules,
    weekdays: timing.weekdays,
    everyDays: typedText(cycle?.on === 1 ? cycle.off + 1 : 2),
    monthDays: timing.monthDays ?? [],
    daysOn: typedText(onAndOff.on),
    daysOff: typedText(onAndOff.off),
    amountRule: amountRuleOf(timing),
    steps: (steps ?? [blankStep, blankStep]).map(({ amount, days }) => ({
      amount: typedText(amount),
      days: typedText(days),
    })),
    startDate,
    endDate: timing.endDate ?? null,
    homeZone: timing.homeZone ?? null,
  };
}

/** The preset that says all there is to say about the draft, if one does. */
export function presetOf(draft: TimingDraft): Preset | undefined {
  const plain =
    draft.pace === 'clock' &&
    draft.dayRule === 'weekdays' &&
    draft.amountRule === 'same' &&
    !draft.homeZone;
  return plain ? PRESETS.find(count => count === draft.times.length) : undefined;
}

/** A preset sets the times alone. It leaves the days, so that it cannot make a weekly dose daily. */
export function withPreset(draft: TimingDraft, preset: Preset): Partial<TimingDraft> {
  const keepsTimes = draft.times.length === preset;
  return {
    pace: 'clock',
    times: keepsTimes ? draft.times : PRESET_TIMES[preset].map(time => ({ time, amount: '' })),
  };
}

/** The times in clock order, with the one at `index` moved, or added if there is none. */
export function withTime(
  { times }: TimingDraft,
  index: number,
  time: LocalTime,
): Partial<TimingDraft> {
  const others = times.filter((_, at) => at !== index);
  const placed = { time, amount: times[index]?.amount ?? '' };
  return { times: [...others, placed].sort((a, b) => minuteOfDay(a.time) - minuteOfDay(b.time)) };
}

/** Where the picker starts for one more time: four hours after the last. */
export const likelyNextTime = ({ times }: TimingDraft): LocalTime =>
  timeOfMinute(minuteOfDay(times.at(-1)?.time ?? '00:00') + 4 * 60);

/** The amount rules that make sense at the draft's pace. */
export function amountRulesFor({ pace }: TimingDraft): TimingDraft['amountRule'][] {
  if (pace === 'asNeeded') return ['same'];
  return AMOUNT_RULES.filter(rule => rule !== 'perTime' || pace === 'clock');
}

export const amountRuleInForce = (draft: TimingDraft): TimingDraft['amountRule'] =>
  amountRulesFor(draft).includes(draft.amountRule) ? draft.amountRule : 'same';
