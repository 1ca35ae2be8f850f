import { randomUUID } from 'node:crypto';
import { readRefusal, readSuccessBody } from '../../support/apiClient.js';
import {
  buildLeaseRequest,
  createPricedQuote,
  getAvailableStock,
  listEmailsAbout,
  requestLease,
} from '../../support/customerRequests.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  saveCard,
} from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff, customer, product, lines;

beforeEach(async () => {
  staff = await createStaffClient(shop);
  customer = await createCustomer(shop);
  product = await createProduct(shop, { stock: 2, depotStock: { leeds: 2 } });
  lines = [buildRequestLine(product, 2)];
});

const decideLease = ({ id }, status, note) => staff.post(`/staff/leases/${id}/decision`, { status, note });
const withdrawLease = ({ id }) => customer.post(`/lease-requests/${id}/withdraw`);
const getLease = ({ id }) => readSuccessBody(customer.get(`/lease-requests/${id}`));
const getOrder = ({ orderId }) => readSuccessBody(customer.get(`/orders/${orderId}`));

describe('requesting', () => {
  test('creates one pending order that reserves nothing and is not payable, however often it is sent', async () => {
    const [body, key] = [await buildLeaseRequest(customer, lines), randomUUID()];
    const [lease] = await Promise.all(
      [1, 2, 3].map(() => readSuccessBody(customer.post('/lease-requests', body, key))),
    );
    expect(lease).toMatchObject({
      status: 'submitted',
      sourceRef: lease.orderId,
      termMonths: 36,
      totalPence: 240_000,
    });
    expect((await customer.get('/lease-requests')).body.items).toEqual([lease]);
    expect((await customer.get('/orders')).body.items).toMatchObject([
      { status: 'pending', paymentMethod: 'lease' },
    ]);
    expect(await getAvailableStock(shop, product)).toBe(2);
    await customer
      .post(`/orders/${lease.orderId}/pay`, { cardId: (await saveCard(customer)).id })
      .expect(409);
  });

  test('needs a total of £1,000 including VAT', async () => {
    const postLease = async (priceExVatPence) => {
      const body = await buildLeaseRequest(customer, [
        buildRequestLine(await createProduct(shop, { priceExVatPence })),
      ]);
      return customer.post('/lease-requests', body);
    };
    expect(await readRefusal(postLease(83_332))).toMatchObject({
      status: 422,
      details: { totalPence: 99_998 },
    });
    expect((await customer.get('/orders')).body.items).toEqual([]);
    expect((await postLease(83_333)).body.totalPence).toBe(100_000);
  });

  test.each([
    { termMonths: 12 },
    { businessName: ' ' },
    { yearsTrading: -1 },
    { yearsTrading: 1.5 },
    { addressId: null },
  ])('refuses %j', async (overrides) => {
    const body = await buildLeaseRequest(customer, lines, overrides);
    const { details } = await readRefusal(customer.post('/lease-requests', body));
    expect(details.issues.map(({ parameter }) => parameter)).toEqual(Object.keys(overrides));
  });

  test('replaces an unpaid order and releases its reservation', async () => {
    const unpaidOrder = await createOrder(customer, lines);
    await requestLease(customer, lines, { replacesOrderId: unpaidOrder.id });
    expect((await getOrder({ orderId: unpaidOrder.id })).status).toBe('cancelled');
    expect(await getAvailableStock(shop, product)).toBe(2);
  });

  test('takes the prices of a quote, which is free again after a withdrawal', async () => {
    const quote = await createPricedQuote(staff, customer, lines);
    const lease = await requestLease(customer, undefined, { quoteId: quote.id });
    expect(lease).toMatchObject({ sourceRef: quote.id, totalPence: quote.totalPence });
    await withdrawLease(lease).expect(200);
    await withdrawLease(lease).expect(200);
    expect((await createOrder(customer, undefined, { quoteId: quote.id })).totals).toEqual(quote.totals);
  });
});

describe('deciding', () => {
  test('approval reserves the stock, starts the order and emails, once', async () => {
    const lease = await requestLease(customer, lines, { businessName: '<b>Bistro</b>' });
    expect((await staff.get('/staff/leases')).text).toContain('&lt;b>Bistro');
    const form = await staff.openForm(`/staff/leases/${lease.id}`, `/staff/leases/${lease.id}/decision`);
    await Promise.all([1, 2].map(() => form.submit({ status: 'approved' }).expect(303)));
    expect(await getOrder(lease)).toMatchObject({
      status: 'processing',
      estimatedArrivalDate: expect.any(String),
    });
    expect(await getAvailableStock(shop, product)).toBe(0);
    expect(await listEmailsAbout(shop, customer, lease.number)).toMatchObject([
      { subject: expect.stringContaining('approved') },
    ]);
    await withdrawLease(lease).expect(409);
  });

  test.each([{}, { fulfilment: 'collect', depotId: 'leeds' }])(
    'approval without stock changes nothing (%j)',
    async (fulfilment) => {
      const lease = await requestLease(customer, lines, fulfilment);
      await createOrder(await createCustomer(shop), [buildRequestLine(product)], fulfilment);
      const { text } = await decideLease(lease, 'approved').expect(409);
      expect(text).toContain(`${product.sku} needs 2 and has 1`);
      expect(await getLease(lease)).toEqual(lease);
      expect(await listEmailsAbout(shop, customer, lease.number)).toEqual([]);
    },
  );

  test.each([
    ['2027-01-11', '2027-01-20', '2027-01-20'],
    ['2027-01-25', null, '2027-01-26'],
  ])(
    'approval on %s leaves the requested day %s',
    async (approvalDate, requestedDeliveryDate, estimatedArrivalDate) => {
      shop.clock.setTime('2027-01-11T09:00Z');
      const lease = await requestLease(customer, lines, { requestedDeliveryDate: '2027-01-20' });
      shop.clock.setTime(`${approvalDate}T09:00Z`);
      await decideLease(lease, 'approved').expect(303);
      expect(await getOrder(lease)).toMatchObject({ requestedDeliveryDate, estimatedArrivalDate });
    },
  );

  test('a decline cancels the order and gives its reason', async () => {
    const lease = await requestLease(customer, lines);
    await decideLease(lease, 'declined', 'Too new to assess.').expect(303);
    expect((await getLease(lease)).events.at(-1)).toMatchObject({
      status: 'declined',
      note: 'Too new to assess.',
    });
    expect((await getOrder(lease)).status).toBe('cancelled');
    await decideLease(lease, 'approved').expect(409);
  });

  test('of a concurrent approval and withdrawal, one takes effect', async () => {
    const lease = await requestLease(customer, lines);
    const responses = await Promise.all([decideLease(lease, 'approved'), withdrawLease(lease)]);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
    const outcome = [
      (await getLease(lease)).status,
      (await getOrder(lease)).status,
      await getAvailableStock(shop, product),
    ];
    expect([
      ['approved', 'processing', 0],
      ['withdrawn', 'cancelled', 2],
    ]).toContainEqual(outcome);
  });
});
