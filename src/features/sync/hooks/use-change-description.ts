import type { Medicine, Occurrence, Reading, Schedule, SentChange } from '@daykeel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Target from 'lucide-react-native/icons/target';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { MEASURES } from '../../../components/measures';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { isTombstone } from '../../../services/records/changes';
import { useRecords } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import type { ColorName } from '../../../theme';
import { addressOf } from '../../readings/reading-lookup';

export interface ChangeDescription {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  detail: string;
  /** Opens the screen where the record can be corrected. */
  fix?(): void;
}

const ICONS: Record<SentChange['entity'], LucideIcon> = {
  medicine: Pill,
  schedule: AlarmClock,
  occurrence: CircleCheck,
  stock_change: Package,
  reading: Activity,
  goal: Target,
  connection: Watch,
  zone_change: Globe,
};

/** A queued change in the person's terms. */
export function useChangeDescription({ entity, record }: SentChange): ChangeDescription {
  const { t } = useTranslation('sync');
  const { navigate } = useStack();
  const [format, measures, now] = [useFormat(), useMeasureText(), useNow()];
  const records = useRecords('medicine', 'schedule', 'zone_change');

  const line = (what: string, time: string) =>
    t('whatAndWhen', { what, when: format.moment(Date.parse(time), records.zone(), now) });
  const nameOf = (schedule?: Schedule) =>
    records.list('medicine').find(({ id }) => id === schedule?.medicineId)?.name ?? schedule?.title;
  const kind = t(`kinds.${entity}`);
  const plain = { icon: ICONS[entity], title: kind, detail: line(t('changed'), record.updatedAt) };

  const medicine = ({ id, name }: Medicine) => ({
    title: name,
    detail: line(kind, record.updatedAt),
    fix: () => navigate('MedicineEditor', { medicineId: id }),
  });
  const schedule = (edited: Schedule) => ({
    title: nameOf(edited) || kind,
    detail: line(kind, record.updatedAt),
    fix: () =>
      edited.medicineId
        ? navigate('MedicineEditor', { medicineId: edited.medicineId })
        : navigate('TaskEditor', { scheduleId: edited.id }),
  });
  const answer = ({ scheduleId, status, actedAt, scheduledAt }: Occurrence) => ({
    title: nameOf(records.list('schedule').find(({ id }) => id === scheduleId)) || kind,
    detail: line(t(`answers.${status === 'missed' ? 'pending' : status}`), actedAt ?? scheduledAt),
  });
  const reading = (logged: Reading) => ({
    ...MEASURES[logged.type],
    title: measures.name(logged.type),
    detail: line(measures.full(logged), logged.takenAt),
    fix: () => navigate('EditReading', addressOf(logged)),
  });

  if (isTombstone(record)) return { ...plain, detail: line(t('deleted'), record.updatedAt) };
  if (entity === 'medicine') return { ...plain, ...medicine(record) };
  if (entity === 'schedule') return { ...plain, ...schedule(record) };
  if (entity === 'occurrence') return { ...plain, ...answer(record) };
  return entity === 'reading' ? reading(record) : plain;
}
