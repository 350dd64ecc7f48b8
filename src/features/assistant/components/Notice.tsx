import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { radius, size, space, tintOf, useLook, type Tone } from '../../../theme';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title?: string;
  text: string;
  /** A screen reader speaks it as soon as it appears. */
  urgent?: boolean;
  children?: ReactNode;
}

/** A banner that never scrolls away, so its text grows less and leaves room for the chat. */
export function Notice({ icon, tone, title, text, urgent, children }: NoticeProps) {
  const { colors } = useLook();
  useAnnouncement(urgent ? [title, text].filter(Boolean).join('\n') : undefined);
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      style={{
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.button,
        backgroundColor: colors[tintOf(tone)],
      }}
    >
      <Glyph icon={icon} color={tone} size={title ? size.icon : size.iconSmall} />
      <Column fill>
        {title ? (
          <Text variant="bar" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="subtitle" color={title ? 'text' : tone}>
          {text}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
