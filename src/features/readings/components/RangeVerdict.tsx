import { flagOf, limitsFor, partFlags, type Measurement } from '@daykeel/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { FlagPill } from '../../../components/FlagPill';
import { Column } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { useAnnouncement } from '../../../components/use-announcement';
import { useRanges } from '../hooks/use-ranges';

/** Says of each number whether it is outside the patient's safe range. */
export function RangeVerdict({ reading, pulse }: { reading: Measurement; pulse?: number }) {
  const { t } = useTranslation('readings');
  const ranges = useRanges();
  const limits = limitsFor(reading, ranges);
  const [first, second] = partFlags(reading, limits);
  const parts = [
    [reading.type === 'bp' ? 'systolic' : 'whole', first],
    ['diastolic', second],
    ['pulse', pulse === undefined ? 'normal' : flagOf({ value1: pulse }, ranges.pulse)],
  ] as const;
  const flagged = parts.flatMap(([part, flag]) =>
    flag === 'normal' ? [] : { flag, label: t(`verdict.${part}.${flag}`) },
  );
  useAnnouncement(flagged.map(({ label }) => label).join('\n'));
  const pills = flagged.map(pill => <FlagPill key={pill.label} {...pill} />);
  if (!limits && pills.length === 0) return null;
  return (
    <Column gap="xs" align="center" aria-live="polite" style={{ alignSelf: 'stretch' }}>
      {pills.length > 0 ? pills : <Pill tone="good" icon={Check} label={t('verdict.normal')} />}
    </Column>
  );
}
