import type { NoteKind } from '@daykeel/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

export const NOTE_LOOKS = {
  note: { icon: MessageSquareText, tone: 'action', color: 'action' },
  instruction: { icon: ClipboardList, tone: 'caution', color: 'weight' },
} as const satisfies Record<NoteKind, object>;
