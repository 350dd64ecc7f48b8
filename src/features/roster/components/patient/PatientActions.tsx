import { awaitsReview, type PatientOverview, type RosterStatus } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { Row } from '../../../../components/Layout';
import { RoundButton } from '../../../../components/RoundButton';
import { useSnack } from '../../../../components/Snackbar';
import { useFailureText } from '../../../../components/use-failure-text';
import { useIsCramped } from '../../../../components/use-is-cramped';
import { useStack } from '../../../../navigation/screen-types';
import { useReview } from '../../queries/overview';
import { useHeldRoster } from '../../queries/roster';

const WIDE = { height: 'main', style: { flexGrow: 1, flexShrink: 1 } } as const;

const DOUBLE_TAP_MS = 500;

/** The second half of a double tap must not mark a patient whom nobody has looked at. */
function useHasJustAppeared() {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
}

interface PatientActionsProps {
  overview: PatientOverview;
  only?: RosterStatus | null;
}

/** Send note, and the one tap that marks this patient reviewed and brings up the next. */
export function PatientActions({ overview: { summary, concerns }, only }: PatientActionsProps) {
  const { patientId, displayName: name } = summary;
  const { t } = useTranslation(['roster', 'common']);
  const cramped = useIsCramped();
  const isNew = useHasJustAppeared();
  const stack = useStack();
  const snack = useSnack();
  const failureText = useFailureText();
  const review = useReview(patientId, error => snack({ message: failureText(error) }));
  const next = useHeldRoster()?.items.find(
    item => item.patientId !== patientId && awaitsReview(item) && (!only || item.status === only),
  );
  const openNext = () => next && stack.setParams({ patientId: next.patientId });

  const markReviewed = () =>
    review.mutate(concerns, {
      onSuccess() {
        const undo = { label: t('common:undo'), onPress: () => review.mutate(null) };
        snack({ message: t('review.marked', { name }), action: undo });
        openNext();
      },
    });

  const onward = awaitsReview(summary)
    ? {
        label: t(next ? 'review.markAndNext' : 'review.mark'),
        icon: Check,
        onPress: markReviewed,
      }
    : next && { label: t('review.next'), onPress: openNext };
  const compose = {
    label: t('sendNote'),
    icon: NotebookPen,
    onPress: () => stack.navigate('ComposeNote', { patientId, patientName: name }),
  };
  if (!onward) return <ActionButton {...compose} height="main" />;
  return (
    <Row>
      {cramped ? (
        <RoundButton {...compose} />
      ) : (
        <ActionButton {...WIDE} {...compose} kind="tinted" />
      )}
      <ActionButton {...WIDE} {...onward} disabled={isNew} busy={review.isPending} />
    </Row>
  );
}
