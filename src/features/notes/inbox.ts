import { toIso, type Instant, type Note, type NotePage } from '@daykeel/domain';
import { queryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { KeyValueStore } from '../../platform/storage';
import { storedValue } from '../../services/stored-value';

/** The patient's notes, newest first, kept for reading offline. Null until first fetched. */
export const inbox = storedValue<Note[] | null>('notes.inbox', null);

export const countUnread = (notes: Note[] | null): number =>
  notes?.filter(note => !note.readAt).length ?? 0;

/** Takes effect at once; the next `inboxQuery` tells the server. */
export function markRead(store: KeyValueStore, noteId: string, now: Instant): void {
  const notes = inbox(store).getState() ?? [];
  inbox(store).set(
    notes.map(note => (note.id === noteId ? { ...note, readAt: note.readAt ?? toIso(now) } : note)),
  );
}

async function fetchAll(api: AxiosInstance, signal: AbortSignal): Promise<Note[]> {
  const notes: Note[] = [];
  let cursor: string | null = null;
  do {
    const page: NotePage = (await api.get<NotePage>('/notes', { params: { cursor }, signal })).data;
    notes.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return notes;
}

/** Brings the server's notes into `inbox`, and reports those that were read here meanwhile. */
export const inboxQuery = (api: AxiosInstance, store: KeyValueStore) =>
  queryOptions({
    queryKey: ['inbox'],
    staleTime: 0,
    async queryFn({ signal }) {
      const fetched = await fetchAll(api, signal);
      const held = inbox(store).getState() ?? [];
      const readHere = new Map(held.map(note => [note.id, note.readAt]));
      const notes = fetched.map(note => ({
        ...note,
        readAt: note.readAt ?? readHere.get(note.id) ?? null,
      }));
      inbox(store).set(notes);
      for (const note of fetched) {
        const readAt = readHere.get(note.id);
        if (readAt && !note.readAt) await api.put(`/notes/${note.id}/read`, { readAt }, { signal });
      }
      return notes;
    },
  });
