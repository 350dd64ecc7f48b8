import { ROLES } from '@daykeel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceSheet';
import { Glyph, GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { RowGroup, TappablePanel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useWording } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { size, useLook } from '../../../theme';
import { LANGUAGE_OPTIONS, useDisplayChoices } from '../../settings/hooks/use-display-choices';
import { Opening } from '../components/Opening';

const TILES = {
  patient: { icon: UserRound, color: 'action' },
  doctor: { icon: Stethoscope, color: 'glucose' },
  caregiver: { icon: HandHeart, color: 'heart' },
} as const;

export function ChooseRoleScreen({ navigation, route }: ScreenProps<'ChooseRole'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { largeText } = useLook();
  const { language } = useWording().choices;
  const [, choose] = useDisplayChoices();
  const proven = route.params?.proven;
  return (
    <Page title="">
      <Opening
        title={t('role.title')}
        message={proven ? t('role.unknownAddress', { email: proven.email }) : t('role.message')}
      />
      {ROLES.map(role => (
        <TappablePanel
          key={role}
          onPress={() => navigation.navigate('CreateAccount', { role, proven })}
        >
          <Row gap="md">
            {!largeText && <GlyphTile {...TILES[role]} size={size.mainButton} />}
            <Column fill gap="xxs">
              <Text variant="section">{t(`common:roles.${role}`)}</Text>
              <Text variant="detail" color="quiet">
                {t(`role.${role}`)}
              </Text>
            </Column>
            {!largeText && <Glyph icon={ChevronRight} color="quiet" directional />}
          </Row>
        </TappablePanel>
      ))}
      <RowGroup>
        <ChoiceRow
          icon={Globe}
          label={t('common:language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={next => choose({ language: next })}
        />
      </RowGroup>
    </Page>
  );
}
