import { useProfileQuery } from '../../api/account.js';
import { useShopQuery } from '../../api/shop.js';
import { AfterFirstFrame } from '../../components/AfterFirstFrame.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useUser } from '../../stores/sessionStore.js';
import { Departments } from '../catalogue/categories/Departments.js';
import { BuyAgain } from './BuyAgain.js';
import { HomeHeader } from './HomeHeader.js';
import { OfferBanners } from './OfferBanners.js';
import { OpenOrder } from './OpenOrder.js';
import { SaleRail, TopRatedRail } from './ProductRails.js';
import { Shortcuts } from './Shortcuts.js';
import { useOfflinePrefetch } from './useOfflinePrefetch.js';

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

/** A component of its own, because these hooks render again whenever Home gains or loses the focus. */
function BackgroundQueries() {
  // Picks up settings, such as the voice, that another device changed.
  useProfileQuery();
  useOfflinePrefetch();
  return null;
}

export function HomeScreen({ navigation }) {
  const isSignedIn = Boolean(useUser());
  return (
    <Screen header={<HomeHeader />} isTab isWide>
      {isSignedIn && <OpenOrder />}
      <Shortcuts />
      <Departments title="Shop by category" />
      {isSignedIn && <BuyAgain />}
      <OfferBanners />
      <SaleRail />
      <AfterFirstFrame>
        <TopRatedRail />
        <Section title="Here to help">
          <ServiceLinks navigation={navigation} />
        </Section>
      </AfterFirstFrame>
      <BackgroundQueries />
    </Screen>
  );
}
