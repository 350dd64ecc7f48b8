import {
  alarmOf,
  newId,
  RECORD_QUESTIONS,
  toIso,
  type AssistantReply,
  type AssistantRequest,
} from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import { useWording } from '../../../i18n/WordingProvider';
import { useServices } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';
import {
  chatHistory,
  KEPT_MESSAGES,
  recordSharing,
  turnsToSend,
  type ChatMessage,
} from '../chat-store';
import { useAnswerText } from './use-answer-text';

type Answer = Pick<ChatMessage, 'text' | 'alarm' | 'personal'>;

const bare = (question: string) => question.toLowerCase().replace(/[\s¿?؟.]/g, '');

/** The conversation, the draft and the question that is on its way. */
export function useChat() {
  const { t } = useTranslation(['assistant', 'common']);
  const { api, ports } = useServices();
  const { account, user } = useSignedIn();
  const { language } = useWording().choices;
  const answerText = useAnswerText();
  const attempt = useAttempt();
  const snack = useSnack();
  const history = chatHistory(account.store);
  const messages = useStore(history);
  const [draft, setDraft] = useState('');

  const settledDraft = useDeferredValue(draft);
  const draftAlarm = useMemo(() => alarmOf(settledDraft, user), [settledDraft, user]);

  const request = useMutation({
    gcTime: 0,
    mutationFn: async (body: AssistantRequest) =>
      (await api.post<AssistantReply>('/assistant', body)).data,
  });

  const giveBack = (question: string) => setDraft(typed => `${question}\n${typed}`.trim());

  function record(question: string, answer: Answer) {
    const shared = { createdAt: toIso(ports.clock.now()), personal: answer.personal };
    const exchange: ChatMessage[] = [
      { id: newId(), role: 'user', text: question, ...shared },
      { id: newId(), role: 'assistant', ...answer, ...shared },
    ];
    const all = [...history.getState(), ...exchange];
    if (attempt(() => history.set(all.slice(-KEPT_MESSAGES)))) ports.device.announce(answer.text);
    else giveBack(question);
  }

  function answerHere(question: string): Answer | undefined {
    const starter = RECORD_QUESTIONS.find(key => bare(t(`starters.${key}`)) === bare(question));
    if (starter) return { text: answerText().answer(starter), personal: true };
    const alarm = alarmOf(question, user);
    return alarm && { text: t(`${alarm}.reply`), alarm };
  }

  function ask(question: string) {
    const answer = answerHere(question);
    if (answer) {
      if (request.isError) request.reset();
      return record(question, answer);
    }
    const personal = recordSharing(account.store).getState();
    const records = personal ? answerText().summary() : undefined;
    request.mutate(
      { language, messages: turnsToSend(messages, question, personal), records },
      {
        onSuccess: ({ text, urgent }) =>
          record(question, { text, personal, alarm: urgent ? 'emergency' : undefined }),
        onError: () => giveBack(question),
      },
    );
  }

  return {
    messages,
    draft,
    setDraft,
    draftAlarm,
    ask,
    /** The question that waits for the server's answer. */
    pending: request.isPending ? request.variables.messages.at(-1)?.text : undefined,
    failure: request.error,
    sendDraft() {
      setDraft('');
      ask(draft.trim());
    },
    clear() {
      if (!attempt(() => history.set([]))) return;
      const restore = () => history.set([...messages, ...history.getState()]);
      snack({
        message: t('cleared'),
        action: { label: t('common:undo'), onPress: () => attempt(restore) },
      });
    },
  };
}
export type Chat = ReturnType<typeof useChat>;
