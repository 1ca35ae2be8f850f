import { addDuration, formatDate, formatDateTime } from '../../../domain/platform/ukTime.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { disputePayment, reversePayment, sendRefundWebhook } from '../../support/payments.js';
import { createStaffClient } from '../../support/staffClient.js';
import { createPaidPurchase, listReviews, setUpPaymentShop, spyOnProvider } from './support.js';

const shop = setUpPaymentShop();
let staff, purchase, order;

beforeAll(async () => void (staff = await createStaffClient(shop)));
beforeEach(async () => {
  purchase = await createPaidPurchase(shop);
  order = purchase.order;
});

const reportDispute = (status, amountPence) => disputePayment(shop, order, { status, amountPence });
const startPicking = () => staff.post(`/staff/orders/${order.id}/status`, { status: 'processing' });
const cancelOrder = () => readSuccessBody(purchase.customer.post(`/orders/${order.id}/cancel`));

async function resolveReview(kind, outcome, note = 'Checked in the dashboard.') {
  const { id } = (await listReviews(shop, order)).find((review) => review.kind === kind);
  return (await staff.post(`/staff/payment-reviews/${id}/resolve`, { outcome, note })).status;
}

async function getRefundedPence() {
  await shop.drainJobs();
  return (await purchase.listCharges())[0].refundedPence;
}

test('a dispute opens one review with its due date, and holds the order until it is won', async () => {
  shop.clock.advanceTime({ minutes: 1 });
  const dueAt = addDuration(shop.clock.now(), { days: 10 });
  await Promise.all([reportDispute('open'), reportDispute('open')]);
  const reviews = await listReviews(shop, order);
  expect(reviews).toMatchObject([{ kind: 'dispute', status: 'open' }]);
  expect((await staff.get('/staff/payment-reviews')).text).toContain(`Answer by ${formatDate(dueAt)}`);
  expect((await staff.get(`/staff/payment-reviews/${reviews[0].id}`)).text).toContain(formatDateTime(dueAt));
  await startPicking().expect(409, /on hold/);

  await reportDispute('won');
  expect(await listReviews(shop, order)).toMatchObject([{ status: 'resolved', outcome: 'won' }]);
  await startPicking().expect(303);
});

test('a lost dispute holds the order until staff record it, and cannot be recorded as won', async () => {
  await reportDispute('open');
  await reportDispute('lost');
  await startPicking().expect(409, /on hold/);
  expect(await resolveReview('dispute', 'won')).toBe(409);
  expect(await resolveReview('dispute', 'lost')).toBe(303);
  await startPicking().expect(303);
});

test("the provider's later report overrides an earlier one and staff's outcome, and an older one does not", async () => {
  await reportDispute('open');
  expect(await resolveReview('dispute', 'won')).toBe(303);
  await reportDispute('lost');
  shop.clock.advanceTime({ minutes: -1 });
  await reportDispute('won');
  expect(await listReviews(shop, order)).toMatchObject([{ status: 'open', outcome: null }]);
  await cancelOrder();
  expect(await getRefundedPence()).toBe(0);
});

test('a form that showed another amount is refused, and keeps its note', async () => {
  await reportDispute('open');
  const path = `/staff/payment-reviews/${(await listReviews(shop, order))[0].id}`;
  const form = await staff.openForm(path, `${path}/resolve`);
  await reportDispute('lost', 20_000);
  await form.submit({ outcome: 'lost', note: 'Accepted in full' }).expect(409, /Accepted in full/);
});

describe('cancelling a £1,200 order after events about £200 of it', () => {
  const EVENTS = {
    open: () => reportDispute('open', 20_000),
    won: () => reportDispute('won', 20_000),
    lost: () => reportDispute('lost', 20_000),
    reversal: () => reversePayment(shop, order, 20_000),
    dashboardRefund: async () =>
      sendRefundWebhook(shop, await purchase.getFakePayment(), {
        providerRefundRef: 'refund-1',
        amountPence: 20_000,
      }),
    staffLost: () => resolveReview('dispute', 'lost'),
  };

  test.each([
    [['open', 'won'], 120_000],
    [['open', 'reversal', 'won'], 120_000],
    [['open', 'won', 'reversal'], 100_000],
    [['open', 'lost'], 100_000],
    [['open', 'staffLost'], 100_000],
    [['open', 'lost', 'won'], 120_000],
    [['open', 'reversal', 'lost'], 100_000],
    [['open', 'lost', 'reversal'], 100_000],
    [['open', 'dashboardRefund', 'lost'], 100_000],
    [['open', 'lost', 'dashboardRefund'], 100_000],
    [['dashboardRefund', 'open', 'lost'], 80_000],
    [['reversal', 'reversal'], 80_000],
  ])('%j refunds %i pence', async (eventNames, expectedPence) => {
    for (const eventName of eventNames) {
      shop.clock.advanceTime({ seconds: 1 });
      await EVENTS[eventName]();
    }
    await cancelOrder();
    expect(await getRefundedPence()).toBe(expectedPence);
  });
});

test('a refund that was refused during a dispute shrinks by what the dispute then loses', async () => {
  await reportDispute('open', 20_000);
  spyOnProvider(shop, 'card', 'refundPayment').mockResolvedValueOnce({ status: 'failed' });
  await cancelOrder();
  expect(await getRefundedPence()).toBe(0);
  expect(await resolveReview('manualRefund', 'withdrawn')).toBe(409);

  await reportDispute('lost', 20_000);
  expect(await resolveReview('manualRefund', 'withdrawn')).toBe(303);
  expect(await getRefundedPence()).toBe(100_000);
  expect((await purchase.getOrder()).refunds).toMatchObject([{ amountPence: 100_000 }]);
});

describe('an order that was cancelled while its payment was reversed is refunded', () => {
  beforeEach(async () => {
    await reversePayment(shop, order);
    await cancelOrder();
    expect(await getRefundedPence()).toBe(0);
  });

  test('when the dispute is won', async () => {
    await Promise.all([reportDispute('won'), reportDispute('won')]);
    expect(await getRefundedPence()).toBe(120_000);
    expect((await purchase.getOrder()).refunds).toHaveLength(1);
    expect(await listReviews(shop, order)).toMatchObject([{ outcome: 'returned' }, { outcome: 'won' }]);
  });

  test('when staff later record that the money has returned', async () => {
    await resolveReview('reversal', 'acknowledged', 'First note');
    expect(await getRefundedPence()).toBe(0);
    await resolveReview('reversal', 'returned', 'Second note');
    expect(await getRefundedPence()).toBe(120_000);
    const [{ id }] = await listReviews(shop, order);
    await staff.get(`/staff/payment-reviews/${id}`).expect(200, /First note\s+Second note/);
  });
});
