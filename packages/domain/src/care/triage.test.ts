import assert from 'node:assert/strict';
import { test } from 'node:test';
import { effectiveRanges } from '../readings';
import { DAY, HOUR, MINUTE, namedZone, toIso } from '../time';
import { byTriage, searchRoster } from './roster';
import { concernsOf, triageOf } from './triage';
import { triageDigestOf } from './triage-digest';

const NOW = Date.parse('2027-03-10T12:00:00Z');

/** Each sample is [how long ago, value, detail], oldest first. */
const seriesOf = (type, ...samples) => ({
  type,
  times: samples.map(([ago]) => NOW - ago),
  values: samples.map(([, value]) => value),
  details: samples.map(([, , detail]) => ({ source: 'manual', ...detail })),
});

/** A daily medicine, with its latest `takenCount` doses before `until` taken. */
function daily(times, takenCount = 0, until = NOW) {
  const schedule = {
    id: 's',
    subjectType: 'medicine',
    title: 'Metformin',
    times,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: '2027-01-01',
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
  const answers = Array.from({ length: 20 }, (_, days) => toIso(NOW - days * DAY).slice(0, 10))
    .flatMap(date => times.map(time => `${date}T${time}:00.000Z`).reverse())
    .filter(at => at <= toIso(until))
    .slice(0, takenCount)
    .map(at => ({
      id: at,
      scheduleId: 's',
      status: 'taken',
      scheduledAt: at,
      actedAt: at,
      updatedAt: at,
    }));
  return { schedules: [schedule], answers: () => answers };
}

const digestOf = ({ series = [], ranges = [], doses = {}, lastActivityAt = NOW }, now = NOW) =>
  triageDigestOf(
    {
      doses: { medicines: [], schedules: [], answers: () => [], zone: namedZone('UTC'), ...doses },
      ranges: effectiveRanges(ranges),
      series,
      lastActivityAt,
    },
    now,
  );
const triage = records => triageOf(digestOf(records), NOW);

test('a flag counts until it is exactly 168 hours old', () => {
  const statusAfter = ago => triage({ series: [seriesOf('glucose', [ago, 250])] }).status;
  assert.equal(statusAfter(168 * HOUR - 1), 'needs_attention');
  assert.equal(statusAfter(168 * HOUR), 'stable');
});

test('a patient has gone quiet after exactly 72 hours, or with no data at all', () => {
  const statuses = [NOW - 72 * HOUR + 1, NOW - 72 * HOUR, null].map(
    lastActivityAt => triage({ lastActivityAt }).status,
  );
  assert.deepEqual(statuses, ['stable', 'gone_quiet', 'gone_quiet']);
});

test('39 of 56 doses is 69% and needs attention, 40 does not, and nor does none due', () => {
  const times = ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00', '08:00'];
  const results = [daily(times, 39), daily(times, 40), {}].map(doses => triage({ doses }));
  assert.deepEqual(
    results.map(({ adherence, status }) => [adherence.percent, status]),
    [
      [69, 'needs_attention'],
      [71, 'stable'],
      [null, 'stable'],
    ],
  );
});

test('attention outranks quiet, and the silence is still reported', () => {
  const lastActivityAt = NOW - 76 * HOUR;
  const result = triage({ doses: daily(['08:00'], 10, lastActivityAt), lastActivityAt });
  assert.deepEqual(
    [result.status, result.adherence.percent, result.quiet],
    ['needs_attention', 57, true],
  );
});

test('findings count lows and highs apart, name the worst, and lead with an urgent one', () => {
  const { findings } = triage({
    series: [
      seriesOf('bp', [3 * HOUR, 168, { value2: 101 }], [HOUR, 150, { value2: 55 }]),
      seriesOf('glucose', [3 * DAY, 52], [2 * DAY, 110], [DAY, 64]),
    ],
  });
  assert.deepEqual(findings, [
    {
      type: 'glucose',
      flag: 'low',
      count: 2,
      value1: 52,
      value2: undefined,
      worstAt: toIso(NOW - 3 * DAY),
    },
    {
      type: 'bp',
      flag: 'high',
      count: 2,
      value1: 168,
      value2: 101,
      worstAt: toIso(NOW - 3 * HOUR),
    },
  ]);
});

test('the worst blood pressure is the one furthest beyond either of its limits', () => {
  const pressures = [
    [130, 110],
    [141, 80],
    [88, 62],
    [100, 42],
  ];
  const samples = pressures.map(([value, value2], i) => [(9 - i) * HOUR, value, { value2 }]);
  const { findings } = triage({ series: [seriesOf('bp', ...samples)] });
  assert.deepEqual(
    findings.map(({ flag, value1, value2 }) => `${flag} ${value1}/${value2}`),
    ['low 100/42', 'high 130/110'],
  );
});

test('a sensor’s lows within half an hour of each other are one low', () => {
  const samples = [68, 55, 66, 90, 69].map((value, i) => [
    2 * HOUR - i * 20 * MINUTE,
    value,
    { sensor: true },
  ]);
  const [{ count, value1 }] = triage({ series: [seriesOf('glucose', ...samples)] }).findings;
  assert.deepEqual([count, value1], [2, 55]);
});

test('steps are judged by whole days, and not before the day has ended', () => {
  const hour = { spanMinutes: 60 };
  const steps = seriesOf(
    'steps',
    [2 * DAY, 900, hour],
    [DAY + HOUR, 2000, hour],
    [DAY, 2000, hour],
    [HOUR, 10, hour],
  );
  const { findings } = triage({
    series: [steps],
    ranges: [{ type: 'steps', low: 3000, high: 30000 }],
  });
  assert.deepEqual(
    findings.map(({ flag, count, value1 }) => [flag, count, value1]),
    [['low', 1, 900]],
  );
});

test('until it expires, a digest gives the same verdict as one made afresh', () => {
  const records = {
    doses: daily(['08:00', '14:00', '20:00'], 15, NOW - DAY),
    series: [seriesOf('glucose', [165 * HOUR, 250], [162 * HOUR, 60])],
    lastActivityAt: NOW - 65 * HOUR,
  };
  const kept = digestOf(records);
  const verdict = (digest, now) => [
    { ...triageOf(digest, now), spark: null },
    concernsOf(digest, now),
  ];
  assert.equal(kept.expiresAt, NOW + 12 * HOUR);
  for (let now = NOW; now < kept.expiresAt; now += 30 * MINUTE) {
    assert.deepEqual(verdict(kept, now), verdict(digestOf(records, now), now));
  }
});

test('within a group the unreviewed come first, then severity, then recency', () => {
  const glucose = (ago, value) => ({ series: [seriesOf('glucose', [ago, value])] });
  const inOrder = [
    triage(glucose(5 * DAY, 50)),
    triage(glucose(2 * DAY, 62)),
    triage(glucose(HOUR, 200)),
    triage(glucose(DAY, 300)),
    triage({ doses: daily(['08:00']) }),
    { ...triage(glucose(HOUR, 40)), reviewed: true },
    triage({ lastActivityAt: null }),
    triage({}),
  ].map((row, place) => ({ reviewed: false, patientId: `${9 - place}`, displayName: '', ...row }));
  assert.deepEqual(inOrder.toReversed().sort(byTriage), inOrder);
});

test('search ignores case, accents, apostrophes and the order of names', () => {
  const items = ['Tomás Rivera', 'Siobhán O’Neill'].map(displayName => ({ displayName }));
  assert.deepEqual(searchRoster(items, 'RIVERA, tomas'), [items[0]]);
  assert.deepEqual(searchRoster(items, "o'neill"), [items[1]]);
  assert.deepEqual(searchRoster(items, '  '), items);
});
