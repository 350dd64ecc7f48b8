import { isPaused, lastDateOf, timingOf, type LocalDate, type Schedule } from '@daykeel/domain';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../i18n/WordingProvider';

/** Says so when a schedule is not simply running on: paused, yet to start or ending. */
export function CoursePill({ schedule, today }: { schedule: Schedule; today: LocalDate }) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const timing = timingOf(schedule);
  const lastDate = lastDateOf(timing);
  if (lastDate && lastDate < today) return <Pill label={t('course.ended')} />;
  if (isPaused(schedule)) return <Pill label={t('course.paused')} tone="caution" icon={Pause} />;
  if (timing.startDate > today) {
    return (
      <Pill label={t('course.starts', { date: format.date(timing.startDate) })} tone="action" />
    );
  }
  return lastDate ? (
    <Pill label={t('course.until', { date: format.date(lastDate, 'withYear') })} />
  ) : null;
}
