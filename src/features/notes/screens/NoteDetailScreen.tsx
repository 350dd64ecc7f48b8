import type { Note } from '@daykeel/domain';
import MailX from 'lucide-react-native/icons/mail-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Column, Row } from '../../../components/Layout';
import { Monogram } from '../../../components/Monogram';
import { Page } from '../../../components/Page';
import { Panel, Rule } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Placeholder } from '../../../components/Placeholder';
import { useAttempt } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useOwnTime } from '../../../components/use-own-time';
import type { ScreenProps } from '../../../navigation/screen-types';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { NOTE_LOOKS } from '../components/note-look';
import { useInbox } from '../hooks/use-inbox';
import { markRead } from '../inbox';

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>) {
  const { t } = useTranslation('notes');
  const { clock } = usePorts();
  const { store } = useAccount();
  const attempt = useAttempt();
  const { notes, query } = useInbox();
  const note = notes?.find(({ id }) => id === route.params.noteId);
  const unreadId = note && !note.readAt ? note.id : null;
  const { refetch } = query;

  useEffect(() => {
    if (unreadId && attempt(() => markRead(store, unreadId, clock.now()))) void refetch();
  }, [unreadId, attempt, store, clock, refetch]);

  const missing = query.isFetching ? (
    <Placeholder />
  ) : (
    <EmptyState icon={MailX} color="quiet" title={t('gone.title')} message={t('gone.message')} />
  );
  return (
    <Page title={t('fromCareTeam')}>
      {note ? <Letter note={note} /> : <Fetched query={query}>{() => missing}</Fetched>}
    </Page>
  );
}

function Letter({ note }: { note: Note }) {
  const { t } = useTranslation(['notes', 'sharing']);
  const time = useOwnTime();
  return (
    <>
      <Panel>
        <Row gap="md">
          <Monogram name={note.authorName} />
          <Column fill>
            <Text variant="strong">{note.authorName}</Text>
            <Text variant="caption" color="quiet">
              {t(`sharing:declared.${note.authorRole}`)}
            </Text>
          </Column>
        </Row>
        <Rule />
        <Row wrap justify="space-between">
          <Pill label={t(`kinds.${note.kind}`)} {...NOTE_LOOKS[note.kind]} />
          <Text variant="caption" color="quiet">
            {time.moment(note.sentAt)}
          </Text>
        </Row>
        <Text variant="heading" role="heading" selectable>
          {note.title}
        </Text>
        <Text selectable>{note.body}</Text>
      </Panel>
      <Text variant="caption" color="quiet" centered>
        {t('noReply', { name: note.authorName })}
      </Text>
    </>
  );
}
