import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { radii, shadows, sizes, spacing } from './metrics.js';
import { fonts, typography } from './typography.js';

const tokens = { spacing, radii, sizes, shadows, fonts, typography };
const lightTheme = { ...tokens, isDark: false, colors: lightColors };
const darkTheme = { ...tokens, isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(theme)`, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();
  const getStyles = (theme) => {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
  return function useStyles() {
    return getStyles(useTheme());
  };
}
