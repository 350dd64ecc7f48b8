import type { ScreenTable } from '../../navigation/screen-types';
import { ComposeNoteScreen } from './screens/ComposeNoteScreen';
import { NoteDetailScreen } from './screens/NoteDetailScreen';
import { NotesInboxScreen } from './screens/NotesInboxScreen';

export type NotesRoutes = {
  NotesInbox: undefined;
  NoteDetail: { noteId: string };
  ComposeNote: { patientId: string; patientName: string };
};

export const notesScreens: ScreenTable<NotesRoutes> = {
  NotesInbox: NotesInboxScreen,
  NoteDetail: NoteDetailScreen,
  ComposeNote: ComposeNoteScreen,
};
