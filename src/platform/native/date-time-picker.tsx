import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import { useWording } from '../../i18n/WordingProvider';
import { useLook } from '../../theme';
import type { DateTimeDialogProps, DateTimePicker } from '../date-time-picker';
import { clock } from './clock';
import { pickerDates } from './picker-dates';

function AndroidDialog(question: DateTimeDialogProps) {
  const { hour12 } = useWording().choices;
  const open = useEffectEvent(() => {
    const { read, ...dates } = pickerDates(question, clock.timeZone());
    DateTimePickerAndroid.open({
      ...dates,
      mode: question.mode,
      is24Hour: !hour12,
      onValueChange: (_, date) => question.onClose(read(date)),
      onDismiss: () => question.onClose(null),
      onError: () => question.onClose(null),
    });
  });
  useEffect(() => open(), []);
  return null;
}

function IosDialog(question: DateTimeDialogProps) {
  const { mode, title, onClose } = question;
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useLook();
  const [picked, setPicked] = useState(question.value);
  const { read, ...dates } = pickerDates({ ...question, value: picked }, clock.timeZone());
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <SystemPicker
        {...dates}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'date' ? i18n.language : undefined}
        themeVariant={scheme}
        accentColor={colors.action}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setPicked(read(date))}
      />
      <ActionButton label={t('done')} height="main" onPress={() => onClose(picked)} />
    </Sheet>
  );
}

export const dateTimePicker: DateTimePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};
