import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { LineSiteWarnings } from '../../components/SiteWarnings.js';
import { getSiteWarningsKey } from '../../purchase/orderChoice.js';
import { showPrompt } from '../../stores/feedbackStore.js';

/** Returns `{ line, lineIndex, mismatches }` for each of `lines` that has some of `siteWarnings`. */
function groupWarningsByLine(lines, siteWarnings) {
  return lines
    .map((line, lineIndex) => ({
      line,
      lineIndex,
      mismatches: siteWarnings.filter((warning) => warning.lineIndex === lineIndex),
    }))
    .filter(({ mismatches }) => mismatches.length > 0);
}

/** Resolves to whether the customer accepts the site warnings of `basket`. It asks once for the same warnings. */
export async function acknowledgeSiteWarnings(source, basket) {
  const { siteWarnings, lines, deliveryAddress } = basket;
  const acknowledgedWarningsKey = getSiteWarningsKey(basket);
  if (siteWarnings.length === 0 || acknowledgedWarningsKey === source.choice.acknowledgedWarningsKey)
    return true;
  const isAcknowledged = await showPrompt({
    icon: 'warning-outline',
    tone: 'warning',
    title: `This may not work at ${getSiteName(deliveryAddress)}`,
    message: groupWarningsByLine(lines, siteWarnings)
      .map(({ line, mismatches }) =>
        [`${line.title}:`, ...mismatches.map(({ message }) => message)].join('\n'),
      )
      .join('\n\n'),
    confirmLabel: 'I understand, order anyway',
    cancelLabel: 'Go back',
  });
  if (isAcknowledged) source.updateChoice({ acknowledgedWarningsKey });
  return isAcknowledged;
}

/** The items of a `usePricedCheckout` result that may not work at its site. */
export function CheckoutSiteWarnings({ checkout: { source, basket } }) {
  if (!basket) return null;
  return groupWarningsByLine(source.lines, basket.siteWarnings).map(({ line, lineIndex, mismatches }) => (
    <LineSiteWarnings
      key={lineIndex}
      title={line.title}
      line={line}
      mismatches={mismatches}
      site={basket.deliveryAddress}
      isInBasket={source.isBasket}
      onReplaceLine={source.replaceLine}
    />
  ));
}
