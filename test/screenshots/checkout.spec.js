import { toUkTime } from '../../domain/platform/ukTime.js';
import { getScreen, openAsCustomer, pressButton } from '../e2e/support/app.js';
import {
  chooseDepot,
  choosePayment,
  chooseRadio,
  dropNextResponse,
  getGroup,
  openProviderPage,
  placePurchaseOrder,
  pressPay,
} from '../e2e/support/checkout.js';
import { test } from '../e2e/support/fixtures.js';
import { readSuccessBody } from '../support/apiClient.js';
import { fillBasket } from '../support/baskets.js';
import { createCustomer, TEST_CARDS } from '../support/factories.js';
import { addCard } from '../support/payments.js';
import { captureScreen } from './captureScreen.js';
import { buildDemoLine, captureSheet, captureText } from './checkoutSupport.js';

async function createShopper(shop, profile) {
  const customer = await createCustomer(shop, { email: `chef${Date.now() % 1e6}@example.test`, ...profile });
  const basket = await fillBasket(customer, [
    await buildDemoLine(shop, 'ASH-R6G', [{ optionId: 'gas', choiceId: 'lpg' }]),
    await buildDemoLine(shop, 'KES-F8'),
  ]);
  return { customer, basket };
}

test('basket and depots', async ({ page, shop }) => {
  await page.goto('/basket');
  await captureText(page, 'Your basket is empty', 'basket-empty');
  const { customer, basket } = await createShopper(shop);
  await openAsCustomer(page, customer, '/basket');
  await captureText(page, 'Delivery to LS1 4AP', 'basket');
  await pressButton(getGroup(page, basket.lines[1].title), /^Quantity/);
  await captureSheet(page, 'basket-quantity');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /Request a quote/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'basket-summary');
  await page.goto('/depots/choose');
  await captureText(page, /in stock|out of stock/, 'depot-picker');

  const [firstLine, secondLine] = basket.lines;
  const lines = [
    { ...firstLine, unitExVatPence: firstLine.unitExVatPence - 2000 },
    { ...secondLine, qty: 99 },
  ];
  await readSuccessBody(customer.put('/basket', { version: basket.version, lines }));
  await page.goto('/basket');
  await captureText(page, '2 marked items', 'basket-changes');
});

test('checkout', async ({ page, shop, context }) => {
  const { customer } = await createShopper(shop, { isPublicSector: true });
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await addCard(customer, { cardNumber: TEST_CARDS.declined });
  await openAsCustomer(page, customer, '/checkout');
  await captureText(page, /^Expected/, 'checkout');
  await pressButton(page, 'Change delivery address');
  await captureSheet(page, 'checkout-addresses');
  await pressButton(page, 'Close');
  await placePurchaseOrder(page, 'P');
  await captureText(page, '3 to 30 characters', 'checkout-purchase-order');
  await choosePayment(page, 'Visa ending 0002');
  await pressPay(page);
  await captureText(page, 'was declined', 'checkout-declined');

  await choosePayment(page, 'iwocaPay');
  const popup = await openProviderPage(page);
  await captureText(page, 'Continue on the secure page', 'payment-page-open');
  await pressButton(popup, 'Decide later');
  await captureText(page, "isn't finished yet", 'payment-application-open');
  await pressButton(page, 'Withdraw and pay another way');
  await choosePayment(page, 'Mastercard');
  await context.setOffline(true);
  await getScreen(page).getByTestId('total').scrollIntoViewIfNeeded();
  await captureText(page, "You're offline", 'checkout-offline');
  await context.setOffline(false);
  await pressPay(page);
  await captureText(page, 'Order confirmed', 'confirmation');
});

test('collection with an interrupted payment', async ({ page, shop }) => {
  const { customer } = await createShopper(shop);
  await addCard(customer);
  await page.route('**/basket/price', (route) => route.abort());
  await openAsCustomer(page, customer, '/checkout');
  await captureText(page, "We couldn't reach", 'checkout-error');
  await page.unrouteAll();
  await chooseDepot(page, 'Bristol');
  await captureText(page, 'Paying with', 'checkout-collection');

  await choosePayment(page, 'PayPal');
  const popup = await openProviderPage(page);
  await page.goto('/basket');
  await popup.close();
  await captureSheet(page, 'payment-interrupted');
  await pressButton(page, 'Go to payment');
  await captureText(page, 'Finish your payment', 'payment-unfinished');
  await pressButton(page, 'Cancel and pay another way');
  await captureText(page, 'Payment cancelled', 'checkout-pending-order');

  await choosePayment(page, 'Visa');
  await dropNextResponse(page, 'POST', '**/pay');
  await page.route(`${shop.url}/checkout*`, (route) => route.abort());
  await pressPay(page);
  await captureText(page, 'Confirming your payment', 'payment-confirming');
  await page.unrouteAll();
  await captureText(page, 'Order confirmed', 'confirmation-collection');
});

test('first checkout', async ({ page, shop }) => {
  await openAsCustomer(page, (await createShopper(shop, { address: null })).customer, '/checkout');
  await captureText(page, 'Save this card', 'checkout-first');
  await openAsCustomer(
    page,
    (await createShopper(shop, { address: { postcode: 'JE2 3AB' } })).customer,
    '/checkout',
  );
  await captureText(page, 'Delivery by quote', 'checkout-quote-zone');
});

test('saved cards', async ({ page, shop }) => {
  const customer = await createCustomer(shop);
  await openAsCustomer(page, customer, '/account/cards');
  await captureText(page, 'No saved cards', 'cards-empty');

  const today = toUkTime(new Date());
  const lastMonth = today.minus({ months: 1 });
  const { id } = await addCard(customer);
  await readSuccessBody(customer.patch(`/cards/${id}`, { nickname: 'Kitchen account' }));
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard, expiry: today.toFormat('MM/yy') });
  shop.clock.setTime(lastMonth.toJSDate());
  await addCard(customer, { cardNumber: TEST_CARDS.declined, expiry: lastMonth.toFormat('MM/yy') });
  shop.clock.resetTime();
  await page.reload();
  await captureText(page, 'Kitchen account', 'cards');
  await chooseRadio(page, /Expired/);
  await captureScreen(page, 'cards-expired');
  await pressButton(page, 'Rename');
  await captureSheet(page, 'cards-nickname');
});
