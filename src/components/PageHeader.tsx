import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createTheme, size, space, ThemeContext, useLook } from '../theme';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface PageHeaderProps {
  title: string;
  /** A quiet line with the title, such as the date. */
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

const LARGEST_SCALE = 1.3;

/** A header never scrolls away, so its buttons grow no more than its title does. */
function HeaderSized({ children }: { children: ReactNode }) {
  const look = useLook();
  const capped = useMemo(
    () =>
      look.textScale > LARGEST_SCALE
        ? createTheme(look.scheme, look.language, LARGEST_SCALE)
        : look,
    [look],
  );
  return <ThemeContext value={capped}>{children}</ThemeContext>;
}

export function TitleHeader({ title, subtitle, actions }: PageHeaderProps) {
  const { largeText } = useLook();
  const subtitleText = subtitle ? (
    <Text variant="subtitle" color="quiet" style={largeText && styles.ownLine}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <Row wrap justify="space-between" style={styles.header}>
      {largeText && subtitleText}
      <Column style={styles.title}>
        {!largeText && subtitleText}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Column>
      <Row wrap style={styles.actions}>
        <HeaderSized>{actions}</HeaderSized>
      </Row>
    </Row>
  );
}

export function BackHeader({ title, subtitle, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <RoundButton
        icon={ChevronLeft}
        label={t('back')}
        directional
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        {title ? (
          <Text variant="bar" role="heading" centered={!largeText} numberOfLines={3}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="subtitle" color="quiet" centered={!largeText}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row justify="flex-end" style={!largeText && styles.balance}>
        <HeaderSized>{actions}</HeaderSized>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
  title: { maxWidth: '100%', minHeight: size.touch, justifyContent: 'center' },
  actions: { maxWidth: '100%' },
  ownLine: { width: '100%', marginBottom: -space.xs },
  balance: { minWidth: size.touch },
});
