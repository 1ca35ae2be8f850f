import { Text as NativeText } from 'react-native';
import { createStyles } from '../theme/theme.js';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of the theme's typography, and `color` a key of its colours. */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const colorStyles = useColorStyles();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.base, styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

/** Level 1 is the screen's title, which the header supplies. */
export function Heading({ level = 2, variant = 'heading', ...props }) {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const useColorStyles = createStyles(({ colors: { brandGradient, ...colors } }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
}));
