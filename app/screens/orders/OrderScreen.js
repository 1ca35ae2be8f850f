import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useLayout } from '../../hooks/useLayout.js';
import { FulfilmentCard } from './FulfilmentCard.js';
import { HistoryCard } from './HistoryCard.js';
import { ItemsCard } from './ItemsCard.js';
import { CancelOrderButton, MainOrderAction } from './OrderActions.js';
import { OrderQueryScreen } from './OrderQueryScreen.js';
import { PaymentCard } from './PaymentCard.js';
import { ServiceFormActions } from './ServiceFormActions.js';
import { StatusCard } from './StatusCard.js';

function OrderDetail({ order }) {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const scrollRef = useRef(null);
  const paymentCard = <PaymentCard order={order} />;
  const fulfilmentCard = <FulfilmentCard order={order} />;
  const cancelButton = (
    <CancelOrderButton order={order} onCancelled={() => scrollRef.current?.scrollTo({ y: 0 })} />
  );
  const isReadyToCollect = order.status === 'readyToCollect';
  return (
    <Screen
      title={order.number}
      actions={<IconButton icon="help-outline" label="Help" onPress={() => navigation.navigate('Help')} />}
      scrollRef={scrollRef}
      sidebar={isTablet && paymentCard}
      footer={
        <>
          <MainOrderAction order={order} />
          {isTablet && cancelButton}
        </>
      }
    >
      <StatusCard order={order} />
      {isReadyToCollect && fulfilmentCard}
      <ItemsCard order={order} />
      {!isTablet && paymentCard}
      {!isReadyToCollect && fulfilmentCard}
      <ServiceFormActions order={order} />
      <HistoryCard order={order} />
      {!isTablet && cancelButton}
    </Screen>
  );
}

export function OrderScreen({ route }) {
  return (
    <OrderQueryScreen title="Order" orderId={route.params.orderId}>
      {(order) => <OrderDetail order={order} />}
    </OrderQueryScreen>
  );
}
