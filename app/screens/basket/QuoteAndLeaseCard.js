import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { LeaseCost } from '../../components/LeaseCost.js';
import { MenuRow } from '../../components/MenuRow.js';
import { useRequestQuote } from '../../hooks/useRequestQuote.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { useDeferredBasketReview } from './BasketReview.js';

export function QuoteAndLeaseCard() {
  const requireSignIn = useRequireSignIn();
  const requestQuote = useRequestQuote();
  const navigation = useNavigation();
  const { postcode, summary } = useDeferredBasketReview();
  const { total, vat } = summary.totals;
  return (
    <Card>
      <MenuRow
        icon="document-text-outline"
        label="Request a quote"
        description="A written price for this basket"
        onPress={() => requestQuote(useBasketStore.getState().lines, postcode && { postcode })}
      />
      {total >= MIN_LEASE_TOTAL_PENCE && (
        <MenuRow
          icon="calendar-outline"
          label="Lease this basket"
          description="Spread the cost over monthly payments"
          onPress={() => requireSignIn(() => navigation.navigate('LeaseRequest'))}
        />
      )}
      <LeaseCost netPence={total - vat} />
    </Card>
  );
}
