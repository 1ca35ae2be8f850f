import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { RowLabel } from './RowLabel.js';
import { Touchable } from './Touchable.js';

/** One of several exclusive choices. `leading` and `trailing` flank the text, and `children` follow it. */
export function RadioRow({
  label,
  description,
  leading,
  trailing,
  isSelected,
  isDisabled,
  children,
  style,
  ...props
}) {
  const styles = useStyles();
  const uncheckedIcon = isDisabled ? 'ban-outline' : 'ellipse-outline';
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(isSelected)}
      disabled={isDisabled}
      {...props}
      style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      {leading}
      <RowLabel label={label} description={description} isDisabled={isDisabled}>
        {children}
      </RowLabel>
      {trailing}
      <Icon
        name={isSelected ? 'checkmark-circle' : uncheckedIcon}
        size={24}
        color={isSelected ? 'primary' : 'fieldBorder'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  disabled: { backgroundColor: colors.background },
}));
