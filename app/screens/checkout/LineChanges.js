import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { markLineChanges } from '@hobandhatch/domain/sales/basketChanges.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { useQuoteRevisionAction } from '../customerRequests/useQuoteRevisionAction.js';

const REVIEW_BASKET_ACTION = { label: 'Review basket', onPress: () => navigateToTab('Basket') };

/** Lists the buttons that resolve a change to a line that only this checkout holds. */
function listOwnLineFixes({ lines, replaceLine, updateChoice }, { line, currentLine }, { kind, maxQty }) {
  if (kind === 'price') return [{ label: 'Accept new price', onPress: () => replaceLine(line, currentLine) }];
  const otherLines = lines.filter((other) => other !== line);
  return [
    maxQty > 0 && {
      label: `Reduce to ${maxQty}`,
      onPress: () => replaceLine(line, setLineQuantity(line, maxQty)),
    },
    otherLines.length > 0 && { label: 'Leave it out', onPress: () => updateChoice({ lines: otherLines }) },
  ];
}

/** What has changed about the lines of a `usePricedCheckout` result, each with the way to resolve it. */
export function LineChanges({ checkout: { source, basket, hasChanges } }) {
  const navigation = useNavigation();
  const { quoteId, replacesOrderId } = source;
  const revisionAction = useQuoteRevisionAction(quoteId, () => navigation.popTo('Quote', { quoteId }));
  const contactAction = { label: 'Contact us', onPress: () => navigation.navigate('Help') };
  if (!hasChanges) return null;
  const findOtherStockFix = ({ isMadeToOrder }) => {
    if (source.choice.depotId)
      return { label: 'Switch to delivery', onPress: () => source.updateChoice({ depotId: null }) };
    return (
      !isMadeToOrder && {
        label: 'Check the depots',
        onPress: () => navigation.navigate('DepotPicker', source.params),
      }
    );
  };
  const listFixes = (markedLine, change) => {
    if (source.isBasket) return [REVIEW_BASKET_ACTION];
    // A quote cannot be revised while an unpaid order holds it.
    if (quoteId) return [replacesOrderId ? contactAction : revisionAction];
    const fixes = listOwnLineFixes(source, markedLine, change);
    return change.kind === 'stock' ? [...fixes, findOtherStockFix(markedLine.line)] : fixes;
  };
  return markLineChanges(source.lines, basket).flatMap((markedLine, lineIndex) =>
    markedLine.changes.map((change) => (
      <Notice
        key={`${lineIndex} ${change.message}`}
        tone="warning"
        message={change.message}
        actions={listFixes(markedLine, change)}
      />
    )),
  );
}
