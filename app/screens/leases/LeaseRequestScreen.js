import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useForm } from 'react-hook-form';
import { useQuoteQuery } from '../../api/quotes.js';
import { Notice } from '../../components/Notice.js';
import { QueryScreen, QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Totals } from '../../components/Totals.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { useUser } from '../../stores/sessionStore.js';
import { EmptyBasket } from '../../components/EmptyBasket.js';
import { CheckoutLayout } from '../checkout/CheckoutLayout.js';
import { DeliveryOutcome } from '../checkout/DeliveryOutcome.js';
import { FulfilmentSection } from '../checkout/FulfilmentSection.js';
import { replaceCheckout } from '../checkout/replaceCheckout.js';
import { SendFooter } from '../customerRequests/SendFooter.js';
import { LeaseApplicationFields } from './LeaseApplicationFields.js';
import { useLeaseRequest } from './useLeaseRequest.js';

const TITLE = 'Request a lease';
const DEFAULT_TERM_MONTHS = 36;
const REVIEW_BASKET_ACTION = { label: 'Review basket', onPress: () => navigateToTab('Basket') };

function LeaseTotals({ priceQuery }) {
  return (
    <QueryState query={priceQuery.isError ? { ...priceQuery, data: undefined } : priceQuery}>
      {({ totals, delivery }) => (
        <Totals totals={totals} deliveryLabel={delivery ? 'Delivery' : 'Collection'} />
      )}
    </QueryState>
  );
}

/** Describes what is being leased, or what is still missing. On a phone, both are below the first screenful. */
function getFooterCaption({ fulfilment, priceQuery, totalPence }, quote) {
  if (priceQuery.error?.isRefusal) return priceQuery.error.message;
  if (fulfilment.addressesQuery.isSuccess && !fulfilment.isComplete) return 'Add an address to continue.';
  if (totalPence === undefined) return undefined;
  return `${quote ? `Quote ${quote.number}` : 'Your basket'} · ${formatPence(totalPence)} inc VAT`;
}

function LeaseRequestForm({ navigation, quote, replacesOrderId }) {
  const request = useLeaseRequest({ quote, replacesOrderId });
  const { lines, fulfilment, priceQuery, basketProblem } = request;
  const businessName = useUser()?.company ?? '';
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { termMonths: DEFAULT_TERM_MONTHS, businessName, yearsTrading: '', companyNumber: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const openLease = (lease) => leaveScreen(() => replaceCheckout(navigation, 'Lease', { leaseId: lease.id }));
  const submitForm = handleSubmit((values) =>
    request.sendRequest({ ...values, yearsTrading: Number(values.yearsTrading) }, openLease),
  );

  if (lines.length === 0) {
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
      isLocked={request.isSending}
      summary={<LeaseTotals priceQuery={priceQuery} />}
      footer={
        <SendFooter
          label="Send lease request"
          mutation={request.mutation}
          listName="Leases"
          caption={getFooterCaption(request, quote)}
          isDisabled={!request.canSend}
          onSend={submitForm}
        />
      }
    >
      {Boolean(basketProblem) && (
        <Notice tone="warning" message={basketProblem} actions={[!quote && REVIEW_BASKET_ACTION]} />
      )}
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
