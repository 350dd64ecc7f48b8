import { useTranslation } from 'react-i18next';
import { useDateTimePrompt } from '../../../../components/DateTimePrompt';
import { Grid } from '../../../../components/Grid';
import { PickerField } from '../../../../components/PickerField';
import { useFormat } from '../../../../i18n/WordingProvider';
import type { TimingPartProps } from '../../forms/timing-draft';
import { CountField } from './CountField';

export function IntervalFields(part: TimingPartProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const { ask, dialog } = useDateTimePrompt();
  const first = part.draft.times[0]?.time ?? '00:00';

  async function pickFirst() {
    const time = await ask({ mode: 'time', value: first, title: t('timing.firstTime') });
    if (time) part.change({ times: [{ time, amount: '' }] });
  }

  return (
    <>
      <Grid cellWidth={112}>
        <CountField {...part} name="everyHours" />
        <PickerField
          label={t('timing.firstTime')}
          value={format.time(first)}
          onPress={() => void pickFirst()}
        />
      </Grid>
      {dialog}
    </>
  );
}
