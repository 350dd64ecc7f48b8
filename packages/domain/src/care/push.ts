import { z } from 'zod';
import { idSchema } from '../common';

/** What a person is notified of. It holds ids only: the app fetches the rest with its session. */
export type PushPayload =
  | { kind: 'note'; noteId: string }
  | { kind: 'linked'; linkId: string }
  | { kind: 'check_in'; patientId: string }
  | { kind: 'test' };

/** Kept on the server until each of the person's devices has taken it. */
export type PushMessage = PushPayload & { id: string };

export type LiveTopic = 'records' | 'links' | 'notes';

/** Tells an open app to look again. It is not kept: `connected` stands for whatever was missed. */
export type LiveSignal =
  { kind: 'connected' } | { kind: 'changed'; topic: LiveTopic; patientId: string };

/** What travels on the live stream. `waiting` means that the outbox holds a message. */
export type StreamEvent = LiveSignal | { kind: 'waiting' } | { kind: 'heartbeat' };

/** How often a silent stream proves that it is alive, in milliseconds. */
export const STREAM_HEARTBEAT = 25_000;

/** All that a device may send: a test, to its own account. */
export const pushRequestSchema = z.object({
  userId: idSchema,
  payload: z.object({ kind: z.literal('test') }),
});
