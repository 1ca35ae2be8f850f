import { checkSite } from '@hobandhatch/domain/catalogue/siteCheck/listSiteMismatches.js';
import { hasSiteRequirements } from '@hobandhatch/domain/catalogue/siteCheck/siteRequirements.js';
import { FactRow } from '../product/item/FactRow.js';
import { KitchenCard } from '../product/kitchen/KitchenCard.js';
import { useDeferredBasketReview } from './BasketReview.js';

function describeResult(markedLines, site) {
  const unsuitableCount = markedLines.filter(({ mismatches }) => mismatches.length > 0).length;
  if (unsuitableCount > 0) {
    const subject = unsuitableCount === 1 ? 'The marked item' : `The ${unsuitableCount} marked items`;
    return { icon: 'warning-outline', tone: 'warning', label: `${subject} may not work there` };
  }
  if (markedLines.every(({ currentLine }) => checkSite(currentLine.specification, site).length === 0))
    return null;
  return {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    label: 'No problems found',
    note: 'Going by the details that we have.',
  };
}

/** The site that the basket is checked against. It is absent when every item suits any kitchen. */
export function BasketKitchenCheck() {
  const { markedLines, site } = useDeferredBasketReview();
  const isRelevant = ({ currentLine, mismatches }) =>
    mismatches.length > 0 || hasSiteRequirements(currentLine.specification ?? {});
  if (!markedLines.some(isRelevant)) return null;
  const result = describeResult(markedLines, site);
  return <KitchenCard>{result && <FactRow {...result} />}</KitchenCard>;
}
