import { ApiError } from './api-error';

export const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;
