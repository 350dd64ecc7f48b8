import type { Dose, DoseSource, Instant, LocalDate } from '@daykeel/domain';
import { useHeld } from '../hooks/use-held';
import { useLastTaken } from '../hooks/use-last-taken';
import { groupByTime, sectionOf, SECTIONS } from '../time-groups';
import { GroupCard } from './GroupCard';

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
  const ordered = SECTIONS.flatMap(section =>
    groups.filter((_, index) => sections[index] === section),
  );
  const lastTaken = useLastTaken(
    source,
    ordered.flatMap(group => group.doses),
    visit,
    now,
  );
  return ordered.map(group => (
    <GroupCard
      key={group.dueAt}
      group={group}
      date={date}
      folded={sections[groups.indexOf(group)] === 'folded'}
      lastTaken={group.doses.map(dose => lastTaken.get(dose.key) ?? null)}
      zone={source.zone}
      now={now}
    />
  ));
}
