import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** Socket errors, and PostgreSQL's codes for a database that is away, full, closed or locked. */
const LOST_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|3D|40|53|55000|55P03|57P)/;
/** The driver gives these no code. */
const LOST_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

const codeOf = (error: unknown) => String((error as NodeJS.ErrnoException | null)?.code);

export const isMissingReference = (error: unknown) => codeOf(error) === '23503';

/** Whether the same request may well succeed a little later. */
export const isPassingFailure = (error: unknown): boolean =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  (error instanceof Error && (LOST_CODE.test(codeOf(error)) || LOST_MESSAGE.test(error.message)));
