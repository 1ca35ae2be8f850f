import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { useNavigation } from '@react-navigation/native';
import { useWishlistMutation } from '../../api/wishlist.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FitterSheetLink } from '../../components/FitterSheetLink.js';
import { IconButton } from '../../components/IconButton.js';
import { LineItem } from '../../components/LineItem.js';
import { Notice } from '../../components/Notice.js';
import { Price } from '../../components/Price.js';
import { Row } from '../../components/Stack.js';
import { StockPill } from '../../components/StockPill.js';
import { Text } from '../../components/Text.js';
import { confirmAddition } from '../../hooks/confirmAddition.js';
import { buildProductParams, useEditOptions } from '../../hooks/useEditOptions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { addBasketLine } from '../../stores/basketStore.js';
import { showToast } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';

function getMainAction({ product, line, problems }, openItem) {
  const isSellable = ['available', 'backorder', 'collectionOnly'].includes(getSaleState(product));
  if (isSellable && problems.length === 0) {
    return { label: 'Add to basket', onPress: () => addBasketLine(line) && confirmAddition() };
  }
  return { label: isSellable ? 'Choose options' : 'View product', variant: 'tinted', onPress: openItem };
}

function SavedPrice({ item: { product, line, problems }, isOutdated }) {
  const isPriced = !product.isDiscontinued && !isOutdated;
  return (
    <>
      {isPriced && (
        <Price
          exVatPence={line.unitExVatPence}
          regularExVatPence={line.regularUnitExVatPence}
          vatRate={line.vatRate}
        />
      )}
      <Text variant="caption" color="secondary">
        <StockPill product={product} isPlain />
        {isPriced && problems.length > 0 && line.unitExVatPence !== null && ' · Price so far'}
      </Text>
    </>
  );
}

export function WishlistCard({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const editOptions = useEditOptions();
  const isOnline = useIsOnline();
  const mutation = useWishlistMutation();
  const { id: wishlistItemId, productId, line, problems } = item;
  const outdatedMessages = listBlockingProblems(problems).map(({ message }) => message);
  const isOutdated = outdatedMessages.length > 0;

  const openItem = () =>
    item.isCustomised
      ? editOptions({ ...line, wishlistItemId })
      : navigation.push('Product', buildProductParams({ productId, wishlistItemId }));
  const removeItem = () => {
    mutation.mutate({ item, isSaved: false });
    const undoAction = { label: 'Undo', onPress: () => mutation.mutate({ item, isSaved: true }) };
    // The server refuses to save a withdrawn choice again.
    showToast('Removed from your wishlist', isOutdated ? undefined : undoAction);
  };

  return (
    <Card testID="wishlist-item" style={styles.card}>
      <LineItem
        // The list reuses cards, and one item's expanded details must not pass to the next.
        key={wishlistItemId}
        line={line}
        price={<SavedPrice item={item} isOutdated={isOutdated} />}
        detailsAction={
          wishlistItemId &&
          !isOutdated && <FitterSheetLink path={`/wishlist/${wishlistItemId}/fitter-sheet`} />
        }
        onPress={openItem}
      />
      {isOutdated && <Notice isPlain tone="warning" message={outdatedMessages.join(' ')} />}
      <Row gap="sm" style={styles.actions}>
        <Button {...getMainAction(item, openItem)} isCompact style={styles.mainAction} />
        <IconButton
          isPlain
          icon="trash-outline"
          color="secondary"
          label={`Remove ${line.title}`}
          isDisabled={!isOnline}
          onPress={removeItem}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexGrow: 1 },
  actions: { marginTop: 'auto' },
  mainAction: { flex: 1 },
}));
