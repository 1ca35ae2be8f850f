import { MAX_BASKET_LINES } from '@hobandhatch/domain/limits.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Stack.js';
import { acceptBasketPrices } from '../../stores/basketStore.js';

/** Says what has to be resolved before checkout. */
export function BasketNotices({ changedLines, excessLineCount }) {
  if (excessLineCount > 0) {
    const message = `An order holds up to ${MAX_BASKET_LINES} different items. Remove ${excessLineCount} to check out.`;
    return <Notice tone="warning" message={message} />;
  }
  if (changedLines.length === 0) return null;
  const repricedLines = changedLines
    .filter(({ changes }) => changes.some((change) => change.kind === 'price'))
    .map(({ currentLine }) => currentLine);
  const subject = changedLines.length === 1 ? 'the marked item' : `the ${changedLines.length} marked items`;
  return (
    <Notice title="Your basket has changed" message={`Review ${subject} before you check out.`}>
      {repricedLines.length > 1 && (
        <Row>
          <Button
            label="Accept all new prices"
            variant="outline"
            isCompact
            onPress={() => acceptBasketPrices(repricedLines)}
          />
        </Row>
      )}
    </Notice>
  );
}
