import { sortDepots } from '@hobandhatch/domain/shop/depots.js';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDepotAvailabilityQuery, useDepotsQuery } from '../../api/depots.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../services/useServices.js';
import { createStyles } from '../../theme/theme.js';
import { DepotCard } from './DepotCard.js';
import { usePosition } from './usePosition.js';

function SortOrder({ position, isUnavailable, isLocating, canRequest, requestPosition }) {
  const alphabeticalText = isUnavailable ? 'A to Z, as your location is off' : 'Listed A to Z';
  return (
    <Row isSpread>
      <Text color="secondary">{position ? 'Nearest first' : alphabeticalText}</Text>
      {canRequest && (
        <Button
          label="Near me"
          icon="locate-outline"
          variant="tinted"
          isCompact
          isBusy={isLocating}
          onPress={requestPosition}
        />
      )}
    </Row>
  );
}

/** The map and list of depots, with their stock of `basket`. `onChoose(depot)` makes it a picker. */
export function DepotBrowser({ title, basket, initialDepotId, onChoose }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { DepotMap } = useServices();
  const location = usePosition();
  const depotsQuery = useDepotsQuery();
  const availabilityQuery = useDepotAvailabilityQuery(basket);
  const [selectedDepotId, setSelectedDepotId] = useState(initialDepotId);
  const scrollRef = useRef(null);
  const cardRefs = useRef({});

  const selectDepot = (depotId) => {
    setSelectedDepotId(depotId);
    const scrollView = scrollRef.current;
    cardRefs.current[depotId].measureLayout(scrollView.getInnerViewRef(), (x, y) =>
      scrollView.scrollTo({ y }),
    );
  };
  const depots = sortDepots(depotsQuery.data ?? [], location.position);
  const map = DepotMap && depots.length > 0 && (
    <View style={[styles.mapFrame, isTablet && styles.tallMapFrame]}>
      <DepotMap
        depots={depots}
        selectedDepotId={selectedDepotId}
        onSelectDepot={selectDepot}
        style={styles.map}
      />
    </View>
  );
  const renderDepots = () => (
    <>
      {!isTablet && map}
      <SortOrder {...location} />
      {availabilityQuery.isError && (
        <Notice
          tone="danger"
          title="We couldn't check the stock"
          message={availabilityQuery.error.message}
          actions={[{ label: 'Try again', onPress: () => availabilityQuery.refetch() }]}
        />
      )}
      {depots.map((depot) => (
        <DepotCard
          key={depot.id}
          ref={(view) => void (cardRefs.current[depot.id] = view)}
          depot={depot}
          availability={availabilityQuery.data?.find(({ depotId }) => depotId === depot.id)}
          isCheckingStock={availabilityQuery.isLoading}
          isSelected={depot.id === selectedDepotId}
          onChoose={onChoose}
        />
      ))}
    </>
  );
  const renderEmptyState = () => (
    <EmptyState icon="storefront-outline" title="No collection points" message="We deliver every order." />
  );

  return (
    <Screen title={title} scrollRef={scrollRef} sidebar={isTablet && map}>
      <QueryState query={depotsQuery}>{depots.length > 0 ? renderDepots : renderEmptyState}</QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mapFrame: {
    height: 288,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tallMapFrame: { height: 600 },
  map: { flex: 1 },
}));
