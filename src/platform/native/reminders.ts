import type { Reminders } from '../reminders';

export function createNativeReminders(): Reminders {
  return { showNotice: () => Promise.resolve(), onOpen: () => () => undefined };
}
