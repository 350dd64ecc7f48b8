import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Panel, RowGroup } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { useAttempt } from '../../../components/Snackbar';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../services/session/use-session';
import { recordSharing } from '../chat-store';
import { useAnswerText } from '../hooks/use-answer-text';

/** Lets the patient share their records with the model, and shows word for word what that sends. */
export function SharingSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'privacy' });
  const attempt = useAttempt();
  const sharing = recordSharing(useAccount().store);
  const on = useStore(sharing);
  const answerText = useAnswerText();
  const [summary] = useState(() => answerText().summary());
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text color="quiet">{t('history')}</Text>
      <RowGroup>
        <SwitchRow
          title={t('share')}
          detail={t('shareDetail')}
          on={on}
          onChange={next => attempt(() => sharing.set(next))}
        />
      </RowGroup>
      <Panel gap="sm">
        <Text variant="strong">{t(on ? 'previewOn' : 'preview')}</Text>
        <Text variant="detail" color="quiet">
          {summary}
        </Text>
      </Panel>
    </Sheet>
  );
}
