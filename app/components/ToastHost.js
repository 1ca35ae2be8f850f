import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceText } from '../hooks/useAnnouncement.js';
import { hideToast, useFeedbackStore } from '../stores/feedbackStore.js';
import { createStyles } from '../theme/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const TOAST_DURATION_MS = 4000;
// Clears a screen's footer and the tab bar.
const BOTTOM_OFFSET = 164;

/** Renders the toast that `showToast` opened. Touches pass through it, except on its action. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useFeedbackStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    announceText(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const runAction = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View role="status" style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row gap="sm" style={styles.toast}>
        <Row gap="sm" isFlexible style={styles.message}>
          <Icon name={toast.icon} color="background" />
          <Text variant="bodyStrong" color="background">
            {toast.message}
          </Text>
        </Row>
        {toast.action && <Button label={toast.action.label} variant="tinted" isCompact onPress={runAction} />}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 460,
    minHeight: sizes.field,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { pointerEvents: 'none' },
}));
