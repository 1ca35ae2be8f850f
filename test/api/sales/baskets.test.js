import { randomUUID } from 'node:crypto';
import { rebaseBasketEdits } from '../../../domain/sales/basketEdits.js';
import { fillBasket, listBasketQuantities, readBasket } from '../../support/baskets.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
  TEST_CARDS,
} from '../../support/factories.js';
import { createPurchase } from '../../support/payments.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const NATURAL_GAS = [{ optionId: 'gas', choiceId: 'natural' }];
const LPG = [{ optionId: 'gas', choiceId: 'lpg' }];

let customer;
let product;
beforeEach(async () => {
  [customer, product] = await Promise.all([createCustomer(shop), createProduct(shop)]);
});

/** Sends `edit` as a device does, starting from a copy at `basket` and rebasing after each conflict. */
async function sendEdit(edit, basket = { version: 0, lines: [], appliedEditIds: [] }) {
  const { version, lines, pendingEdits } = rebaseBasketEdits(basket, [edit]);
  if (pendingEdits.length === 0) return basket;
  const response = await customer.put('/basket', { version, lines, editIds: [edit.id] });
  expect([200, 409]).toContain(response.status);
  return response.ok ? response.body : sendEdit(edit, response.body.error.details);
}

describe('merging a guest basket', () => {
  test('keeps lines with different selections apart', async () => {
    const range = await createProduct(shop, { options: RANGE_OPTIONS });
    await fillBasket(customer, [buildRequestLine(range, 1, NATURAL_GAS)]);
    const { lines } = await sendEdit({
      id: randomUUID(),
      kind: 'merge',
      lines: [buildRequestLine(range, 1, LPG)],
    });
    expect(lines).toMatchObject([
      { title: range.title, unitExVatPence: 100_000, selections: [{ label: 'Natural gas' }] },
      { title: range.title, unitExVatPence: 106_000, selections: [{ label: 'LPG' }] },
    ]);
  });

  test('keeps the larger quantity of a line in both, also when repeated', async () => {
    await fillBasket(customer, [buildRequestLine(product, 1)]);
    const edit = { id: randomUUID(), kind: 'merge', lines: [buildRequestLine(product, 3)] };
    for (const repeatedEdit of [edit, edit, { ...edit, id: randomUUID() }]) {
      await sendEdit(repeatedEdit);
      expect(await listBasketQuantities(customer)).toEqual([3]);
    }
  });
});

describe('PUT /basket', () => {
  test('applies each concurrent addition once, including duplicates', async () => {
    const edits = Array.from({ length: 5 }, () => ({
      id: randomUUID(),
      kind: 'add',
      line: buildRequestLine(product, 2),
    }));
    await Promise.all([...edits, ...edits].map((edit) => sendEdit(edit)));
    expect(await listBasketQuantities(customer)).toEqual([10]);
  });

  test('refuses a stale version with the current basket', async () => {
    const basket = await fillBasket(customer, [buildRequestLine(product)]);
    const response = await customer.put('/basket', { version: basket.version - 1, lines: [] });
    expect(response.status).toBe(409);
    expect(response.body.error).toMatchObject({ code: 'basket_conflict', details: basket });
  });

  test('keeps the price that the customer saw', async () => {
    await fillBasket(customer, [buildRequestLine(product)]);
    await createProduct(shop, { sku: product.sku, priceExVatPence: 110_000 });
    expect((await readBasket(customer)).lines).toMatchObject([{ unitExVatPence: 100_000 }]);
  });

  test('refuses invalid input and keeps the basket', async () => {
    const line = buildRequestLine(product);
    const { version } = await fillBasket(customer, [line]);
    const invalidBodies = [
      { lines: [] },
      { version: 2 ** 40, lines: [] },
      { version, lines: [line, line] },
      { version, lines: [{ ...line, qty: 100 }] },
      { version, lines: [{ ...line, selections: [null] }] },
      { version, lines: [null] },
      { version, lines: [], editIds: ['first'] },
    ];
    for (const body of invalidBodies) expect((await customer.put('/basket', body)).status).toBe(400);
    expect(await listBasketQuantities(customer)).toEqual([1]);
  });

  test('is private to the account', async () => {
    await fillBasket(customer, [buildRequestLine(product)]);
    expect(await listBasketQuantities(await createCustomer(shop))).toEqual([]);
    expect((await shop.guest.get('/basket')).status).toBe(401);
  });
});

describe('deducting purchases', () => {
  test('removes only the paid quantity, once, when devices read together', async () => {
    await fillBasket(customer, [buildRequestLine(product, 5), buildRequestLine(await createProduct(shop))]);
    await createPaidOrder(customer, [buildRequestLine(product, 2)]);
    const results = await Promise.all(Array.from({ length: 6 }, () => listBasketQuantities(customer)));
    expect(results).toEqual(Array(6).fill([3, 1]));
  });

  test('refuses a write from a device that has not seen the purchase', async () => {
    const basket = await fillBasket(customer, [buildRequestLine(product)]);
    await createPaidOrder(customer, basket.lines);
    await sendEdit({ id: randomUUID(), kind: 'add', line: buildRequestLine(product, 4) }, basket);
    expect(await listBasketQuantities(customer)).toEqual([4]);
  });

  test('removes a purchase order, which stays pending', async () => {
    const buyer = await createCustomer(shop, { isPublicSector: true });
    const { lines } = await fillBasket(buyer, [buildRequestLine(product)]);
    await createOrder(buyer, lines, { paymentMethod: 'purchaseOrder', poNumber: 'PO123' });
    expect(await listBasketQuantities(buyer)).toEqual([]);
  });

  test('removes nothing after a decline', async () => {
    const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.declined });
    await fillBasket(purchase.customer, [buildRequestLine(purchase.product)]);
    expect((await purchase.payOrder()).status).toBe(402);
    expect(await listBasketQuantities(purchase.customer)).toEqual([1]);
  });
});
