import { View } from 'react-native';
import { faded, radius, size, useLook } from '../theme';
import { Text } from './Text';

const HUES = ['glucose', 'pressure', 'weight', 'sleep', 'activity', 'heart'] as const;

/** A person's initials, on a colour that stays theirs. */
export function Monogram({ name }: { name: string }) {
  const { colors } = useLook();
  const words = name
    .trim()
    .split(/\s+/)
    .filter((word, _, all) => all.length === 1 || !word.endsWith('.'));
  const initials = words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('\u200c');
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const ground = faded(colors[HUES[sum % HUES.length] ?? 'action'], 0.18);
  return (
    <View
      aria-hidden
      style={{
        width: size.touch,
        height: size.touch,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: ground,
      }}
    >
      <Text variant="subtitle" weight="Bold">
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
