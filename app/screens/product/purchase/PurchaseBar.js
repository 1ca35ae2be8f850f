import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createStyles } from '../../../theme/theme.js';
import { ItemButton } from './itemButtons.js';
import { useDoubleTapGuard } from './useDoubleTapGuard.js';

// The width that a five-figure total and two buttons need.
const MIN_SINGLE_ROW_WIDTH = 350;

function RunningTotal({ unitExVatPence, qty, isStartingPrice, style }) {
  const amount = formatPence(calculateLineNet({ unitExVatPence, qty }));
  const name = isStartingPrice ? 'From' : 'Total';
  useAnnouncement(`${name} ${amount} ex VAT`);
  const caption = qty === 1 ? name : `${qty} ${isStartingPrice ? 'from' : 'items'}`;
  return (
    <View testID="running-total" accessible style={style}>
      <Text variant="caption" color="secondary">{`${caption}, ex VAT`}</Text>
      <Text variant="heading" color="primary">
        {amount}
      </Text>
    </View>
  );
}

const ItemName = memo(({ title, sku }) => {
  return (
    <View style={useStyles().half}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {sku}
      </Text>
    </View>
  );
});

/**
 * The running total beside the screen's main `action` and optional `secondaryAction`, each the props of a Button.
 * `price`, the props of a Price, replaces the line's own. With `isWide`, the left half of a tablet names the item.
 */
export function PurchaseBar({ purchase: { line, saleState }, price, action, secondaryAction, isWide }) {
  const styles = useStyles();
  const { isTablet, contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isStacked = Boolean(secondaryAction) && contentWidth / fontScale < MIN_SINGLE_ROW_WIDTH;
  const guardAction = useDoubleTapGuard();
  const unitExVatPence = price ? price.exVatPence : line.unitExVatPence;
  const isNamed = isWide && isTablet;
  const controls = (
    <View style={[styles.controls, isNamed && styles.half]}>
      {saleState !== 'discontinued' && unitExVatPence !== null && (
        <RunningTotal
          unitExVatPence={unitExVatPence}
          qty={line.qty}
          isStartingPrice={price?.isStartingPrice}
          style={isStacked ? styles.totalRow : styles.total}
        />
      )}
      <View style={styles.buttons}>
        {secondaryAction && (
          <ItemButton variant="outline" {...guardAction(secondaryAction)} style={styles.button} />
        )}
        <ItemButton {...guardAction(action)} style={styles.mainButton} />
      </View>
    </View>
  );
  if (!isNamed) return controls;
  return (
    <View style={styles.halves}>
      <ItemName title={line.title} sku={line.sku} />
      {controls}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  halves: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  half: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  total: { flexGrow: 1 },
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', width: '100%' },
  buttons: { flexDirection: 'row', flexGrow: 2, gap: spacing.sm, maxWidth: '100%' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  mainButton: { flexGrow: 3, flexShrink: 1, minWidth: 112, paddingHorizontal: spacing.md },
}));
