import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Page } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useStack } from '../../../navigation/screen-types';
import { space } from '../../../theme';
import { RosterList } from '../components/RosterList';
import { SavedCopyNotice } from '../components/SavedCopyNotice';
import { useRoster } from '../queries/roster';

const SLIM = { height: 'compact', style: { paddingHorizontal: space.md, gap: space.xs } } as const;

export function RosterScreen() {
  const { t } = useTranslation(['roster', 'common']);
  const stack = useStack();
  const cramped = useIsCramped();
  const query = useRoster();
  const enter = { label: t('link.enter'), onPress: () => stack.navigate('LinkPatient') };
  const scan = { label: t('link.scan'), icon: QrCode, onPress: () => stack.navigate('ScanCode') };
  return (
    <Page
      title={t('common:tabs.Roster')}
      ownScroll={Boolean(query.data?.items.length)}
      actions={
        cramped ? (
          <>
            <RoundButton {...enter} icon={Keyboard} />
            <RoundButton {...scan} kind="filled" />
          </>
        ) : (
          <>
            <ActionButton {...SLIM} {...enter} kind="tinted" />
            <ActionButton {...SLIM} {...scan} />
          </>
        )
      }
    >
      <Fetched query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <RosterList items={items} notice={<SavedCopyNotice query={query} />} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ ...scan, label: t('empty.action'), kind: 'tinted' }}
            />
          )
        }
      </Fetched>
    </Page>
  );
}
