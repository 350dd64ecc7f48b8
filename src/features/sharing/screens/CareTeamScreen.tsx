import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Page } from '../../../components/Page';
import { Panel, RowGroup } from '../../../components/Panel';
import { RoundButton } from '../../../components/RoundButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { InboxRow } from '../../notes/components/InboxRow';
import { NotesBell } from '../../notes/components/NotesBell';
import { NotificationsOffBanner } from '../../notes/components/NotificationsOffBanner';
import { useInbox } from '../../notes/hooks/use-inbox';
import { MemberCard } from '../components/MemberCard';
import { SafeRangeList } from '../components/SafeRangeList';
import { useLinks } from '../hooks/use-links';

const LATEST_NOTES = 2;

export function CareTeamScreen() {
  const { t } = useTranslation(['sharing', 'common']);
  const stack = useStack();
  const links = useLinks();
  const notes = useInbox().notes?.slice(0, LATEST_NOTES) ?? [];
  const ranges = useRecords('safe_range').list('safe_range');
  const cramped = useIsCramped();
  const share = { label: t('share'), icon: QrCode, onPress: () => stack.navigate('ShareCode') };
  return (
    <Page
      title={t('common:tabs.CareTeam')}
      actions={
        <>
          <NotesBell />
          {cramped ? (
            <RoundButton {...share} kind="filled" />
          ) : (
            <ActionButton {...share} height="compact" />
          )}
        </>
      }
    >
      {Boolean(links.data?.length) && <NotificationsOffBanner />}
      {notes.length > 0 && (
        <>
          <SectionTitle
            title={t('notes')}
            action={
              <ActionButton
                label={t('allNotes')}
                kind="plain"
                height="compact"
                onPress={() => stack.navigate('NotesInbox')}
              />
            }
          />
          <RowGroup>
            {notes.map(note => (
              <InboxRow key={note.id} note={note} />
            ))}
          </RowGroup>
        </>
      )}

      <SectionTitle title={t('members')} />
      <Fetched query={links}>
        {members =>
          members.length > 0 ? (
            members.map(link => <MemberCard key={link.id} link={link} />)
          ) : (
            <Panel>
              <EmptyState
                icon={Users}
                title={t('invite.title')}
                message={t('invite.message')}
                action={{ ...share, label: t('invite.action'), kind: 'tinted' }}
              />
            </Panel>
          )
        }
      </Fetched>

      <SectionTitle title={t('ranges.title')} />
      <SafeRangeList ranges={ranges} />
      <Text variant="caption" color="quiet">
        {t('ranges.about')}
      </Text>
    </Page>
  );
}
