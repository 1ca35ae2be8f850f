import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { useBasketStore } from '../../stores/basketStore.js';
import { useRequestQuote } from '../../hooks/useRequestQuote.js';

function QuoteAndLeaseRows({ postcode, isLeasable }) {
  const requireSignIn = useRequireSignIn();
  const requestQuote = useRequestQuote();
  const navigation = useNavigation();
  return (
    <Card>
      <MenuRow
        icon="document-text-outline"
        label="Request a quote"
        description="A written price for this basket"
        onPress={() => requestQuote(useBasketStore.getState().lines, postcode && { postcode })}
      />
      {isLeasable && (
        <MenuRow
          icon="calendar-outline"
          label="Lease this basket"
          description="Spread the cost over monthly payments"
          onPress={() => requireSignIn(() => navigation.navigate('LeaseRequest'))}
        />
      )}
    </Card>
  );
}

export const QuoteAndLeaseCard = memo(QuoteAndLeaseRows);
