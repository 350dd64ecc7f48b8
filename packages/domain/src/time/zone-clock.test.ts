import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zoneClock } from './zone-clock';

const NOON = Date.parse('2027-01-07T12:00Z');

/** An engine that, like Hermes on iOS, refuses a name that its system still uses. */
const refusing = (refused, systemZone) =>
  class extends Intl.DateTimeFormat {
    constructor(locale, options) {
      if (options.timeZone === refused) throw new RangeError('Incorrect timeZone');
      super(locale, { ...options, timeZone: options.timeZone ?? systemZone });
    }
  };

test('a zone that the engine knows only by its other name is still read', () => {
  const clock = zoneClock('Asia/Kolkata', refusing('Asia/Kolkata', 'Europe/London'));
  assert.match(clock.format(NOON), /17:30/);
});

test("the phone's own zone is read even where the engine refuses its name", () => {
  const clock = zoneClock('Asia/Tokyo', refusing('Asia/Tokyo', 'Asia/Tokyo'));
  assert.match(clock.format(NOON), /21:00/);
});

test('a name that is no zone is refused', () => {
  assert.throws(() => zoneClock('Mars/Olympus'), RangeError);
});
