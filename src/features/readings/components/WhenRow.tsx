import {
  instantOf,
  isDailyTotal,
  localDateOf,
  localTimeOf,
  type EntryContext,
} from '@daykeel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateTimePrompt } from '../../../components/DateTimePrompt';
import { FieldError } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { space } from '../../../theme';
import type { ReadingForm } from '../hooks/use-reading-form';

/** When the reading was taken: a day for sleep and steps, a day and a time for the rest. */
export function WhenRow({ form, context }: { form: ReadingForm; context: EntryContext }) {
  const { type, zone, now } = context;
  const { t } = useTranslation('readings');
  const format = useFormat();
  const problemText = useProblemText();
  const { ask, dialog } = useDateTimePrompt();
  const { field, fieldState } = useController({ control: form.control, name: 'takenAt' });

  const dayOnly = isDailyTotal(type);
  const dayTitle = t(type === 'sleep' ? 'form.wakeDay' : 'form.day');

  async function pick() {
    const current = field.value ?? now();
    const [value, max] = [localDateOf(current, zone), localDateOf(now(), zone)];
    const date = await ask({ mode: 'date', title: dayTitle, value, max });
    if (!date) return;
    const clock = localTimeOf(current, zone);
    const time = dayOnly ? clock : await ask({ mode: 'time', title: t('form.time'), value: clock });
    if (!time) return;
    const picked = instantOf(date, time, zone);
    // A day's steps have no time that the person could correct.
    field.onChange(type === 'steps' ? Math.min(picked, now()) : picked);
    await form.trigger('takenAt');
  }

  function shown(): string {
    if (dayOnly)
      return format.day(localDateOf(field.value ?? now(), zone), localDateOf(now(), zone));
    return field.value === null ? t('form.now') : format.moment(field.value, zone, now());
  }

  return (
    <View style={fieldState.invalid && { paddingBottom: space.md }}>
      <ListRow
        icon={dayOnly ? Calendar : Clock}
        title={dayOnly ? dayTitle : t('form.time')}
        value={shown()}
        onPress={() => void pick()}
      />
      <FieldError message={problemText(fieldState.error?.message)} />
      {dialog}
    </View>
  );
}
