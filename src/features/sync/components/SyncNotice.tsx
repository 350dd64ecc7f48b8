import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useStack } from '../../../navigation/screen-types';
import { useHasRecentRecords } from '../../../services/sync/use-sync-status';
import { size, space } from '../../../theme';
import { useSyncSummary } from '../hooks/use-sync-summary';

/** A quiet line about sync. It changes after every Take, so it goes below all else on the page. */
export function SyncNotice() {
  const navigation = useStack();
  const { icon, tone, title, detail, progress } = useSyncSummary();
  const hasRecent = useHasRecentRecords();
  // Until then the banner at the top says the same.
  if (!hasRecent) return null;
  const color = tone === 'caution' ? tone : 'quiet';
  return (
    <>
      <Tappable style={styles.notice} onPress={() => navigation.navigate('UnsentChanges')}>
        <Row justify="center">
          <Glyph icon={icon} color={color} size={size.iconSmall} />
          <Text variant="caption" weight="SemiBold" color={color}>
            {title}
          </Text>
        </Row>
        {detail ? (
          <Text variant="caption" color="quiet" centered>
            {detail}
          </Text>
        ) : null}
      </Tappable>
      {progress !== undefined && <Meter label={title} share={progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.touch, justifyContent: 'center', gap: space.xxs },
});
