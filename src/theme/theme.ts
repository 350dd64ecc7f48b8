import { directionOf, type Language } from '@daykeel/domain';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './colors';
import { typeface } from './typography';

export function createTheme(scheme: 'light' | 'dark', language: Language, textScale: number) {
  return {
    scheme,
    language,
    colors: palettes[scheme],
    direction: directionOf(language),
    font: typeface(language, textScale),
    textScale,
    /** Text is so large that things side by side should stack. */
    largeText: textScale >= 1.3,
  } as const;
}
export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext(createTheme('light', 'en', 1));

export const useLook = (): Theme => useContext(ThemeContext);

/** Declares a component's styles from the theme; they are built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const built = new WeakMap<Theme, T>();
  return function useStyles(): T {
    const theme = useLook();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
