import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useLook, type Theme } from '../theme';

type Choice = string | number | boolean | undefined;

/**
 * Declares a style that follows from the theme and a few props. Each combination is built once, so
 * that the renderer knows it by identity and need not read it again.
 */
export function variedStyle<Choices extends Choice[], Style extends TextStyle | ViewStyle>(
  build: (theme: Theme, ...choices: Choices) => Style,
) {
  const built = new WeakMap<Theme, Map<string, Style>>();
  return function useStyle(...choices: Choices): Style {
    const theme = useLook();
    let styles = built.get(theme);
    if (!styles) built.set(theme, (styles = new Map()));
    const key = choices.join();
    let style = styles.get(key);
    if (!style) styles.set(key, (style = StyleSheet.create({ own: build(theme, ...choices) }).own));
    return style;
  };
}
