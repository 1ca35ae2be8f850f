import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useOffersQuery } from '../../api/offers.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Pill } from '../../components/Pill.js';
import { ProductImage } from '../../components/ProductImage.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useReadOfferIds } from '../../stores/readOffersStore.js';
import { createStyles } from '../../theme/theme.js';

function OfferRow({ offer, isRead, onPress }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <Row>
        <ProductImage url={offer.imageUrl} style={styles.image} />
        <Stack gap="xs" isFlexible>
          <Text variant="subheading">{offer.title}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {offer.body}
          </Text>
          <Row gap="xs" isSpread isWrapping>
            <Text variant="captionStrong" color="secondary">{`Until ${formatDate(offer.endsAt)}`}</Text>
            {!isRead && <Pill label="New" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export function OffersScreen({ navigation }) {
  const query = useOffersQuery();
  const readOfferIds = useReadOfferIds();
  const openSettings = () => navigation.navigate('Notifications');
  return (
    <Screen
      title="Offers"
      actions={
        <IconButton icon="notifications-outline" label="Notification settings" onPress={openSettings} />
      }
    >
      <QueryState query={query}>
        {(offers) =>
          offers.length === 0 ? (
            <EmptyState
              icon="pricetags-outline"
              title="No offers just now"
              message="New sales and offers appear here first."
              action={{ label: 'Set up notifications', onPress: openSettings }}
            />
          ) : (
            offers.map((offer) => (
              <OfferRow
                key={offer.id}
                offer={offer}
                isRead={readOfferIds.includes(offer.id)}
                onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ image: { width: 84, height: 84 } }));
