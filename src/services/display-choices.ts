import type { Language } from '@daykeel/domain';
import { storedValue } from './stored-value';

/** How this phone shows the app. Null follows the phone's own setting. */
export interface DisplayChoices {
  appearance: 'light' | 'dark' | null;
  /** The signed-in person's language, kept for the sign-in screens and background work. */
  language: Language | null;
  hour12: boolean | null;
  firstWeekday: number | null;
}

export const displayChoices = storedValue<DisplayChoices>('display', {
  appearance: null,
  language: null,
  hour12: null,
  firstWeekday: null,
});
