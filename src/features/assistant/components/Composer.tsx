import { ASSISTANT_LIMITS, MODEL_FAILURES, questionSchema } from '@daykeel/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { RoundButton } from '../../../components/RoundButton';
import { useFailureText } from '../../../components/use-failure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { ApiError } from '../../../services/http/api-error';
import { useOnline } from '../../../services/use-online';
import { size, space, useLook } from '../../../theme';
import type { Chat } from '../hooks/use-chat';
import { ALARM_LOOKS } from './alarm-looks';
import { Notice } from './Notice';

const EXPLAINED_FAILURES = [...MODEL_FAILURES, 'rate_limited'] as const;

/** About what fits on one line of the narrowest phone. */
const ONE_LINE = 22;

/** The input and Send, beneath whatever must be known before sending. */
export function Composer({ chat, leading }: { chat: Chat; leading?: ReactNode }) {
  const { draft, draftAlarm, failure, pending } = chat;
  const { t } = useTranslation(['assistant', 'common']);
  const format = useFormat();
  const failureText = useFailureText();
  const online = useOnline();
  const { font, largeText, textScale } = useLook();

  const valid = questionSchema.safeParse(draft).success;
  const canSend = online && valid && pending === undefined;
  const tooLong = !valid && draft.trim() !== '';
  const lines = draft.length * textScale > ONE_LINE || draft.includes('\n') ? 3 : 1;
  const height = font('body').lineHeight * lines + 2 * space.md;

  function explain(error: Error): string {
    const code = EXPLAINED_FAILURES.find(
      known => error instanceof ApiError && error.code === known,
    );
    const limit = format.number(ASSISTANT_LIMITS.questions.limit);
    return code ? t(`failure.${code}`, { limit }) : failureText(error);
  }

  function notice() {
    if (draftAlarm) {
      const [title, text] = [t(`${draftAlarm}.title`), t(`${draftAlarm}.short`)];
      return <Notice urgent {...ALARM_LOOKS[draftAlarm]} title={title} text={text} />;
    }
    if (!online) return <Notice icon={CloudOff} tone="caution" text={t('offline')} />;
    if (tooLong) {
      const limit = format.number(ASSISTANT_LIMITS.questionLength);
      return <Notice urgent icon={CircleAlert} tone="danger" text={t('tooLong', { limit })} />;
    }
    if (!failure || !valid) return null;
    return (
      <Notice urgent icon={CircleAlert} tone="danger" text={explain(failure)}>
        <RoundButton
          icon={RotateCw}
          kind="plain"
          label={t('common:retry')}
          onPress={chat.sendDraft}
        />
      </Notice>
    );
  }

  return (
    <>
      {notice()}
      <Row>
        {leading}
        <Column fill>
          <Field
            labelHidden
            multiline
            label={t('input')}
            placeholder={largeText ? undefined : t('placeholder')}
            value={draft}
            onChangeText={chat.setDraft}
            style={{ minHeight: size.touch, height, paddingVertical: space.md }}
          />
        </Column>
        <RoundButton
          icon={ArrowUp}
          kind="filled"
          label={t('send')}
          disabled={!canSend}
          onPress={chat.sendDraft}
        />
      </Row>
    </>
  );
}
