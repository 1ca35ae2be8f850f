import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { useComparedItems } from '../../stores/compareStore.js';
import { sizes, spacing } from '../../theme/metrics.js';
import { createStyles } from '../../theme/theme.js';

/** The space that a list leaves at its end, so that its last row scrolls clear of the tray. */
export const COMPARE_TRAY_CLEARANCE = sizes.button + spacing.lg;

/** A floating button over a product list, present while the tray holds a product. */
export function CompareTray({ isTab }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const itemCount = useComparedItems().length;
  if (itemCount === 0) return null;
  return (
    <Button
      label={`Compare (${itemCount})`}
      icon="git-compare-outline"
      onPress={() => navigation.navigate('Compare')}
      style={[styles.tray, !isTab && { marginBottom: insets.bottom }]}
    />
  );
}

const useStyles = createStyles(({ shadows }) => ({
  tray: { position: 'absolute', right: spacing.lg, bottom: spacing.xl, boxShadow: shadows.raised },
}));
