import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { useState } from 'react';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { RowLabel } from '../../../components/RowLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { Row } from '../../../components/Stack.js';
import { StockPill } from '../../../components/StockPill.js';
import { Text } from '../../../components/Text.js';
import { FactRow } from '../item/FactRow.js';
import { describeCollection, formatDepotName, useNearestDepots } from './useNearestDepots.js';

function DepotStockSheet({ depots, depotQuantities, onClose }) {
  return (
    <Sheet isOpen title="Where to collect it" onClose={onClose}>
      {depots.map((depot) => (
        <Row key={depot.id} accessible>
          <RowLabel label={formatDepotName(depot)} description={formatAddress(depot)} />
          <StockPill product={{ stock: depotQuantities[depot.id] }} isPlain />
        </Row>
      ))}
      <Text color="secondary">Collection is free. Choose Click and collect at checkout.</Text>
    </Sheet>
  );
}

/** The nearest depot that can supply an item with `stockStatus`. It opens the list of all that can. */
export const ItemCollection = memoizeByValue(({ stockStatus: { delivery, depotQuantities }, postcode }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allDepots = useNearestDepots(postcode);
  const depots = allDepots.filter(({ id }) => id in depotQuantities);
  const isDeliverable = delivery !== 'soldOut';
  if (depots.length === 0) {
    return (
      isDeliverable &&
      allDepots.length > 0 && <FactRow icon="storefront-outline" tone="secondary" label="Delivery only" />
    );
  }
  return (
    <>
      <FactRow
        icon="storefront-outline"
        variant={isDeliverable ? 'body' : 'bodyStrong'}
        label={describeCollection(depots)}
        note={!isDeliverable && 'Collection only'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DepotStockSheet
          depots={depots}
          depotQuantities={depotQuantities}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
