import { flagOf, partFlags, type Flag, type Measurement, type RangeLimits } from '@daykeel/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Column } from './Layout';
import { Pill } from './Pill';

const ARROWS = { normal: undefined, low: ArrowDown, high: ArrowUp };

/** "In range", "High" or "Low", unless a `label` says more. */
export function FlagPill({ flag, label }: { flag: Flag; label?: string }) {
  const { t } = useTranslation('readings');
  return (
    <Pill
      label={label ?? t(`flags.${flag}`)}
      tone={flag === 'normal' ? 'good' : 'danger'}
      icon={ARROWS[flag]}
    />
  );
}

interface ReadingFlagsProps {
  reading: Measurement;
  limits: RangeLimits | undefined;
}

/** A reading's flag, if it has a range. A pressure that is high and low at once gets both. */
export function ReadingFlags({ reading, limits }: ReadingFlagsProps) {
  const { t } = useTranslation('readings');
  if (!limits) return null;
  const [systolic, diastolic] = partFlags(reading, limits);
  if (systolic === 'normal' || diastolic === 'normal' || systolic === diastolic) {
    return <FlagPill flag={flagOf(reading, limits)} />;
  }
  return (
    <Column gap="xs" align="flex-start" style={{ maxWidth: '100%' }}>
      <FlagPill flag={systolic} label={t(`flags.systolic.${systolic}`)} />
      <FlagPill flag={diastolic} label={t(`flags.diastolic.${diastolic}`)} />
    </Column>
  );
}
