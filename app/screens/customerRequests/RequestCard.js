import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Pill } from '../../components/Pill.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';

/** A quote, lease request or form in a list. `status` is `{ label, tone }`. */
export function RequestCard({ title, totalPence, status, caption, lines, lineCount, onPress, children }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="xs" isSpread isWrapping>
        <Text variant="subheading">{title}</Text>
        {totalPence != null && (
          <Text variant="heading" color="primary">
            {formatPence(totalPence)}
            <Text variant="caption" color="secondary">
              {' inc VAT'}
            </Text>
          </Text>
        )}
      </Row>
      <Row>
        <ProductImage url={lines[0].imageUrl} style={styles.image} />
        <Stack isFlexible>
          <Text numberOfLines={2}>{summarizeLines(lines, lineCount)}</Text>
          {children}
        </Stack>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <Row gap="xs" isSpread isWrapping>
        <Pill {...status} />
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { flexGrow: 1 }, image: { width: 56, height: 56 } }));
