import { formatDate, formatWeekdayDate, toUkTime } from '../../domain/platform/ukTime.js';
import { addWorkingDays } from '../../domain/shop/calendar.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  saveCard,
  TEST_ADDRESS,
} from '../support/factories.js';
import { placeHobOrder, placeTestOrder, PURCHASE_ORDER } from '../support/orders.js';
import { reversePayment } from '../support/payments.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';
import { getScreen, openAsCustomer, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const openOrder = (page, { customer, order }) => openAsCustomer(page, customer, `/orders/${order.id}`);

async function expectTexts(page, texts) {
  for (const text of texts) await expect(getScreen(page)).toContainText(text);
}

test('a delivered line has its warranty, spares, fitter’s sheet and removed units', async ({
  page,
  shop,
}) => {
  const purchase = await placeHobOrder(shop);
  const { order, hob, staffPath, getOrder } = purchase;
  await createProduct(shop, { type: 'spare', title: 'LPG jet', compatibleWith: [`${hob.sku}-P`] });
  const staff = await createStaffClient(shop);
  const quantities = Object.fromEntries(order.lines.map(({ lineId }) => [`qty-${lineId}`, '1']));
  await staff.post(`${staffPath}/removals`, { ...quantities, reason: 'Smaller kitchen' }).expect(303);
  await advanceOrder(staff, order, ['dispatched', 'completed']);

  await openOrder(page, purchase);
  await expectTexts(page, [
    '1 removed from the order, leaving 2',
    `Warranty until ${formatDate((await getOrder()).lines[0].warrantyEndsOn)}`,
    '£1,332.00Smaller kitchen',
  ]);
  await expect(page.getByRole('group', { name: 'Frying pan' }).getByRole('button')).toHaveCount(0);
  const sheetResponse = page.waitForResponse(`**/orders/${order.id}/lines/0/fitter-sheet`);
  await pressButton(page, 'Fitter’s sheet (PDF)');
  expect((await sheetResponse).status()).toBe(200);
  await pressButton(page, 'Back');
  await pressButton(page, 'Find spares');
  await expectTexts(page, ['LPG jet']);
});

test('a line that is a spare has its warranty, and does not offer spares', async ({ page, shop }) => {
  const purchase = await placeTestOrder(shop, {
    product: { type: 'spare', title: 'Door gasket', warrantyMonths: 24 },
  });
  await openOrder(page, purchase);
  await expectTexts(page, ['2-yr warranty from delivery']);
  await expect(page.getByRole('group', { name: 'Door gasket' })).not.toContainText('Find spares');
});

test('an order shows its site, card and reference, and is found by each', async ({ page, shop }) => {
  const customer = await createCustomer(shop, { address: { name: 'York café' } });
  const { id: cardId } = await saveCard(customer);
  await customer.patch(`/cards/${cardId}`, { nickname: 'Company' });
  const order = await createOrder(customer, [buildRequestLine(await createProduct(shop))], {
    customerReference: 'Spring refit',
  });
  await customer.post(`/orders/${order.id}/pay`, { cardId });
  const texts = ['York café', 'Company', '4242', 'Spring refit'];

  await openAsCustomer(page, customer, '/orders');
  for (const text of texts) {
    await page.getByRole('searchbox').fill('salamander');
    await expectTexts(page, ['No orders match']);
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByRole('button', { name: order.number })).toContainText(text);
  }
  await pressButton(page, new RegExp(order.number));
  await expectTexts(page, ['Your reference', ...texts]);
});

test('a back-order, a changed delivery, its tracking and its loss are each reported', async ({
  page,
  shop,
}) => {
  const purchase = await placeTestOrder(shop, { product: { stock: 0, backorderDays: 5 } });
  const { order, product, staffPath } = purchase;
  const staff = await createStaffClient(shop);
  const deliveryDate = addWorkingDays(
    (await shop.guest.get('/shop')).body.delivery,
    order.estimatedArrivalDate,
    2,
  );
  await staff.post(`${staffPath}/delivery-date`, { deliveryDate }).expect(303);
  await staff.post(`${staffPath}/delivery-address`, { ...TEST_ADDRESS, line1: '2 New Street' }).expect(303);
  await openOrder(page, purchase);
  await expectTexts(page, [
    `Delivery day changed to ${formatWeekdayDate(deliveryDate)}`,
    'Back-ordered',
    '2 New Street',
    'We changed these details',
  ]);

  await createProduct(shop, { sku: product.sku });
  await page.reload();
  await expectTexts(page, ['2 New Street']);
  await expect(getScreen(page)).not.toContainText(/back-order/i);

  const trackingUrl = 'https://tracking.example/consignments/4471';
  await page.context().route('https://tracking.example/**', (route) => route.fulfill({ body: 'In transit' }));
  await staff
    .post(`${staffPath}/status`, { status: 'dispatched', carrier: 'Palletline', trackingUrl })
    .expect(303);
  await page.reload();
  const trackingPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Track your delivery Palletline' }).click();
  await expect(await trackingPage).toHaveURL(trackingUrl);

  await staff.post(`${staffPath}/loss`, { reason: 'Lost at the hub' }).expect(303);
  await page.reload();
  await expectTexts(page, ['Lost in transit', "it didn't reach you. Your payment goes back"]);
});

test('a purchase order shows what is due until it is paid', async ({ page, shop }) => {
  const purchase = await placeTestOrder(shop, { checkout: PURCHASE_ORDER });
  const staff = await createStaffClient(shop);
  await advanceOrder(staff, purchase.order, ['processing']);
  await openOrder(page, purchase);
  await expectTexts(page, ['£1,200.00 to pay']);
  const paidOn = toUkTime(shop.clock.now()).toISODate();
  await staff.post(`${purchase.staffPath}/paid`, { paidOn }).expect(303);
  await page.reload();
  await expectTexts(page, [`Paid on ${formatDate(paidOn)}`]);
});

test('cancelling promises no refund after a reversal, even one since the screen opened', async ({
  page,
  shop,
}) => {
  const purchase = await placeTestOrder(shop);
  await openOrder(page, purchase);
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await reversePayment(shop, purchase.order);
  await expect.poll(purchase.getOrder).toMatchObject({ reversedPence: 120_000 });

  await pressButton(page, 'Cancel order');
  await expect(page.getByRole('dialog')).toContainText("£1,200.00 to you, so there's nothing more to refund");
  await pressButton(page.getByRole('dialog'), 'Cancel order');
  await expectTexts(page, ['Cancelled', 'Your payment provider has already returned £1,200.00 to you.']);
});
