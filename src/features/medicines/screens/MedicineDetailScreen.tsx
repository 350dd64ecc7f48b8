import { onlyMedicine, scheduleOfMedicine } from '@daykeel/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { RoundButton } from '../../../components/RoundButton';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useDoseActions, useDoseSource } from '../../../services/doses/use-doses';
import { AdherenceTiles } from '../components/detail/AdherenceTiles';
import { MedicineHistory } from '../components/detail/MedicineHistory';
import { MedicineSummary } from '../components/detail/MedicineSummary';
import { SupplyPanel } from '../components/detail/SupplyPanel';
import { PauseRow } from '../components/PauseRow';
import { useUndoable } from '../hooks/use-undoable';

export function MedicineDetailScreen({ route, navigation }: ScreenProps<'MedicineDetail'>) {
  const { t } = useTranslation(['medicines', 'common']);
  const { medicineId } = route.params;
  const { deleteMedicine } = useDoseActions();
  const perform = useUndoable();
  const everything = useDoseSource();
  const source = useMemo(() => onlyMedicine(everything, medicineId), [everything, medicineId]);
  const medicine = source.medicines.find(({ id }) => id === medicineId);

  if (!medicine) {
    return (
      <Page title={t('detail.title')}>
        <EmptyState
          icon={Pill}
          color="quiet"
          title={t('detail.missing')}
          message={t('detail.missingHint')}
        />
      </Page>
    );
  }

  const schedule = medicine.active ? scheduleOfMedicine(source.schedules, medicineId) : undefined;
  const edit = () => navigation.navigate('MedicineEditor', { medicineId });
  const remove = () => {
    const deleted = perform(t('detail.deletedNow', { name: medicine.name }), () =>
      deleteMedicine(medicine),
    );
    if (deleted) navigation.goBack();
  };

  return (
    <Page
      title={t('detail.title')}
      actions={
        medicine.active && <RoundButton icon={Pencil} label={t('common:edit')} onPress={edit} />
      }
      footer={
        !medicine.active && (
          <ActionButton height="main" label={t('detail.restart')} onPress={edit} />
        )
      }
    >
      <MedicineSummary medicine={medicine} schedule={schedule} />
      {medicine.active && <SupplyPanel medicine={medicine} />}
      {schedule?.times.length !== 0 && <AdherenceTiles source={source} />}
      <MedicineHistory source={source} />
      {medicine.active && (
        <RowGroup>
          {schedule && <PauseRow schedule={schedule} />}
          <ListRow
            danger
            icon={Trash}
            title={t('detail.delete')}
            detail={t('detail.deleteHint')}
            trailing={false}
            onPress={remove}
          />
        </RowGroup>
      )}
    </Page>
  );
}
