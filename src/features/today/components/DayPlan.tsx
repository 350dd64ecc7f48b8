import {
  adherenceOf,
  dosesOnDates,
  dosesToday,
  localDateOf,
  nextDose,
  shiftDays,
  type Instant,
  type LocalDate,
} from '@daykeel/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Pager } from '../../../components/Pager';
import { useFormat } from '../../../i18n/WordingProvider';
import { useDoseSource } from '../../../services/doses/use-doses';
import { useLook } from '../../../theme';
import { NoMedicines } from '../../medicines/components/NoMedicines';
import { asNeededOn } from '../as-needed';
import { AsNeededCard } from './AsNeededCard';
import { DayGroups } from './DayGroups';
import { MissedBanner } from './MissedBanner';
import { ProgressCard } from './ProgressCard';

interface DayPlanProps {
  date: LocalDate;
  visit: number;
  now: Instant;
  /** Shown between the gauge and the doses. */
  banners: ReactNode;
  onPick(date: LocalDate): void;
}

/** Everything on Today that an answer can change. */
export function DayPlan({ date, visit, now, banners, onPick }: DayPlanProps) {
  const { t } = useTranslation(['today', 'medicines']);
  const format = useFormat();
  const { largeText } = useLook();
  const source = useDoseSource();
  const isToday = date === localDateOf(now, source.zone);
  const doses = isToday ? dosesToday(source, now) : dosesOnDates(source, date, date, now);
  const isUnstarted = isToday && !source.medicines.some(({ active }) => active);
  const isFree = !isUnstarted && doses.every(({ asNeeded }) => asNeeded);
  const next = isFree && isToday ? nextDose(source, now) : undefined;
  const progress = !isUnstarted && (
    <ProgressCard
      key="progress"
      source={source}
      date={date}
      progress={adherenceOf(doses.filter(dose => dose.date === date))}
      now={now}
      onPick={onPick}
    />
  );
  // In large text the gauge would push what is due off the screen, so there it comes last.
  return (
    <>
      {!largeText && progress}
      {banners}
      {isToday ? (
        <MissedBanner source={source} doses={doses} visit={visit} now={now} />
      ) : (
        <Pager
          title={format.date(date, 'long')}
          previousLabel={t('day.previous')}
          nextLabel={t('day.next')}
          onStep={step => onPick(shiftDays(date, step))}
        />
      )}
      <DayGroups
        source={source}
        doses={doses}
        date={date}
        isToday={isToday}
        visit={visit}
        now={now}
      />
      {isUnstarted && <NoMedicines />}
      {isFree && (
        <Banner
          icon={CalendarCheck}
          tone="quiet"
          title={t('noDoses')}
          detail={
            next &&
            t('nextUp', { name: next.name, moment: format.moment(next.dueAt, source.zone, now) })
          }
        />
      )}
      <AsNeededCard
        source={source}
        offered={isToday ? asNeededOn(source, date) : []}
        taken={doses.filter(({ asNeeded }) => asNeeded)}
        now={now}
      />
      {largeText && progress}
    </>
  );
}
