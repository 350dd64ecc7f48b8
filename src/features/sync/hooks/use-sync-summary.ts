import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../services/sync/use-sync-status';
import { useOnline } from '../../../services/use-online';
import type { Tone } from '../../../theme';

export interface SyncSummary {
  icon: LucideIcon;
  /** `caution` means that the person has something to do. */
  tone: Tone;
  title: string;
  detail?: string;
  /** How far the first download is, from 0 to 1. */
  progress?: number;
}

/** The one thing most worth saying about sync at this moment. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { unsent, rejected, hasRecent, download, trouble } = useSyncStatus();
  const online = useOnline();

  if (trouble === 'storage') {
    return { icon: HardDrive, tone: 'caution', title: t('full.title'), detail: t('full.detail') };
  }
  if (rejected > 0) {
    return { icon: TriangleAlert, tone: 'caution', title: t('needsFixing', { count: rejected }) };
  }
  if (!online || trouble === 'network') {
    const kept = unsent > 0 ? t('keptUnsent', { count: unsent }) : t('keptOnPhone');
    return {
      icon: CloudOff,
      tone: 'quiet',
      title: t(online ? 'unreachable' : 'offline'),
      detail: hasRecent ? kept : t('download.waiting'),
    };
  }
  if (download !== null) {
    const title = t(hasRecent ? 'download.history' : 'download.recent');
    return { icon: CloudDownload, tone: 'action', title, progress: download };
  }
  return unsent > 0
    ? { icon: CloudUpload, tone: 'action', title: t('sending', { count: unsent }) }
    : { icon: CloudCheck, tone: 'good', title: t('allSent') };
}
