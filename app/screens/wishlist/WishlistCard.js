import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { useNavigation } from '@react-navigation/native';
import { useWishlistMutation } from '../../api/wishlist.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Price } from '../../components/Price.js';
import { ProductImage } from '../../components/ProductImage.js';
import { SelectionList } from '../../components/SelectionList.js';
import { Row, Stack } from '../../components/Stack.js';
import { StockPill } from '../../components/StockPill.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { addBasketLine } from '../../stores/basketStore.js';
import { showToast } from '../../stores/feedbackStore.js';
import { createStyles } from '../../theme/theme.js';
import { confirmAddition } from '../product/purchase/confirmAddition.js';
import { useEditOptions } from '../../hooks/useEditOptions.js';

function getMainAction({ product, line, problems }, openItem) {
  const isOnSale = ['available', 'backorder', 'collectionOnly'].includes(getSaleState(product));
  if (isOnSale && problems.length === 0) {
    return { label: 'Add to basket', onPress: () => addBasketLine(line) && confirmAddition() };
  }
  return { label: isOnSale ? 'Choose options' : 'View product', variant: 'tinted', onPress: openItem };
}

export function WishlistCard({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const editOptions = useEditOptions();
  const isOnline = useIsOnline();
  const mutation = useWishlistMutation();
  const { productId, product, line, problems } = item;
  const outdatedMessages = listBlockingProblems(problems).map(({ message }) => message);
  const isOutdated = outdatedMessages.length > 0;

  const openItem = () =>
    item.isCustomised ? editOptions(line) : navigation.navigate('Product', { productId });
  const removeItem = () => {
    mutation.mutate({ item, isSaved: false });
    const undoAction = { label: 'Undo', onPress: () => mutation.mutate({ item, isSaved: true }) };
    // The server refuses to save a withdrawn choice again.
    showToast('Removed from your wishlist', isOutdated ? undefined : undoAction);
  };

  return (
    <Card testID="wishlist-item" style={styles.fill}>
      <Touchable onPress={openItem} style={[styles.fill, styles.summary]}>
        <ProductImage url={line.imageUrl} style={styles.image} />
        <Stack gap="sm" isFlexible>
          <Text variant="bodyStrong" numberOfLines={3}>
            {line.title}
          </Text>
          <SelectionList selections={line.selections} />
          {!product.isDiscontinued && !isOutdated && (
            <Price exVatPence={line.unitExVatPence} vatRate={line.vatRate} />
          )}
          <StockPill product={product} />
        </Stack>
      </Touchable>
      {isOutdated && <Notice tone="warning" message={outdatedMessages.join(' ')} />}
      <Row gap="sm">
        <Button {...getMainAction(item, openItem)} isCompact style={styles.action} />
        <IconButton
          icon="trash-outline"
          label={`Remove ${line.title}`}
          isDisabled={!isOnline}
          onPress={removeItem}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flexGrow: 1 },
  summary: { flexDirection: 'row', gap: spacing.md },
  image: { width: 88, height: 88 },
  action: { flex: 1 },
}));
