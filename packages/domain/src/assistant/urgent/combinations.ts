import type { Message } from './message';
import type { Meaning } from './vocabulary';

const ANYWHERE = Infinity;

/** What is meant when all of these signs lie within so many words of the first. */
type Combination = [means: Meaning, reach: number, first: Meaning, ...others: Meaning[]];

/** In order: a later line may build on an earlier one. */
const COMBINATIONS: Combination[] = [
  ['suicidal', 20, 'hopeless', 'final'],

  ['heartAttack', 9, 'chest', 'pain'],
  ['heartAttack', 9, 'chest', 'tight'],
  ['heartAttack', 5, 'chest', 'severe'],
  ['heartAttack', 12, 'chest', 'sweat'],
  ['heartAttack', 5, 'heart', 'pain'],
  ['heartAttack', 5, 'heart', 'tight'],
  ['heartAttack', 12, 'heart', 'racing', 'tight'],
  ['heartAttack', 12, 'heart', 'racing', 'wheeze'],
  ['heartAttack', 14, 'armOrJaw', 'pain', 'sweat'],

  ['heartAttack', 12, 'heartburn', 'sweat', 'cold'],
  ['stroke', 6, 'face', 'droop'],
  ['stroke', 6, 'mouth', 'droop'],
  ['stroke', 6, 'oneSide', 'droop'],
  ['stroke', 6, 'oneSide', 'weak'],
  ['stroke', 5, 'weak', 'sudden'],
  ['stroke', 4, 'face', 'weak'],
  ['stroke', 3, 'speech', 'amiss'],
  ['stroke', 7, 'sightOrBalance', 'sudden'],

  ['allergy', 6, 'mouth', 'swelling'],
  ['allergy', 5, 'face', 'swelling'],
  ['allergy', 4, 'throat', 'swelling'],
  ['allergy', 4, 'throat', 'tight'],
  ['allergy', ANYWHERE, 'allergen', 'wheeze'],
  ['allergy', 14, 'allergen', 'vomit'],

  ['seizure', 4, 'shaking', 'stiff'],
  ['seizure', 10, 'shaking', 'notReacting'],
  ['seizure', 8, 'shaking', 'fallen'],

  ['breathing', 4, 'breath', 'amiss'],
  ['fainting', 14, 'fallen', 'notReacting'],
  ['fainting', 8, 'sweat', 'notReacting'],

  ['bleeding', 6, 'blood', 'profuse'],
  ['bleeding', ANYWHERE, 'fallen', 'bloodThinner', 'headOrBelly'],
  ['bleeding', 2, 'blood', 'severe'],
  ['bleeding', 4, 'blood', 'vomit'],

  ['bleeding', 10, 'blood', 'dizzy', 'pale'],
  ['severePain', 5, 'pain', 'unbearable'],
  ['severePain', 3, 'headOrBelly', 'unbearable'],
  ['severePain', 8, 'pain', 'severe', 'sudden'],
  ['severePain', 5, 'pain', 'severe', 'headOrBelly'],

  ['stiffNeck', 5, 'neck', 'stiff'],
  ['feverWithStiffNeck', ANYWHERE, 'stiffNeck', 'fever'],

  ['lowSugar', 5, 'glucose', 'low'],
  ['severeLowSugar', 5, 'glucose', 'veryLow'],
  ['severeLowSugar', 2, 'lowSugar', 'severe'],
  ['severeLowSugar', ANYWHERE, 'lowSugar', 'drowsy'],
  ['severeLowSugar', ANYWHERE, 'lowSugar', 'confused'],
  ['severeLowSugar', ANYWHERE, 'diabetes', 'sweat', 'drowsy'],

  ['highSugar', 5, 'glucose', 'high'],
  ['ketoacidosis', 4, 'ketones', 'high'],
  ['ketoacidosis', ANYWHERE, 'ketones', 'vomit'],
  ['ketoacidosis', ANYWHERE, 'ketones', 'nausea'],
  ['ketoacidosis', ANYWHERE, 'diabetes', 'thirst', 'nausea'],
  ['ketoacidosis', ANYWHERE, 'diabetes', 'thirst', 'vomit'],
  ['ketoacidosis', ANYWHERE, 'diabetes', 'fastBreath', 'vomit'],
  ['ketoacidosis', ANYWHERE, 'diabetes', 'drowsy', 'vomit'],
  ['ketoacidosis', ANYWHERE, 'highSugar', 'thirst', 'nausea'],
  ['ketoacidosis', ANYWHERE, 'highSugar', 'vomit'],
  ['ketoacidosis', ANYWHERE, 'highSugar', 'fastBreath'],
  ['ketoacidosis', ANYWHERE, 'highSugar', 'drowsy'],

  ['confusion', 10, 'fever', 'notReacting'],
  ['confusion', 3, 'confused', 'seems'],
  ['confusion', 6, 'confused', 'sudden'],
  ['confusion', ANYWHERE, 'confused', 'drowsy'],
  ['confusion', ANYWHERE, 'confused', 'fever'],
  ['confusion', ANYWHERE, 'confused', 'sweat'],

  ['tooMuchMedicine', 4, 'tooMuch', 'medicine'],
  ['overdose', 8, 'byMistake', 'took', 'medicine'],
  ['overdose', 7, 'tooMuchMedicine', 'took'],
  ['clot', 10, 'calf', 'swelling', 'pain'],
  ['clot', 10, 'calf', 'swelling', 'hot'],
  ['clot', 10, 'limb', 'oneSide', 'swelling', 'hot'],
  ['clot', 8, 'limb', 'cold', 'discoloured'],
  ['shock', 8, 'pale', 'sweat'],
  ['heartRhythm', 14, 'farPulse', 'dizzy'],
  ['severeInfection', ANYWHERE, 'fever', 'lightHurts'],
  ['severeInfection', ANYWHERE, 'fever', 'noUrine'],
  ['severeInfection', ANYWHERE, 'fever', 'fastBreath'],
  ['severeInfection', 12, 'discoloured', 'limb', 'fever'],
  ['severeInfection', 12, 'discoloured', 'noUrine'],
];

export const COMBINED_SIGNS = new Set(COMBINATIONS.flatMap(([, , ...signs]) => signs));

/** Adds to the message what its signs mean together. */
export function combineSigns(message: Message): void {
  for (const [means, reach, first, ...others] of COMBINATIONS) {
    if (others.some(other => message.all(other).length === 0)) continue;
    for (const stretch of message.all(first)) {
      const together =
        reach === ANYWHERE || others.every(other => message.near(other, stretch, reach));
      if (together) message.add(means, stretch);
    }
  }
}
