import { formatPence } from '@hobandhatch/domain/platform/money.js';
import {
  findLowestLeaseCost,
  LEASE_COST_NOTE,
  listLeaseCosts,
} from '@hobandhatch/domain/sales/leaseCosts.js';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useShopQuery } from '../api/shop.js';
import { createStyles } from '../theme/theme.js';
import { InlineAction } from './InlineAction.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

function TermRow({ termMonths, weeklyPence, monthlyPence, totalPence }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.term}>
      <View style={styles.termLine}>
        <Text variant="bodyStrong">{`${termMonths} months`}</Text>
        <Text variant="bodyStrong" color="primary">{`${formatPence(monthlyPence)} a month`}</Text>
      </View>
      <View style={styles.termLine}>
        <Text variant="caption" color="secondary">{`About ${formatPence(weeklyPence)} a week`}</Text>
        <Text variant="caption" color="secondary">{`${formatPence(totalPence)} in total`}</Text>
      </View>
    </View>
  );
}

/**
 * The lowest weekly cost of leasing goods of `netPence`, which opens each term's monthly and total cost.
 * It is absent below the lease minimum and without lease rates. `hint` tells the customer how to apply.
 */
export const LeaseCost = memo(({ netPence, hint }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leaseRates = useShopQuery().data?.leaseRates ?? [];
  const lowestCost = findLowestLeaseCost(leaseRates, netPence);
  if (!lowestCost) return null;
  return (
    <>
      <InlineAction
        icon="calculator-outline"
        label={`Lease from ${formatPence(lowestCost.weeklyPence)} a week ex\u00A0VAT`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet isOpen title="Lease costs" onClose={() => setIsSheetOpen(false)}>
          <Text color="secondary">{`To lease ${formatPence(netPence)}. ${LEASE_COST_NOTE}`}</Text>
          <View>
            {listLeaseCosts(leaseRates, netPence).map((cost) => (
              <TermRow key={cost.termMonths} {...cost} />
            ))}
          </View>
          {Boolean(hint) && <Text color="secondary">{hint}</Text>}
        </Sheet>
      )}
    </>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  term: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  termLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
