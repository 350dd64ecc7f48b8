import type { Note } from '@daykeel/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOwnTime } from '../../../components/use-own-time';
import { useStack } from '../../../navigation/screen-types';
import { NoteRow } from './NoteRow';

/** A note that this member sent, and whether it was read. It opens in a sheet. */
export function SentRow({ note }: { note: Note }) {
  const { t } = useTranslation('notes');
  const time = useOwnTime();
  const stack = useStack();
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <NoteRow
        note={note}
        person={t('sent.to', { name: note.patientName })}
        status={
          note.readAt ? (
            <Pill label={t('sent.read')} tone="good" icon={CheckCheck} />
          ) : (
            <Pill label={t('sent.notRead')} />
          )
        }
        onPress={() => setOpenId(note.id)}
      />
      {openId === note.id && (
        <Sheet title={note.title} onClose={() => setOpenId(null)}>
          <Text selectable>{note.body}</Text>
          <RowGroup>
            <ListRow
              title={t('sent.patient')}
              value={note.patientName}
              onPress={() => {
                setOpenId(null);
                stack.navigate('PatientDetail', { patientId: note.patientId });
              }}
            />
            <ListRow title={t('sent.sentAt')} value={time.moment(note.sentAt)} />
            <ListRow
              title={t('sent.read')}
              value={note.readAt ? time.moment(note.readAt) : t('sent.notRead')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
