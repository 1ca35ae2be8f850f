import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { radii, shadows, sizes, spacing } from './metrics.js';
import { fonts, typography } from './typography.js';

const tokens = { spacing, radii, sizes, shadows, fonts, typography };
const lightTheme = { ...tokens, isDark: false, colors: lightColors };
const darkTheme = { ...tokens, isDark: true, colors: darkColors };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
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
