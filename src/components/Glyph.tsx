import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { faded, radius, size as sizes, useLook, type ColorName } from '../theme';

interface GlyphProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Points along the reading direction, so it flips for Arabic. */
  directional?: boolean;
}

/** A decorative icon; whatever holds it carries the label. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  color = 'text',
  size = sizes.icon,
  directional,
}: GlyphProps) {
  const { colors, direction } = useLook();
  return (
    <View aria-hidden style={directional && direction === 'rtl' && { transform: [{ scaleX: -1 }] }}>
      <Icon color={colors[color]} size={size} />
    </View>
  );
});

/** An icon on a rounded tint of its own colour. */
export function GlyphTile({ icon, color = 'action', size = sizes.iconTile }: GlyphProps) {
  const { colors } = useLook();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: (size * radius.field) / sizes.iconTile,
        // Caution is a brown, which fades to mud.
        backgroundColor: color === 'caution' ? colors.cautionTint : faded(colors[color], 0.15),
      }}
    >
      <Glyph icon={icon} color={color} size={size / 2} />
    </View>
  );
}
