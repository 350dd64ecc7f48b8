import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { Explanation } from '../../../components/Explanation';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { space } from '../../../theme';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common', 'medicines']);
  return (
    <Page title={t('about.title')}>
      <Column gap="xs" align="center" style={{ paddingVertical: space.md }}>
        <Logo />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="detail" color="quiet">
          {t('about.version', { version })}
        </Text>
      </Column>
      <Explanation
        icon={Info}
        title={t('about.limits')}
        paragraphs={[t('common:disclaimer'), t('about.emergency')]}
      />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          detail={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <Explanation
        icon={Pill}
        color="pressure"
        title={t('about.drugNames')}
        paragraphs={[t('medicines:nlmCredit'), t('medicines:nlmRelease')]}
      />
      <Explanation
        icon={Palette}
        color="glucose"
        title={t('about.design')}
        paragraphs={[t('about.designCredit')]}
      />
    </Page>
  );
}
