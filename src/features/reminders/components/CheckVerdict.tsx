import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { Column } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { usePatientZone } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { size } from '../../../theme';
import { useReminderStatus } from '../hooks/use-reminder-status';

/** Says whether reminders will ring, and when the next one is. */
export function CheckVerdict() {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const zone = usePatientZone();
  const now = useNow();
  const { enabled, problem, next } = useReminderStatus();
  const ready = enabled && !problem;
  return (
    <Panel align="center">
      <GlyphTile
        icon={ready ? BellRing : BellOff}
        color={ready ? 'good' : 'caution'}
        size={size.hero}
      />
      <Text variant="section" role="heading" centered>
        {problem ? t(`problem.${problem}`) : t(enabled ? 'check.ready' : 'check.off')}
      </Text>
      {problem === 'failed' && <Text centered>{t('check.failedDetail')}</Text>}
      <Column gap="xxs" style={{ alignSelf: 'stretch' }}>
        {next && (
          <Text centered>
            {t(ready ? 'check.next' : 'check.nextDue', {
              moment: format.moment(next.dueAt, zone, now),
            })}
          </Text>
        )}
        <Text variant="detail" color="quiet" centered numberOfLines={next && 2}>
          {next ? next.name : t('check.nothingNext')}
        </Text>
      </Column>
    </Panel>
  );
}
