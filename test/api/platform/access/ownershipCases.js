import { readSuccessBody } from '../../../support/apiClient.js';
import {
  buildServiceForm,
  createCompletedOrder,
  createPricedQuote,
  requestLease,
  uploadPhoto,
} from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createOrder } from '../../../support/factories.js';
import { addCard } from '../../../support/payments.js';

/** Creates a customer with one of each private resource. Returns `{ customer, lines, completedOrder, ids }`. */
export async function createAccountResources({ shop, staff, product }) {
  const customer = await createCustomer(shop);
  const lines = [buildRequestLine(product)];
  const postResource = (path, body) => readSuccessBody(customer.post(path, body));
  const completedOrder = await createCompletedOrder({ shop, staff, customer }, lines);
  const ids = {
    address: customer.address.id,
    card: (await addCard(customer)).id,
    cardSetup: (await postResource('/cards/setup', { shouldSaveCard: true })).setupId,
    completedOrder: completedOrder.id,
    form: (await postResource('/forms', buildServiceForm(completedOrder))).id,
    invoice: completedOrder.invoices[0].id,
    lease: (await requestLease(customer, lines)).id,
    orderLine: completedOrder.lines[0].lineId,
    pendingOrder: (await createOrder(customer, lines)).id,
    quote: (await createPricedQuote(staff, customer, lines)).id,
    upload: await uploadPhoto(customer),
    wishlistItem: (await postResource('/wishlist', { productId: product.id })).id,
  };
  return { customer, lines, completedOrder, ids };
}

/** Returns fields that satisfy the schema of every route in OWNED_PARAMETERS and name only `account`'s resources. */
export function buildValidFields({ customer, lines, completedOrder, ids }) {
  return {
    ...customer.address,
    ...buildServiceForm(completedOrder),
    lines,
    lineIndex: 0,
    selections: [],
    addressId: ids.address,
    cardId: ids.card,
    paymentMethod: 'card',
    expectedTotalPence: 120_000,
    shouldSaveCard: true,
    termMonths: 36,
    businessName: 'Test Bistro Ltd',
    yearsTrading: 4,
  };
}

const SITE_PARAMETERS = { cardId: 'card', billingAddressId: 'address' };
const PRICING_PARAMETERS = { addressId: 'address', quoteId: 'quote', replacesOrderId: 'pendingOrder' };
const CHECKOUT_PARAMETERS = { ...PRICING_PARAMETERS, billingAddressId: 'address' };

/** For each route, maps every parameter that names a private resource to a key of `ids`. */
export const OWNED_PARAMETERS = {
  'post /addresses': SITE_PARAMETERS,
  'put /addresses/:id': { ...SITE_PARAMETERS, id: 'address' },
  'delete /addresses/:id': { id: 'address' },
  'post /basket/price': PRICING_PARAMETERS,
  'patch /cards/:id': { id: 'card' },
  'delete /cards/:id': { id: 'card' },
  'post /cards/setup': { replacesCardId: 'card' },
  'post /cards/setup/:setupId/confirm': { setupId: 'cardSetup' },
  'get /checkout': { orderId: 'pendingOrder' },
  'post /depots/availability': { replacesOrderId: 'pendingOrder' },
  'post /forms': { orderId: 'completedOrder', lineId: 'orderLine', photoKeys: 'upload' },
  'get /forms/:id': { id: 'form' },
  'get /invoices/:id/pdf': { id: 'invoice' },
  'post /lease-requests': CHECKOUT_PARAMETERS,
  'get /lease-requests/:id': { id: 'lease' },
  'post /lease-requests/:id/withdraw': { id: 'lease' },
  'post /orders': CHECKOUT_PARAMETERS,
  'get /orders/:id': { id: 'pendingOrder' },
  'post /orders/:id/cancel': { id: 'pendingOrder' },
  'get /orders/:id/form-windows': { id: 'completedOrder' },
  'get /orders/:id/lines/:lineIndex/fitter-sheet': { id: 'completedOrder' },
  'post /orders/:id/pay': { id: 'pendingOrder', cardId: 'card' },
  'post /orders/:id/pay/cancel': { id: 'completedOrder' },
  'post /orders/:id/pay/confirm': { id: 'completedOrder' },
  'get /orders/:id/review-states': { id: 'completedOrder' },
  'get /quotes/:id': { id: 'quote' },
  'post /quotes/:id/accept': { id: 'quote' },
  'post /quotes/:id/decline': { id: 'quote' },
  'post /quotes/:id/request-revision': { id: 'quote' },
  'get /quotes/:id/lines/:lineIndex/fitter-sheet': { id: 'quote' },
  'get /quotes/:id/pdf': { id: 'quote' },
  'get /uploads/:id': { id: 'upload' },
  'put /wishlist/:id': { id: 'wishlistItem' },
  'get /wishlist/:id/fitter-sheet': { id: 'wishlistItem' },
  'delete /wishlist/:id': { id: 'wishlistItem' },
};

/** The status for an unknown id, where that is not 404. */
export const UNKNOWN_ID_STATUSES = {
  'post /basket/price replacesOrderId': 200,
  'post /depots/availability replacesOrderId': 200,
  'get /checkout orderId': 200,
  'post /forms photoKeys': 422,
};
