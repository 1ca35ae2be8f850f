import { areDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { Children } from 'react';
import { View } from 'react-native';
import { resolveApiUrl } from '../../../api/client.js';
import { useSaveConfigurationMutation } from '../../../api/configurations.js';
import { Row } from '../../../components/Stack.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useServices } from '../../../services/useServices.js';
import { showError } from '../../../stores/feedbackStore.js';
import { createStyles } from '../../../theme/theme.js';
import { CurrentItem } from '../item/ItemContext.js';
import { ItemButton, ItemIconButton } from './itemButtons.js';
import { useWishlistAction } from './useWishlistAction.js';

/** Saves or removes the provided item. It reads the item below its query hooks, so a tap on an option skips them. */
export function WishlistButton({ isDisabled }) {
  const isOnline = useIsOnline();
  const getWishlistAction = useWishlistAction();
  const renderButton = ({ purchase }) => {
    const { isSaved, toggleSaved } = getWishlistAction(purchase);
    return (
      <ItemIconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'primary' : 'text'}
        label={isSaved ? 'Remove from wishlist' : 'Save to wishlist'}
        isDisabled={isDisabled || !isOnline}
        onPress={toggleSaved}
      />
    );
  };
  return <CurrentItem>{renderButton}</CurrentItem>;
}

/** Shares the provided item: its product's link, or a configuration's once the selections differ from the defaults. */
export function ShareButton({ isDisabled }) {
  const { shareLink } = useServices();
  const mutation = useSaveConfigurationMutation();

  const getLinkPath = async (product, { productId, selections }) => {
    if (areDefaultSelections(product, selections)) return `/p/${productId}`;
    const { shareCode } = await mutation.mutateAsync({ productId, selections });
    return `/c/${shareCode}`;
  };
  const shareItem = async ({ product, line, markSaveAttempt }) => {
    try {
      await shareLink({ title: line.title, url: resolveApiUrl(await getLinkPath(product, line)) });
    } catch (error) {
      markSaveAttempt();
      showError("We couldn't share that", error);
    }
  };
  const renderButton = ({ purchase }) => (
    <ItemIconButton
      icon="share-outline"
      label="Share"
      isDisabled={isDisabled || mutation.isPending}
      onPress={purchase.guardSave(() => shareItem(purchase))}
    />
  );
  return <CurrentItem>{renderButton}</CurrentItem>;
}

export function QuoteButton({ action }) {
  return <ItemButton {...action} icon="document-text-outline" variant="tinted" isCompact />;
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
