import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { space } from '../../../theme';
import type { ChatMessage } from '../chat-store';
import { AnswerBubble, QuestionBubble, WaitingBubble } from './Bubbles';

type Entry = Omit<ChatMessage, 'createdAt'> | { id: string; role: 'waiting' };

function renderEntry({ item }: { item: Entry }) {
  if (item.role === 'waiting') return <WaitingBubble />;
  if (item.role === 'user') return <QuestionBubble text={item.text} />;
  return <AnswerBubble text={item.text} alarm={item.alarm} />;
}

export function Conversation({ messages, pending }: { messages: ChatMessage[]; pending?: string }) {
  const list = useRef<FlashListRef<Entry>>(null);
  const entries = useMemo((): Entry[] => {
    if (pending === undefined) return messages;
    return [
      ...messages,
      { id: 'pending', role: 'user', text: pending },
      { id: 'waiting', role: 'waiting' },
    ];
  }, [messages, pending]);

  // To the latest question rather than the end, so that a long answer is read from its start.
  const latestQuestion = entries.length - 2;
  useEffect(() => {
    void list.current?.scrollToIndex({ index: latestQuestion });
  }, [entries, latestQuestion]);

  return (
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.id}
      getItemType={entry => entry.role}
      initialScrollIndex={latestQuestion}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    />
  );
}
