import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A toggle for filters and tabs within a screen. */
export function Chip({ label, icon, count, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...props}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="bodyStrong" color={color}>
        {count === undefined ? label : `${label} (${count})`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
