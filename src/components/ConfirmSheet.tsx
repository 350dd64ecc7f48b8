import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { FieldError } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before what cannot be undone. For anything else, act and offer Undo in a toast. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="quiet">{message}</Text>
      <FieldError message={error} />
      <ActionButton
        label={confirmLabel}
        tone={danger ? 'danger' : 'action'}
        height="main"
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('cancel')}
        kind="tinted"
        tone="quiet"
        onPress={onClose}
      />
    </Sheet>
  );
}
