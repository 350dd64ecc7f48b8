import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { Column, type LayoutProps } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

/** The outlined card that content sits in. */
export function Panel({ style, ...rest }: LayoutProps) {
  return <Column gap="md" style={[useStyles().panel, style]} {...rest} />;
}

/** A panel that is one button. */
export function TappablePanel({ style, ...rest }: TappableProps) {
  return <Tappable style={[useStyles().panel, style]} {...rest} />;
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

/** A panel of rows with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.group]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  group: { paddingVertical: 0 },
  rule: { height: size.line, backgroundColor: colors.line },
}));
