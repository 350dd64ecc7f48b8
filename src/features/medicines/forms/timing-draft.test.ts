import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMedicineText } from '../../../i18n/medicine-text';
import { createWording } from '../../../i18n/wording';
import { draftOfTiming, firstTiming, withPreset } from './timing-draft';
import { timingDraftSchema } from './timing-schema';

const text = createMedicineText(
  createWording({ language: 'en', country: 'GB', hour12: false, firstWeekday: 1 }),
);
const daily = { ...firstTiming('2027-02-01'), endDate: null };

const PATTERNS = {
  '1 tablet every day at 08:00': { homeZone: 'Europe/Berlin' },
  '1 tablet once a week, on Monday at 08:00': { weekdays: [1] },
  '1 tablet on Tuesday and Friday at 08:00': { weekdays: [2, 5] },
  '1 tablet every 8 hours from 08:00': { everyHours: 8 },
  '1 tablet every 3 days at 08:00': { cycle: { on: 1, off: 2 } },
  '1 tablet on days 1 and 15 of each month at 08:00': { monthDays: [1, 15] },
  '1 tablet in cycles of 21 days on and 7 days off at 08:00': { cycle: { on: 21, off: 7 } },
  '1 tablet when needed': { times: [] },
  'Every day at 08:00 (2 tablets) and 20:00 (1.125 tablets)': {
    times: [
      { time: '08:00', amount: 2 },
      { time: '20:00', amount: 1.125 },
    ],
  },
  'Every day at 08:00: 3 tablets for 7 days, then 1 tablet for 1 day': {
    steps: [
      { days: 7, amount: 3 },
      { days: 1, amount: 1 },
    ],
  },
};

for (const [sentence, pattern] of Object.entries(PATTERNS)) {
  test(`"${sentence}" is said so, and passes through the editor unchanged`, () => {
    const timing = { ...daily, ...pattern };
    assert.equal(text.schedule(timing, { doseAmount: 1, doseUnit: 'tablet' }), sentence);
    assert.deepEqual(timingDraftSchema.parse(draftOfTiming(timing)), timing);
  });
}

test('a problem is reported at its field, and only while that field counts', () => {
  const paths = change =>
    timingDraftSchema
      .safeParse({ ...draftOfTiming(daily), ...change })
      .error?.issues.map(({ path }) => path.join('.'));
  assert.equal(paths({ everyHours: '99', daysOff: '' }), undefined);
  assert.deepEqual(paths({ pace: 'interval', everyHours: '99' }), ['everyHours']);
  assert.deepEqual(paths({ dayRule: 'cycle', daysOff: '' }), ['daysOff']);
  assert.deepEqual(paths({ dayRule: 'monthDays' }), ['monthDays']);
  assert.deepEqual(paths({ amountRule: 'perTime' }), ['times.0.amount']);
  assert.deepEqual(paths({ endDate: '2027-01-31' }), ['endDate']);
});

test('a preset never makes a weekly medicine daily', () => {
  for (const weekly of [{ weekdays: [1] }, { cycle: { on: 1, off: 6 } }]) {
    const draft = draftOfTiming({ ...daily, ...weekly });
    const times = [{ time: '08:00' }, { time: '20:00' }];
    assert.deepEqual(timingDraftSchema.parse({ ...draft, ...withPreset(draft, 2) }), {
      ...daily,
      ...weekly,
      times,
    });
  }
});

test('weekdays that narrow a cycle or days of the month pass through the editor unchanged', () => {
  for (const days of [{ cycle: { on: 21, off: 7 } }, { monthDays: [1, 2, 3, 4, 5, 6, 7] }]) {
    const timing = { ...daily, ...days, weekdays: [1, 3] };
    assert.deepEqual(timingDraftSchema.parse(draftOfTiming(timing)), timing);
  }
});
