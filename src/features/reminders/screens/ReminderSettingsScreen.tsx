import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceSheet';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { NoticePreview } from '../components/NoticePreview';
import { ReminderBanner } from '../components/ReminderBanner';
import { useReminderSettings } from '../hooks/use-reminder-settings';
import { FOLLOW_UP_CHOICES, SNOOZE_CHOICES } from '../store/reminder-settings';

export function ReminderSettingsScreen({ navigation }: ScreenProps<'ReminderSettings'>) {
  const { t } = useTranslation(['reminders', 'common']);
  const format = useFormat();
  const [settings, change] = useReminderSettings();
  const followUpLabel = (minutes: number | null) =>
    minutes
      ? t('settings.followUpsEvery', {
          duration: t('common:duration.minutes', { minutes: format.number(minutes) }),
        })
      : t('common:off');

  return (
    <Page title={t('settings.title')}>
      <ReminderBanner />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.enabled')}
          detail={t('settings.enabledDetail')}
          on={settings.enabled}
          onChange={enabled => change({ enabled })}
        />
        <ListRow
          icon={ListChecks}
          title={t('check.title')}
          detail={t('settings.checkDetail')}
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </RowGroup>
      {settings.enabled && (
        <>
          <SectionTitle title={t('settings.unanswered')} />
          <RowGroup>
            <ChoiceRow
              icon={AlarmClock}
              label={t('settings.snooze')}
              options={SNOOZE_CHOICES.map(value => ({ value, label: format.duration(value) }))}
              value={settings.snoozeMinutes}
              onChange={snoozeMinutes => change({ snoozeMinutes })}
            />
            <ChoiceRow
              icon={Repeat}
              label={t('settings.followUps')}
              options={FOLLOW_UP_CHOICES.map(value => ({ value, label: followUpLabel(value) }))}
              value={settings.followUpMinutes}
              onChange={followUpMinutes => change({ followUpMinutes })}
            />
          </RowGroup>
          {settings.followUpMinutes !== null && (
            <Text variant="caption" color="quiet">
              {t('settings.followUpsNote')}
            </Text>
          )}
          <SectionTitle title={t('settings.privacy')} />
          <RowGroup>
            <SwitchRow
              icon={Eye}
              title={t('settings.showNames')}
              detail={t('settings.showNamesDetail')}
              on={settings.showNames}
              onChange={showNames => change({ showNames })}
            />
          </RowGroup>
          <NoticePreview showNames={settings.showNames} />
        </>
      )}
    </Page>
  );
}
