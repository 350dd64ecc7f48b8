import type { SafeRange } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { useOwnTime } from '../../../components/use-own-time';

/** Says who set a range and when, or that it is the standard one. */
export function useRangeOrigin() {
  const { t } = useTranslation('sharing');
  const time = useOwnTime();
  return (range: SafeRange | undefined): string => {
    if (!range) return t('ranges.standard');
    return range.setByName
      ? t('ranges.setBy', { name: range.setByName, date: time.date(range.updatedAt) })
      : t('ranges.setByFormer');
  };
}
