import type { ApiErrorBody } from '@daykeel/domain';

/** A failed request. With no answer, `status` is 0 and `code` is `unreachable` or `timeout`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: ApiErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** For a 200 with the wrong content, which is how a hotel's sign-in page answers everything. */
export const notFromServer = (): ApiError =>
  new ApiError(0, { code: 'unreachable', message: 'The answer was not from the server' });

const BAD_CONTENT = [400, 413, 415, 422];

/** The server refused what was sent, and would refuse it again. */
export const isRefusedContent = (error: unknown): error is ApiError =>
  error instanceof ApiError && BAD_CONTENT.includes(error.status);
