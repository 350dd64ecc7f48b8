import { SECOND } from '@daykeel/domain';
import type { Settings } from '../settings';
import { failureOf, readCompletion, type ModelReply } from './completion';
import { ModelFailure } from './model-failure';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface AssistantModel {
  /** Rejects with a `ModelFailure`. */
  reply(messages: ModelMessage[]): Promise<ModelReply>;
}

type ModelSettings = Pick<Settings, 'ASSISTANT_URL' | 'ASSISTANT_MODEL' | 'ASSISTANT_API_KEY'>;

/** Just inside the 15 seconds after which the app gives up. */
const PATIENCE = 13 * SECOND;

/** Several times a short answer, since reasoning models spend some of it before they start. */
const MAX_TOKENS = 1024;

/** The operator's chat-completions server; null if none is named. */
export function createAssistantModel(
  { ASSISTANT_URL: address, ASSISTANT_MODEL: model, ASSISTANT_API_KEY: key }: ModelSettings,
  patience = PATIENCE,
): AssistantModel | null {
  if (!address) return null;
  const url = `${address.replace(/\/v1(\/chat\/completions)?$/, '')}/v1/chat/completions`;

  return {
    async reply(messages) {
      const signal = AbortSignal.timeout(patience);
      try {
        const response = await fetch(url, {
          method: 'POST',
          // Health questions go to the named server and to no other.
          redirect: 'error',
          signal,
          headers: {
            'content-type': 'application/json',
            ...(key && { authorization: `Bearer ${key}` }),
          },
          body: JSON.stringify({ model, messages, max_tokens: MAX_TOKENS, stream: true }),
        });
        if (!response.ok) throw await failureOf(response);
        return await readCompletion(response);
      } catch (error) {
        if (error instanceof ModelFailure) throw error;
        throw signal.aborted
          ? new ModelFailure('assistant_slow', 'no reply in time')
          : new ModelFailure('assistant_failed', 'unreachable, or not a chat-completions reply');
      }
    },
  };
}
