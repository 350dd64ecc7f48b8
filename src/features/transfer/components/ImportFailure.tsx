import { MAX_IMPORT_MEGABYTES } from '@daykeel/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useFailureText } from '../../../components/use-failure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { ApiError, isRefusedContent } from '../../../services/http/api-error';

const FILE_FAULTS = ['not_text', 'no_header', 'malformed_csv'] as const;
/** No answer, or a proxy that gave up waiting for one. */
const CUT_OFF = [0, 502, 504];

interface ImportFailureProps {
  error: Error;
  wasSaving: boolean;
  onRetry(): void;
}

export function ImportFailure({ error, wasSaving, onRetry }: ImportFailureProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const format = useFormat();
  const failureText = useFailureText();
  const retry = { label: t('common:retry'), kind: 'tinted', onPress: onRetry } as const;

  function reason(): string {
    if (!(error instanceof ApiError)) return t('import.failure.unopened');
    const fault = FILE_FAULTS.find(code => code === error.code);
    if (fault)
      return t(`import.failure.${fault}`, { line: format.number(Number(error.fields.line)) });
    return error.status === 413
      ? t('import.failure.tooLarge', { size: format.number(MAX_IMPORT_MEGABYTES) })
      : failureText(error);
  }

  return wasSaving && error instanceof ApiError && CUT_OFF.includes(error.status) ? (
    <EmptyState
      icon={CloudOff}
      color="caution"
      title={t('import.failure.cutOffTitle')}
      message={t('import.failure.cutOff')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon={FileX}
      color="danger"
      title={t('import.failure.title')}
      message={reason()}
      action={isRefusedContent(error) ? undefined : retry}
    />
  );
}
