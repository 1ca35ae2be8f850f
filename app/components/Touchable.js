import { Pressable } from 'react-native';
import { createStyles } from '../theme/theme.js';

/** A Pressable with the minimum touch target and pressed feedback. Its role defaults to button. */
export function Touchable({ style, pressedStyle, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
}));
