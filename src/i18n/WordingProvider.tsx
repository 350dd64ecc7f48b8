import { createContext, useContext, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { AppFormats } from './app-formats';
import type { Wording } from './wording';

const WordingContext = createContext<Wording | null>(null);

export function WordingProvider({ wording, children }: { wording: Wording; children: ReactNode }) {
  return (
    <WordingContext value={wording}>
      <I18nextProvider i18n={wording.i18n}>{children}</I18nextProvider>
    </WordingContext>
  );
}

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('No WordingProvider above this component');
  return wording;
}

export const useFormat = (): AppFormats => useWording().format;
