import { doubtfulFields, type ScannedType, type ScanResult } from '@daykeel/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useFailureText } from '../../../components/use-failure-text';
import { isRefusedContent } from '../../../services/http/api-error';

export function ConfidenceHint({ result }: { result: ScanResult }) {
  const { t } = useTranslation('scan');
  const [doubt] = doubtfulFields(result);
  if (!doubt) {
    return (
      <Banner
        urgent
        tone="good"
        icon={CircleCheck}
        title={t('result.clear')}
        detail={t('result.clearDetail')}
      />
    );
  }
  return (
    <Banner
      urgent
      tone="caution"
      icon={ScanEye}
      title={t(doubt === 'unit' ? 'result.unitUnsure' : 'result.unsure')}
      detail={t('result.unsureDetail')}
    />
  );
}

export function FailureNotice({ failure, type }: { failure: unknown; type: ScannedType }) {
  const { t } = useTranslation('scan');
  const failureText = useFailureText();
  return (
    <>
      <Banner
        urgent
        tone="caution"
        icon={CircleAlert}
        title={t('result.failed')}
        detail={isRefusedContent(failure) ? t('result.failedDetail') : failureText(failure)}
      />
      {type === 'glucose' && (
        <Banner
          tone="quiet"
          icon={Stethoscope}
          title={t('result.beyondMeter')}
          detail={t('result.beyondMeterDetail')}
        />
      )}
    </>
  );
}
