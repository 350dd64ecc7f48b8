import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { CheckItem } from '../components/CheckItem';
import { CheckVerdict } from '../components/CheckVerdict';
import { useReminderFixes } from '../hooks/use-reminder-fixes';
import { useReminderSettings } from '../hooks/use-reminder-settings';
import { useReminderStatus } from '../hooks/use-reminder-status';

export function ReminderCheckScreen() {
  const { t } = useTranslation('reminders');
  const { readiness, inOwnZone } = useReminderStatus();
  const [{ enabled }, change] = useReminderSettings();
  const fixes = useReminderFixes();
  const canTest = readiness?.notifications === 'allowed';
  const mainAction = enabled
    ? canTest && { label: t('check.test'), onPress: fixes.sendTest }
    : { label: t('check.turnOn'), onPress: () => change({ enabled: true }) };

  return (
    <Page
      title={t('check.title')}
      footer={mainAction && <ActionButton height="main" {...mainAction} />}
    >
      <CheckVerdict />
      <SectionTitle title={t('check.phoneSettings')} />
      {readiness && (
        <RowGroup>
          <CheckItem
            name="notifications"
            icon={Bell}
            good={readiness.notifications === 'allowed'}
            onFix={fixes.allowNotifications}
          />
          {readiness.exactAlarms !== null && (
            <CheckItem
              name="exactAlarms"
              icon={AlarmClock}
              good={readiness.exactAlarms}
              onFix={() => fixes.open('exactAlarms')}
            />
          )}
          {readiness.batteryUnrestricted !== null && (
            <CheckItem
              name="battery"
              icon={BatteryMedium}
              good={readiness.batteryUnrestricted}
              onFix={() => fixes.open('battery')}
            />
          )}
          <CheckItem name="zone" icon={Globe} good={inOwnZone} onFix={fixes.adoptZone} />
        </RowGroup>
      )}
      {readiness?.hasPowerManager && (
        <Banner
          icon={Zap}
          title={t('check.powerManager.title')}
          detail={t('check.powerManager.advice')}
          action={{ label: t('check.powerManager.fix'), onPress: () => fixes.open('powerManager') }}
        />
      )}
      <Text variant="caption" color="quiet">
        {t('check.focus')}
      </Text>
    </Page>
  );
}
