import { careProblems } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../../components/Snackbar';
import { useFailureText } from '../../../components/use-failure-text';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useStack } from '../../../navigation/screen-types';
import { ApiError } from '../../../services/http/api-error';
import { useRedeem } from '../queries/redeem';

const PROBLEMS: Record<number, string> = {
  404: careProblems.linkCodeInvalid,
  409: careProblems.alreadyLinked,
  410: careProblems.linkCodeInvalid,
};

/** Redeems a code, and on success opens the patient in place of the current screen. */
export function useLinkPatient() {
  const { t } = useTranslation('roster');
  const stack = useStack();
  const snack = useSnack();
  const failureText = useFailureText();
  const problemText = useProblemText();
  const { mutate, isPending, error, reset } = useRedeem();
  const problem = error instanceof ApiError ? problemText(PROBLEMS[error.status]) : undefined;
  return {
    busy: isPending,
    error: error ? (problem ?? failureText(error)) : undefined,
    clearError: reset,
    link: (code: string) =>
      mutate(code, {
        onSuccess({ patientId, patientName }) {
          stack.replace('PatientDetail', { patientId });
          snack({ message: t('link.done', { name: patientName }) });
        },
      }),
  };
}
