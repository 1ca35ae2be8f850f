import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics.js';
import { Heading, Text } from './Text.js';
import { Touchable } from './Touchable.js';

function SectionLink({ label, ...props }) {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

/** A titled part of a screen, without a box. `link`, a `{ label, onPress }`, sits beside the title. */
export function Section({ title, link, children }) {
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Heading>{title}</Heading>
        {link && <SectionLink {...link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  link: { justifyContent: 'center' },
});
