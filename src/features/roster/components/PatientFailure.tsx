import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/Field';
import { useFailureText } from '../../../components/use-failure-text';
import { isGone } from '../../../services/care/is-gone';

/** Why something could not be saved for a patient, who may have unlinked while it was typed. */
export function PatientFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation('roster');
  const failureText = useFailureText();
  const reason = isGone(error) ? t('unlinked.title') : failureText(error);
  return <FieldError message={error ? reason : undefined} />;
}
