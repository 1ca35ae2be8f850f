import { explainUnavailability } from '@hobandhatch/domain/options/availability.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { createStyles } from '../../../theme/theme.js';

/** Says which selections rule out `choice`, and offers the switch. `isNamed` adds the choice's label. */
export function UnavailableReason({ field, choice, isNamed, style }) {
  const styles = useStyles();
  const { product, option, allSelections, actions } = field;
  const { message } = useMemo(
    () => explainUnavailability(product, allSelections, choice.id),
    [product, allSelections, choice],
  );
  return (
    <View style={[styles.panel, style]}>
      <Text variant="caption" color="secondary">
        {isNamed && <Text variant="captionStrong">{choice.label}: </Text>}
        {message}
      </Text>
      <Touchable
        aria-label={`Switch to this: ${choice.label}`}
        onPress={() => actions.setSwitchTarget({ option, choice })}
        style={styles.action}
      >
        <Icon name="swap-horizontal" size={16} color="primary" />
        <Text variant="bodyStrong" color="primary">
          Switch to this
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  action: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
}));
