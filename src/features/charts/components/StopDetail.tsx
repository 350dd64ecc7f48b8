import type { PeriodLength } from '@daykeel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { dotted } from '../../../i18n/medicine-text';
import { radius, size, space, themedStyles } from '../../../theme';
import { useStopLink } from '../hooks/use-stop-link';
import type { StopText } from '../words/stop-text';

interface StopDetailProps {
  text: StopText;
  flag?: string;
  length: PeriodLength;
}

/** The touched value's flag, source and note, and the way to it. */
export function StopDetail({ text, flag, length }: StopDetailProps) {
  const styles = useStyles();
  const link = useStopLink(length)(text);
  const facts = (
    <Column style={styles.facts}>
      <Text variant="label">{dotted(flag, text.about)}</Text>
      {text.note ? (
        <Text variant="caption" color="quiet">
          {text.note}
        </Text>
      ) : null}
    </Column>
  );
  if (!link) return <View style={styles.strip}>{facts}</View>;
  return (
    <Tappable style={styles.strip} onPress={link.open}>
      {facts}
      <Row gap="xxs">
        <Text variant="label" weight="SemiBold" color="action">
          {link.label}
        </Text>
        <Glyph icon={ChevronRight} color="action" size={size.iconSmall} directional />
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  strip: {
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'stretch' : 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  facts: { flexGrow: 1, flexShrink: 1 },
}));
