import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { Fetched } from '../../../components/Fetched';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { HealthSection } from '../components/HealthSection';
import { WearableList } from '../components/WearableList';
import { useLinkReturn } from '../hooks/use-link-return';
import { useWearables } from '../hooks/use-wearables';

export function ConnectionsScreen(props: ScreenProps<'Connections'>) {
  const { t } = useTranslation('connections');
  const wearables = useWearables();
  useLinkReturn(props, wearables);
  return (
    <Page title={t('title')}>
      <HealthSection />
      <SectionTitle title={t('wearables.title')} />
      <Fetched query={wearables}>{accounts => <WearableList {...accounts} />}</Fetched>
      <SectionTitle title={t('file.section')} />
      <RowGroup>
        <ListRow
          leading={<GlyphTile icon={FileUp} />}
          title={t('file.title')}
          detail={t('file.detail')}
          onPress={() => props.navigation.navigate('ImportFile')}
        />
      </RowGroup>
      <Text variant="caption" color="quiet" centered>
        {t('promise')}
      </Text>
    </Page>
  );
}
