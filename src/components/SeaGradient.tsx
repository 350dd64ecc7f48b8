import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useLook } from '../theme';

/** Defines Daykeel's blue-to-teal gradient for the SVG that holds it. */
export function SeaGradient({ id, diagonal }: { id: string; diagonal?: boolean }) {
  const { colors } = useLook();
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2={diagonal ? '1' : '0'}>
        <Stop offset="0" stopColor={colors.gaugeStart} />
        <Stop offset="1" stopColor={colors.gaugeEnd} />
      </LinearGradient>
    </Defs>
  );
}
