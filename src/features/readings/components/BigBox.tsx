import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radius, size, themedStyles } from '../../../theme';

interface BigBoxProps {
  label: string;
  caption?: string;
  /** Asks the person to check it against the device. */
  doubtful?: boolean;
  children: ReactNode;
}

/** The words above and below a large field, which says them itself to a screen reader. */
export function BigBox({ label, caption, doubtful, children }: BigBoxProps) {
  const { t } = useTranslation('readings');
  return (
    <Column gap="xs">
      <Text variant="label" centered aria-hidden>
        {label}
      </Text>
      {children}
      {caption ? (
        <Text variant="caption" color="quiet" centered>
          {caption}
        </Text>
      ) : null}
      {doubtful && (
        <Row gap="xs" justify="center">
          <Glyph icon={TriangleAlert} color="caution" size={size.iconSmall} />
          <Text variant="caption" weight="SemiBold" color="caution">
            {t('form.doubtful')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export const useBigBoxStyles = themedStyles(({ colors, font }) => ({
  box: {
    minHeight: size.hero,
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: size.ring,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  input: {
    fontFamily: font('figure').fontFamily,
    fontSize: font('figure').fontSize,
    width: '100%',
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  doubtful: { borderColor: colors.caution, backgroundColor: colors.cautionTint },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.danger },
}));
