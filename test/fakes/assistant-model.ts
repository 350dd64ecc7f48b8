import type { AssistantModel, ModelMessage } from '../../server/src/assistant/assistant-model';

export const FIXED_REPLY =
  'Taking medicines at the same time each day makes them easier to remember.';

/** Gives the same reply to everything, unless `next` is set, and keeps what it was sent. */
export function fakeAssistantModel() {
  const model = {
    prompts: [] as ModelMessage[][],
    next: undefined as AssistantModel['reply'] | undefined,
    async reply(messages: ModelMessage[]) {
      const { next } = model;
      model.next = undefined;
      model.prompts.push(messages);
      return next ? next(messages) : { text: FIXED_REPLY, cutOff: false };
    },
  };
  return model;
}
