import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before a screen with `unsaved` input is left by any route: button, swipe or Android's back.
 * Render `question`, and call `allowLeaving` once the input is saved.
 */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    allowLeaving() {
      allowed.current = true;
    },
    question: held && (
      <ConfirmSheet
        danger
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
