import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useLook, type Space } from '../theme';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: LayoutProps) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      gap="sm"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

/** Lays its children out in the language's direction, with no restart. Each root view needs one. */
export function Directed({ style, ...rest }: ViewProps) {
  const { direction } = useLook();
  return <View {...{ dir: direction }} style={[{ flex: 1, direction }, style]} {...rest} />;
}
