import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Column } from '../../../components/Layout';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';
import { space } from '../../../theme';

/** Says how notes arrive, and sends a test along the same path. */
export function DeliveryCheck() {
  const { t } = useTranslation('notes');
  const { push } = usePorts();
  const { id } = useUser();
  const snack = useSnack();
  const test = useMutation({
    mutationFn: () => push.send(id, { kind: 'test' }),
    onSuccess: () => snack({ message: t('delivery.sent') }),
    onError: () => snack({ message: t('delivery.failed') }),
  });
  return (
    <Column align="center" gap="xs" style={{ paddingTop: space.xl }}>
      <Text variant="caption" color="quiet" centered>
        {t('delivery.about')}
      </Text>
      <ActionButton
        kind="plain"
        label={t('delivery.test')}
        busy={test.isPending}
        onPress={() => test.mutate()}
      />
    </Column>
  );
}
