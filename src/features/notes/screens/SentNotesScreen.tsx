import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Page } from '../../../components/Page';
import { useStack } from '../../../navigation/screen-types';
import { NoteList } from '../components/NoteList';
import { SentRow } from '../components/SentRow';
import { useSentNotes } from '../hooks/use-sent-notes';

export function SentNotesScreen() {
  const { t } = useTranslation('notes');
  const stack = useStack();
  const query = useSentNotes();
  return (
    <Page title={t('title')} ownScroll={Boolean(query.data?.length)}>
      <Fetched query={query}>
        {notes =>
          notes.length > 0 ? (
            <NoteList
              notes={notes}
              row={SentRow}
              onEndReached={() => {
                if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
              }}
            />
          ) : (
            <EmptyState
              icon={NotebookPen}
              title={t('sent.emptyTitle')}
              message={t('sent.emptyMessage')}
              action={{
                label: t('sent.choosePatient'),
                kind: 'tinted',
                onPress: () => stack.navigate('Home', { screen: 'Roster' }),
              }}
            />
          )
        }
      </Fetched>
    </Page>
  );
}
