import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Page } from '../../../components/Page';
import { RoundButton } from '../../../components/RoundButton';
import { Sheet } from '../../../components/Sheet';
import { useOnline } from '../../../services/use-online';
import { space } from '../../../theme';
import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { Notice } from '../components/Notice';
import { SharingSheet } from '../components/SharingSheet';
import { Starters } from '../components/Starters';
import { useChat } from '../hooks/use-chat';

export function AssistantScreen() {
  const { t } = useTranslation(['assistant', 'common']);
  const chat = useChat();
  const online = useOnline();
  const [sheet, setSheet] = useState<'starters' | 'sharing'>();
  const close = () => setSheet(undefined);
  const begun = chat.messages.length > 0 || chat.pending !== undefined;

  const starters = (
    <Starters
      canSend={online && chat.pending === undefined}
      onAsk={question => {
        close();
        chat.ask(question);
      }}
    />
  );
  const startersButton = begun && (
    <RoundButton
      icon={Lightbulb}
      label={t('starters.title')}
      onPress={() => setSheet('starters')}
    />
  );

  return (
    <Page
      ownScroll
      title={t('common:tabs.Assistant')}
      actions={
        <>
          {chat.messages.length > 0 && (
            <RoundButton icon={Trash} label={t('clear')} onPress={chat.clear} />
          )}
          <RoundButton
            icon={ShieldCheck}
            label={t('privacy.title')}
            onPress={() => setSheet('sharing')}
          />
        </>
      }
      footer={<Composer chat={chat} leading={startersButton} />}
    >
      <View style={styles.inset}>
        <Notice icon={Info} tone="action" text={t('disclaimer')} />
      </View>
      {begun ? (
        <Conversation messages={chat.messages} pending={chat.pending} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
          {starters}
        </ScrollView>
      )}
      {sheet === 'starters' && (
        <Sheet title={t('starters.title')} onClose={close}>
          {starters}
        </Sheet>
      )}
      {sheet === 'sharing' && <SharingSheet onClose={close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
