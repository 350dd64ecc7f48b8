const PHRASED = [
  'suicidal',
  'overdose',
  'heartAttack',
  'stroke',
  'allergy',
  'severeLowSugar',
  'ketoacidosis',
  'breathing',
  'bleeding',
  'seizure',
  'fainting',
  'feverWithStiffNeck',
  'confusion',
  'severePain',
  /** A word such as "stroke" or "ambulance", which people also just ask about. */
  'named',
] as const;
export type PhrasedEmergency = (typeof PHRASED)[number];

/** These have no everyday name, and are known only by their signs together. */
const INFERRED = ['clot', 'shock', 'heartRhythm', 'severeInfection'] as const;

/** In the order of precedence, where a message describes several. */
export const EMERGENCIES = [...PHRASED, ...INFERRED] as const;
export type Emergency = (typeof EMERGENCIES)[number];

type BodyPart =
  | 'chest'
  | 'armOrJaw'
  | 'face'
  | 'mouth'
  | 'throat'
  | 'neck'
  | 'headOrBelly'
  | 'oneSide'
  | 'calf'
  | 'limb';

type Complaint =
  | 'pain'
  | 'tight'
  | 'sweat'
  | 'droop'
  | 'weak'
  | 'sightOrBalance'
  | 'swelling'
  | 'allergen'
  | 'wheeze'
  | 'blood'
  | 'vomit'
  | 'nausea'
  | 'thirst'
  | 'diabetes'
  | 'fever'
  | 'stiff'
  | 'shaking'
  | 'confused'
  | 'drowsy'
  | 'fastBreath'
  | 'ketones'
  | 'lowSugar'
  | 'highSugar'
  | 'hot'
  | 'cold'
  | 'discoloured'
  | 'pale'
  | 'dizzy'
  | 'lightHurts'
  | 'heartburn'
  | 'noUrine';

type Quality =
  'sudden' | 'severe' | 'unbearable' | 'profuse' | 'seems' | 'low' | 'veryLow' | 'high';

type Intake = 'took' | 'tooMuch' | 'byMistake' | 'medicine' | 'pills' | 'bloodThinner';

/** What people describe when they do not know, or cannot bring themselves to say, what it is. */
type Scene =
  | 'heart'
  | 'racing'
  | 'breath'
  | 'speech'
  | 'amiss'
  | 'fallen'
  | 'notReacting'
  | 'hopeless'
  | 'final';

/** Means little alone, and an emergency in the right company. */
export type Sign = BodyPart | Complaint | Quality | Intake | Scene;

/** Says what the next number measures. */
export type Measure = 'glucose' | 'pressure' | 'diastolic' | 'oxygen' | 'pulse' | 'otherMeasure';

export interface Grammar {
  /** Everyday phrases whose words would otherwise count: "confused about", "20 minutes". */
  harmless: string;
  /** Denies what follows: "no", "prevent". */
  denial: string;
  /** Denies what came before, or puts it in the distant past. */
  deniedAfter: string;
  /** Turns a denial round: "never had pain like this". */
  unprecedented: string;
  /** May stand between a denial and what it denies. */
  filler: string;
  or: string;
  /** Starts a new thought, which ends a denied list. */
  newClause: string;
  /** Before or after an emergency's name, shows that it is only being talked about. */
  topic: string;
  topicAfter: string;
  /** Before an emergency's name, shows that it is happening after all. */
  happening: string;
  /** Joins the two numbers of a blood pressure. */
  over: string;
  /** Leads to another value of the same measure: "120, now 45". */
  then: string;
}

/** One language's words, as lists of phrases in the notation of `phraseFinder`. */
export type Vocabulary = Record<PhrasedEmergency | Sign | Measure, string> & Grammar;
export type Meaning =
  keyof Vocabulary | Emergency | 'number' | 'farPulse' | 'stiffNeck' | 'tooMuchMedicine';
