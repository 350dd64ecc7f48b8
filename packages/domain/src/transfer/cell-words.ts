import type { MealTag } from '../readings';

/** Words that a column's name may hold without changing what it is. */
export const FILLER_WORDS = [
  'measurement value reading level result body device daily total local left right arm of at in and',
  'medición medida valor nivel corporal dispositivo de del la en y para',
  'mesure valeur taux corporel corporelle appareil du d l et',
  'messung wert der und',
  'माप स्तर का की और',
  'القياس مستوى الجسم',
].join(' ');

/** Words that mark a column as something other than what was measured. */
export const DERIVED_WORDS = {
  goal: ['goal, target', 'objetivo, meta', 'objectif, cible', 'ziel', 'लक्ष्य', 'الهدف'],
  change: ['change, difference, loss', 'cambio', 'écart', 'differenz', 'बदलाव', 'الفرق'],
};

/** The time that stands for a part of the day, in a cell or in a column's name. */
export const PARTS_OF_DAY = {
  '08:00': ['morning, am', 'mañana', 'matin', 'morgens, morgen, früh', 'सुबह', 'صباحا, الصباح'],
  '12:00': ['noon, midday', 'mediodía', 'midi', 'mittags, mittag', 'दोपहर', 'ظهرا, الظهر'],
  '20:00': ['evening, night, pm', 'noche', 'soir', 'abends, abend', 'शाम, रात', 'مساء'],
};

export const MEAL_WORDS: Record<MealTag, string[]> = {
  fasting: ['fasting', 'en ayunas, ayunas', 'à jeun', 'nüchtern', 'खाली पेट', 'صائم'],
  before_meal: [
    'before a meal, before meal, before breakfast, before lunch, before dinner',
    'antes de comer',
    'avant un repas, avant le repas',
    'vor dem essen',
    'खाने से पहले, भोजन से पहले',
    'قبل الوجبة, قبل الأكل',
  ],
  after_meal: [
    'after a meal, after meal, after breakfast, after lunch, after dinner',
    'después de comer',
    'après un repas, après le repas',
    'nach dem essen',
    'खाने के बाद, भोजन के बाद',
    'بعد الوجبة, بعد الأكل',
  ],
  bedtime: [
    'bedtime, before bed',
    'al acostarse',
    'au coucher',
    'vor dem schlafen',
    'सोने से पहले',
    'قبل النوم',
  ],
};

/** What a sensor shows for a value beyond its limits. */
export const BEYOND_WORDS = {
  low: ['low, lo', 'bajo, nivel bajo', 'bas', 'niedrig', 'कम', 'منخفض'],
  high: ['high, hi', 'alto, nivel alto', 'haut, élevé', 'hoch', 'ज़्यादा, उच्च', 'مرتفع'],
};

/** A sensor's events that carry a glucose value and are not its readings. */
export const SENSOR_EVENTS = {
  alert: ['alert', 'alerta', 'alerte', 'warnung'],
  calibration: ['calibration', 'calibración', 'étalonnage', 'kalibrierung'],
};
