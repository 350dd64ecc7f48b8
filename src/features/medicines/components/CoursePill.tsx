import {
  courseStateOn,
  lastDateOf,
  latestRevision,
  type LocalDate,
  type Schedule,
} from '@daykeel/domain';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../i18n/WordingProvider';

/** Says so when a schedule is not simply running on: paused, yet to start or ending. */
export function CoursePill({ schedule, today }: { schedule: Schedule; today: LocalDate }) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const course = latestRevision(schedule);
  const [state, lastDate] = [courseStateOn(course, today), lastDateOf(course)];
  if (state === 'ended') return <Pill label={t('course.ended')} />;
  if (state === 'paused') return <Pill label={t('course.paused')} tone="caution" icon={Pause} />;
  if (state === 'upcoming') {
    return (
      <Pill label={t('course.starts', { date: format.date(course.startDate) })} tone="action" />
    );
  }
  return lastDate ? (
    <Pill label={t('course.until', { date: format.date(lastDate, 'withYear') })} />
  ) : null;
}
