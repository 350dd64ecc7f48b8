import {
  amountSchema,
  dayCountSchema,
  EVERY_WEEKDAY,
  timingSchema,
  typedNumberSchema,
  type Timing,
} from '@daykeel/domain';
import { z } from 'zod';
import { amountRuleInForce, type DayRule, type TimingDraft } from './timing-draft';

export const typedAmount = typedNumberSchema().pipe(amountSchema);
const typedWhole = typedNumberSchema({ whole: true });
export const typedDays = typedWhole.pipe(dayCountSchema);

type NumberReader = (
  schema: z.ZodType<number, string>,
  text: string,
  ...path: (string | number)[]
) => number;

/** Reads the fields that a form's choices make count, and reports each problem at its field. */
export const numberReader =
  (context: z.RefinementCtx): NumberReader =>
  (schema, text, ...path) => {
    const { data, error } = schema.safeParse(text);
    if (error) context.addIssue({ code: 'custom', path, message: error.issues[0]?.message });
    return data ?? NaN;
  };

function timesOf(draft: TimingDraft, read: NumberReader): Pick<Timing, 'times' | 'everyHours'> {
  const ownAmounts = amountRuleInForce(draft) === 'perTime';
  const times = draft.times.map(({ time, amount }, index) =>
    ownAmounts ? { time, amount: read(typedAmount, amount, 'times', index, 'amount') } : { time },
  );
  return draft.pace === 'interval'
    ? { times: times.slice(0, 1), everyHours: read(typedWhole, draft.everyHours, 'everyHours') }
    : { times };
}

function daysByRule(rule: DayRule, draft: TimingDraft, read: NumberReader): Partial<Timing> {
  const days = (field: 'everyDays' | 'daysOn' | 'daysOff') => read(typedDays, draft[field], field);
  switch (rule) {
    case 'weekdays':
      return { weekdays: draft.weekdays };
    case 'monthDays':
      return { monthDays: draft.monthDays };
    case 'cycle':
      return { cycle: { on: days('daysOn'), off: days('daysOff') } };
    case 'everyDays': {
      const off = days('everyDays') - 1;
      return off > 0 ? { cycle: { on: 1, off } } : {};
    }
  }
}

const daysOf = (draft: TimingDraft, read: NumberReader) =>
  [draft.dayRule, ...draft.furtherDayRules].reduce<Partial<Timing>>(
    (days, rule) => ({ ...days, ...daysByRule(rule, draft, read) }),
    {},
  );

const stepsOf = (draft: TimingDraft, read: NumberReader): Timing['steps'] =>
  draft.steps.map(({ amount, days }, index) => ({
    days: read(typedDays, days, 'steps', index, 'days'),
    amount: read(typedAmount, amount, 'steps', index, 'amount'),
  }));

export const timingDraftSchema = z
  .custom<TimingDraft>()
  .transform((draft, context): Timing => {
    const { startDate, endDate, homeZone } = draft;
    const everyDay = { weekdays: EVERY_WEEKDAY, startDate, endDate };
    if (draft.pace === 'asNeeded') return { ...everyDay, times: [] };
    const read = numberReader(context);
    return {
      ...everyDay,
      ...timesOf(draft, read),
      ...daysOf(draft, read),
      ...(amountRuleInForce(draft) === 'taper' && { steps: stepsOf(draft, read) }),
      ...(homeZone && { homeZone }),
    };
  })
  .pipe(timingSchema);
