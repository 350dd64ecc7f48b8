import type { CareLink } from '@daykeel/domain';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFailureText } from '../../../components/use-failure-text';
import { useUnlink } from '../hooks/use-links';

interface UnlinkSheetProps {
  link: CareLink;
  title: string;
  message: string;
  confirmLabel: string;
  onUnlinked(): void;
  onClose(): void;
}

/** Asks first, because only a new code can bring a link back. */
export function UnlinkSheet({ link, onUnlinked, ...sheet }: UnlinkSheetProps) {
  const unlink = useUnlink(onUnlinked);
  const failureText = useFailureText();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      busy={unlink.isPending}
      error={unlink.error ? failureText(unlink.error) : undefined}
      onConfirm={() => unlink.mutate(link)}
    />
  );
}
