import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import { ModelFailure } from './model-failure';

export interface ModelReply {
  text: string;
  /** The model ran out of room or time before it had finished. */
  cutOff: boolean;
}

const MAX_CHARACTERS = 5000;

const partSchema = z.object({ content: z.string().nullish() }).nullish();

/** A whole reply, or one piece of a streamed one. An error in its place fails to parse. */
const completionSchema = z.object({
  error: z.null().optional(),
  choices: z.array(
    z.object({ message: partSchema, delta: partSchema, finish_reason: z.string().nullish() }),
  ),
});

const firstChoice = (body: unknown) => completionSchema.parse(body).choices[0];

async function readStream(body: NonNullable<Response['body']>): Promise<ModelReply> {
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  let text = '';
  try {
    for await (const { data } of events) {
      if (data === '[DONE]') return { text, cutOff: false };
      const choice = firstChoice(JSON.parse(data));
      text += choice?.delta?.content ?? '';
      if (choice?.finish_reason) return { text, cutOff: choice.finish_reason !== 'stop' };
      if (text.length > MAX_CHARACTERS) break;
    }
  } catch (error) {
    const outOfTime = error instanceof DOMException;
    if (!outOfTime || text === '') throw error;
  }
  return { text, cutOff: true };
}

async function readWhole(response: Response): Promise<ModelReply> {
  const choice = firstChoice(await response.json());
  return {
    text: choice?.message?.content ?? '',
    cutOff: (choice?.finish_reason ?? 'stop') !== 'stop',
  };
}

/** Reads a streamed reply, or a whole one from a server or proxy that does not stream. */
export async function readCompletion(response: Response): Promise<ModelReply> {
  const streamed = response.headers.get('content-type')?.startsWith('text/event-stream');
  const { text, cutOff } = await (streamed && response.body
    ? readStream(response.body)
    : readWhole(response));
  // Some servers leave a model's reasoning at the start of its answer.
  const answer = text.replace(/^\s*<think>[^]*?(<\/think>|$)/, '').trim();
  if (answer === '') throw new ModelFailure('assistant_empty', 'the reply had no text');
  return {
    text: answer.slice(0, MAX_CHARACTERS),
    cutOff: cutOff || answer.length > MAX_CHARACTERS,
  };
}

export async function failureOf(response: Response): Promise<ModelFailure> {
  const { status } = response;
  const body = await response.text();
  const reason = `HTTP ${status}`;
  if (status === 429 || status === 503) return new ModelFailure('assistant_busy', reason);
  const overflowed = status === 400 && /context[ _](size|length)/i.test(body);
  return new ModelFailure(overflowed ? 'assistant_too_long' : 'assistant_failed', reason);
}
