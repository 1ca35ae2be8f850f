import { useBasketLines } from '../../stores/basketStore.js';
import { updateFulfilmentChoice, useCheckoutStore } from '../../stores/checkoutStore.js';
import { DepotBrowser } from './DepotBrowser.js';

export function DepotPickerScreen({ navigation }) {
  const lines = useBasketLines();
  const depotId = useCheckoutStore((state) => state.choice.depotId);
  const chooseDepot = (depot) => {
    updateFulfilmentChoice({ depotId: depot.id });
    navigation.goBack();
  };
  return (
    <DepotBrowser title="Choose a depot" basket={{ lines }} initialDepotId={depotId} onChoose={chooseDepot} />
  );
}
