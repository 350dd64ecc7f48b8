import type { NewNote, Note, NotePage } from '@daykeel/domain';
import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { careKeys } from '../../../services/care/care-keys';
import { useServices } from '../../../services/services-context';

const allNotes = ({ pages }: InfiniteData<NotePage>): Note[] => pages.flatMap(page => page.items);

/** The notes that this member sent, to one patient or to all, newest first. */
export function useSentNotes(patientId?: string) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: careKeys.sentNotes(patientId),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.get<NotePage>('/notes', { params: { patientId, cursor }, signal })).data,
    getNextPageParam: page => page.nextCursor,
    select: allNotes,
  });
}

export function useSendNote() {
  const { api, queries } = useServices();
  return useMutation({
    mutationFn: (note: NewNote) => api.post<Note>('/notes', note),
    onSuccess(_reply, { patientId }) {
      void queries.invalidateQueries({ queryKey: careKeys.sentNotes() });
      void queries.invalidateQueries({ queryKey: careKeys.sentNotes(patientId) });
    },
  });
}
