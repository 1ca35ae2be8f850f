import { Button } from '../../components/Button.js';
import { confirmAddition } from '../../hooks/confirmAddition.js';
import { useOpenProduct } from '../../hooks/useOpenProduct.js';
import { useRequestQuote } from '../../hooks/useRequestQuote.js';
import { addBasketLine } from '../../stores/basketStore.js';

/** The next step towards buying `product`, a result of `buildComparedProduct`. */
export function BuyButton({ product }) {
  const openProduct = useOpenProduct();
  const requestQuote = useRequestQuote();
  const { line, saleState } = product;

  function getAction() {
    const openAction = { variant: 'outline', onPress: () => openProduct(product) };
    if (saleState === 'discontinued' || saleState === 'outOfStock')
      return { ...openAction, label: 'View product' };
    if (!line) return { ...openAction, label: 'Choose options' };
    if (saleState === 'quoteOnly') {
      return { label: 'Request a quote', requiresConnection: true, onPress: () => requestQuote([line]) };
    }
    return { label: 'Add to basket', onPress: () => addBasketLine(line) && confirmAddition() };
  }

  const action = getAction();
  return (
    <Button {...action} aria-label={`${action.label}: ${product.title}`} isCompact style={{ flexGrow: 1 }} />
  );
}
