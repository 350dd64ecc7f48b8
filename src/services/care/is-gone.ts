import { ApiError } from '../http/api-error';

/** Once a link has ended, the server answers for it and its patient as for an unknown id. */
export const isGone = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 404;

/** Undefined in place of that answer. */
export const unlessGone = <T>(request: Promise<T>): Promise<T | undefined> =>
  request.catch((error: unknown) => {
    if (isGone(error)) return undefined;
    throw error;
  });
