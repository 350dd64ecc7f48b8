import type { Reminders } from '../../../src/platform/reminders';
import type { PhoneParts, StandIn } from './stand-in';

export function createReminderStandIn(_phone: PhoneParts): StandIn<Reminders> {
  return { port: { showNotice: () => Promise.resolve(), onOpen: () => () => undefined } };
}
