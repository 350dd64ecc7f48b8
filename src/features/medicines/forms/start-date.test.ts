import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedDraft } from './start-date';
import { draftOfTiming, firstTiming } from './timing-draft';

const LONG_AGO = '2027-02-01';
/** A Wednesday, 121 days later. */
const TODAY = '2027-06-02';

function startAfter(timing, ...changes) {
  const saved = draftOfTiming({ ...firstTiming(LONG_AGO), ...timing });
  return changes.reduce((draft, part) => changedDraft(draft, part, saved, TODAY), saved).startDate;
}
const taper = { amountRule: 'taper' };

test('a new taper starts today, while one under way keeps its start', () => {
  assert.equal(startAfter({}, taper), TODAY);
  assert.equal(startAfter({ everyHours: 8 }, taper), TODAY);
  const underWay = { steps: [{ days: 200, amount: 2 }] };
  assert.equal(startAfter(underWay, { amountRule: 'same' }, taper), LONG_AGO);
});

test('a taper given to an every-other-day medicine starts with its next dose', () => {
  assert.equal(startAfter({ cycle: { on: 1, off: 1 } }, taper), '2027-06-03');
});

test('a new number of days between doses counts from the last dose, or from today if that is overdue', () => {
  const everyFortnight = { dayRule: 'everyDays', everyDays: '14' };
  assert.equal(startAfter({ weekdays: [1] }, everyFortnight), '2027-05-31');
  const fortnightly = { cycle: { on: 1, off: 13 } };
  const typed = ['', '1', '10'].map(everyDays => ({ everyDays }));
  assert.equal(startAfter(fortnightly, ...typed), '2027-05-24');
  assert.equal(startAfter(fortnightly, { everyDays: '7' }), TODAY);
});

test('a shorter break applies to the cycle under way', () => {
  assert.equal(startAfter({ cycle: { on: 21, off: 7 } }, { daysOff: '4' }), '2027-05-24');
});

test('looking at a choice and leaving it moves nothing, and a chosen date stays', () => {
  assert.equal(startAfter({}, taper, { amountRule: 'same' }), LONG_AGO);
  assert.equal(startAfter({}, { startDate: '2027-05-30' }, taper), '2027-05-30');
});
