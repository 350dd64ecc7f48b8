import { dosesIn, namedZone, nextDose, reminderAt, withSchedules } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column, Row } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { useDoseSource } from '../../../services/doses/use-doses';
import { useServices } from '../../../services/services-context';
import { useNow } from '../../../services/use-now';
import { radius, size, space, themedStyles, useLook } from '../../../theme';
import { createNoticeWriter } from '../notices';

/** The next medicine reminder as the lock screen would show it. */
export function NoticePreview({ showNames }: { showNames: boolean }) {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { largeText } = useLook();
  const services = useServices();
  const wording = useStore(services.wording);
  const source = useDoseSource();
  const now = useNow();
  const medicines = withSchedules(source, ({ subjectType }) => subjectType === 'medicine');
  const at = nextDose(medicines, now)?.dueAt;
  if (at === undefined) return null;

  const deviceZone = namedZone(services.ports.clock.timeZone());
  const noticeOf = createNoticeWriter({ wording, source, now, deviceZone, showNames });
  const { title, body } = noticeOf(reminderAt(at, dosesIn(source, { from: at, to: at + 1 }, now)));
  return (
    <Column gap="sm">
      <Text variant="caption" color="quiet">
        {t('settings.preview')}
      </Text>
      <Row gap="md" align="flex-start" style={styles.notice}>
        {!largeText && <Logo size={size.iconTile} />}
        <Column fill gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="quiet">
            {body}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.field },
}));
