import { useStore } from 'zustand';
import { useAccount } from '../../../services/session/use-session';
import { countUnread, inbox } from '../inbox';

export const useInbox = () => useStore(inbox(useAccount().store));

export const useUnreadCount = (): number => useStore(inbox(useAccount().store), countUnread);
