import { LANGUAGE_NAMES, LANGUAGES } from '@daykeel/domain';
import { useStore } from 'zustand';
import { useAttempt } from '../../../components/Snackbar';
import { displayChoices, type DisplayChoices } from '../../../services/display-choices';
import { useServices } from '../../../services/services-context';

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function useDisplayChoices() {
  const stored = displayChoices(useServices().deviceStore);
  const attempt = useAttempt();
  const choose = (change: Partial<DisplayChoices>) =>
    attempt(() => stored.set({ ...stored.getState(), ...change }));
  return [useStore(stored), choose] as const;
}
