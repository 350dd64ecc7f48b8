import { localDateOf, type LocalDate } from '@daykeel/domain';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Column } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Placeholder } from '../../../components/Placeholder';
import { RoundButton } from '../../../components/RoundButton';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { usePatientZone } from '../../../services/records/use-records';
import { usePorts } from '../../../services/services-context';
import { useHasRecentRecords } from '../../../services/sync/use-sync-status';
import { PermissionRemovedBanner } from '../../connections/components/PermissionRemovedBanner';
import { NotesBell } from '../../notes/components/NotesBell';
import { LatestReadings } from '../../readings/components/LatestReadings';
import { ReminderBanner } from '../../reminders/components/ReminderBanner';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { SyncNotice } from '../../sync/components/SyncNotice';
import { DayPlan } from '../components/DayPlan';
import { LowSupplyBanners } from '../components/LowSupplyBanners';
import { Marking } from '../components/Marking';
import { useRestingClock } from '../hooks/use-resting-clock';
import { useVisit } from '../hooks/use-visit';

/** Another day is shown only until the person leaves, so that it is never mistaken for today. */
function usePickedDay() {
  const { device } = usePorts();
  const navigation = useStack();
  const [picked, setPicked] = useState<LocalDate | null>(null);
  useEffect(() => {
    const forget = () => setPicked(null);
    const stops = [device.onForeground(forget), navigation.addListener('blur', forget)];
    return () => stops.forEach(stop => stop());
  }, [device, navigation]);
  return [picked, setPicked] as const;
}

export function TodayScreen() {
  const { t } = useTranslation('today');
  const format = useFormat();
  const navigation = useStack();
  const hasRecords = useHasRecentRecords();
  const visit = useVisit();
  const { now, noteTouch } = useRestingClock(visit);
  const today = localDateOf(now, usePatientZone());
  const [picked, setPicked] = usePickedDay();
  const date = picked ?? today;
  const isToday = date === today;

  const actions = isToday ? (
    <>
      <NotesBell />
      <RoundButton
        icon={Settings}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  ) : (
    <ActionButton
      kind="tinted"
      height="compact"
      label={t('day.back')}
      onPress={() => setPicked(null)}
    />
  );

  return (
    <Marking>
      <Column fill onStartShouldSetResponderCapture={noteTouch}>
        <Page
          title={format.day(date, today)}
          subtitle={format.date(date, isToday ? 'long' : 'month')}
          actions={actions}
        >
          <SyncBanner />
          {hasRecords ? (
            <DayPlan
              date={date}
              visit={visit}
              now={now}
              banners={isToday && <ReminderBanner />}
              onPick={day => setPicked(day === today ? null : day)}
            />
          ) : (
            <Placeholder />
          )}
          {hasRecords && isToday && (
            <>
              <LowSupplyBanners />
              <PermissionRemovedBanner />
              <LatestReadings />
            </>
          )}
          <SyncNotice />
        </Page>
      </Column>
    </Marking>
  );
}
