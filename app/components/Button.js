import { useIsOnline } from '../hooks/useIsOnline.js';
import { createStyles, useTheme } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary', border: 'transparent' },
  outline: { fill: 'surface', content: 'primary', border: 'primary' },
  tinted: { fill: 'primaryFill', content: 'primary', border: 'transparent' },
  danger: { fill: 'dangerFill', content: 'danger', border: 'transparent' },
  text: { fill: 'transparent', content: 'primary', border: 'transparent' },
};

/** A pill button. `requiresConnection` disables it offline, which every write needs. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  requiresConnection,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isUnavailable = Boolean(isDisabled || (requiresConnection && !isOnline));
  const { fill, content, border } = isUnavailable
    ? {
        fill: variant === 'text' ? 'transparent' : 'secondaryFill',
        content: 'secondary',
        border: 'transparent',
      }
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      disabled={isUnavailable || Boolean(isBusy)}
      aria-busy={isBusy}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <Text variant={isCompact ? 'bodyStrong' : 'subheading'} color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primaryPressed: { backgroundColor: colors.primaryPressed },
}));
