import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Page, useListPadding } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAttempt } from '../../../components/Snackbar';
import { useAccount } from '../../../services/session/use-session';
import { useWaitingChanges } from '../../../services/sync/use-sync-status';
import { useOnline } from '../../../services/use-online';
import { space } from '../../../theme';
import { ChangeCard } from '../components/ChangeCard';
import { SyncPanel } from '../components/SyncPanel';

/** The panel gives the full count; nobody reads through more than this. */
const MOST_LISTED = 100;

export function UnsentChangesScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useAccount();
  const [attempt, online, padding] = [useAttempt(), useOnline(), useListPadding()];
  const [busy, setBusy] = useState(false);
  const [discarding, setDiscarding] = useState<{ changeId: string; name: string }>();

  const waiting = useWaitingChanges();
  const refused = waiting.filter(item => item.refusal);
  const unsent = waiting
    .filter(item => !item.refusal)
    .slice(-MOST_LISTED)
    .reverse();

  async function sendNow() {
    setBusy(true);
    attempt(() => sync.retry(refused.map(item => item.change.changeId)));
    await sync.run();
    setBusy(false);
  }

  return (
    <Page
      title={t('title')}
      ownScroll
      footer={
        online ? (
          <ActionButton
            label={t(refused.length > 0 ? 'common:retry' : 'syncNow')}
            height="main"
            busy={busy}
            onPress={() => void sendNow()}
          />
        ) : (
          refused.length > 0 && <Banner icon={CloudOff} tone="quiet" title={t('offline')} />
        )
      }
    >
      <FlashList
        data={[...refused.slice(0, MOST_LISTED), ...unsent]}
        keyExtractor={item => item.change.changeId}
        tabIndex={0}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={SyncPanel}
        renderItem={({ item }) => (
          <>
            {(item === refused[0] || item === unsent[0]) && (
              <View style={styles.heading}>
                <SectionTitle title={t(item.refusal ? 'sections.refused' : 'sections.unsent')} />
              </View>
            )}
            <ChangeCard
              {...item}
              onDiscard={name => setDiscarding({ changeId: item.change.changeId, name })}
            />
          </>
        )}
      />
      {discarding && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.message', { name: discarding.name })}
          confirmLabel={t('discard.action')}
          danger
          onConfirm={() => {
            setDiscarding(undefined);
            attempt(() => sync.discard([discarding.changeId]));
          }}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
