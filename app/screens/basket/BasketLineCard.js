import { formatWorkingDays } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { Card } from '../../components/Card.js';
import { FitterSheetLink } from '../../components/FitterSheetLink.js';
import { RevealFieldContext } from '../../components/FormScrollView.js';
import { LineItem } from '../../components/LineItem.js';
import { memoizeByValue } from '../../components/memoizeByValue.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { LineSiteWarnings } from '../../components/SiteWarnings.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useEditOptions } from '../../hooks/useEditOptions.js';
import { replaceBasketLine, setBasketLineQuantity } from '../../stores/basketStore.js';
import { createStyles } from '../../theme/theme.js';
import { LineActions } from './LineActions.js';
import { LineChange } from './LineChange.js';
import { QuantitySheet } from './QuantitySheet.js';

/** Returns the ref of a view that is scrolled into view when `shouldReveal` on the focused screen. */
function useRevealedView(shouldReveal) {
  const viewRef = useRef(null);
  const revealView = use(RevealFieldContext);
  const isRevealed = useIsFocused() && shouldReveal;
  useEffect(() => {
    if (isRevealed) revealView(viewRef.current);
  }, [isRevealed, revealView]);
  return viewRef;
}

function WaitNote({ line: { backorderDays, leadTimeDays } }) {
  const notes = [
    backorderDays > 0 && `Back-order, ${formatWorkingDays(backorderDays)}`,
    leadTimeDays > 0 && `Lead time ${formatWorkingDays(leadTimeDays)}`,
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="captionStrong" color="info">
      {notes.join(' · ')}
    </Text>
  );
}

/** A line from `markLineChanges`, with its `mismatches` with `site`. */
export const BasketLineCard = memoizeByValue(
  ({ lineKey, line, currentLine, changes, mismatches, site, shouldReveal }) => {
    const cardRef = useRevealedView(shouldReveal);
    const styles = useStyles();
    const [isTypingQuantity, setIsTypingQuantity] = useState(false);
    const editOptions = useEditOptions();
    const editLine = () => editOptions({ ...line, lineKey });
    const isMarked = changes.length > 0 || mismatches.length > 0;
    return (
      <Card ref={cardRef} role="group" aria-label={currentLine.title} style={isMarked && styles.marked}>
        <LineItem
          line={currentLine}
          detailsAction={<FitterSheetLink line={currentLine} />}
          onPress={editLine}
        >
          <WaitNote line={currentLine} />
        </LineItem>
        <Row gap="xxs" isSpread isWrapping>
          <QuantityStepper
            value={line.qty}
            onChange={(qty) => setBasketLineQuantity(line, qty)}
            onPressValue={() => setIsTypingQuantity(true)}
          />
          <LineActions lineKey={lineKey} hasOptions={currentLine.selections.length > 0} />
        </Row>
        {changes.map((change) => (
          <LineChange
            key={change.message}
            change={change}
            line={line}
            currentLine={currentLine}
            onEditOptions={editLine}
          />
        ))}
        {mismatches.length > 0 && (
          <LineSiteWarnings
            isPlain
            isInBasket
            line={currentLine}
            mismatches={mismatches}
            site={site}
            onReplaceLine={(replacedLine, newLine) => replaceBasketLine(lineKey, newLine)}
          />
        )}
        {isTypingQuantity && <QuantitySheet line={line} onClose={() => setIsTypingQuantity(false)} />}
      </Card>
    );
  },
);

const useStyles = createStyles(({ colors }) => ({ marked: { borderColor: colors.warning } }));
