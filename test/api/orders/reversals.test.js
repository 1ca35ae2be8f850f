/** Orders whose payment the provider has taken back, or may. */
import { listOrderEmails, placeTestOrder } from '../../support/orders.js';
import {
  disputePayment,
  listOrderCharges,
  reversePayment,
  runPaymentJobsAfter,
} from '../../support/payments.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';
import { listReviews, setUpPaymentShop, spyOnProvider } from '../payments/support.js';

const shop = setUpPaymentShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));
beforeEach(() => shop.paymentFake.setWebhooksEnabled(true));

async function listRefundedAmounts({ getOrder }) {
  await shop.drainJobs();
  return (await getOrder()).refunds.map((refund) => refund.amountPence);
}

test('cancelling after a reversal credits the invoice, refunds nothing and reports that', async () => {
  const { order, getOrder, cancelOrder } = await placeTestOrder(shop);
  await reversePayment(shop, order);
  await cancelOrder().expect(200);
  const [email] = await listOrderEmails(shop, order, 'has been cancelled');
  expect(email.text).toContain('we are not refunding it again');
  expect(await getOrder()).toMatchObject({ refunds: [], invoices: [{}, { totalPence: 120_000 }] });
});

test('after a partial reversal, the cancellation form is stale and then refunds only the rest', async () => {
  const purchase = await placeTestOrder(shop);
  const { order, staffPath } = purchase;
  const form = await staff.openForm(staffPath, `${staffPath}/cancel`);
  await reversePayment(shop, order, 20_000);
  await form.submit({ reason: 'Requested by phone' }).expect(409, /Cancel and refund £1,000\.00/);
  await staff.post(`${staffPath}/cancel`, { reason: 'Requested by phone' }).expect(303);
  await staff.get(staffPath).expect(200, /£200\.00 was not refunded/);
  expect(await listRefundedAmounts(purchase)).toEqual([100_000]);
});

test.each([
  [20_000, [100_000]],
  [120_000, []],
])('a reversal of %d pence reduces a queued refund to %j', async (reversedPence, expectedAmounts) => {
  const purchase = await placeTestOrder(shop);
  await purchase.cancelOrder().expect(200);
  await reversePayment(shop, purchase.order, reversedPence);
  expect(await listRefundedAmounts(purchase)).toEqual(expectedAmounts);
});

test('a refund with an unknown outcome is not repeated after a reversal', async () => {
  const { order, cancelOrder } = await placeTestOrder(shop);
  await cancelOrder().expect(200);
  spyOnProvider(shop, 'card', 'refundPayment').mockRejectedValueOnce(new Error('timeout'));
  await shop.drainJobs();
  await reversePayment(shop, order);
  await runPaymentJobsAfter(shop, { minutes: 2 });
  expect(await listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 0 }]);
  expect(await listReviews(shop, order)).toContainEqual(expect.objectContaining({ kind: 'manualRefund' }));
});

test('a disputed order is marked in its work list, and held until the dispute is won', async () => {
  const { order, staffPath } = await placeTestOrder(shop);
  await disputePayment(shop, order, { status: 'open' });
  await staff.get('/staff/orders').expect(200, /On hold/);
  await staff.get(staffPath).expect(200, /disputed this payment, so hold this order\. Respond by/);
  await staff.post(`${staffPath}/status`, { status: 'dispatched' }).expect(409, /on hold/);

  await disputePayment(shop, order, { status: 'won' });
  expect((await staff.get('/staff/orders')).text).not.toContain('On hold');
  await advanceOrder(staff, order, ['dispatched']);
});

test('an order whose payment was reversed is held', async () => {
  const { order, staffPath } = await placeTestOrder(shop);
  await reversePayment(shop, order);
  await staff.get(staffPath).expect(200, /gone back to the customer, so hold this order/);
  await staff.post(`${staffPath}/status`, { status: 'dispatched' }).expect(409, /on hold/);
});
