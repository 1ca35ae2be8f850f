import { quoteRules } from '@hobandhatch/domain/sales/quotes.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAddressesQuery } from '../../api/addresses.js';
import { useCreateQuoteMutation } from '../../api/quotes.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FormField } from '../../components/FormField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useQuoteRequestStore } from '../../hooks/useRequestQuote.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { SendFooter } from '../customerRequests/SendFooter.js';
import { RequestedItems } from './RequestedItems.js';

const TITLE = 'Request a quote';

function QuoteRequestForm({ navigation, request, initialPostcode }) {
  const [lines, setLines] = useState(request.lines);
  const defaultAddress = useAddressesQuery().data?.[0];
  const { control, handleSubmit, formState } = useForm({
    values: { postcode: initialPostcode ?? defaultAddress?.postcode ?? '', note: request.note ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(
    lines !== request.lines || Object.values(formState.dirtyFields).some(Boolean),
  );
  const mutation = useCreateQuoteMutation();
  const openQuote = (quote) => {
    request.onSent?.();
    leaveScreen(() => navigation.replace('Quote', { quoteId: quote.id }));
  };
  const changeLines = (newLines) => {
    setLines(newLines);
    if (mutation.isError) mutation.reset();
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
      <RequestedItems lines={lines} changes={mutation.error?.details?.changes} onChange={changeLines} />
    </Screen>
  );
}

export function QuoteRequestScreen({ navigation, route }) {
  const [request] = useState(useQuoteRequestStore.getState);
  if (request.lines.length > 0) {
    return (
      <QuoteRequestForm navigation={navigation} request={request} initialPostcode={route.params?.postcode} />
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
