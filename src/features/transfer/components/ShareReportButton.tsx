import type { Period } from '@daykeel/domain';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useUser } from '../../../services/session/use-session';
import { useShareFile } from '../hooks/use-share-file';

interface ShareReportButtonProps {
  /** Left out for the person's own report. */
  patientId?: string;
  period: Period;
}

export function ShareReportButton({ patientId, period }: ShareReportButtonProps) {
  const { t } = useTranslation('transfer');
  const user = useUser();
  const share = useShareFile();
  const { length, first, last } = period;
  return (
    <ActionButton
      kind="tinted"
      icon={Share}
      label={t('shareReport')}
      busy={share.isPending}
      onPress={() =>
        share.mutate({
          url: `/patients/${patientId ?? user.id}/report.pdf`,
          params: { length, first },
          fileName: `Daykeel_${length === 'day' ? first : `${first}_${last}`}.pdf`,
          mimeType: 'application/pdf',
        })
      }
    />
  );
}
