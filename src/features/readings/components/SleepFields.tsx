import {
  instantOf,
  localDateOf,
  localTimeOf,
  minutesInBed,
  type EntryContext,
  type LocalTime,
} from '@daykeel/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDateTimePrompt } from '../../../components/DateTimePrompt';
import { FieldError } from '../../../components/Field';
import { Grid } from '../../../components/Grid';
import { Row } from '../../../components/Layout';
import { MEASURES } from '../../../components/measures';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ReadingForm } from '../hooks/use-reading-form';
import { BigBox, useBigBoxStyles } from './BigBox';

interface ClockBoxProps {
  label: string;
  time: LocalTime;
  onChange(time: LocalTime): void;
}

function ClockBox({ label, time, onChange }: ClockBoxProps) {
  const styles = useBigBoxStyles();
  const shown = useFormat().time(time);
  const { ask, dialog } = useDateTimePrompt();
  async function pick() {
    const picked = await ask({ mode: 'time', title: label, value: time });
    if (picked) onChange(picked);
  }
  return (
    <BigBox label={label}>
      <Tappable aria-label={`${label} ${shown}`} style={styles.box} onPress={() => void pick()}>
        <Text variant="title" centered>
          {shown}
        </Text>
      </Tappable>
      {dialog}
    </BigBox>
  );
}

/** Bed and wake time, and the sleep between them. */
export function SleepFields({ form, context }: { form: ReadingForm; context: EntryContext }) {
  const { zone, now } = context;
  const { t } = useTranslation('readings');
  const format = useFormat();
  const problemText = useProblemText();
  const { control } = form;
  const { field: bed, fieldState } = useController({ control, name: 'bedTime' });
  const { field: wake } = useController({ control, name: 'takenAt', rules: { deps: 'bedTime' } });
  const wokeAt = wake.value ?? now();
  const duration = format.duration(minutesInBed(bed.value, wokeAt, zone));

  return (
    <Panel>
      <Grid gap="sm">
        <ClockBox label={t('form.bedTime')} time={bed.value} onChange={bed.onChange} />
        <ClockBox
          label={t('form.wakeTime')}
          time={localTimeOf(wokeAt, zone)}
          onChange={time => wake.onChange(instantOf(localDateOf(wokeAt, zone), time, zone))}
        />
      </Grid>
      <FieldError message={problemText(fieldState.error?.message)} />
      {!fieldState.error && (
        <Row justify="center" aria-live="polite">
          <Pill tone="action" icon={MEASURES.sleep.icon} label={t('form.slept', { duration })} />
        </Row>
      )}
    </Panel>
  );
}
