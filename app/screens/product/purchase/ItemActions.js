import { areDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { buildWishlistItem } from '@hobandhatch/domain/catalogue/wishlist.js';
import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import { View } from 'react-native';
import { resolveApiUrl } from '../../../api/client.js';
import { useSaveConfigurationMutation } from '../../../api/configurations.js';
import { findWishlistItem, useWishlistMutation, useWishlistQuery } from '../../../api/wishlist.js';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Stack.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn.js';
import { useServices } from '../../../services/useServices.js';
import { showError, showToast } from '../../../stores/feedbackStore.js';
import { createStyles } from '../../../theme/theme.js';

const WISHLIST_STALE_TIME_MS = 60_000;
const SIGN_IN_PROMPT = {
  icon: 'heart-outline',
  title: 'Sign in to save this',
  message: 'Your wishlist keeps it, with the options you chose, on all your devices.',
};

function ItemButton({ isIconOnly, color, isBusy, ...props }) {
  if (isIconOnly) return <IconButton {...props} color={color} isDisabled={props.isDisabled || isBusy} />;
  return <Button {...props} variant="tinted" isCompact isBusy={isBusy} />;
}

/** Saves or removes the product with exactly the current selections. */
export function WishlistButton({ purchase: { product, line, guardSave }, isIconOnly, isDisabled }) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const savedItem = findWishlistItem(useWishlistQuery({ staleTime: WISHLIST_STALE_TIME_MS }).data, line);
  const mutation = useWishlistMutation();

  const confirmSave = () =>
    showToast('Saved to your wishlist', { label: 'View', onPress: () => navigation.navigate('Wishlist') });
  const saveItem = () => {
    const item = buildWishlistItem(product, { selections: line.selections });
    mutation.mutate({ item, isSaved: true }, { onSuccess: confirmSave });
  };
  const action = savedItem
    ? {
        icon: 'heart',
        color: 'primary',
        label: 'Remove from wishlist',
        onPress: () => mutation.mutate({ item: savedItem, isSaved: false }),
      }
    : {
        icon: 'heart-outline',
        label: 'Save to wishlist',
        onPress: guardSave(() => requireSignIn(saveItem, SIGN_IN_PROMPT)),
      };
  return <ItemButton {...action} isIconOnly={isIconOnly} isDisabled={isDisabled || !isOnline} />;
}

/** Shares the product's link, or a configuration's once the selections differ from the defaults. */
export function ShareButton({ purchase: { product, line, guardSave }, isIconOnly }) {
  const { shareLink } = useServices();
  const mutation = useSaveConfigurationMutation();

  const getLinkPath = async () => {
    const { productId, selections } = line;
    if (areDefaultSelections(product, selections)) return `/p/${productId}`;
    const { shareCode } = await mutation.mutateAsync({ productId, selections });
    return `/c/${shareCode}`;
  };
  const shareItem = async () => {
    try {
      await shareLink({ title: product.title, url: resolveApiUrl(await getLinkPath()) });
    } catch (error) {
      showError("We couldn't share that", error);
    }
  };
  return (
    <ItemButton
      icon="share-outline"
      label="Share"
      isIconOnly={isIconOnly}
      isBusy={mutation.isPending}
      onPress={guardSave(shareItem)}
    />
  );
}

export function QuoteButton({ purchase }) {
  return <ItemButton icon="document-text-outline" {...purchase.quoteAction} />;
}

/** Secondary actions, which share the width and wrap. */
export function ActionRow({ children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" isWrapping>
      {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
    </Row>
  );
}

const useStyles = createStyles(() => ({ action: { flexGrow: 1, maxWidth: '100%' } }));
