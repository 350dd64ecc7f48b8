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
