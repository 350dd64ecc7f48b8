import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '../theme';
import { Column, type LayoutProps } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

const SetOverhang = createContext<(overhang: number) => void>(() => undefined);

/** The outlined card that content sits in. */
export function Panel({ style, ...rest }: LayoutProps) {
  const styles = useStyles();
  const [overhang, setOverhang] = useState(0);
  const widened = overhang > 0 && { marginHorizontal: -overhang };
  return (
    <SetOverhang value={setOverhang}>
      <Column gap="md" style={[styles.panel, widened, style]} {...rest} />
    </SetOverhang>
  );
}

/**
 * The style that makes a child of a page's panel at least this wide. It takes the panel's padding
 * and, on a narrow phone, widens the panel into the page's margins.
 */
export function usePanelRoom(width: number) {
  const setOverhang = useContext(SetOverhang);
  const spare = (useSafeAreaFrame().width - width) / 2 - size.line;
  const clamped = (lacking: number) => Math.min(space.lg, Math.max(0, lacking));
  const overhang = clamped(space.lg - spare);
  useLayoutEffect(() => {
    setOverhang(overhang);
    return () => setOverhang(0);
  }, [setOverhang, overhang]);
  return { marginHorizontal: -clamped(2 * space.lg - spare) };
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
