import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { Rule } from './Panel';

interface GroupedRowProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a `RowGroup`'s card, for a list too long to mount at once. */
export function GroupedRow({ first, last, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Rule />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slice: {
    paddingHorizontal: space.lg,
    borderStartWidth: size.line,
    borderEndWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: size.line,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  last: {
    borderBottomWidth: size.line,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
}));
