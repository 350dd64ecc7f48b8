import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** Socket errors, and PostgreSQL's classes for lost connections, shortages and shutdown. */
const LOST_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;
/** The driver gives these no code. */
const LOST_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

export const isConnectionFailure = (error: unknown): boolean =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  (error instanceof Error &&
    (LOST_CODE.test(String((error as NodeJS.ErrnoException).code)) ||
      LOST_MESSAGE.test(error.message)));
