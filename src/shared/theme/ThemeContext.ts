import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
