import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = { plain: 'text', tinted: 'primary', selected: 'onPrimary', disabled: 'secondary' };

/** A chip that is lower than its touch target, so rows of them need no gap. With `isSelected`, it is a toggle. */
export function CompactChip({ label, count, icon, trailingIcon, variant = 'plain', isSelected, ...props }) {
  const styles = useStyles();
  const appearance = (isSelected && 'selected') || (props.disabled && 'disabled') || variant;
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, styles[appearance]]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant={props.disabled ? 'caption' : 'captionStrong'} color={color}>
          {count === undefined ? label : `${label} (${formatCount(count)})`}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function CompactChipGroup(props) {
  return <View {...props} style={useStyles().group} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.primaryFill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderStyle: 'dashed' },
}));
