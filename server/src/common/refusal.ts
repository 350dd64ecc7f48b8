import type { ApiErrorBody } from '@daykeel/domain';

/** An answer other than success, which the error filter sends as `{code, message, fields?}`. */
export class Refusal extends Error implements ApiErrorBody {
  retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also the answer for what exists but is someone else's. */
export const notFound = () => new Refusal(404, 'not_found', 'Not found');

export const invalidField = (field: string, problem: string) =>
  new Refusal(422, 'invalid', problem, { [field]: problem });

export const fileTooLarge = (maxBytes: number) =>
  new Refusal(
    413,
    'payload_too_large',
    `The file is larger than ${Math.round(maxBytes / 2 ** 20)} MB`,
  );

export const notAFile = () =>
  new Refusal(415, 'unsupported_media_type', 'Send the file itself as the request body');
