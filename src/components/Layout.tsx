import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useLook, type Space } from '../theme';
import { variedStyle } from './varied-style';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: LayoutProps) {
  return <View style={[useFlow(gap, align, justify), fill && styles.fill, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column align="center" gap="sm" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

/** Lays its children out in the language's direction, with no restart. Each root view needs one. */
export function Directed({ style, ...rest }: ViewProps) {
  const { direction } = useLook();
  return <View {...{ dir: direction }} style={[{ flex: 1, direction }, style]} {...rest} />;
}

const useFlow = variedStyle(
  (_theme, gap?: Space, align?: LayoutProps['align'], justify?: LayoutProps['justify']) => ({
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
  }),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
