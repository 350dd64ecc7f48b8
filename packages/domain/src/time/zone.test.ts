import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { datesBetween, shiftMonths, weekStartOf } from './calendar';
import { HOUR, MINUTE, toIso } from './durations';
import { instantOf, localDateOf, localTimeOf, namedZone, spanOfDates } from './zone';
import { timelineZone } from './zone-timeline';

const berlin = namedZone('Europe/Berlin');

test('a time that the clock jumps over keeps the earlier offset', () => {
  assert.equal(toIso(instantOf('2027-03-28', '02:30', berlin)), '2027-03-28T01:30:00.000Z');
});

test('a time that the clock shows twice means the first', () => {
  assert.equal(toIso(instantOf('2027-10-31', '02:30', berlin)), '2027-10-31T00:30:00.000Z');
});

test('the day that summer time starts has 23 hours', () => {
  const { from, to } = spanOfDates('2027-03-28', '2027-03-28', berlin);
  assert.equal(to - from, 23 * HOUR);
});

test('local dates and times agree with Intl in awkward zones', () => {
  const names = ['Asia/Kathmandu', 'Australia/Lord_Howe', 'America/Santiago', 'Pacific/Kiritimati'];
  fc.assert(
    fc.property(fc.constantFrom(...names), fc.integer({ min: 2e7, max: 3.5e7 }), (name, minute) => {
      const [at, zone] = [minute * MINUTE, namedZone(name)];
      const expected = new Date(at).toLocaleString('sv-SE', { timeZone: name }).slice(0, 16);
      assert.equal(`${localDateOf(at, zone)} ${localTimeOf(at, zone)}`, expected);
    }),
  );
});

test('a timeline follows the patient from zone to zone', () => {
  const zone = timelineZone(
    [
      { timeZone: 'America/New_York', since: '2027-01-10T18:00:00Z' },
      { timeZone: 'Europe/Berlin', since: '2027-01-05T00:00:00Z' },
    ],
    'UTC',
  );
  assert.equal(localTimeOf(Date.parse('2027-01-01T12:00:00Z'), zone), '13:00');
  assert.equal(localTimeOf(Date.parse('2027-01-10T18:00:00Z'), zone), '13:00');
});

test('calendar steps respect week starts and short months', () => {
  assert.equal(weekStartOf('2027-01-03'), '2026-12-28');
  assert.equal(weekStartOf('2027-01-03', 7), '2027-01-03');
  assert.equal(shiftMonths('2027-01-31', 1), '2027-02-28');
  assert.deepEqual(datesBetween('2027-02-28', '2027-03-01'), ['2027-02-28', '2027-03-01']);
});

test('a phone that names its zone by an offset is understood', () => {
  assert.deepEqual(
    ['GMT+05:30', 'GMT-0800'].map(name => localTimeOf(0, namedZone(name))),
    ['05:30', '16:00'],
  );
});
