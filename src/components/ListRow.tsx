import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { size, space, useLook } from '../theme';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  /** The current choice, shown at the end. */
  value?: string;
  icon?: LucideIcon;
  /** Like `icon`, it gives way to large text. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  danger,
  disabled,
  onPress,
  ...rest
}: ListRowProps) {
  const { largeText } = useLook();
  const valueText = value !== undefined && (
    <Text variant="detail" color="quiet" style={!largeText && styles.value}>
      {value}
    </Text>
  );
  const titleText = <Text color={danger ? 'danger' : 'text'}>{title}</Text>;
  const detailText = detail ? (
    <Text variant="caption" color="quiet">
      {detail}
    </Text>
  ) : null;
  const end = trailing ?? (onPress && <Glyph icon={ChevronRight} color="quiet" directional />);
  const content = largeText ? (
    <Column fill gap="xxs">
      <Row>
        <Column fill>{titleText}</Column>
        {end}
      </Row>
      {detailText}
      {valueText}
    </Column>
  ) : (
    <>
      {leading}
      {icon && <Glyph icon={icon} color={danger ? 'danger' : 'action'} />}
      <Column fill gap="xxs">
        {titleText}
        {detailText}
      </Column>
      {valueText}
      {end}
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress} disabled={disabled} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.mainButton,
    paddingVertical: space.md,
  },
  value: { maxWidth: '45%' },
});
