import { memo } from 'react';
import { useSaveLineMutation } from '../../api/wishlist.js';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Stack.js';
import { useEditOptions } from '../../hooks/useEditOptions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { findBasketLine, removeBasketLine } from '../../stores/basketStore.js';
import { showError } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';
import { WISHLIST_SIGN_IN_PROMPT } from '../product/purchase/useWishlistAction.js';

/** The line leaves the basket only once the wishlist has it. */
function MoveToWishlistButton({ lineKey }) {
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const mutation = useSaveLineMutation({
    onSuccess() {
      const line = findBasketLine(lineKey);
      if (line) removeBasketLine(line, 'Moved to your wishlist');
    },
    onError: (error) => void showError('That wasn’t moved', error),
  });
  const moveLine = () => {
    const line = findBasketLine(lineKey);
    requireSignIn(() => mutation.mutate(line), WISHLIST_SIGN_IN_PROMPT);
  };
  return (
    <IconButton
      isPlain
      icon="heart-outline"
      label="Move to wishlist"
      color="secondary"
      isDisabled={!isOnline || mutation.isPending}
      onPress={moveLine}
    />
  );
}

/** The buttons of the basket line `lineKey`. They read it when pressed, so a change of quantity skips them. */
export const LineActions = memo(({ lineKey, hasOptions }) => {
  const styles = useStyles();
  const editOptions = useEditOptions();
  return (
    <Row style={styles.actions}>
      {hasOptions && (
        <Button
          label="Edit"
          aria-label="Edit options"
          variant="text"
          isCompact
          onPress={() => editOptions({ ...findBasketLine(lineKey), lineKey })}
          style={styles.editButton}
        />
      )}
      <MoveToWishlistButton lineKey={lineKey} />
      <IconButton
        isPlain
        icon="trash-outline"
        label="Remove"
        color="secondary"
        onPress={() => removeBasketLine(findBasketLine(lineKey))}
      />
    </Row>
  );
});

// The touch targets extend into the space around them, so the row fits the narrowest phone.
const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: 0, marginLeft: -spacing.sm, marginRight: -spacing.md },
  editButton: { paddingHorizontal: spacing.xs },
}));
