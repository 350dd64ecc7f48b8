import type { LucideIcon } from 'lucide-react-native';
import { radius, size, space, tintOf, useLook, type Tone } from '../theme';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { Text } from './Text';
import { variedStyle } from './varied-style';

/** A status in a word or two. */
export function Pill({
  label,
  tone = 'quiet',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const iconSize = Math.max(size.iconSmall, useLook().font('caption').fontSize);
  return (
    <Row gap="xs" style={usePillStyle(tone)}>
      {icon && <Glyph icon={icon} color={tone} size={iconSize} />}
      <Text variant="caption" weight="SemiBold" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const usePillStyle = variedStyle(({ colors }, tone: Tone) => ({
  maxWidth: '100%',
  paddingHorizontal: space.sm,
  paddingVertical: space.xxs,
  borderRadius: radius.field,
  backgroundColor: colors[tintOf(tone)],
}));
