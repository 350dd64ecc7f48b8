import type { LocalDate } from '@daykeel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { useDateTimePrompt } from '../../../../components/DateTimePrompt';
import { FieldError } from '../../../../components/Field';
import { Grid } from '../../../../components/Grid';
import { ListRow } from '../../../../components/ListRow';
import { PickerField } from '../../../../components/PickerField';
import { Sheet } from '../../../../components/Sheet';
import { useFormat } from '../../../../i18n/WordingProvider';
import type { TimingPartProps } from '../../forms/timing-draft';

export function DatesRow({
  draft,
  change,
  problem,
  today,
}: TimingPartProps & { today: LocalDate }) {
  const { t } = useTranslation(['medicines', 'common']);
  const format = useFormat();
  const { ask, dialog } = useDateTimePrompt();
  const [open, setOpen] = useState(false);
  const { startDate, endDate } = draft;
  const [start, end] = [
    format.date(startDate, 'withYear'),
    endDate && format.date(endDate, 'withYear'),
  ];
  const wrong = problem('startDate') ?? problem('endDate');
  const otherStart = t(startDate < today ? 'course.since' : 'course.starts', { date: start });

  async function pick(field: 'startDate' | 'endDate') {
    const min = field === 'endDate' ? startDate : undefined;
    const date = await ask({
      mode: 'date',
      value: draft[field] ?? startDate,
      min,
      title: t(`timing.${field}`),
    });
    if (date) change({ [field]: date });
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={startDate === today ? t('course.startsToday') : otherStart}
        value={end ? t('course.until', { date: end }) : t('course.open')}
        detail={wrong}
        danger={Boolean(wrong)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('timing.dates')} onClose={() => setOpen(false)}>
          <Grid>
            <PickerField
              label={t('timing.startDate')}
              value={start}
              onPress={() => void pick('startDate')}
            />
            <PickerField
              label={t('timing.endDate')}
              value={end ?? t('course.open')}
              onPress={() => void pick('endDate')}
            />
          </Grid>
          <FieldError message={wrong} />
          {end !== null && (
            <ActionButton
              kind="plain"
              label={t('timing.clearEnd')}
              onPress={() => change({ endDate: null })}
            />
          )}
          <ActionButton height="main" label={t('common:done')} onPress={() => setOpen(false)} />
          {dialog}
        </Sheet>
      )}
    </>
  );
}
