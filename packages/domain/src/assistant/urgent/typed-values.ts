import type { UnitChoices } from '../../account';
import { toStored, type Measurement } from '../../readings';
import { pastFillers } from './denials';
import type { Message } from './message';
import type { Stretch } from './phrases';
import type { Measure } from './vocabulary';
import { fold, isPunctuation, numberIn } from './words';

type GlucoseUnit = UnitChoices['glucoseUnit'];

const MEASURES: Measure[] = ['otherMeasure', 'pulse', 'glucose', 'pressure', 'diastolic', 'oxygen'];
const LINKS = ['then', 'filler', 'newClause'] as const;
const NAME_REACH = 9;
const SHORT_MESSAGE = 40;
const MG_DL_IN_A_GRAM_A_LITRE = 100;

const GLUCOSE_UNITS = new Map<string | undefined, GlucoseUnit | 'g/L'>([
  ['mgdl', 'mg/dL'],
  [fold('mmol'), 'mmol/L'],
  ['gl', 'g/L'],
]);

const between = (value: number, min: number, max: number) => value >= min && value <= max;

/** The patient's own unit, unless no meter could show the number in it. */
function unitOfBareGlucose(word: string, own: GlucoseUnit): GlucoseUnit | 'g/L' {
  if (own === 'mmol/L') return numberIn(word) > 50 ? 'mg/dL' : own;
  if (/^(\d[.,]\d\d|0[.,]\d)$/.test(word)) return 'g/L';
  return numberIn(word) < 10 ? 'mmol/L' : own;
}

function glucoseAt(message: Message, at: number, own: GlucoseUnit): Measurement | undefined {
  const [word = '', next] = message.words.slice(at, at + 2);
  const endsThere =
    isPunctuation(next) || GLUCOSE_UNITS.has(next) || LINKS.some(link => message.at(at + 1, link));
  // "The sugar in 2 bananas" counts something.
  const isCount = /^\d$/.test(word) && !endsThere;
  if (isCount || next === '%' || next === '/') return undefined;
  const unit = GLUCOSE_UNITS.get(next) ?? unitOfBareGlucose(word, own);
  const typed = numberIn(word);
  const value1 = unit === 'g/L' ? typed * MG_DL_IN_A_GRAM_A_LITRE : toStored(typed, unit);
  return { type: 'glucose', value1 };
}

const startsPair = (message: Message, at: number) =>
  message.at(at + 1, 'over') && message.at(at + 2, 'number');

function pressureAt(message: Message, at: number, named: boolean): Measurement | undefined {
  const first = numberIn(message.words[at]);
  // In France, Spain and North Africa, 190/110 is spoken of as 19/11.
  const scale = named && first <= 26 ? 10 : 1;
  const value1 = first * scale;
  const value2 = startsPair(message, at) ? numberIn(message.words[at + 2]) * scale : undefined;
  // Without its name, 250/50 is more likely an inhaler's strength.
  const plausible = value2 === undefined ? named : between(value2, named ? 30 : 60, value1 - 1);
  return plausible && between(value1, 60, 350) ? { type: 'bp', value1, value2 } : undefined;
}

/** The measure that is named just before a number, or else just after it: "45 de azúcar". */
function measureOf(message: Message, number: number): Measure | undefined {
  const namedAt = (at: number) => MEASURES.find(measure => message.at(at, measure));
  let continues = true;
  for (let at = number - 1; at >= number - NAME_REACH && (message.words[at] ?? '.') !== '.'; at--) {
    if (namedAt(at)) return namedAt(at);
    // In "glucose 95, urea 14" the name is used up; in "glucose 95, now 45" it is not.
    if (message.at(at, 'number') && !continues) break;
    continues &&=
      message.words[at] === ',' || Boolean(message.at(at, 'then') ?? message.at(at, 'number'));
  }
  const last = startsPair(message, number) ? number + 2 : number;
  const after = message.words[last + 1] === '%' ? last + 2 : last + 1;
  return pastFillers(message, after).slice(0, 2).map(namedAt).find(Boolean);
}

/** The glucose, pressure, pulse and oxygen values that a message states, in stored units. */
export function typedValues(message: Message, unit: GlucoseUnit): (Measurement & Stretch)[] {
  // In a list of laboratory results, mg/dL could be anything.
  const unitMeansGlucose =
    message.words.length <= SHORT_MESSAGE && message.all('otherMeasure').length === 0;

  function valueAt(at: number): Measurement | undefined {
    const measure = measureOf(message, at);
    const value1 = numberIn(message.words[at]);
    const pressure = pressureAt(message, at, measure === 'pressure');
    if (pressure) return pressure;
    if (measure === 'diastolic') return { type: 'bp', value1: 0, value2: value1 };
    if (measure === 'pulse')
      return between(value1, 20, 300) ? { type: 'pulse', value1 } : undefined;
    if (measure === 'oxygen')
      return between(value1, 40, 100) ? { type: 'spo2', value1 } : undefined;
    const byUnit = !measure && unitMeansGlucose && GLUCOSE_UNITS.has(message.words[at + 1]);
    return measure === 'glucose' || byUnit ? glucoseAt(message, at, unit) : undefined;
  }

  return message.all('number').flatMap(stretch => {
    const value = valueAt(stretch.start);
    return value ? { ...value, ...stretch } : [];
  });
}
