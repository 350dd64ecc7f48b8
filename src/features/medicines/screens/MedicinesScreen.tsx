import { currentTasks, scheduleOfMedicine, type Medicine } from '@daykeel/domain';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { Placeholder } from '../../../components/Placeholder';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { useHasRecentRecords } from '../../../services/sync/use-sync-status';
import { useToday } from '../../../services/use-today';
import { NoMedicines } from '../components/NoMedicines';
import { ScheduleRow } from '../components/ScheduleRow';
import { SupplyPill } from '../components/SupplyPill';

function DeletedMedicines({ medicines }: { medicines: Medicine[] }) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const navigation = useStack();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Archive}
          title={t('list.deleted')}
          detail={t('list.deletedHint')}
          value={format.number(medicines.length)}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && (
        <Sheet title={t('list.deleted')} onClose={() => setOpen(false)}>
          <RowGroup>
            {medicines.map(({ id, name, strength }) => (
              <ListRow
                key={id}
                title={name}
                detail={strength}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate('MedicineDetail', { medicineId: id });
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function Schedules() {
  const { t } = useTranslation('medicines');
  const navigation = useStack();
  const today = useToday();
  const records = useRecords('medicine', 'schedule');
  const schedules = records.list('schedule');
  const medicines = [...records.list('medicine')].sort((a, b) => a.name.localeCompare(b.name));
  const tasks = currentTasks(schedules).sort((a, b) => a.title.localeCompare(b.title));
  const current = medicines.filter(({ active }) => active);
  const deleted = medicines.filter(({ active }) => !active);
  return (
    <>
      {current.length === 0 ? (
        <NoMedicines />
      ) : (
        <RowGroup>
          {current.map(medicine => (
            <ScheduleRow
              key={medicine.id}
              medicine={medicine}
              schedule={scheduleOfMedicine(schedules, medicine.id)}
              today={today}
              onPress={() => navigation.navigate('MedicineDetail', { medicineId: medicine.id })}
            >
              {medicine.supply && <SupplyPill medicine={medicine} />}
            </ScheduleRow>
          ))}
        </RowGroup>
      )}
      <SectionTitle title={t('list.tasks')} />
      <RowGroup>
        {tasks.map(schedule => (
          <ScheduleRow
            key={schedule.id}
            schedule={schedule}
            today={today}
            onPress={() => navigation.navigate('TaskEditor', { scheduleId: schedule.id })}
          />
        ))}
        <ListRow
          icon={BellPlus}
          title={t('list.addTask')}
          detail={tasks.length === 0 ? t('list.addTaskHint') : undefined}
          onPress={() => navigation.navigate('TaskEditor')}
        />
      </RowGroup>
      {deleted.length > 0 && <DeletedMedicines medicines={deleted} />}
    </>
  );
}

export function MedicinesScreen() {
  const { t } = useTranslation(['medicines', 'common']);
  const navigation = useStack();
  const add = (
    <ActionButton
      icon={Plus}
      height="compact"
      label={t('list.add')}
      onPress={() => navigation.navigate('MedicineEditor')}
    />
  );
  return (
    <Page title={t('common:tabs.Medicines')} actions={add}>
      {useHasRecentRecords() ? <Schedules /> : <Placeholder />}
    </Page>
  );
}
