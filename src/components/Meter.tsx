import { View } from 'react-native';
import { radius, space, useLook, type ColorName } from '../theme';

/** A bar filled to `share`, from 0 to 1. */
export function Meter({
  label,
  share,
  color = 'action',
}: {
  label: string;
  share: number;
  color?: ColorName;
}) {
  const { colors } = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const bar = { height: space.sm, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
