import { MIN_LEASE_TOTAL_MESSAGE, MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/leases.js';
import { CommonActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useBasketPriceQuery } from '../../api/checkout.js';
import { useCreateLeaseMutation } from '../../api/leases.js';
import { useQuoteQuery } from '../../api/quotes.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { QueryScreen, QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { useBasketLines } from '../../stores/basketStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { EmptyBasket } from '../basket/EmptyBasket.js';
import { CheckoutLayout } from '../checkout/CheckoutLayout.js';
import { DeliveryOutcome } from '../checkout/DeliveryOutcome.js';
import { FulfilmentSection } from '../checkout/FulfilmentSection.js';
import { useFulfilment } from '../checkout/useFulfilment.js';
import { SendErrorNotice } from '../customerRequests/SendErrorNotice.js';
import { LeaseApplicationFields } from './LeaseApplicationFields.js';

const TITLE = 'Request a lease';
const DEFAULT_TERM_MONTHS = 36;

/** Shows the lease in place of this form and of the checkout below it, which has nothing left to sell. */
function showLease(navigation, leaseId) {
  navigation.dispatch((state) => {
    const routes = state.routes.filter(({ name }) => !['Checkout', 'LeaseRequest'].includes(name));
    return CommonActions.reset({
      ...state,
      routes: [...routes, { name: 'Lease', params: { leaseId } }],
      index: routes.length,
    });
  });
}

/** Says why the priced `basket` cannot be leased. */
function BasketProblem({ basket: { changes, totals }, isQuote }) {
  if (changes.length === 0) {
    return (
      totals.total < MIN_LEASE_TOTAL_PENCE && <Notice tone="warning" message={MIN_LEASE_TOTAL_MESSAGE} />
    );
  }
  return (
    <Notice tone="warning" message={changes[0].message}>
      {!isQuote && (
        <Button label="Review basket" variant="outline" isCompact onPress={() => navigateToTab('Basket')} />
      )}
    </Notice>
  );
}

function LeaseRequestForm({ navigation, quote, replacesOrderId }) {
  const basketLines = useBasketLines();
  const lines = quote?.lines ?? basketLines;
  const fulfilment = useFulfilment({ quote });
  const mutation = useCreateLeaseMutation();
  const checkout = { ...(quote ? { quoteId: quote.id } : { lines }), ...fulfilment.request, replacesOrderId };
  const isSending = mutation.isPending || mutation.isSuccess;
  const priceQuery = useBasketPriceQuery(checkout, { enabled: !isSending });
  // A request whose response was lost may hold the quote, which then fails to price. It must stay retryable.
  const isOutcomeUnknown = mutation.isError && !mutation.error.isRefusal;
  const basket =
    (priceQuery.isSuccess || isOutcomeUnknown) && !priceQuery.isPlaceholderData ? priceQuery.data : null;
  const isLeasable = basket?.changes.length === 0 && basket.totals.total >= MIN_LEASE_TOTAL_PENCE;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      termMonths: DEFAULT_TERM_MONTHS,
      businessName: useUser()?.company ?? '',
      yearsTrading: '',
      companyNumber: '',
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    mutation.mutate(
      {
        ...checkout,
        ...values,
        yearsTrading: Number(values.yearsTrading),
        expectedTotalPence: basket.totals.total,
      },
      {
        onSuccess: (lease) => leaveScreen(() => showLease(navigation, lease.id)),
        onError: (error) => error.code === 'basket_changed' && priceQuery.refetch(),
      },
    ),
  );

  if (lines.length === 0 && !isSending) {
    return (
      <Screen title={TITLE}>
        <EmptyBasket />
      </Screen>
    );
  }
  return (
    <CheckoutLayout
      title={TITLE}
      lines={lines}
      isLocked={isSending}
      summary={
        <QueryState query={priceQuery.isError ? { ...priceQuery, data: undefined } : priceQuery}>
          {({ totals, delivery }) => (
            <Totals totals={totals} deliveryLabel={delivery ? 'Delivery' : 'Collection'} />
          )}
        </QueryState>
      }
      footer={
        <>
          <SendErrorNotice error={mutation.error} listName="Leases" />
          <Button
            label="Send lease request"
            isBusy={isSending}
            isDisabled={!isSending && !(isLeasable && fulfilment.isComplete)}
            requiresConnection
            onPress={submitForm}
          />
        </>
      }
    >
      {basket && <BasketProblem basket={basket} isQuote={Boolean(quote)} />}
      <LeaseApplicationFields control={control} />
      <FulfilmentSection fulfilment={fulfilment}>
        {priceQuery.error?.code === 'delivery_by_quote' && (
          <DeliveryOutcome priceQuery={priceQuery} fulfilment={fulfilment} lines={lines} />
        )}
      </FulfilmentSection>
    </CheckoutLayout>
  );
}

/** Requests a lease on the quote `quoteId`, or else the basket. `replacesOrderId` is its unpaid order. */
export function LeaseRequestScreen({ navigation, route }) {
  const { quoteId, replacesOrderId } = route.params ?? {};
  const quoteQuery = useQuoteQuery(quoteId);
  const renderForm = (quote) => (
    <LeaseRequestForm navigation={navigation} quote={quote} replacesOrderId={replacesOrderId} />
  );
  if (!quoteId) return renderForm();
  return (
    <QueryScreen title={TITLE} query={quoteQuery}>
      {renderForm}
    </QueryScreen>
  );
}
