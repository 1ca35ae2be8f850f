import { createCustomer, createProduct } from '../support/factories.js';
import { placeTestOrder } from '../support/orders.js';
import { postReview, postReviewDecision } from '../support/reviews.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';
import { fillFields, getScreen, openAsCustomer, pressButton, reloadAtUrl } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

const BODY = 'Crisp chips <b>all</b> service.';

/** Delivers a product, and fills in its review from the order's screen. */
async function startReview(page, shop) {
  const purchase = await placeTestOrder(shop);
  const staff = await createStaffClient(shop);
  await advanceOrder(staff, purchase.order, ['dispatched', 'completed']);
  await openAsCustomer(page, purchase.customer, `/orders/${purchase.order.id}`);
  await pressButton(page, 'Write a review');
  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await fillFields(page, { 'Your comments (optional)': BODY, 'Name to show': 'Sam' });
  return { ...purchase, staff };
}

test('a review survives a failure and a restart, and shows once staff approve it @tablet', async ({
  page,
  shop,
}) => {
  const { product, order } = await startReview(page, shop);
  await page.route(`${shop.url}/products/${product.id}/reviews`, (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Send review');
  await expect(getScreen(page).getByRole('alert')).toBeVisible();
  await reloadAtUrl(page, '**/review/*');
  await pressButton(page, 'Send review');
  await expect(page.getByRole('heading', { name: 'Thanks for your review' })).toBeVisible();

  const staffPage = await openBackOffice(page, shop, '/staff/reviews');
  await staffPage.getByRole('row', { name: product.title }).getByRole('link').click();
  await pressButton(staffPage, 'Approve');
  await expect(staffPage.getByRole('button', { name: 'Take down' })).toBeVisible();

  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Your review' })).toBeVisible();
  await page.getByRole('link', { name: product.title }).click();
  for (const text of [BODY, 'Verified buyer', '1 review'])
    await expect(getScreen(page).getByText(text)).toBeVisible();
});

test('text typed while another device sent a review is kept beside that review and its decision', async ({
  page,
  shop,
}) => {
  const { customer, product, staff } = await startReview(page, shop);
  const { body: review } = await postReview(customer, product);
  await postReviewDecision(staff, review, 'rejected', 'It names a driver.');
  await pressButton(page, 'Send review');
  await expect(page.getByRole('heading', { name: 'Not published' })).toBeVisible();
  for (const text of ['It names a driver.', BODY])
    await expect(getScreen(page).getByText(text)).toBeVisible();
});

test('a customer who has not received the product is told why they cannot review it', async ({
  page,
  shop,
}) => {
  await openAsCustomer(page, await createCustomer(shop), `/p/${(await createProduct(shop)).id}`);
  await pressButton(page, 'Bought this? Write a review');
  await expect(page.getByRole('heading', { name: 'Reviews come from buyers' })).toBeVisible();
});
