import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, EVERY_WEEKDAY, LANGUAGES, unitsFor } from '@daykeel/domain';
import { createMeasureText } from './measure-text';
import { createMedicineText } from './medicine-text';
import { createWording } from './wording';

const wordingIn = (language, country = '') =>
  createWording({ language, country, hour12: false, firstWeekday: 1 });
const visible = text => text.replace(/[\u00ad\u2066-\u2069]/g, '');
const inEachLanguage = write => LANGUAGES.map(language => visible(write(wordingIn(language))));

test('a dose shows its amount as a number in every language and unit', () => {
  for (const language of LANGUAGES) {
    const wording = wordingIn(language);
    const text = createMedicineText(wording);
    for (const unit of Object.keys(wording.i18n.getResource(language, 'medicines', 'units'))) {
      for (const amount of [0, 0.5, 1, 1.5, 2, 3, 11, 100]) {
        const [figure, ...words] = visible(text.amount(amount, unit)).split(' ');
        assert.equal(figure, wording.format.number(amount));
        assert.equal(words.join(' '), text.unitFor(amount, unit));
      }
    }
  }
});

test('a weekly schedule reads as one sentence in every language', () => {
  const timing = { times: [{ time: '08:00' }], weekdays: EVERY_WEEKDAY.slice(0, 1) };
  const dose = { doseAmount: 1.5, doseUnit: 'tablet' };
  assert.deepEqual(
    inEachLanguage(wording => createMedicineText(wording).schedule(timing, dose)),
    [
      '1.5 tablets once a week, on Monday at 08:00',
      '1,5 comprimidos una vez por semana, el lunes a las 08:00',
      '1,5 comprimé une fois par semaine, le lundi à 08:00',
      '1,5 Tabletten einmal pro Woche, am Montag um 08:00',
      '1.5 गोलियाँ हफ़्ते में एक बार, सोमवार को 08:00 पर',
      '1.5 قرص مرة واحدة في الأسبوع، يوم الاثنين الساعة 08:00',
    ],
  );
});

test('a count is written as the locale writes numbers', () => {
  assert.equal(wordingIn('de', 'DE').format.ago(0, 1200 * DAY), 'vor 1.200 Tagen');
  assert.equal(wordingIn('en', 'GB').format.ago(0, 1200 * DAY), '1,200 days ago');
});

test('Arabic has its plural forms, and Latin digits even where the country uses others', () => {
  const { format } = wordingIn('ar', 'EG');
  assert.deepEqual(
    [2, 3, 11, 100].map(days => format.ago(0, days * DAY)),
    ['قبل يومين', 'قبل 3 أيام', 'قبل 11 يومًا', 'قبل 100 يوم'],
  );
  assert.equal(format.number(1234.5), '1,234.5');
  assert.equal(format.time('12:53'), '12:53');
  assert.equal(format.date('2027-01-07', 'withYear'), '7 يناير 2027');
  assert.match(format.percent(85), /^85/);
});

test('Arabic isolates addresses, signed numbers, readings and ranges', () => {
  const wording = wordingIn('ar', 'EG');
  const { t } = wording.i18n;
  const measures = createMeasureText(wording, unitsFor('EG'));

  const signedIn = t('settings:signedInAs', { email: '1950.ali@example.com' });
  assert.ok(signedIn.endsWith('\u20681950.ali@example.com\u2069'));
  const change = t('charts:change.mixed.day', { systolic: '+4', diastolic: '-2' });
  assert.ok(change.includes('\u2068+4\u2069'));
  assert.equal(
    measures.full({ type: 'bp', value1: 128, value2: 82 }),
    '\u2068\u2068128/82\u2069\u00a0mmHg\u2069',
  );
  const range = measures.range('glucose', { low: 70, high: 180 });
  assert.ok(range.includes('\u2066\u206870\u2069–\u2068180\u2069\u2069'));
});

test('an Arabic dosage keeps a word between its two numbers', () => {
  const dose = { strength: '5 mg', amount: 1, unit: 'tablet' };
  assert.equal(visible(createMedicineText(wordingIn('ar')).dosage(dose)), '1 قرص · 5 mg');
});

test('left-to-right languages get no direction marks', () => {
  const { t } = wordingIn('hi').i18n;
  assert.equal(t('medicines:editor.saved', { name: 'Metformin' }), 'सेव किया: Metformin');
});
