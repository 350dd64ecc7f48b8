import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius, size, space, tintOf, useLook, type Tone } from '../theme';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  title: string;
  detail?: string;
  icon: LucideIcon;
  tone?: Tone;
  /** The whole banner is this action's button. */
  action?: { label: string; onPress(): void };
  /** A screen reader speaks it as soon as it appears. */
  urgent?: boolean;
}

export function Banner({ title, detail, icon, tone = 'action', action, urgent }: BannerProps) {
  const { colors, largeText } = useLook();
  useAnnouncement(urgent ? [title, detail].filter(Boolean).join('\n') : undefined);
  const live = urgent ? 'assertive' : undefined;
  const style = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors[tintOf(tone)],
  } as const;
  const actionText = action && (
    <Text variant="label" weight="Bold" color={tone} style={!largeText && { maxWidth: '35%' }}>
      {action.label}
    </Text>
  );
  const content = (
    <>
      {!largeText && <Glyph icon={icon} color={tone} />}
      <Column fill gap="xxs">
        <Text variant="label" weight="SemiBold" color={detail ? 'text' : tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="quiet">
            {detail}
          </Text>
        ) : null}
        {largeText && actionText}
      </Column>
      {!largeText && actionText}
    </>
  );
  return action ? (
    <Tappable style={style} aria-live={live} onPress={action.onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={style} role={urgent ? 'alert' : undefined} aria-live={live}>
      {content}
    </View>
  );
}
