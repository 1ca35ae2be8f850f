import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useEffect } from 'react';
import { useOffersQuery } from '../../api/offers.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Pill } from '../../components/Pill.js';
import { ProductImage } from '../../components/ProductImage.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Heading, Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { markOfferRead } from '../../stores/readOffersStore.js';
import { createStyles } from '../../theme/theme.js';
import { OfferCategory, OfferProduct } from './OfferGoods.js';

function OfferDetails({ offer }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  useEffect(() => markOfferRead(offer.id), [offer.id]);
  return (
    <>
      {Boolean(offer.imageUrl) && (
        <ProductImage url={offer.imageUrl} size="full" style={isShort ? styles.shortImage : styles.image} />
      )}
      <Pill icon="time-outline" tone="warning" label={`Until ${formatDate(offer.endsAt)}`} />
      <Heading variant="title">{offer.title}</Heading>
      <Text>{offer.body}</Text>
      {offer.productId ? <OfferProduct offer={offer} /> : <OfferCategory offer={offer} />}
    </>
  );
}

export function OfferScreen({ navigation, route }) {
  const query = useOffersQuery();
  const renderOffer = (offers) => {
    const offer = offers.find(({ id }) => id === route.params.offerId);
    if (offer) return <OfferDetails offer={offer} />;
    // A pushed offer can be newer than the cached list.
    if (query.isFetching) return <Spinner size="large" />;
    return (
      <EmptyState
        icon="pricetags-outline"
        title="This offer isn't available"
        message="It may have ended."
        action={{ label: 'See current offers', onPress: () => navigation.replace('Offers') }}
      />
    );
  };
  return (
    <Screen title="Offer">
      <QueryState query={query}>{renderOffer}</QueryState>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ image: { aspectRatio: 2 }, shortImage: { aspectRatio: 4 } }));
