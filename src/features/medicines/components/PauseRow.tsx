import { isPaused, type Schedule } from '@daykeel/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useDoseActions } from '../../../services/doses/use-doses';
import { useUndoable } from '../hooks/use-undoable';

export function PauseRow({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('medicines');
  const { setPaused } = useDoseActions();
  const perform = useUndoable();
  const paused = isPaused(schedule);
  const outcome = t(paused ? 'detail.resumedNow' : 'detail.pausedNow', { name: schedule.title });
  return (
    <ListRow
      icon={paused ? Play : Pause}
      title={t(paused ? 'detail.resume' : 'detail.pause')}
      detail={paused ? undefined : t('detail.pauseHint')}
      trailing={false}
      onPress={() => perform(outcome, () => setPaused(schedule, !paused))}
    />
  );
}
