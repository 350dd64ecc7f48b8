import { LANGUAGE_NAMES } from '@daykeel/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { EraseCopySheet } from '../../../components/EraseCopySheet';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useWording } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useSessionState } from '../../../services/session/use-session';
import { size, space, useLook } from '../../../theme';
import { LANGUAGE_OPTIONS, useDisplayChoices } from '../../settings/hooks/use-display-choices';
import { SunriseScene } from '../components/SunriseScene';

const PROMISES = [
  { key: 'remind', icon: BellRing, color: 'action' },
  { key: 'chart', icon: ChartLine, color: 'pressure' },
  { key: 'share', icon: Users, color: 'glucose' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { language } = useWording().choices;
  const [, choose] = useDisplayChoices();
  const [choosing, setChoosing] = useState(false);
  const [erasing, setErasing] = useState(false);
  const { largeText } = useLook();
  const session = useSessionState();
  const reason = session.status === 'signedOut' ? session.reason : undefined;
  const returning = reason === 'expired';

  return (
    <Page
      footer={
        <>
          <ActionButton
            label={t('welcome.create')}
            kind={returning ? 'tinted' : 'filled'}
            height="main"
            onPress={() => navigation.navigate('ChooseRole')}
          />
          <ActionButton
            label={t('signIn.submit')}
            kind={returning ? 'filled' : 'tinted'}
            height="main"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Row wrap justify="space-between" style={{ paddingTop: space.lg }}>
        <Row>
          <Logo size={size.iconTile} />
          <Text variant="heading">{t('common:appName')}</Text>
        </Row>
        <ActionButton
          kind="tinted"
          tone="quiet"
          height="compact"
          icon={Globe}
          label={LANGUAGE_NAMES[language]}
          onPress={() => setChoosing(true)}
        />
      </Row>
      {reason && (
        <Banner
          urgent
          icon={Info}
          tone="caution"
          title={t(`${reason}.title`)}
          detail={t(`${reason}.message`)}
        />
      )}
      {returning && (
        <ActionButton
          kind="plain"
          tone="quiet"
          height="compact"
          label={t('common:eraseCopy.title')}
          onPress={() => setErasing(true)}
        />
      )}
      <SunriseScene />
      <Text variant="title" role="heading" style={{ paddingTop: space.sm }}>
        {t('welcome.title')}
      </Text>
      {PROMISES.map(({ key, icon, color }) => (
        <Row key={key} gap="md">
          {!largeText && <GlyphTile icon={icon} color={color} />}
          <Column fill>
            <Text variant="strong">{t(`welcome.${key}.title`)}</Text>
            <Text variant="detail" color="quiet">
              {t(`welcome.${key}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
      <Column style={{ flexGrow: 1 }} justify="flex-end">
        <ActionButton
          kind="plain"
          tone="quiet"
          height="compact"
          label={t('welcome.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Column>
      {erasing && <EraseCopySheet onClose={() => setErasing(false)} />}
      {choosing && (
        <ChoiceSheet
          label={t('common:language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={next => choose({ language: next })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
