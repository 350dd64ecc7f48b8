import { isLowAdherence, type Adherence, type Finding, type RosterItem } from '@daykeel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useNow } from '../../../services/use-now';

export type TriageText = ReturnType<typeof useTriageText>;

/** Puts into words why a patient is in their group. */
export function useTriageText() {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const measures = useMeasureText();
  const now = useNow();

  return useMemo(() => {
    const finding = (found: Finding): string =>
      t(`reason.${found.flag}`, { count: found.count, value: measures.full(found) });

    const adherence = ({ percent }: Adherence): string | undefined =>
      percent === null ? undefined : t('reason.adherence', { percent: format.percent(percent) });

    const untaken = ({ due, taken }: Adherence): string =>
      t('reason.untaken', { untaken: format.number(due - taken), count: due });

    const quiet = ({ silentDays: count }: RosterItem): string =>
      count === null ? t('reason.noData') : t('reason.quiet', { count });

    const calm = ({ spark }: RosterItem): string => t(spark ? 'reason.inRange' : 'reason.noFlags');

    return {
      finding,
      adherence,
      untaken,
      quiet,
      calm,
      /** The one reason that matters most. */
      headline(item: RosterItem): string | undefined {
        if (item.findings[0]) return finding(item.findings[0]);
        if (isLowAdherence(item.adherence)) return adherence(item.adherence);
        return item.quiet ? quiet(item) : calm(item);
      },
      synced: ({ lastSyncAt }: RosterItem): string =>
        lastSyncAt
          ? t('synced', { ago: format.ago(Date.parse(lastSyncAt), now) })
          : t('neverSynced'),
    };
  }, [t, format, measures, now]);
}
