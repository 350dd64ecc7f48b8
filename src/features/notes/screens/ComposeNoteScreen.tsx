import {
  derivedId,
  newId,
  NOTE_KINDS,
  NOTE_LIMITS,
  noteContentSchema,
  type NoteContent,
} from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FormField } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { useLeaveGuard } from '../../../components/LeaveGuard';
import { Page } from '../../../components/Page';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { size } from '../../../theme';
import { PatientFailure } from '../../roster/components/PatientFailure';
import { useSendNote } from '../hooks/use-sent-notes';

export function ComposeNoteScreen({ route, navigation }: ScreenProps<'ComposeNote'>) {
  const { patientId, patientName: name } = route.params;
  const { t } = useTranslation('notes');
  const format = useFormat();
  const snack = useSnack();
  const sending = useSendNote();
  const [draftId] = useState(newId);
  const { control, handleSubmit, setValue, watch } = useForm<NoteContent>({
    resolver: zodResolver(noteContentSchema),
    defaultValues: { kind: 'note', title: '', body: '' },
  });
  const draft = watch();
  const guard = useLeaveGuard(Boolean(draft.title.trim() || draft.body.trim()));

  const send = handleSubmit(content => {
    // Trying again sends the same id, so one note arrives; an edited draft is a note of its own.
    const id = derivedId(draftId, JSON.stringify(content));
    sending.mutate(
      { ...content, id, patientId },
      {
        onSuccess() {
          guard.allowLeaving();
          navigation.goBack();
          snack({ message: t('compose.sent', { name }) });
        },
      },
    );
  });

  const counter = (field: keyof typeof NOTE_LIMITS) => {
    const [used, limit] = [draft[field].trim().length, NOTE_LIMITS[field]];
    return (
      <Text
        tabular
        variant="caption"
        color={used > limit ? 'danger' : 'quiet'}
        style={{ alignSelf: 'flex-end' }}
      >
        {t('compose.length', { used: format.number(used), limit: format.number(limit) })}
      </Text>
    );
  };

  return (
    <Page
      title={t('compose.title')}
      subtitle={t('sent.to', { name })}
      footer={
        <>
          <PatientFailure error={sending.error} />
          <ActionButton
            label={t(`compose.send.${draft.kind}`)}
            icon={Send}
            height="main"
            busy={sending.isPending}
            onPress={() => void send()}
          />
        </>
      }
    >
      <SegmentSwitch
        label={t('compose.kind')}
        options={NOTE_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={draft.kind}
        onChange={kind => setValue('kind', kind)}
      />
      <Text variant="detail" color="quiet">
        {t(`compose.about.${draft.kind}`)}
      </Text>
      <Column gap="xs">
        <FormField control={control} name="title" label={t('compose.titleField')} />
        {counter('title')}
      </Column>
      <Column gap="xs">
        <FormField
          control={control}
          name="body"
          label={t('compose.bodyField')}
          multiline
          style={{ minHeight: size.control * 4 }}
        />
        {counter('body')}
      </Column>
      <Text variant="caption" color="quiet">
        {t('compose.notUrgent')}
      </Text>
      {guard.question}
    </Page>
  );
}
