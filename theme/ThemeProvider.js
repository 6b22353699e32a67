import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME } from './colors.js';

const SchemeContext = createContext('light');

/** appearance is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={appearance === 'system' ? systemScheme : appearance}>{children}</SchemeContext>
  );
}

export function useTheme() {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Returns a hook that gives the style sheet of buildStyles(colors) for the current scheme. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(SchemeContext)];
  };
}
