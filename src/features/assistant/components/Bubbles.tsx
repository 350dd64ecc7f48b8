import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { useSnack } from '../../../components/Snackbar';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../services/services-context';
import { radius, size, space, themedStyles, tintOf, useLook } from '../../../theme';
import type { ChatMessage } from '../chat-store';
import { ALARM_LOOKS } from './alarm-looks';
import { ReplyText } from './ReplyText';

export function QuestionBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <Text variant="message" color="onFill" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AnswerBubble({ text, alarm }: Pick<ChatMessage, 'text' | 'alarm'>) {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useTranslation(['assistant', 'common']);
  const { device } = usePorts();
  const snack = useSnack();
  const look = alarm && ALARM_LOOKS[alarm];

  function copy() {
    device.copyText(text);
    snack({ message: t('common:copied') });
  }

  return (
    <Column align="flex-start">
      <View
        style={[
          styles.bubble,
          styles.answer,
          look && { backgroundColor: colors[tintOf(look.tone)] },
        ]}
      >
        {look && (
          <Row>
            <Glyph icon={look.icon} color={look.tone} />
            <Text variant="section" color={look.tone}>
              {t(`${alarm}.title`)}
            </Text>
          </Row>
        )}
        <ReplyText text={text} framed={!alarm} />
      </View>
      <Tappable style={styles.copy} onPress={copy}>
        <Glyph icon={Copy} color="quiet" size={size.iconSmall} />
        <Text variant="label" color="quiet">
          {t('common:copy')}
        </Text>
      </Tappable>
    </Column>
  );
}

export function WaitingBubble() {
  const styles = useStyles();
  const { colors } = useLook();
  const { t } = useTranslation('assistant');
  return (
    <Row role="status" aria-live="polite" style={[styles.bubble, styles.answer]}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text color="quiet">{t('waiting')}</Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  bubble: {
    gap: space.sm,
    maxWidth: largeText ? '100%' : '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  question: {
    alignSelf: 'flex-end',
    marginVertical: space.sm,
    borderBottomEndRadius: space.xs,
    backgroundColor: colors.action,
  },
  answer: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: space.xs,
    backgroundColor: colors.field,
  },
  copy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
}));
