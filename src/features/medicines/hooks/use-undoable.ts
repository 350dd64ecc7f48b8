import { useTranslation } from 'react-i18next';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import type { Undo } from '../../../services/doses/dose-actions';

/** Makes a change and says its outcome, with Undo if it has one. Returns whether it was saved. */
export function useUndoable() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const snack = useSnack();
  return (message: string, change: () => Undo | void): boolean =>
    attempt(() => {
      const undo = change();
      snack({
        message,
        action: undo ? { label: t('undo'), onPress: () => attempt(undo) } : undefined,
      });
    });
}
