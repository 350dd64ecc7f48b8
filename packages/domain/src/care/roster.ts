import { z } from 'zod';
import { textSchema } from '../common';
import type { Medicine, Occurrence, Schedule } from '../doses';
import type { Reading, SafeRange } from '../readings';
import { isContinuous } from '../statistics';
import type { ZoneStay } from '../time';
import type { CareLink } from './care-link';
import { ROSTER_STATUSES, type Triage } from './triage';

export interface RosterItem extends Triage {
  patientId: string;
  displayName: string;
  lastSyncAt: string | null;
  /** This member has marked everything behind the status as seen. */
  reviewed: boolean;
}

export interface Roster {
  /** In `byTriage` order. */
  items: RosterItem[];
  asOf: string;
}

/** How many patients' rows can be asked for by id. */
export const MAX_ROSTER_PICK = 50;

/** The periods, in days, over which the care side shows adherence. */
export const CARE_ADHERENCE_DAYS = [7, 30] as const;

/** Everything on a member's screen for one patient, apart from charts and notes. */
export interface PatientOverview {
  asOf: string;
  link: CareLink;
  summary: RosterItem;
  /** What marking the patient as reviewed would cover. */
  concerns: string[];
  /** At least one. */
  stays: ZoneStay[];
  medicines: readonly Medicine[];
  schedules: readonly Schedule[];
  /** The stored answers for the longest of `CARE_ADHERENCE_DAYS`. */
  answers: readonly Occurrence[];
  ranges: SafeRange[];
  /** Newest first. */
  readings: Reading[];
}

export const RECENT_READINGS = 15;

const isStreamed = (reading: Reading) =>
  reading.type === 'steps' || isContinuous(reading.type, reading);

/** Newest first. A watch or sensor shows only its latest sample, or it would crowd out the rest. */
export function recentReadingsOf(readings: readonly Reading[]): Reading[] {
  const newestFirst = [...readings].sort((a, b) => compareText(b.takenAt, a.takenAt));
  const latestStreamed = ({ type }: Reading) =>
    newestFirst.find(other => other.type === type && isStreamed(other));
  return newestFirst
    .filter(reading => !isStreamed(reading) || reading === latestStreamed(reading))
    .slice(0, RECENT_READINGS);
}

/** The concerns that were on the member's screen, so that a flag that came since stays unseen. */
export const reviewSchema = z.object({ concerns: z.array(textSchema(60)).max(5000) });

export const awaitsReview = (item: RosterItem): boolean =>
  item.status !== 'stable' && !item.reviewed;

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** By group; within one, unreviewed first, then severity, then recency. */
export const byTriage = (a: RosterItem, b: RosterItem): number =>
  ROSTER_STATUSES.indexOf(a.status) - ROSTER_STATUSES.indexOf(b.status) ||
  Number(a.reviewed) - Number(b.reviewed) ||
  b.severity - a.severity ||
  compareText(b.reasonAt ?? '', a.reasonAt ?? '') ||
  compareText(a.displayName, b.displayName) ||
  compareText(a.patientId, b.patientId);

const searchable = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f'’]/g, '')
    .toLowerCase();

/** Those whose name has every typed word, in any order, case and accents aside. */
export function searchRoster(items: RosterItem[], typed: string): RosterItem[] {
  const words = searchable(typed).match(/[^\s,]+/g);
  if (!words) return items;
  return items.filter(({ displayName }) => {
    const name = searchable(displayName);
    return words.every(word => name.includes(word));
  });
}
