import { quoteRules } from '@hobandhatch/domain/sales/quotes.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAddressesQuery } from '../../api/addresses.js';
import { useCreateQuoteMutation } from '../../api/quotes.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FormField } from '../../components/FormField.js';
import { LineItemList } from '../../components/LineItem.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { SendFooter } from '../customerRequests/SendFooter.js';
import { useQuoteRequestStore } from '../../hooks/useRequestQuote.js';

const TITLE = 'Request a quote';

function QuoteRequestForm({ navigation, lines, initialPostcode }) {
  const defaultAddress = useAddressesQuery().data?.[0];
  const { control, handleSubmit, formState } = useForm({
    values: { postcode: initialPostcode ?? defaultAddress?.postcode ?? '', note: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(Object.values(formState.dirtyFields).some(Boolean));
  const mutation = useCreateQuoteMutation();
  const openQuote = (quote) => {
    useQuoteRequestStore.getState().onSent?.();
    leaveScreen(() => navigation.replace('Quote', { quoteId: quote.id }));
  };
  const submitForm = handleSubmit((values) =>
    mutation.mutate({ ...values, lines }, { onSuccess: openQuote }),
  );
  return (
    <Screen
      title={TITLE}
      footer={<SendFooter label="Send request" mutation={mutation} listName="Quotes" onSend={submitForm} />}
    >
      <Card title="Where is it going?">
        <Text color="secondary">We’ll price the items and their delivery. You’re not committing to buy.</Text>
        <FormField
          control={control}
          name="postcode"
          label="Delivery postcode"
          rule={quoteRules.postcode}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="note"
          label="Note (optional)"
          hint="Access, installation, a deadline or a price to match."
          rule={quoteRules.note}
          multiline
        />
      </Card>
      <Card title="Items">
        <LineItemList lines={lines} />
      </Card>
    </Screen>
  );
}

export function QuoteRequestScreen({ navigation, route }) {
  const [lines] = useState(() =>
    useQuoteRequestStore.getState().lines.map((line) => ({ ...line, unitExVatPence: null })),
  );
  if (lines.length > 0) {
    return (
      <QuoteRequestForm navigation={navigation} lines={lines} initialPostcode={route.params?.postcode} />
    );
  }
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="document-text-outline"
        title="Choose what to quote for"
        message="Start from a product page, or from your basket for several items."
        action={{ label: 'Open basket', onPress: () => navigateToTab('Basket') }}
      />
    </Screen>
  );
}
