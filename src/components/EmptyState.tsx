import type { LucideIcon } from 'lucide-react-native';
import { size, space, useLook, type ColorName } from '../theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { GlyphTile } from './Glyph';
import { Column } from './Layout';
import { Text } from './Text';

/** Centred text reads best in short lines. */
const LINE_LENGTH = 300;

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ActionButtonProps;
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps) {
  const { textScale } = useLook();
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={{ flexGrow: 1, paddingVertical: space.xl }}
    >
      <GlyphTile icon={icon} color={color} size={size.hero} />
      <Column gap="xs" style={{ width: '100%', maxWidth: LINE_LENGTH * textScale }}>
        <Text variant="section" centered>
          {title}
        </Text>
        {message ? (
          <Text color="quiet" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <ActionButton {...action} />}
    </Column>
  );
}
