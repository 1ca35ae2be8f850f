import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics.js';
import { createStyles } from '../theme/theme.js';

const GAP_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

/** A column. `gap` is a key of the spacing scale; `isFlexible` takes the parent's remaining space. */
export function Stack({ gap = 'md', isFlexible, style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[GAP_STYLES[gap], isFlexible && styles.flexible, style]} />;
}

/** Like Stack, as a row with its children centred vertically. `isSpread` pushes them to both ends. */
export function Row({ gap = 'md', isFlexible, isSpread, isWrapping, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        GAP_STYLES[gap],
        isFlexible && styles.flexible,
        styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
}));
