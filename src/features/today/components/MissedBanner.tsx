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
import { useHeld } from '../hooks/use-held';
import { Steady } from './Steady';

function wordingFor(missed: Dose[], today: LocalDate) {
  const allOn = (day: LocalDate) => missed.every(({ date }) => date === day);
  if (!missed.every(isMedicineDose)) return 'items';
  if (allOn(today)) return 'today';
  return allOn(shiftDays(today, -1)) ? 'yesterday' : 'week';
}

interface MissedBannerProps {
  source: DoseSource;
  /** The doses on show beneath it. */
  doses: Dose[];
  visit: number;
  now: Instant;
}

/**
 * Keeps its size whatever is tapped beneath it: the last answer leaves its room filled until the
 * next visit, and a dose that an Undo makes missed is counted from the next minute.
 */
export function MissedBanner({ source, doses, visit, now }: MissedBannerProps) {
  const { t } = useTranslation('today');
  const navigation = useStack();
  const allMissed = missedDoses(source, now);
  const answered = doses.filter(({ answer }) => answer).map(({ key }) => key);
  const earlier = useHeld({ missed: allMissed, answered }, `${visit}/${now}`);
  const missed = allMissed.filter(({ key }) => !earlier.answered.includes(key));
  const wording = wordingFor([...earlier.missed, ...missed], localDateOf(now, source.zone));
  const count = missed.length;
  const [shownOnVisit, setShownOnVisit] = useState<number>();
  if (count > 0 && shownOnVisit !== visit) setShownOnVisit(visit);
  if (count === 0 && shownOnVisit !== visit) return null;
  return (
    <Steady hold={count === 0 || count < earlier.missed.length}>
      {count === 0 ? (
        <Banner icon={CircleCheck} tone="good" title={t('missed.none')} />
      ) : (
        <Banner
          icon={ClockAlert}
          tone="caution"
          title={t(`missed.${wording}`, { count })}
          action={{ label: t('missed.review'), onPress: () => navigation.navigate('MissedItems') }}
        />
      )}
    </Steady>
  );
}
