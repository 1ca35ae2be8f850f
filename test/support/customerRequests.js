/** Creates quotes, lease requests and service forms through the API and the back office. */
import sharp from 'sharp';
import { toUkTime } from '../../domain/platform/ukTime.js';
import { readSuccessBody } from './apiClient.js';
import { buildCheckout, buildRequestLine, createPaidOrder, createProduct } from './factories.js';
import { advanceOrder } from './staffClient.js';

/** The file type box that starts every HEIC file. */
export const HEIC_BYTES = Buffer.from('00000018667479706865696300000000686569636d696631', 'hex');

export function createImage({ format = 'jpeg', width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } }).toFormat(format);
}

export function uploadFile(customer, content, filename = 'dent.jpg') {
  return customer.post('/uploads').attach('file', content, { filename, contentType: 'image/jpeg' });
}

export async function uploadPhoto(customer) {
  const { key } = await readSuccessBody(uploadFile(customer, await createImage().toBuffer()));
  return key;
}

export function requestQuote(customer, lines, fields) {
  return readSuccessBody(customer.post('/quotes', { lines, ...fields }));
}

/** Posts the pricing form: £900 a unit and £40 delivery for 30 days, unless `fields` differ. */
export function postQuotePrices(staff, quote, fields) {
  return staff.post(`/staff/quotes/${quote.id}/price`, {
    ...Object.fromEntries(quote.lines.map((line, index) => [`unitPrice${index}`, '900'])),
    delivery: '40',
    expiresAt: toUkTime(quote.createdAt).plus({ days: 30 }).toISODate(),
    ...fields,
  });
}

export async function createPricedQuote(staff, customer, lines, priceFields) {
  const quote = await requestQuote(customer, lines);
  await postQuotePrices(staff, quote, priceFields).expect(303);
  return readSuccessBody(customer.get(`/quotes/${quote.id}`));
}

/** Returns the body for POST /lease-requests. For a quote, pass no `lines` and a `quoteId`. */
export async function buildLeaseRequest(customer, lines, overrides) {
  const application = { termMonths: 36, businessName: 'Test Bistro Ltd', yearsTrading: 4 };
  return { ...application, ...(await buildCheckout(customer, lines, overrides)) };
}

export async function requestLease(customer, lines, overrides) {
  return readSuccessBody(
    customer.post('/lease-requests', await buildLeaseRequest(customer, lines, overrides)),
  );
}

/** Returns an order that is delivered at the shop's current time: 2 of a new product, unless `lines` is given. */
export async function createCompletedOrder({ shop, staff, customer }, lines) {
  const order = await createPaidOrder(customer, lines ?? [buildRequestLine(await createProduct(shop), 2)]);
  await advanceOrder(staff, order, ['dispatched', 'completed']);
  return order;
}

export function buildServiceForm(order, overrides) {
  return {
    kind: 'warranty',
    orderId: order.id,
    lineId: order.lines[0].lineId,
    reason: 'Leaking',
    description: 'Oil drips from the drain tap.',
    ...overrides,
  };
}

/** Sends the queued emails and returns those to `customer` whose subject holds `reference`. */
export async function listEmailsAbout(shop, customer, reference) {
  await shop.drainJobs();
  return shop.outbox.emails.filter(({ to, subject }) => to === customer.email && subject.includes(reference));
}

export async function getAvailableStock(shop, product) {
  const { stock } = await readSuccessBody(shop.guest.get(`/products/${product.id}`));
  return stock;
}
