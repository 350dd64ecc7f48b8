import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useStack } from '../../../navigation/screen-types';
import { GoalRow } from './GoalRow';
import { NotificationRow } from './NotificationRow';

export function PatientRows() {
  const { t } = useTranslation('settings');
  const { navigate } = useStack();
  return (
    <>
      <RowGroup>
        <NotificationRow />
        <ListRow
          icon={AlarmClock}
          title={t('reminders')}
          onPress={() => navigate('ReminderSettings')}
        />
        <GoalRow type="sleep" />
        <GoalRow type="steps" />
      </RowGroup>
      <SectionTitle title={t('sections.data')} />
      <RowGroup>
        <ListRow
          icon={Watch}
          title={t('connections')}
          detail={t('connectionsDetail')}
          onPress={() => navigate('Connections')}
        />
        <ListRow icon={Download} title={t('export')} onPress={() => navigate('ExportData')} />
        <ListRow icon={RefreshCw} title={t('sync')} onPress={() => navigate('UnsentChanges')} />
      </RowGroup>
    </>
  );
}
