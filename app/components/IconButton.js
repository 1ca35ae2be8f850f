import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_BADGE_COUNT = 99;

/** Sits on the top right corner of its parent, and is absent for a `count` of 0. */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  const isCapped = count > MAX_BADGE_COUNT;
  return (
    <View aria-hidden style={[styles.badge, isCapped && styles.cappedBadge]}>
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
        {isCapped ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** A round button. `label` is its accessible name, and `isPlain` removes the disc. */
export function IconButton({
  icon,
  label,
  color = 'text',
  badgeCount,
  isPlain,
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={[styles.button, !isPlain && styles.disc, style]}
    >
      <Icon name={icon} size={21} color={isDisabled ? 'fieldBorder' : color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disc: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  cappedBadge: { right: -spacing.md },
}));
