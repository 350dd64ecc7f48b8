import type { UnitChoices } from '../../account';
import {
  DEFAULT_RANGES,
  flagOf,
  urgentValueOf,
  type Measurement,
  type UrgentValue,
} from '../../readings';
import { COMBINED_SIGNS, combineSigns } from './combinations';
import { denialTest, topicTest } from './denials';
import { readMessage, type Message } from './message';
import { typedValues } from './typed-values';
import { EMERGENCIES, type Emergency } from './vocabulary';
import { numberIn } from './words';

export type Urgency = Emergency | UrgentValue;

/** A larger number before "tablets" is their strength: "metformin 500 tablets". */
const isTooManyPills = (count: number) => count >= 8 && count <= 100;

/** Blood ketones in mmol/L. */
const areHighKetones = (level: number) => level >= 1.5 && level <= 10;

/** No emergency alone, since people run and sleep. */
const isFarPulse = ({ type, value1 }: Measurement) =>
  type === 'pulse' && (value1 < 40 || value1 > 150);

/** Adds what the numbers beside "tablets" and "ketones" say. */
function weighNumbers(message: Message): void {
  for (const { start } of message.all('pills')) {
    const count = message.seek('number', start - 1, -1, 3);
    if (count && isTooManyPills(numberIn(message.words[count.start])))
      message.add('tooMuch', count);
  }
  for (const { end } of message.all('ketones')) {
    const level = message.seek('number', end, 1, 4);
    if (level && areHighKetones(numberIn(message.words[level.start]))) message.add('high', level);
  }
}

/**
 * The emergency that a message describes, in any of the app's languages and about anyone; null if
 * it describes none. It errs towards finding one.
 */
export function urgencyOf(text: string, glucoseUnit: UnitChoices['glucoseUnit']): Urgency | null {
  const message = readMessage(text);
  const values = typedValues(message, glucoseUnit);

  const [isDenied, isTopic] = [denialTest(message), topicTest(message)];
  for (const meaning of [...EMERGENCIES, ...COMBINED_SIGNS]) {
    for (const denied of message.all(meaning).filter(isDenied)) message.forget(meaning, denied);
  }
  for (const name of message.all('named').filter(isTopic)) message.forget('named', name);

  for (const value of values.filter(({ type }) => type === 'glucose')) {
    const flag = flagOf(value, DEFAULT_RANGES.glucose);
    if (flag !== 'normal') message.add(`${flag}Sugar`, value);
  }
  for (const pulse of values.filter(isFarPulse)) message.add('farPulse', pulse);
  weighNumbers(message);
  combineSigns(message);

  const described = EMERGENCIES.find(emergency => message.all(emergency).length > 0);
  return described ?? values.map(urgentValueOf).find(Boolean) ?? null;
}

/** The two replies to an urgent message. */
export type Alarm = 'emergency' | 'crisis';

export function alarmOf(text: string, { glucoseUnit }: UnitChoices): Alarm | undefined {
  const urgency = text === '' ? null : urgencyOf(text, glucoseUnit);
  if (!urgency) return undefined;
  return urgency === 'suicidal' ? 'crisis' : 'emergency';
}
