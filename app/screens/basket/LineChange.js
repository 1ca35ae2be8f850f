import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';
import { acceptBasketPrices, removeBasketLine, setBasketLineQuantity } from '../../stores/basketStore.js';
import { BASKET_SOURCE_ID, updateCheckoutChoice, useCheckoutChoice } from '../../stores/checkoutStore.js';

/** Marks one `change` of a line from `markLineChanges`, with the buttons that resolve it. */
export function LineChange({ change, line, currentLine, onEditOptions }) {
  const navigation = useNavigation();
  const isCollection = Boolean(useCheckoutChoice(BASKET_SOURCE_ID).depotId);
  const removeFix = { label: 'Remove it', onPress: () => removeBasketLine(line) };
  const reduceFix = {
    label: `Reduce to ${change.maxQty}`,
    onPress: () => setBasketLineQuantity(line, change.maxQty),
  };
  const depotFix = {
    label: isCollection ? 'Choose another depot' : 'Check the depots',
    onPress: () => navigation.navigate('DepotPicker'),
  };
  const deliveryFix = {
    label: 'Switch to delivery',
    onPress: () => updateCheckoutChoice(BASKET_SOURCE_ID, { depotId: null }),
  };
  const fixesByKind = {
    price: [{ label: 'Accept new price', onPress: () => acceptBasketPrices([currentLine]) }],
    stock: [
      change.maxQty > 0 ? reduceFix : removeFix,
      !line.isMadeToOrder && depotFix,
      isCollection && deliveryFix,
    ],
    // A selection change without `problems` is a delivery-only choice.
    selection: [!change.problems && deliveryFix, { label: 'Choose again', onPress: onEditOptions }],
    unavailable: [removeFix],
  };
  return <Notice isPlain tone="warning" message={change.message} actions={fixesByKind[change.kind]} />;
}
