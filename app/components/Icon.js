import { Ionicons } from '@react-native-vector-icons/ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/theme.js';

/** A decorative Ionicon. `color` is a key of the theme's colours. */
export const Icon = memo(({ name, size = 20, color = 'text' }) => {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});

/** An icon on a tinted disc. `tone` is primary, secondary, success, warning, danger or info. */
export function IconDisc({ name, tone = 'primary', size = 44 }) {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().disc, { width: size, height: size, backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={name} size={Math.round(size * 0.47)} color={tone} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
