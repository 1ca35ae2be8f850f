import { updateCheckoutChoice, useCheckoutStore } from '../../stores/checkoutStore.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { DepotBrowser } from './DepotBrowser.js';

/** Chooses the depot that the basket, or the quote `quoteId`, is collected from. */
export function DepotPickerScreen({ navigation, route }) {
  const { lines, replacesOrderId } = useCheckoutSource(route.params?.quoteId);
  const depotId = useCheckoutStore((state) => state.choice.depotId);
  const chooseDepot = (depot) => {
    updateCheckoutChoice({ depotId: depot.id });
    navigation.goBack();
  };
  return (
    <DepotBrowser
      title="Choose a depot"
      basket={{ lines, replacesOrderId }}
      initialDepotId={depotId}
      onChoose={chooseDepot}
    />
  );
}
