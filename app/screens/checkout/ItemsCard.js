import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatItemCount } from '@hobandhatch/domain/platform/wording.js';
import { countItems } from '@hobandhatch/domain/sales/basketEdits.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { LineItemList } from '../../components/LineItem.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

const MAX_TILES = { phone: 3, tablet: 4 };
const MAX_EXPANDED_LINES = 2;

function Thumbnails({ lines }) {
  const styles = useStyles();
  const maxTileCount = useLayout().isTablet ? MAX_TILES.tablet : MAX_TILES.phone;
  const shownLines = lines.length > maxTileCount ? lines.slice(0, maxTileCount - 1) : lines;
  return (
    <Row aria-hidden gap="xs">
      {shownLines.map((line, index) => (
        <ProductImage key={index} url={line.imageUrl} style={styles.tile} />
      ))}
      {shownLines.length < lines.length && (
        <View style={[styles.tile, styles.countTile]}>
          <Text
            variant="bodyStrong"
            color="primary"
            maxFontSizeMultiplier={1.3}
          >{`+${lines.length - shownLines.length}`}</Text>
        </View>
      )}
    </Row>
  );
}

/** The thumbnails of `lines`, which expand to their choices and prices. A tablet starts a short list expanded. */
export function ItemsPreview({ lines }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const [isExpanded, setIsExpanded] = useState(isTablet && lines.length <= MAX_EXPANDED_LINES);
  return (
    <Card style={styles.preview}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Thumbnails lines={lines} />
        <Stack gap="xxs" isFlexible>
          <Text variant="bodyStrong">{formatItemCount(countItems(lines))}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {summarizeLines(lines)}
          </Text>
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Touchable>
      {isExpanded && <Divider />}
      {isExpanded && <LineItemList lines={lines} />}
    </Card>
  );
}

export function ItemsCard({ lines }) {
  return (
    <Card title="Your order" action={<Text color="secondary">{formatItemCount(countItems(lines))}</Text>}>
      <LineItemList lines={lines} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: { paddingVertical: spacing.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 52, height: 52, borderRadius: radii.md },
  countTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryFill },
}));
