import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import { changeOrderStatus } from '../../../server/orders/changeOrderStatus.js';
import { lockOrder } from '../../../server/orders/queries.js';
import { createRefund } from '../../../server/payments/refunds/createRefund.js';
import { listOrderRefunds } from '../../../server/payments/refunds/queries.js';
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

function runOnLockedOrder({ order }, operation) {
  return runInTransaction(shop.context.pool, async (transaction) =>
    operation(transaction, await lockOrder(transaction, order.id)),
  );
}

function requestRefund(purchase, fields) {
  return runOnLockedOrder(purchase, (transaction, order) =>
    createRefund(shop.context, transaction, { order, reason: 'Returned.', ...fields }),
  );
}

const listRefunds = ({ order }) => listOrderRefunds(shop.context.pool, order.id);

describe('createRefund', () => {
  test('refunds nothing for an unpaid order', async () => {
    expect(await requestRefund(await createPurchase(shop))).toBeNull();
  });

  test('never exceeds the capture, and a repeated id adds nothing', async () => {
    const purchase = await createPaidPurchase(shop);
    const partialRefund = { id: randomUUID(), amountPence: 20_000 };
    await Promise.all([requestRefund(purchase, partialRefund), requestRefund(purchase, partialRefund)]);
    await expect(requestRefund(purchase, { amountPence: 100_001 })).rejects.toMatchObject({
      code: 'refund_exceeds_capture',
      details: { refundablePence: 100_000 },
    });
    await Promise.all([requestRefund(purchase), requestRefund(purchase)]);

    await shop.drainJobs();
    expect(await listRefunds(purchase)).toMatchObject([
      { amountPence: 20_000, status: 'succeeded' },
      { amountPence: 100_000, status: 'succeeded' },
    ]);
    await expectRefunded(purchase);
  });
});

test('concurrent refunds and cancellations by staff and the customer return the payment exactly once', async () => {
  const [purchase, staff] = await Promise.all([createPaidPurchase(shop), createStaffClient(shop)]);
  const { id } = purchase.order;
  const refundByStaff = () =>
    staff.post(`/staff/orders/${id}/refunds`, { amount: '700.00', reason: 'Dent.' });
  await Promise.all([
    refundByStaff(),
    refundByStaff(),
    staff.post(`/staff/orders/${id}/cancel`, { reason: 'Discontinued.' }).expect(303),
    purchase.customer.post(`/orders/${id}/cancel`).expect(200),
  ]);
  await Promise.all([shop.runJob('send-refunds'), shop.runJob('send-refunds')]);
  await expectRefunded(purchase);
  expect((await listRefunds(purchase)).filter((refund) => refund.status !== 'succeeded')).toEqual([]);
});

describe('the refund job', () => {
  test('repeats a refund whose response was lost, and refunds and emails once', async () => {
    const purchase = await createPaidPurchase(shop);
    await requestRefund(purchase, { amountPence: 5000 });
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
    await requestRefund(purchase);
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
    await requestRefund(purchase);
    expect(await listRefundedAmounts()).toEqual([120_000, 120_000]);
  });
});
