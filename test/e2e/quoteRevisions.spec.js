import { toUkTime } from '../../domain/platform/ukTime.js';
import { createPricedQuote, requestQuote } from '../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct, saveCard } from '../support/factories.js';
import { buildGoodsLine, createHob } from '../support/goods.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, getScreen, openAsCustomer, pressButton, reloadAtUrl } from './support/app.js';
import { expectText, pressPay, waitForConfirmation } from './support/checkout.js';
import { openRequestAsStaff } from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

test('a quote for 40 with 29 in stock is sent back from checkout, dated by staff and paid', async ({
  page,
  shop,
}) => {
  const customer = await createCustomer(shop);
  await saveCard(customer);
  const lines = [buildRequestLine(await createProduct(shop, { stock: 29 }), 40)];
  const quote = await createPricedQuote(await createStaffClient(shop), customer, lines);
  await openAsCustomer(page, customer, `/quotes/${quote.id}`);
  await expectText(page, 'Only 29 of');
  await pressButton(page, 'Accept and check out');
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await pressButton(page, 'Ask us to revise it');
  await pressButton(page, 'Send request');
  await expectText(page, 'We’re revising your quote');

  const staffPage = await openRequestAsStaff(page, shop, '/staff/quotes');
  await expectText(staffPage, 'needs 40 and has 29');
  const stockDate = toUkTime(shop.clock.now()).plus({ days: 14 }).toISODate();
  await fillFields(staffPage, { 'Missing stock expected on (optional)': stockDate });
  await pressButton(staffPage, 'Review quote');
  await pressButton(staffPage, /^Send quote/);
  await expectText(staffPage, 'Quote sent');

  await reloadAtUrl(page, /\/quotes\/[\da-f-]{36}/);
  await expectText(page, 'We expect the rest of the stock');
  await pressButton(page, 'Accept and check out');
  await pressPay(page);
  await waitForConfirmation(page);
});

test('a new quote from an old one keeps its note, and its items can be removed and changed', async ({
  page,
  shop,
}) => {
  const customer = await createCustomer(shop);
  const [hob, slicer] = [await createHob(shop), await createProduct(shop, { title: 'Old slicer' })];
  const lines = [buildGoodsLine(hob, 1, 'natural'), buildRequestLine(slicer)];
  const quote = await requestQuote(customer, lines, { note: 'First floor' });
  await customer.post(`/quotes/${quote.id}/decline`).expect(200);
  await createProduct(shop, { sku: slicer.sku, title: slicer.title, isDiscontinued: true });
  await openAsCustomer(page, customer, `/quotes/${quote.id}`);
  await pressButton(page, 'Request a new quote');
  await pressButton(page, 'Send request');
  await expect(getScreen(page).getByRole('group', { name: slicer.title })).toContainText('discontinued');
  await pressButton(page, `Remove ${slicer.title}`);
  await pressButton(page, 'Increase quantity');
  await pressButton(page, /^Edit options/);
  await page.getByRole('combobox', { name: 'Gas type' }).selectOption('lpg');
  await pressButton(page, 'Update request');
  await pressButton(page, 'Send request');
  await expectText(page, 'Quote requested');
  expect((await customer.get('/quotes')).body.items[0]).toMatchObject({
    note: 'First floor',
    lines: [{ sku: `${hob.sku}-P`, qty: 2 }],
  });
});
