import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/RoundButton';
import { useStack } from '../../../navigation/screen-types';
import { useUnreadCount } from '../hooks/use-inbox';

/** The header button that opens the patient's notes, with the number unread. */
export function NotesBell() {
  const { t } = useTranslation('notes');
  const stack = useStack();
  const count = useUnreadCount();
  return (
    <RoundButton
      icon={Bell}
      count={count}
      label={count > 0 ? t('bell', { count }) : t('title')}
      onPress={() => stack.navigate('NotesInbox')}
    />
  );
}
