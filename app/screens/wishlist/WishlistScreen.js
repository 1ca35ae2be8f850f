import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useWishlistQuery } from '../../api/wishlist.js';
import { BasketButton } from '../../components/BasketButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useLayout } from '../../hooks/useLayout.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { WishlistCard } from './WishlistCard.js';

export function WishlistScreen() {
  const { isTablet } = useLayout();
  return (
    <Screen title="Wishlist" actions={<BasketButton />} isWide={isTablet} isScrollable={false}>
      <PagedList
        query={useWishlistQuery()}
        columnCount={isTablet ? 2 : 1}
        keyExtractor={(item) => getLineKey(item.line)}
        renderItem={({ item }) => <WishlistCard item={item} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing saved yet"
            message="Tap the heart on a product to keep it here, with the options you chose."
            action={{ label: 'Browse equipment', onPress: () => navigateToTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
