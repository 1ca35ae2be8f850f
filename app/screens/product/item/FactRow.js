import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { createStyles } from '../../../theme/theme.js';

/**
 * An icon beside a `label` in the typography `variant`, over an optional caption `note`. `tone` colours the icon and
 * label. With `onPress` the row is a button, which ends in `actionLabel` or a chevron.
 */
export const FactRow = memo(({ icon, tone, label, note, variant = 'body', actionLabel, ...controlProps }) => {
  const styles = useStyles();
  const isButton = Boolean(controlProps.onPress);
  const Container = isButton ? Touchable : View;
  return (
    <Container accessible {...controlProps} style={[styles.row, isButton && styles.button]}>
      <Icon name={icon} size={18} color={tone ?? 'primary'} />
      <View style={styles.text}>
        <Text variant={variant} color={tone}>
          {label}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Text variant="bodyStrong" color="primary">
          {actionLabel}
        </Text>
      )}
      {isButton && !actionLabel && <Icon name="chevron-forward" size={16} color={tone ?? 'secondary'} />}
    </Container>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The touch target extends into the gaps above and below.
  button: { marginVertical: -spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1 },
}));
