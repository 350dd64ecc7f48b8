import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useSnack } from '../../../components/Snackbar';
import { useFailureText } from '../../../components/use-failure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useUndoImport } from '../hooks/use-imports';

export interface Undoable {
  id: string;
  /** How many readings the import added. */
  count: number;
}

interface UndoSheetProps extends Undoable {
  onClose(): void;
  onUndone?(): void;
}

export function UndoSheet({ id, count, onClose, onUndone = onClose }: UndoSheetProps) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const snack = useSnack();
  const failureText = useFailureText();
  const undo = useUndoImport();

  function finish() {
    snack({ message: t('import.undo.done') });
    onUndone();
  }

  return (
    <ConfirmSheet
      danger
      title={t('import.undo.title')}
      message={t('import.undo.message', { count, number: format.number(count) })}
      confirmLabel={t('import.undo.confirm')}
      busy={undo.isPending}
      error={undo.error ? failureText(undo.error) : undefined}
      onConfirm={() => undo.mutate(id, { onSuccess: finish })}
      onClose={onClose}
    />
  );
}
