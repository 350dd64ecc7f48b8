import { newId } from '../common';
import type { Edit } from '../sync/entities';
import { DAY, toIso, type Instant, type Span } from '../time';
import { MISSED_AFTER, onlyMedicine, type DoseSource } from './dose';
import { answerSpan, dosesIn } from './generator';
import type { Medicine } from './medicine';
import { latestRevision } from './revisions';
import type { StockChange } from './stock-change';

const STRIDE = 45 * DAY;
const FORECAST = 360 * DAY;

/** Doses older than this are no longer recorded or undone. */
const SETTLED_AFTER = 30 * DAY;

export interface Supply {
  left: number;
  /** The first dose that there is not enough for; null if there is none within about a year. */
  runsOutAt: Instant | null;
  /** It is time to get more. */
  low: boolean;
}

/** Sums of fractions such as 0.1 drift; no dose is finer than this. */
const rounded = (amount: number) => Math.round(amount * 1e6) / 1e6;

function* strides({ from, to }: Span): Generator<Span> {
  for (let start = from; start < to; start += STRIDE)
    yield { from: start, to: Math.min(start + STRIDE, to) };
}

/** Stops reading once nothing is left, so a count forgotten years ago costs no more than a new one. */
function afterDoses(source: DoseSource, stock: number, span: Span): number {
  let left = stock;
  for (const stride of strides(span)) {
    if (left <= 0) break;
    for (const { status, actedAt, amount } of dosesIn(source, answerSpan(stride), span.to)) {
      const within = actedAt !== null && actedAt >= stride.from && actedAt < stride.to;
      if (status === 'taken' && within) left -= amount ?? 0;
    }
  }
  return Math.max(0, rounded(left));
}

/** A medicine's stock changes from its latest count on, oldest first. */
function sinceLastCount(changes: readonly StockChange[], medicineId: string): StockChange[] {
  const own = changes
    .filter(change => change.medicineId === medicineId)
    .sort((a, b) => (a.at + a.updatedAt < b.at + b.updatedAt ? -1 : 1));
  return own.slice(Math.max(0, own.map(({ kind }) => kind).lastIndexOf('count')));
}

function leftBefore(source: DoseSource, changes: readonly StockChange[], end: Instant): number {
  return changes.reduce((left, change, index) => {
    const next = changes[index + 1];
    const span = { from: Date.parse(change.at), to: next ? Date.parse(next.at) : end };
    return afterDoses(source, left + change.amount, span);
  }, 0);
}

function runsOutAt(source: DoseSource, stock: number, now: Instant): Instant | null {
  let left = stock;
  for (const stride of strides({ from: now - MISSED_AFTER, to: now + FORECAST })) {
    for (const dose of dosesIn(source, stride, now)) {
      if (dose.status === 'pending' && !dose.optional) left -= dose.amount ?? 0;
      if (rounded(left) < 0) return dose.dueAt;
    }
  }
  return null;
}

/** Undefined unless the medicine's supply is tracked. */
export function supplyOf(
  source: DoseSource,
  medicine: Medicine,
  changes: readonly StockChange[],
  now: Instant,
): Supply | undefined {
  if (!medicine.supply) return undefined;
  const { remindDays } = medicine.supply;
  const own = onlyMedicine(source, medicine.id);
  const left = leftBefore(own, sinceLastCount(changes, medicine.id), now + 1);
  if (own.schedules.every(schedule => latestRevision(schedule).times.length === 0)) {
    // With nothing to forecast from, an as-needed medicine is reckoned at a dose a day.
    return { left, runsOutAt: null, low: left < remindDays * medicine.doseAmount };
  }
  const end = runsOutAt(own, left, now);
  return { left, runsOutAt: end, low: end !== null && end - now <= remindDays * DAY };
}

const stockEdit = (
  medicineId: string,
  kind: StockChange['kind'],
  amount: number,
  at: Instant,
): Edit => ({
  entity: 'stock_change',
  record: { id: newId(), medicineId, kind, amount, at: toIso(at) },
});

export const countSupply = (medicineId: string, amount: number, now: Instant): Edit[] => [
  stockEdit(medicineId, 'count', amount, now),
];

/** Adds a refill, and sums up settled history as a count so that it need not be read again. */
export function refillSupply(
  source: DoseSource,
  medicineId: string,
  changes: readonly StockChange[],
  amount: number,
  now: Instant,
): Edit[] {
  const settledAt = now - SETTLED_AFTER;
  const settled = sinceLastCount(changes, medicineId).filter(
    ({ at }) => Date.parse(at) <= settledAt,
  );
  const refill = stockEdit(medicineId, 'refill', amount, now);
  if (settled.length === 0) return [refill];
  const leftThen = leftBefore(onlyMedicine(source, medicineId), settled, settledAt);
  return [refill, ...countSupply(medicineId, leftThen, settledAt)];
}
