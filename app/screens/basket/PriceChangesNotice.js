import { Notice } from '../../components/Notice.js';
import { acceptBasketPrices } from '../../stores/basketStore.js';

/** Offers to accept the new prices together, when several of `changedLines` have one. */
export function PriceChangesNotice({ changedLines }) {
  const repricedLines = changedLines
    .filter(({ changes }) => changes.some((change) => change.kind === 'price'))
    .map(({ currentLine }) => currentLine);
  if (repricedLines.length < 2) return null;
  return (
    <Notice
      message={`${repricedLines.length} prices have changed since you added these items.`}
      actions={[{ label: 'Accept all new prices', onPress: () => acceptBasketPrices(repricedLines) }]}
    />
  );
}
