import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
} from '../../support/factories.js';
import { LEEDS_COLLECTION } from '../../support/orders.js';
import {
  addCard,
  createPurchase,
  listOrderCharges,
  runPaymentJobsAfter,
  sendPaymentWebhook,
  submitDecision,
} from '../../support/payments.js';
import { readPdfText } from '../../support/pdf.js';
import {
  expectPaidOnce,
  expectRefusal,
  expectUnpaid,
  listEmails,
  setUpPaymentShop,
  startAction,
} from './support.js';

const shop = setUpPaymentShop();

const getStock = async (product) => (await shop.guest.get(`/products/${product.id}`)).body.stock;

test('20 customers buying the last unit at once yield one charge', async () => {
  const product = await createProduct(shop, { stock: 1 });
  const prepareBuyer = async () => {
    const customer = await createCustomer(shop);
    return {
      customer,
      card: await addCard(customer),
      checkout: await buildCheckout(customer, [buildRequestLine(product)]),
    };
  };
  const buyers = await Promise.all(Array.from({ length: 20 }, prepareBuyer));
  const { length: previousChargeCount } = await listOrderCharges(shop, {});

  const results = await Promise.all(
    buyers.map(async ({ customer, card, checkout }) => {
      const { body } = await customer.post('/orders', checkout);
      return (
        body.error?.code ?? (await customer.post(`/orders/${body.id}/pay`, { cardId: card.id })).body.status
      );
    }),
  );
  expect(results.sort()).toEqual([...Array(19).fill('basket_changed'), 'succeeded']);
  expect(await listOrderCharges(shop, {})).toHaveLength(previousChargeCount + 1);
  expect(await getStock(product)).toBe(0);
});

test('a buyer in a challenge keeps the last unit, and the other sees the stock change', async () => {
  const purchase = await startAction(shop, 'card', { product: { stock: 1 } });
  const otherCustomer = await createCustomer(shop);
  const checkout = await buildCheckout(otherCustomer, [buildRequestLine(purchase.product)]);
  const { body } = await otherCustomer.post('/orders', checkout).expect(409);
  expect(body.error.details.changes).toMatchObject([{ lineIndex: 0, kind: 'stock' }]);
  expect((await otherCustomer.get('/orders')).body.items).toEqual([]);

  await submitDecision(purchase.actionUrl, 'approve');
  await purchase.confirmPayment().expect(200);
  await expectPaidOnce(purchase);
});

test('a depot that sold out after the basket was filled is refused, and another depot sells', async () => {
  const lines = [buildRequestLine(await createProduct(shop, { depotStock: { leeds: 2, bristol: 5 } }), 2)];
  const customer = await createCustomer(shop);
  const checkout = await buildCheckout(customer, lines, LEEDS_COLLECTION);
  await createPaidOrder(await createCustomer(shop), lines, LEEDS_COLLECTION);

  const { body } = await customer.post('/orders', checkout).expect(409);
  expect(body.error.details.changes).toMatchObject([{ lineIndex: 0, kind: 'stock' }]);
  await customer.post('/orders', { ...checkout, depotId: 'bristol' }).expect(201);
  const { rows } = await shop.context.pool.query(
    'SELECT * FROM stock_levels WHERE reserved_quantity > on_hand_quantity',
  );
  expect(rows).toEqual([]);
});

test('10 × £31.86 is £382.32 in the basket, the charge and the invoice', async () => {
  const lines = [
    buildRequestLine(await createProduct(shop, { priceExVatPence: 3186, depotStock: { leeds: 10 } }), 10),
  ];
  const customer = await createCustomer(shop);
  const totals = { subtotal: 31_860, delivery: 0, vat: 6372, total: 38_232 };
  expect((await customer.post('/basket/price', { lines, ...LEEDS_COLLECTION })).body.totals).toEqual(totals);

  const order = await createPaidOrder(customer, lines, LEEDS_COLLECTION);
  expect(order.totals).toEqual(totals);
  expect(await listOrderCharges(shop, order)).toEqual([{ amountPence: 38_232, refundedPence: 0 }]);
  const invoiceText = await readPdfText(customer.get(order.invoices[0].url));
  for (const amount of ['£318.60', '£63.72', '£382.32']) expect(invoiceText).toContain(amount);
});

test('the browser return, the app and two webhooks together give one capture, event, invoice and reservation', async () => {
  const purchase = await startAction(shop, 'card', { product: { stock: 5 } });
  await submitDecision(purchase.actionUrl, 'approve');
  const payment = await purchase.getFakePayment();
  await Promise.all([
    shop.guest.get(`/payments/${payment.attemptId}/return`).expect(200),
    purchase.confirmPayment().expect(200),
    sendPaymentWebhook(shop, payment),
    sendPaymentWebhook(shop, payment),
  ]);

  await expectPaidOnce(purchase);
  expect(await getStock(purchase.product)).toBe(4);
  const invoices = await shop.context.pool.query('SELECT FROM invoices WHERE order_id = $1', [
    purchase.order.id,
  ]);
  expect(invoices.rowCount).toBe(1);
  await shop.drainJobs();
  expect(listEmails(shop, purchase.customer, new RegExp(purchase.order.number))).toHaveLength(1);
});

describe('order expiry', () => {
  test('after 30 minutes no attempt starts, and the job releases the stock once', async () => {
    shop.clock.setTime(new Date());
    const purchase = await createPurchase(shop, { product: { stock: 1 } });
    await runPaymentJobsAfter(shop, { minutes: 29 });
    expect(await getStock(purchase.product)).toBe(0);

    shop.clock.advanceTime({ minutes: 1 });
    expectRefusal(await purchase.payOrder(), 409, 'order_not_payable');
    await Promise.all([shop.runJob('expire-unpaid-orders'), shop.runJob('expire-unpaid-orders')]);
    await expectUnpaid(purchase, 'cancelled');
    expect(await getStock(purchase.product)).toBe(1);
  });

  test('an order with an unresolved attempt has not expired at minute 30, and is paid at minute 31', async () => {
    const purchase = await createPurchase(shop);
    shop.clock.advanceTime({ minutes: 25 });
    const { body } = await purchase.payOrder({ method: 'paypal' }).expect(202);
    await runPaymentJobsAfter(shop, { minutes: 6 });
    await expectUnpaid(purchase);

    await submitDecision(body.actionUrl, 'approve');
    await purchase.confirmPayment().expect(200);
    await runPaymentJobsAfter(shop, { hours: 1 });
    await expectPaidOnce(purchase);
  });

  test.each(['card', 'paypal', 'payLater'])(
    'an abandoned %s page is cancelled after 30 minutes',
    async (method) => {
      const purchase = await startAction(shop, method);
      await runPaymentJobsAfter(shop, { minutes: 25 });
      await purchase.confirmPayment().expect(202);
      await runPaymentJobsAfter(shop, { minutes: 5 });
      await purchase.confirmPayment().expect(200, { status: 'cancelled' });
      await expectUnpaid(purchase, 'cancelled');
    },
  );

  test('a purchase order neither expires nor takes an online payment', async () => {
    const customer = await createCustomer(shop, { isPublicSector: true });
    const lines = [buildRequestLine(await createProduct(shop))];
    const { id } = await createOrder(customer, lines, { paymentMethod: 'purchaseOrder', poNumber: 'PO-12' });
    expectRefusal(await customer.post(`/orders/${id}/pay`, { method: 'paypal' }), 409, 'order_not_payable');
    await runPaymentJobsAfter(shop, { days: 1 });
    expect((await customer.get(`/orders/${id}`)).body.status).toBe('pending');
  });
});
