import type { WearableAccounts } from '@daykeel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../../components/Snackbar';
import type { ScreenProps } from '../../../navigation/screen-types';

/** Says how linking went. Anyone can send the app a link, so only the server's word counts. */
export function useLinkReturn(
  { route, navigation }: ScreenProps<'Connections'>,
  { refetch }: UseQueryResult<WearableAccounts>,
) {
  const { t } = useTranslation('connections');
  const snack = useSnack();
  const provider = route.params?.provider;
  useEffect(() => {
    if (!provider) return;
    navigation.setParams({ provider: undefined, status: undefined });
    void refetch().then(({ data, isError }) => {
      const account = data?.items.find(item => item.provider === provider);
      if (!account || isError) return;
      const outcome = account.status === 'connected' ? 'linkedNow' : 'notLinked';
      snack({ message: t(`wearables.${outcome}`, { name: account.name }) });
    });
  }, [provider, navigation, refetch, snack, t]);
}
