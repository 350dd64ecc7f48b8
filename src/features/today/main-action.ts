import {
  isEarly,
  localDateOf,
  MISSED_AFTER,
  type Dose,
  type Instant,
  type Zone,
} from '@daykeel/domain';

export type MainAction = 'take' | 'done' | 'log' | 'yes' | 'recordTaken' | 'recordDone';

const WHILE_OPEN = { medicine: 'take', reading: 'log', activity: 'done' } as const;

/** What an unanswered dose's main button does. Once its time is well past, it never says "Take". */
export function mainActionOf(
  { status, optional, dueAt, schedule }: Dose,
  now: Instant,
): MainAction {
  if (status === 'missed')
    return schedule.subjectType === 'medicine' ? 'recordTaken' : 'recordDone';
  return optional && now >= dueAt + MISSED_AFTER ? 'yes' : WHILE_OPEN[schedule.subjectType];
}

/** A later day's dose is shown without buttons. */
export const isFarOff = (dose: Dose, zone: Zone, now: Instant): boolean =>
  dose.date > localDateOf(now, zone) && isEarly(dose, now);
