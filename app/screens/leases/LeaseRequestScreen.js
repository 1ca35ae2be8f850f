import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { MIN_LEASE_TOTAL_MESSAGE } from '@hobandhatch/domain/sales/leases.js';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useUser } from '../../stores/sessionStore.js';
import { CheckoutLayout } from '../checkout/CheckoutLayout.js';
import { CheckoutSourceScreen } from '../checkout/CheckoutSourceScreen.js';
import { FulfilmentSection } from '../checkout/fulfilment/FulfilmentSection.js';
import { describeDestination } from '../checkout/fulfilment/useFulfilment.js';
import { FailureNotice, QueryFailureNotice } from '../checkout/payment/FailureNotice.js';
import { replaceCheckout } from '../checkout/replaceCheckout.js';
import { SendFooter } from '../customerRequests/SendFooter.js';
import { LeaseApplicationFields } from './LeaseApplicationFields.js';
import { useLeaseRequest } from './useLeaseRequest.js';

const TITLE = 'Request a lease';
const DEFAULT_TERM_MONTHS = 36;

/** On a phone, the total and the destination are below the first screenful. */
function describeLease({ basket, fulfilment }) {
  return basket && `${formatPence(basket.totals.total)} inc VAT · ${describeDestination(fulfilment)}`;
}

function LeaseFooter({ request: { checkout, mutation, isBelowMinimum }, onSend }) {
  return (
    <>
      <QueryFailureNotice query={checkout.failedQuery} />
      <SendFooter
        label="Send lease request"
        mutation={mutation}
        listName="Leases"
        problem={isBelowMinimum && !checkout.requirement && MIN_LEASE_TOTAL_MESSAGE}
        caption={checkout.requirement ?? describeLease(checkout)}
        isDisabled={!checkout.isOrderable || isBelowMinimum}
        onSend={onSend}
      />
    </>
  );
}

/** Requests a lease. Its route parameters are those of the checkout. */
export function LeaseRequestScreen({ navigation, route }) {
  const request = useLeaseRequest(route.params);
  const { checkout } = request;
  const businessName = useUser()?.company ?? '';
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { termMonths: DEFAULT_TERM_MONTHS, businessName, yearsTrading: '', companyNumber: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty && checkout.source.lines.length > 0);
  const openLease = (lease) => leaveScreen(() => replaceCheckout(navigation, 'Lease', { leaseId: lease.id }));
  const submitForm = handleSubmit((values) =>
    request.sendRequest({ ...values, yearsTrading: Number(values.yearsTrading) }, openLease),
  );
  return (
    <CheckoutSourceScreen
      title={TITLE}
      source={checkout.source}
      notice={<FailureNotice error={request.mutation.error} />}
    >
      <CheckoutLayout
        title={TITLE}
        checkout={checkout}
        isLocked={request.isSending}
        footer={<LeaseFooter request={request} onSend={submitForm} />}
      >
        <LeaseApplicationFields
          control={control}
          netPence={request.isBelowMinimum ? undefined : checkout.basket?.totals.subtotal}
        />
        <FulfilmentSection checkout={checkout} />
      </CheckoutLayout>
    </CheckoutSourceScreen>
  );
}
