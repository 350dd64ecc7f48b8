import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useProblemText } from '../../../i18n/use-problem-text';
import type { WaitingChange } from '../../../services/sync/sync';
import { space, useLook } from '../../../theme';
import { useChangeDescription } from '../hooks/use-change-description';

interface ChangeCardProps extends WaitingChange {
  onDiscard(name: string): void;
}

export function ChangeCard({ change, refusal, onDiscard }: ChangeCardProps) {
  const { t } = useTranslation('sync');
  const { largeText } = useLook();
  const problemText = useProblemText();
  const { icon, color, title, detail, fix } = useChangeDescription(change);
  const [problem] = Object.values(refusal?.error?.fields ?? {});
  return (
    <Panel style={styles.card}>
      <Row gap="md">
        {!largeText && <GlyphTile icon={icon} color={color} />}
        <Column fill gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="quiet">
            {detail}
          </Text>
        </Column>
      </Row>
      {refusal && (
        <>
          <Text variant="label" color="caution">
            {problemText(problem) ?? t('notAccepted')}
          </Text>
          <Row wrap>
            <ActionButton
              label={t('discard.action')}
              aria-label={t('discard.named', { name: title })}
              kind="tinted"
              tone="danger"
              style={styles.button}
              onPress={() => onDiscard(title)}
            />
            {fix && (
              <ActionButton
                label={t('fix.action')}
                aria-label={t('fix.named', { name: title })}
                kind="tinted"
                style={styles.button}
                onPress={fix}
              />
            )}
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.sm }, button: { flexGrow: 1 } });
