import type { ScreenTable } from '../../navigation/screen-types';

export type NotesRoutes = { NotesInbox: undefined; NoteDetail: { noteId: string } };

export const notesScreens: ScreenTable<NotesRoutes> = {};
