import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'value' | 'trailing' | 'onPress'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: size.control,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.action, alignItems: 'flex-end' },
  thumb: {
    width: size.iconLarge,
    height: size.iconLarge,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
