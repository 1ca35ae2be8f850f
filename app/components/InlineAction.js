import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A text button that lines up with the explanation above it. `children` follow the label. */
export function InlineAction({ icon, label, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.action}>
      <Icon name={icon} size={16} color="primary" />
      <View style={styles.content}>
        <Text variant="bodyStrong" color="primary">
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    // The touch target extends into the container's padding.
    marginBottom: -spacing.sm,
  },
  content: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
}));
