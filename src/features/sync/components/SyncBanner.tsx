import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useStack } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useHasRecentRecords } from '../../../services/sync/use-sync-status';
import { useSyncSummary } from '../hooks/use-sync-summary';

/**
 * For the top of a page: the first download, and what needs the person's hand. The latter comes
 * and goes only while the page is out of sight, so that no row moves under a finger.
 */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useStack();
  const { device } = usePorts();
  const inFront = useSyncExternalStore(device.onForeground, device.isForeground);
  const inSight = useIsFocused() && inFront;
  const hasRecent = useHasRecentRecords();
  const summary = useSyncSummary();

  const warning = summary.tone === 'caution' ? summary : undefined;
  const [held, hold] = useState(warning);
  if (!inSight && held?.title !== warning?.title) hold(warning);

  const shown = hasRecent ? held : summary;
  if (!shown) return null;
  return (
    <Banner
      icon={shown.icon}
      tone={shown.tone}
      title={shown.title}
      detail={shown.detail}
      action={held && { label: t('review'), onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
