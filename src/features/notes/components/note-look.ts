import type { NoteKind } from '@daykeel/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

export const NOTE_LOOKS = {
  note: { icon: MessageSquareText, tone: 'action', color: 'action' },
  instruction: { icon: ClipboardList, tone: 'caution', color: 'weight' },
} as const satisfies Record<NoteKind, object>;

/** A note reads in its author's direction, or "2 tablets daily" would be reordered in Arabic. */
export const AS_WRITTEN = { writingDirection: 'auto' } as const;
