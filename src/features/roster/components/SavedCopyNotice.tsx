import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useOwnTime } from '../../../components/use-own-time';
import { useOnline } from '../../../services/use-online';
import { MINUTE } from '@daykeel/domain';
import { useNow } from '../../../services/use-now';

/** An open app refreshes more often than this, so an older copy is not a live one. */
const OLD_AFTER = 15 * MINUTE;

/** Says how old the data on screen is, whenever it may be out of date. */
export function SavedCopyNotice({ query }: { query: UseQueryResult<{ asOf: string }> }) {
  const { t } = useTranslation(['roster', 'common']);
  const time = useOwnTime();
  const online = useOnline();
  const now = useNow();
  if (!query.data) return null;
  const { asOf } = query.data;
  if (online && !query.isError && now - Date.parse(asOf) < OLD_AFTER) return null;
  const whileOnline = query.isFetching ? 'updating' : 'notUpdated';
  const state = online ? whileOnline : 'offline';
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={t('saved.title', { ago: time.ago(asOf) })}
      detail={t(`saved.${state}`)}
      action={
        state === 'notUpdated'
          ? { label: t('common:retry'), onPress: () => void query.refetch() }
          : undefined
      }
    />
  );
}
