import { partFlags, type Measurement, type RangeTable } from '@daykeel/domain';
import { dotted } from '../../../i18n/medicine-text';
import type { ChartWords } from './use-chart-words';

/** "In range", "High", or "Systolic high · Diastolic low"; nothing where no range applies. */
export function describeFlags({ t }: ChartWords, judged: Measurement[], ranges: RangeTable) {
  if (!judged.some(({ type }) => ranges[type])) return undefined;
  const labels = judged.flatMap((measurement): string[] => {
    const [first, second] = partFlags(measurement, ranges[measurement.type]);
    if (first !== 'normal' && second !== 'normal' && first !== second) {
      return [t(`readings:flags.systolic.${first}`), t(`readings:flags.diastolic.${second}`)];
    }
    return [first, second].flatMap(flag => (flag === 'normal' ? [] : t(`readings:flags.${flag}`)));
  });
  const flagged = labels.length > 0;
  return { flagged, text: flagged ? dotted(...new Set(labels)) : t('readings:flags.normal') };
}
