import type { Note } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { useStack } from '../../../navigation/screen-types';
import { NoteRow } from './NoteRow';

export function InboxRow({ note }: { note: Note }) {
  const { t } = useTranslation('notes');
  const stack = useStack();
  return (
    <NoteRow
      note={note}
      person={note.authorName}
      bold={!note.readAt}
      status={!note.readAt && <Pill label={t('unread')} tone="action" />}
      onPress={() => stack.navigate('NoteDetail', { noteId: note.id })}
    />
  );
}
