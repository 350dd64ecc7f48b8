import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import type { DosePhase } from '../dose-phase';

const LOOKS = {
  upcoming: { tone: 'quiet' },
  unasked: { tone: 'quiet' },
  due: { tone: 'action' },
  missed: { tone: 'caution', icon: ClockAlert },
  taken: { tone: 'good', icon: Check },
  skipped: { tone: 'quiet', icon: Minus },
} as const;

/** A `task` is done where a medicine is taken. */
export function DoseStatusPill({ phase, task }: { phase: DosePhase; task?: boolean }) {
  const { t } = useTranslation('medicines');
  return (
    <Pill label={t(`status.${task && phase === 'taken' ? 'done' : phase}`)} {...LOOKS[phase]} />
  );
}
