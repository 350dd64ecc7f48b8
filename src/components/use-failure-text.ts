import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';
import { useProblemText } from '../i18n/use-problem-text';
import { ApiError } from '../services/http/api-error';

function kindOf(error: unknown) {
  if (!(error instanceof ApiError)) return 'notSaved';
  if (error.status === 0) return error.code === 'timeout' ? 'timeout' : 'unreachable';
  if (error.status === 404) return 'notFound';
  if (error.status === 413) return 'tooLarge';
  if (error.status === 429) return 'tooMany';
  return error.status < 500 ? 'refused' : 'server';
}

/** Says in plain words why a request or a local save failed. */
export function useFailureText() {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return useCallback(
    (error: unknown): string =>
      (error instanceof ZodError && problemText(error.issues[0]?.message)) ||
      t(`failure.${kindOf(error)}`),
    [t, problemText],
  );
}
