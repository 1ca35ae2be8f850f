import { changeOrderStatus } from '../../../server/orders/changeOrderStatus.js';
import { lockOrder } from '../../../server/orders/queries.js';
import { listOrderRefunds } from '../../../server/payments/refunds/queries.js';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import { updatePayment } from '../../fakes/queries.js';
import { TEST_CARDS } from '../../support/factories.js';
import { createPurchase, runPaymentJobsAfter, sendPaymentWebhook } from '../../support/payments.js';
import { createStaffClient } from '../../support/staffClient.js';
import {
  createPaidPurchase,
  expectRefunded,
  listEmails,
  loseProviderResponse,
  setUpPaymentShop,
  spyOnProvider,
  startAction,
} from './support.js';

const shop = setUpPaymentShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));

function runOnLockedOrder({ order }, operation) {
  return runInTransaction(shop.context.pool, async (transaction) =>
    operation(transaction, await lockOrder(transaction, order.id)),
  );
}

function requestRefund({ order }, amount) {
  return staff.post(`/staff/orders/${order.id}/refunds`, { lineId: 'order', amount, reason: 'Dent.' });
}

const cancelPurchase = ({ customer, order }) => customer.post(`/orders/${order.id}/cancel`).expect(200);
const listRefunds = ({ order }) => listOrderRefunds(shop.context.pool, order.id);

test('concurrent refunds and cancellations by staff and the customer return the payment exactly once', async () => {
  const purchase = await createPaidPurchase(shop);
  await Promise.all([
    requestRefund(purchase, '700.00'),
    requestRefund(purchase, '700.00'),
    staff.post(`/staff/orders/${purchase.order.id}/cancel`, { reason: 'Discontinued.' }),
    cancelPurchase(purchase),
  ]);
  await Promise.all([shop.runJob('send-refunds'), shop.runJob('send-refunds')]);
  await expectRefunded(purchase);
  expect((await listRefunds(purchase)).filter((refund) => refund.status !== 'succeeded')).toEqual([]);
});

describe('the refund job', () => {
  test('repeats a refund whose response was lost, and refunds and emails once', async () => {
    const purchase = await createPaidPurchase(shop);
    await requestRefund(purchase, '50').expect(303);
    loseProviderResponse(shop, 'card', 'refundPayment');
    await shop.drainJobs();
    expect(listEmails(shop, purchase.customer, /^Your refund/)).toEqual([]);

    await runPaymentJobsAfter(shop, { minutes: 1 });
    await runPaymentJobsAfter(shop, { minutes: 1 });
    expect(await purchase.listCharges()).toMatchObject([{ refundedPence: 5000 }]);
    expect(listEmails(shop, purchase.customer, /^Your refund/)).toMatchObject([
      { text: expect.stringContaining('£50.00 to your Visa ending 4242') },
    ]);
  });

  test('follows a pending refund by its reference', async () => {
    const purchase = await createPaidPurchase(shop);
    await cancelPurchase(purchase);
    const pendingRefund = { status: 'processing', providerRefundRef: 'refund-1' };
    const refundPayment = spyOnProvider(shop, 'card', 'refundPayment').mockResolvedValueOnce(pendingRefund);
    await shop.drainJobs();
    expect(await listRefunds(purchase)).toMatchObject([{ status: 'processing' }]);

    await runPaymentJobsAfter(shop, { days: 2 });
    expect(refundPayment).toHaveBeenLastCalledWith(
      expect.objectContaining({ providerRefundRef: 'refund-1' }),
    );
    expect(await listRefunds(purchase)).toMatchObject([{ status: 'succeeded' }]);
  });
});

describe('a late capture', () => {
  test('for a cancelled order is refunded once, the customer is told, and the order stays cancelled', async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.timeout });
    await purchase.payOrder().expect(202);
    await runOnLockedOrder(purchase, (transaction, order) =>
      changeOrderStatus(shop.context, transaction, order, { status: 'cancelled' }),
    );
    const payment = await purchase.getFakePayment();
    await Promise.all([
      purchase.confirmPayment().expect(200, { status: 'cancelled' }),
      sendPaymentWebhook(shop, payment),
      sendPaymentWebhook(shop, payment),
    ]);

    await shop.drainJobs();
    await expectRefunded(purchase);
    expect(await listRefunds(purchase)).toMatchObject([{ isLateCapture: true, status: 'succeeded' }]);
    expect((await purchase.getOrder()).status).toBe('cancelled');
    expect(listEmails(shop, purchase.customer, /^We are refunding/)).toHaveLength(1);
  });

  test("for an abandoned attempt is refunded, and leaves the order's own payment refundable", async () => {
    const purchase = await startAction(shop, 'paypal');
    const abandonedPayment = await purchase.getFakePayment();
    await purchase.cancelPayment().expect(200);
    await purchase.payOrder().expect(200);
    await updatePayment(shop.paymentFake.database, abandonedPayment.id, ['cancelled'], {
      status: 'succeeded',
    });
    await sendPaymentWebhook(shop, abandonedPayment);

    const listRefundedAmounts = async () => {
      await shop.drainJobs();
      return (await purchase.listCharges()).map((charge) => charge.refundedPence).sort();
    };
    expect(await listRefundedAmounts()).toEqual([0, 120_000]);
    expect(await purchase.getOrder()).toMatchObject({ status: 'paid', paymentMethod: 'card' });
    await cancelPurchase(purchase);
    expect(await listRefundedAmounts()).toEqual([120_000, 120_000]);
  });
});
