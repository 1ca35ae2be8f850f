import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { Button } from '../../../components/Button.js';
import { Price } from '../../../components/Price.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createStyles } from '../../../theme/theme.js';

function RunningTotal({ line: { unitExVatPence, qty, vatRate } }) {
  const styles = useStyles();
  const netPence = unitExVatPence === null ? null : calculateLineNet({ unitExVatPence, qty });
  useAnnouncement(netPence !== null && `Total ${formatPence(netPence)} ex VAT`);
  if (netPence === null) return null;
  return (
    <Stack testID="running-total" gap="xxs" style={styles.total}>
      {qty > 1 && <Text variant="captionStrong">Total for {qty}</Text>}
      <Price exVatPence={netPence} vatRate={vatRate} />
    </Stack>
  );
}

/**
 * The running total beside the screen's main `action`, which is the props of a Button.
 * With `isWide`, they fill the right half of a tablet, and the left half names the item.
 */
export function PurchaseBar({ purchase: { line, saleState }, action, isWide }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <Row gap="xl">
      {isWide && isTablet && (
        <Stack gap="xxs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {line.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {line.sku}
          </Text>
        </Stack>
      )}
      <Row gap="sm" isFlexible isWrapping>
        {saleState !== 'discontinued' && <RunningTotal line={line} />}
        <Button {...action} style={styles.action} />
      </Row>
    </Row>
  );
}

const useStyles = createStyles(() => ({ total: { flexGrow: 1 }, action: { flexGrow: 1, minWidth: '36%' } }));
