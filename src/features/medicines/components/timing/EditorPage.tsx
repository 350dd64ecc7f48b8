import {
  daysBetween,
  isPaused,
  localDateOf,
  previewNextDue,
  type Schedule,
  type Timing,
  type UsualDose,
} from '@daykeel/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ActionButton } from '../../../../components/ActionButton';
import { Banner } from '../../../../components/Banner';
import { Page } from '../../../../components/Page';
import { useMedicineText } from '../../../../components/use-medicine-text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { useDoseSource } from '../../../../services/doses/use-doses';
import { useNow } from '../../../../services/use-now';
import { useLook } from '../../../../theme';

interface PreviewProps {
  timing: Timing;
  dose?: UsualDose;
  /** The schedule as it is saved now. */
  existing: Schedule | undefined;
}

function SchedulePreview({ timing, dose, existing }: PreviewProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const text = useMedicineText();
  const source = useDoseSource();
  const now = useNow();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const next = useMemo(
    () => previewNextDue(source, timing, now, existing),
    [source, timing, now, existing],
  );

  function nextReminder(): string {
    if (existing && isPaused(existing)) return t('course.paused');
    if (next === null) return t('preview.none');
    const [date, time] = [localDateOf(next, source.zone), format.timeAt(next, source.zone)];
    const daysAhead = daysBetween(localDateOf(now, source.zone), date);
    if (daysAhead > 1) return t('preview.later', { date: format.date(date, 'long'), time });
    return t(daysAhead === 1 ? 'preview.tomorrow' : 'preview.today', { time });
  }

  return (
    <Banner
      icon={BellRing}
      title={text.schedule(timing, dose)}
      detail={typing ? undefined : nextReminder()}
    />
  );
}

interface EditorPageProps extends Omit<PreviewProps, 'timing'> {
  title: string;
  /** Undefined while it has a problem. */
  timing: Timing | undefined;
  saveLabel: string;
  onSave(): void;
  children: ReactNode;
}

/** An editor's frame. The schedule is said in words right above Save, where it cannot be missed. */
export function EditorPage({
  title,
  timing,
  saveLabel,
  onSave,
  children,
  ...about
}: EditorPageProps) {
  const { t } = useTranslation('medicines');
  const { largeText } = useLook();
  const ending = (
    <>
      {timing ? (
        <SchedulePreview timing={timing} {...about} />
      ) : (
        <Banner icon={CircleAlert} tone="caution" title={t('preview.unfinished')} />
      )}
      <ActionButton height="main" label={saveLabel} onPress={onSave} />
    </>
  );
  // In large text the two would cover most of the screen, so they follow the form instead.
  return (
    <Page title={title} footer={!largeText && ending}>
      {children}
      {largeText && ending}
    </Page>
  );
}
