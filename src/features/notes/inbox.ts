import { toIso, type Instant, type Note, type NotePage } from '@daykeel/domain';
import type { AxiosInstance } from 'axios';
import type { KeyValueStore } from '../../platform/storage';
import { storedValue } from '../../services/stored-value';

/** The patient's notes, newest first, kept for reading offline. Null until first fetched. */
export const inbox = storedValue<Note[] | null>('notes.inbox', null);

export const countUnread = (notes: Note[] | null): number =>
  notes?.filter(note => !note.readAt).length ?? 0;

/** Takes effect at once; `refreshInbox` tells the server. */
export function markRead(store: KeyValueStore, noteId: string, now: Instant): void {
  const notes = inbox(store).getState() ?? [];
  inbox(store).set(
    notes.map(note => (note.id === noteId ? { ...note, readAt: note.readAt ?? toIso(now) } : note)),
  );
}

async function fetchAll(api: AxiosInstance): Promise<Note[]> {
  const notes: Note[] = [];
  let cursor: string | null = null;
  do {
    const page: NotePage = (await api.get<NotePage>('/notes', { params: { cursor } })).data;
    notes.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return notes;
}

/** Brings the server's notes in, and reports each one read here that the server has as unread. */
export async function refreshInbox(
  api: AxiosInstance,
  store: KeyValueStore,
  isStillOpen: () => boolean,
): Promise<void> {
  const fetched = await fetchAll(api);
  if (!isStillOpen()) return;
  const readHere = new Map(
    inbox(store)
      .getState()
      ?.map(note => [note.id, note.readAt]),
  );
  inbox(store).set(
    fetched.map(note => ({ ...note, readAt: note.readAt ?? readHere.get(note.id) ?? null })),
  );
  for (const note of fetched) {
    const readAt = readHere.get(note.id);
    if (readAt && !note.readAt) await api.put(`/notes/${note.id}/read`, { readAt });
  }
}
