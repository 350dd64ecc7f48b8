import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { problems } from './locales/en/problems';

const KEYS = new Map(
  Object.entries(problems).map(([key, sentence]) => [
    sentence as string,
    key as keyof typeof problems,
  ]),
);

/** Translates a field's problem, whether a form's schema or the server reported it. */
export function useProblemText() {
  const { t } = useTranslation(['problems', 'common']);
  return useCallback(
    (sentence: string | undefined): string | undefined => {
      if (sentence === undefined) return undefined;
      const key = KEYS.get(sentence);
      return key ? t(key) : t('common:checkValue');
    },
    [t],
  );
}
