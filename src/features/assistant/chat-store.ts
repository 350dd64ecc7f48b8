import { recentTurns, type Alarm, type ChatTurn } from '@daykeel/domain';
import { storedValue } from '../../services/stored-value';

export interface ChatMessage {
  id: string;
  role: ChatTurn['role'];
  text: string;
  createdAt: string;
  alarm?: Alarm;
  /** Its exchange drew on the patient's records. */
  personal?: boolean;
}

export const KEPT_MESSAGES = 200;

export const chatHistory = storedValue<ChatMessage[]>('assistant/chat', []);

export const recordSharing = storedValue('assistant/share-records', false);

/** What goes to the server. With sharing off, that leaves out earlier answers from the records. */
export const turnsToSend = (history: ChatMessage[], question: string, sharing: boolean) =>
  recentTurns([
    ...history.filter(message => sharing || !message.personal),
    { role: 'user', text: question },
  ]);
