import { ScrollView } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../theme/metrics.js';

/** One line of chips that scrolls sideways, through the gutters of the screen. */
export function ChipRow({ children }) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}
