import { buildWishlistItem } from '@hobandhatch/domain/catalogue/wishlist.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { findWishlistItem, useWishlistMutation, useWishlistQuery } from '../../../api/wishlist.js';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn.js';
import { showToast } from '../../../stores/feedbackStore.js';

const QUERY_OPTIONS = { staleTime: 60_000 };

export const WISHLIST_SIGN_IN_PROMPT = {
  icon: 'heart-outline',
  title: 'Sign in to save this',
  message: 'Your wishlist keeps it, with the options you chose, on all your devices.',
};

/**
 * Returns `getWishlistAction(purchase)`, which gives whether that item `isSaved` with exactly its selections, and
 * `toggleSaved()`. A save updates the item that the route's `wishlistItemId` names, which `isEdited` once they differ.
 */
export function useWishlistAction() {
  const navigation = useNavigation();
  const { wishlistItemId } = useRoute().params;
  const requireSignIn = useRequireSignIn();
  const items = useWishlistQuery(QUERY_OPTIONS).data;
  const mutation = useWishlistMutation();

  return function getWishlistAction({ product, line, guardSave, markSaved, markSaveAttempt }) {
    const savedItem = findWishlistItem(items, line);
    const openedItem =
      wishlistItemId && items?.find(({ id, productId }) => id === wishlistItemId && productId === product.id);

    const confirmSave = () => {
      markSaved();
      const viewAction = {
        label: 'View',
        onPress: () => navigation.navigate('Wishlist', undefined, { pop: true }),
      };
      showToast(openedItem ? 'Wishlist updated' : 'Saved to your wishlist', viewAction);
    };
    const saveItem = () => {
      const item = buildWishlistItem(product, { selections: line.selections });
      const change = { item, isSaved: true, replacedId: openedItem?.id };
      markSaveAttempt();
      requireSignIn(() => mutation.mutate(change, { onSuccess: confirmSave }), WISHLIST_SIGN_IN_PROMPT);
    };
    return {
      isSaved: Boolean(savedItem),
      isEdited: Boolean(openedItem) && !savedItem,
      toggleSaved: savedItem
        ? () => mutation.mutate({ item: savedItem, isSaved: false })
        : guardSave(saveItem),
    };
  };
}
