import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { countUnread, inbox, inboxQuery } from '../inbox';

/** The notes on this phone, and the query that looks for newer ones. */
export function useInbox() {
  const { store } = useAccount();
  return {
    notes: useStore(inbox(store)),
    query: useQuery(inboxQuery(useServices().api, store)),
  };
}

export const useUnreadCount = (): number => useStore(inbox(useAccount().store), countUnread);
