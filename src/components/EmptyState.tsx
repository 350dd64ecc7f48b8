import type { LucideIcon } from 'lucide-react-native';
import { size, space, type ColorName } from '../theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { GlyphTile } from './Glyph';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ActionButtonProps;
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps) {
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={{ flexGrow: 1, paddingVertical: space.xl }}
    >
      <GlyphTile icon={icon} color={color} size={size.hero} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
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
