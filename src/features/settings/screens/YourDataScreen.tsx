import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Explanation } from '../../../components/Explanation';
import { Page } from '../../../components/Page';

const TOPICS = [
  { key: 'phone', icon: Smartphone, color: 'action' },
  { key: 'server', icon: Server, color: 'sleep' },
  { key: 'whoSees', icon: Eye, color: 'glucose' },
  { key: 'watch', icon: Watch, color: 'heart' },
  { key: 'assistant', icon: MessageCircle, color: 'pressure' },
  { key: 'leaving', icon: Trash, color: 'weight' },
] as const;

export function YourDataScreen() {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('privacy.title')}>
      {TOPICS.map(({ key, ...tile }) => (
        <Explanation
          key={key}
          {...tile}
          title={t(`privacy.${key}.title`)}
          paragraphs={[t(`privacy.${key}.text`)]}
        />
      ))}
    </Page>
  );
}
