import { View } from 'react-native';
import { useProfileQuery } from '../../api/account.js';
import { useTopRatedQuery } from '../../api/catalogue.js';
import { useShopQuery } from '../../api/shop.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { CategoryGrid } from '../catalogue/CategoryGrid.js';
import { ProductCard } from '../catalogue/ProductCard.js';
import { HomeHeader } from './HomeHeader.js';
import { HomeSection, Rail } from './HomeSection.js';
import { OfferBanners } from './OfferBanners.js';
import { Shortcuts } from './Shortcuts.js';
import { useOfflinePrefetch } from './useOfflinePrefetch.js';

const PRODUCT_TILE_WIDTH = 208;

function TopRatedProducts() {
  const products = useTopRatedQuery().data?.items.filter((product) => product.ratingCount > 0) ?? [];
  if (products.length === 0) return null;
  return (
    <HomeSection title="Top rated">
      <Rail itemWidth={PRODUCT_TILE_WIDTH}>
        {products.map((product) => (
          <View key={product.id} style={{ width: PRODUCT_TILE_WIDTH }}>
            <ProductCard product={product} layout="tile" />
          </View>
        ))}
      </Rail>
    </HomeSection>
  );
}

function ServiceLinks({ navigation }) {
  const { isTablet } = useLayout();
  // Reading the shop details here also keeps Help available offline.
  const phone = useShopQuery().data?.contact?.phone;
  const cardStyle = isTablet && { flex: 1 };
  return (
    <Stack style={isTablet && { flexDirection: 'row' }}>
      <Card style={cardStyle}>
        <MenuRow
          icon="help-buoy-outline"
          label="Help and contact"
          description={phone ? `Find an answer, or call ${phone}` : 'Find an answer'}
          onPress={() => navigation.navigate('Help')}
        />
      </Card>
      <Card style={cardStyle}>
        <MenuRow
          icon="location-outline"
          label="Our depots"
          description="Click and collect, hours and directions"
          onPress={() => navigation.navigate('Depots')}
        />
      </Card>
    </Stack>
  );
}

export function HomeScreen({ navigation }) {
  // Picks up settings, such as the voice, that another device changed.
  useProfileQuery();
  useOfflinePrefetch();
  return (
    <Screen header={<HomeHeader />} isTab isWide>
      <OfferBanners />
      <Shortcuts />
      <HomeSection title="Shop by category">
        <CategoryGrid />
      </HomeSection>
      <TopRatedProducts />
      <HomeSection title="Here to help">
        <ServiceLinks navigation={navigation} />
      </HomeSection>
    </Screen>
  );
}
