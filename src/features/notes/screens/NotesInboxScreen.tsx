import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Page } from '../../../components/Page';
import { DeliveryCheck } from '../components/DeliveryCheck';
import { NoteList } from '../components/NoteList';
import { InboxRow } from '../components/InboxRow';
import { useInbox } from '../hooks/use-inbox';

export function NotesInboxScreen() {
  const { t } = useTranslation('notes');
  const { notes, query } = useInbox();
  if (notes?.length) {
    return (
      <Page title={t('title')} ownScroll>
        <NoteList notes={notes} row={InboxRow} footer={<DeliveryCheck />} />
      </Page>
    );
  }
  const empty = <EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.message')} />;
  return (
    <Page title={t('title')}>
      {notes ? empty : <Fetched query={query}>{() => empty}</Fetched>}
      <DeliveryCheck />
    </Page>
  );
}
