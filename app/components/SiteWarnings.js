import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { planSiteFix } from '@hobandhatch/domain/catalogue/siteCheck/planSiteFix.js';
import { formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { getRequestedLineKey } from '@hobandhatch/domain/sales/basketEdits.js';
import { useProductQuery } from '../api/catalogue.js';
import { useEditOptions } from '../hooks/useEditOptions.js';
import { InlineAction } from './InlineAction.js';
import { LiveText } from './LiveText.js';
import { Notice } from './Notice.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

function describeSideEffect({ from, to }) {
  if (from && to) return `Also changes ${from.label} to ${to.label}.`;
  return to ? `Also adds ${to.label}.` : `Also removes ${from.label}.`;
}

function SiteFix({ fix, onPress }) {
  const { label, changes, priceDifferencePence } = fix;
  return (
    <Stack gap="sm">
      <InlineAction icon="swap-horizontal" label={label} onPress={onPress}>
        {Boolean(priceDifferencePence) && (
          <Text color="primary">{`${formatPenceDelta(priceDifferencePence)} ex VAT`}</Text>
        )}
      </InlineAction>
      {changes.length > 0 && (
        <Text variant="caption" color="warning">
          {changes.map(describeSideEffect).join(' ')}
        </Text>
      )}
    </Stack>
  );
}

/**
 * Names the `mismatches`, each a `{ kind, message }`, between an item and `site`. Given the `product`, its
 * `selections` and `onApplyFix(fix)`, it offers the result of `planSiteFix` under each one that has a fix.
 * With `requiresCompleteFix`, it leaves out a fix after which the item still has a choice to make.
 */
export function SiteWarnings({
  title,
  mismatches,
  site,
  product,
  selections,
  onApplyFix,
  requiresCompleteFix,
  isPlain,
}) {
  if (mismatches.length === 0) return null;
  return (
    <Notice tone="warning" title={title} isPlain={isPlain}>
      <Stack gap="sm">
        {mismatches.map(({ kind, message }) => {
          const fix = product && onApplyFix && planSiteFix(product, selections, site, kind);
          return (
            <Stack key={kind} gap="xxs">
              <LiveText color="warning">{message}</LiveText>
              {fix && (fix.isComplete || !requiresCompleteFix) && (
                <SiteFix fix={fix} onPress={() => onApplyFix(fix)} />
              )}
            </Stack>
          );
        })}
      </Stack>
    </Notice>
  );
}

/**
 * SiteWarnings for a `line` that has `mismatches`. A fix is passed to the optional `onReplaceLine(line, newLine)`.
 * With `isInBasket`, one that leaves a choice to make opens the line's options instead.
 */
export function LineSiteWarnings({ line, isInBasket, onReplaceLine, ...props }) {
  const editOptions = useEditOptions();
  const { data, isPlaceholderData } = useProductQuery(line.productId);
  const product = isPlaceholderData ? undefined : data;
  const applyFix = ({ selections, isComplete }) =>
    isComplete
      ? onReplaceLine(line, buildLine(product, resolveSelections(product, selections), { qty: line.qty }))
      : editOptions({ ...line, selections, lineKey: getRequestedLineKey(line) });
  return (
    <SiteWarnings
      {...props}
      product={product}
      selections={line.selections}
      onApplyFix={onReplaceLine && applyFix}
      requiresCompleteFix={!isInBasket}
    />
  );
}
