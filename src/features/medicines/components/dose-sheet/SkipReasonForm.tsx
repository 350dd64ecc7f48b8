import type { Dose } from '@daykeel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { useAnswers } from '../../hooks/use-answers';
import { PhraseField } from '../PhraseField';

const ANY_REASONS = ['unwell', 'advised', 'notNeeded'] as const;
const MEDICINE_REASONS = ['sideEffects', 'ranOut', ...ANY_REASONS] as const;

export function SkipReasonForm({ dose, onDone }: { dose: Dose; onDone(): void }) {
  const { t } = useTranslation(['medicines', 'common']);
  const answers = useAnswers();
  const [reason, setReason] = useState(dose.answer?.skipReason ?? '');
  return (
    <>
      <PhraseField
        label={t('dose.reason')}
        suggestions={(dose.medicine ? MEDICINE_REASONS : ANY_REASONS).map(name =>
          t(`dose.reasons.${name}`),
        )}
        value={reason}
        onChange={setReason}
      />
      <ActionButton
        height="main"
        label={t(dose.status === 'skipped' ? 'common:save' : 'dose.skip')}
        onPress={() => answers.skip(dose, reason.trim()) && onDone()}
      />
    </>
  );
}
