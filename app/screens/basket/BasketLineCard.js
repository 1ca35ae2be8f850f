import { useIsFocused } from '@react-navigation/native';
import { memo, use, useEffect, useRef, useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { RevealFieldContext } from '../../components/FormScrollView.js';
import { IconButton } from '../../components/IconButton.js';
import { LineItem } from '../../components/LineItem.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Row } from '../../components/Stack.js';
import { Touchable } from '../../components/Touchable.js';
import { removeBasketLine, setBasketLineQuantity } from '../../stores/basketStore.js';
import { createStyles } from '../../theme/theme.js';
import { useEditOptions } from '../../hooks/useEditOptions.js';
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

function LineCard({ lineKey, line, currentLine, changes, shouldReveal }) {
  const cardRef = useRevealedView(shouldReveal);
  const styles = useStyles();
  const [isTypingQuantity, setIsTypingQuantity] = useState(false);
  const editOptions = useEditOptions();
  const editLine = () => editOptions({ ...line, lineKey });
  return (
    <Card
      ref={cardRef}
      role="group"
      aria-label={currentLine.title}
      style={changes.length > 0 && styles.marked}
    >
      <Touchable onPress={editLine}>
        <LineItem line={currentLine} />
      </Touchable>
      <Row gap="xxs" isSpread isWrapping>
        <QuantityStepper
          value={line.qty}
          onChange={(qty) => setBasketLineQuantity(line, qty)}
          onPressValue={() => setIsTypingQuantity(true)}
        />
        <Row gap="xxs">
          {line.selections.length > 0 && (
            <Button label="Edit" aria-label="Edit options" variant="text" isCompact onPress={editLine} />
          )}
          <IconButton
            isPlain
            icon="trash-outline"
            label="Remove"
            color="secondary"
            onPress={() => removeBasketLine(line)}
          />
        </Row>
      </Row>
      {changes.map((change) => (
        <LineChange
          key={change.kind}
          change={change}
          line={line}
          currentLine={currentLine}
          onEditOptions={editLine}
        />
      ))}
      {isTypingQuantity && <QuantitySheet line={line} onClose={() => setIsTypingQuantity(false)} />}
    </Card>
  );
}

/** A line from `markLineChanges`. Its props are rebuilt on every edit, so they are compared by value. */
export const BasketLineCard = memo(
  LineCard,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const useStyles = createStyles(({ colors }) => ({ marked: { borderColor: colors.warning } }));
