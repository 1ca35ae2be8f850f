import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { DepotBrowser } from './DepotBrowser.js';

/** Chooses the depot that an order is collected from. Its route parameters are those of the checkout. */
export function DepotPickerScreen({ navigation, route }) {
  const { lines, replacesOrderId, choice, updateChoice } = useCheckoutSource(route.params);
  const chooseDepot = (depot) => {
    updateChoice({ depotId: depot.id });
    navigation.goBack();
  };
  return (
    <DepotBrowser
      title="Choose a depot"
      basket={{ lines, replacesOrderId }}
      initialDepotId={choice.depotId}
      onChoose={chooseDepot}
    />
  );
}
