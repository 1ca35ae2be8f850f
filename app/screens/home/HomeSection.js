import { ScrollView } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { sizes, spacing } from '../../theme/metrics.js';

/** `link` is the optional props of a text button beside the title. */
export function HomeSection({ title, link, children }) {
  return (
    <Stack gap="xxs">
      <Row isSpread style={{ minHeight: sizes.touchTarget }}>
        <Heading>{title}</Heading>
        {link && <Button variant="text" isCompact {...link} style={{ marginRight: -spacing.md }} />}
      </Row>
      {children}
    </Stack>
  );
}

/** A line of cards, each `itemWidth` wide, that scrolls sideways through the gutters and snaps to a card. */
export function Rail({ itemWidth, children }) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth + spacing.md}
      decelerationRate="fast"
      style={{ flexGrow: 0, marginHorizontal: -gutter, marginBottom: -spacing.md }}
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: gutter, paddingBottom: spacing.lg }}
    >
      {children}
    </ScrollView>
  );
}
