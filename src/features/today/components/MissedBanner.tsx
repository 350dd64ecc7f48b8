import {
  isMedicineDose,
  localDateOf,
  missedDoses,
  shiftDays,
  type Dose,
  type DoseSource,
  type Instant,
  type LocalDate,
} from '@daykeel/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStack } from '../../../navigation/screen-types';
import { Steady } from './Steady';

function wordingFor(missed: Dose[], today: LocalDate) {
  const allOn = (day: LocalDate) => missed.every(({ date }) => date === day);
  if (!missed.every(isMedicineDose)) return 'items';
  if (allOn(today)) return 'today';
  return allOn(shiftDays(today, -1)) ? 'yesterday' : 'week';
}

/** Answering the last missed dose leaves the banner's room filled until the next visit. */
export function MissedBanner({
  source,
  visit,
  now,
}: {
  source: DoseSource;
  visit: number;
  now: Instant;
}) {
  const { t } = useTranslation('today');
  const navigation = useStack();
  const missed = missedDoses(source, now);
  const count = missed.length;
  const [shownOnVisit, setShownOnVisit] = useState<number>();
  if (count > 0 && shownOnVisit !== visit) setShownOnVisit(visit);
  if (count === 0 && shownOnVisit !== visit) return null;
  return (
    <Steady hold={count === 0}>
      {count === 0 ? (
        <Banner icon={CircleCheck} tone="good" title={t('missed.none')} />
      ) : (
        <Banner
          icon={ClockAlert}
          tone="caution"
          title={t(`missed.${wordingFor(missed, localDateOf(now, source.zone))}`, { count })}
          action={{ label: t('missed.review'), onPress: () => navigation.navigate('MissedItems') }}
        />
      )}
    </Steady>
  );
}
