import { z } from 'zod';
import { LANGUAGES } from '../account';
import { commonProblems } from '../common';
import { HOUR } from '../time';

export const ASSISTANT_LIMITS = {
  questionLength: 2000,
  replyLength: 6000,
  recordsLength: 4000,
  messages: 50,
  /** Questions that reach the model. Urgent replies are never counted. */
  questions: { limit: 30, ttl: HOUR },
} as const;

const textUpTo = (length: number) =>
  z.string().trim().min(1, commonProblems.required).max(length, commonProblems.tooLong);

export const questionSchema = textUpTo(ASSISTANT_LIMITS.questionLength);

const chatTurnSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionSchema }),
  z.object({ role: z.literal('assistant'), text: textUpTo(ASSISTANT_LIMITS.replyLength) }),
]);
export type ChatTurn = z.infer<typeof chatTurnSchema>;

export const assistantRequestSchema = z.object({
  language: z.enum(LANGUAGES),
  messages: z
    .array(chatTurnSchema)
    .max(ASSISTANT_LIMITS.messages, commonProblems.tooLong)
    .refine(turns => turns.at(-1)?.role === 'user', 'The last message must be from the user'),
  /** The patient's medicines and recent figures, once they have chosen to share them. */
  records: textUpTo(ASSISTANT_LIMITS.recordsLength).optional(),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export interface AssistantReply {
  text: string;
  urgent: boolean;
}

/** The error codes with which the server says why the model gave no usable reply. */
export const MODEL_FAILURES = [
  'assistant_slow',
  'assistant_busy',
  'assistant_empty',
  'assistant_too_long',
  'assistant_failed',
] as const;
export type ModelFailureCode = (typeof MODEL_FAILURES)[number];

const REMEMBERED_CHARACTERS = 6000;
const REMEMBERED_TURNS = 11;

/**
 * The end of a conversation, short enough for a small model. It starts with the user and
 * alternates, since many models' chat templates refuse anything else.
 */
export function recentTurns(turns: readonly ChatTurn[]): ChatTurn[] {
  const kept: ChatTurn[] = [];
  let room = REMEMBERED_CHARACTERS;
  for (const { role, text } of turns.slice(-REMEMBERED_TURNS).reverse()) {
    if (kept[0]?.role === role) continue;
    room -= text.length;
    if (room < 0) break;
    kept.unshift({ role, text });
  }
  return kept[0]?.role === 'assistant' ? kept.slice(1) : kept;
}
