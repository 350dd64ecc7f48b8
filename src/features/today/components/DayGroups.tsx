import {
  lastTakenWarning,
  type Dose,
  type DoseSource,
  type Instant,
  type LocalDate,
} from '@daykeel/domain';
import { useState } from 'react';
import { groupByTime, sectionOf, SECTIONS } from '../time-groups';
import { GroupCard } from './GroupCard';

/** The value as it was when `key` last changed. */
function useHeld<T>(value: T, key: string): T {
  const [held, setHeld] = useState({ key, value });
  if (held.key === key) return held.value;
  setHeld({ key, value });
  return value;
}

interface DayGroupsProps {
  source: DoseSource;
  doses: Dose[];
  date: LocalDate;
  isToday: boolean;
  visit: number;
  now: Instant;
}

/**
 * A day's doses by time. Today's are put in order when the person arrives and then stay put, so
 * that no answer moves a button under their finger.
 */
export function DayGroups({ source, doses, date, isToday, visit, now }: DayGroupsProps) {
  const groups = groupByTime(doses, now);
  const sections = useHeld(
    groups.map(group => (isToday ? sectionOf(group) : 'open')),
    [visit, ...groups.map(({ dueAt }) => dueAt)].join(),
  );
  return SECTIONS.flatMap(section =>
    groups
      .filter((_, index) => sections[index] === section)
      .map(group => (
        <GroupCard
          key={group.dueAt}
          group={group}
          date={date}
          folded={section === 'folded'}
          lastTaken={group.doses.map(dose => lastTakenWarning(source, dose, now))}
          zone={source.zone}
          now={now}
        />
      )),
  );
}
