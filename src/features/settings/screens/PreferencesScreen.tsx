import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useStack } from '../../../navigation/screen-types';
import { useUser } from '../../../services/session/use-session';
import { DisplayRows } from '../components/DisplayRows';
import { NotificationRow } from '../components/NotificationRow';
import { PatientRows } from '../components/PatientRows';
import { ProfilePanel } from '../components/ProfilePanel';
import { SignOutRow } from '../components/SignOutRow';
import { UnitRows } from '../components/UnitRows';

export function PreferencesScreen() {
  const { t } = useTranslation('settings');
  const { navigate } = useStack();
  const user = useUser();
  return (
    <Page title={t('title')}>
      <ProfilePanel />
      {user.role === 'patient' ? (
        <PatientRows />
      ) : (
        <RowGroup>
          <NotificationRow />
        </RowGroup>
      )}
      <SectionTitle title={t('sections.units')} />
      <UnitRows />
      <SectionTitle title={t('sections.display')} />
      <DisplayRows />
      <SectionTitle title={t('sections.account')} />
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t(user.hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow icon={Smartphone} title={t('devices.title')} onPress={() => navigate('Devices')} />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={Info} title={t('about.title')} onPress={() => navigate('About')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          danger
          icon={Trash}
          title={t('delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
