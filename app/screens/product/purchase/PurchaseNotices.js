import { useRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { ShortageNotice } from '../availability/ItemAvailability.js';
import { FactRow } from '../item/FactRow.js';
import { MismatchNotice } from '../kitchen/ItemKitchenCheck.js';
import { useWishlistAction } from './useWishlistAction.js';

const MIN_WINDOW_HEIGHT = 600;

function WishlistEditNotice({ purchase }) {
  const getWishlistAction = useWishlistAction();
  const { isEdited, toggleSaved } = getWishlistAction(purchase);
  if (!isEdited) return null;
  return (
    <FactRow
      icon="heart-outline"
      label="Changed since you saved it"
      actionLabel="Update wishlist"
      onPress={toggleSaved}
    />
  );
}

/**
 * What the current choices mean for the purchase. It goes above the purchase bar, where it is in view while the
 * customer chooses and moves no field. A short window leaves stock and the kitchen check to the page.
 */
export function PurchaseNotices({ purchase, kitchenCheckRef }) {
  const { wishlistItemId } = useRoute().params;
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= MIN_WINDOW_HEIGHT;
  return (
    <>
      {hasRoom && <MismatchNotice purchase={purchase} checkRef={kitchenCheckRef} />}
      {hasRoom && <ShortageNotice purchase={purchase} />}
      {Boolean(wishlistItemId) && <WishlistEditNotice purchase={purchase} />}
    </>
  );
}
