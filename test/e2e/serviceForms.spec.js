import { toUkTime } from '../../domain/platform/ukTime.js';
import { createCustomer } from '../support/factories.js';
import { listOrderCharges } from '../support/payments.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, openAsCustomer, pressButton, reloadAtUrl, submitSignIn } from './support/app.js';
import { chooseRadio, dropNextResponse, expectText } from './support/checkout.js';
import {
  choosePhotos,
  createDelivery,
  createPngFile,
  expectUploadCount,
  FORM_DESCRIPTION,
  openRequestAsStaff,
  saveDecision,
  startDamageReport,
} from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 11: after 31 days a return is blocked and a warranty claim is allowed', async ({
  page,
  shop,
}) => {
  const { customer, order, listForms } = await createDelivery(shop);
  shop.clock.setTime(toUkTime(shop.clock.now()).plus({ days: 31 }).toJSDate());
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await expectText(page, 'The 30-day return period ended');
  await expect(page.getByRole('button', { name: 'Return an item' })).toHaveCount(0);

  await pressButton(page, /Make a warranty claim/);
  await expect(page.getByRole('radio', { name: /^Return/ })).toBeDisabled();
  await pressButton(page, 'Send warranty claim');
  await expectText(page, 'Choose a reason.');
  await chooseRadio(page, 'Leaking');
  await fillFields(page, { Description: FORM_DESCRIPTION });
  await pressButton(page, 'Send warranty claim');
  await expectText(page, 'We have your form');
  expect(await listForms()).toMatchObject([{ kind: 'warranty', reason: 'Leaking' }]);
});

test('a damage report with photos reaches staff, and their decision reaches the customer @tablet', async ({
  page,
  shop,
}) => {
  await startDamageReport(page, shop);
  await pressButton(page, 'Increase quantity');
  await choosePhotos(page, await createPngFile({ width: 3000, height: 300 }), 'Take a photo');
  await expectUploadCount(page, 1);
  await choosePhotos(page, Array(5).fill(await createPngFile()));
  await expectUploadCount(page, 5);
  await expect(page.getByRole('button', { name: 'Choose photos' })).toHaveCount(0);
  await pressButton(page, 'Remove photo 2');
  await pressButton(page, 'Send damage report');

  const staffPage = await openRequestAsStaff(page, shop, '/staff/forms');
  await expectText(staffPage, FORM_DESCRIPTION);
  await expect(staffPage.getByRole('cell', { name: '2', exact: true })).toBeVisible();
  await expect(staffPage.getByAltText(/^Photo/)).toHaveCount(4);
  await expect(staffPage.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 2400);
  await saveDecision(staffPage, 'Accept', 'A new door is on its way.');

  await reloadAtUrl(page, /\/forms\/[\da-f-]{36}/);
  await expectText(page, 'A new door is on its way.');
  await expect(page.getByAltText('Photo 4')).toHaveJSProperty('naturalWidth', 64);
});

test('an accepted return is refunded from its own page, and the order shows both', async ({ page, shop }) => {
  const { customer, order } = await createDelivery(shop);
  await openAsCustomer(page, customer, `/orders/${order.id}`);
  await pressButton(page, /Return an item/);
  await chooseRadio(page, 'No longer needed');
  await fillFields(page, { Description: 'Still in its box.' });
  await pressButton(page, 'Send return request');

  const staffPage = await openRequestAsStaff(page, shop, '/staff/forms');
  await saveDecision(staffPage, 'Accept', 'We will collect it on Friday.');
  await expect(staffPage.getByLabel('Amount inc VAT (£)')).toHaveValue('1200.00');
  await pressButton(staffPage, 'Refund and close');
  await expectText(staffPage, 'form closed');
  await shop.drainJobs();
  await expect.poll(() => listOrderCharges(shop, order)).toMatchObject([{ refundedPence: 120_000 }]);

  await pressButton(page, 'Back');
  await pressButton(page, /^Return RC-.*closed/i);
  await expectText(page, 'We are refunding £1,200.00');
  await pressButton(page, 'Back');
  await pressButton(page, /Return an item/);
  await expectText(page, 'You have already asked to return 1 of the 2.');
});

test('a draft survives a failed upload, a lost response and a restart, and is sent once', async ({
  page,
  shop,
}) => {
  const { listForms } = await startDamageReport(page, shop);
  await dropNextResponse(page, 'POST', `${shop.url}/forms`);
  const heldUploads = [];
  await page.route(`${shop.url}/uploads`, (route) => heldUploads.push(route), { times: 1 });
  await choosePhotos(page, await createPngFile());
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send damage report' })).toBeDisabled();
  await expect.poll(() => heldUploads.length).toBe(1);
  await heldUploads[0].abort();
  await pressButton(page, 'Retry photo 1');
  await pressButton(page, 'Send damage report');
  await expectText(page, "We couldn't reach");

  await page.goto('/forms');
  await pressButton(page, /Continue your draft/);
  await expect(page.getByLabel('Description')).toHaveValue(FORM_DESCRIPTION);
  await expectUploadCount(page, 1);
  await pressButton(page, 'Send damage report');
  await expectText(page, 'We have your form');
  expect(await listForms()).toHaveLength(1);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Damage report/ })).toBeVisible();
  await expect(page.getByText('Continue your draft')).toHaveCount(0);
});

test('a draft that is edited after a lost response leads to the form that arrived', async ({
  page,
  shop,
}) => {
  const { listForms } = await startDamageReport(page, shop);
  await dropNextResponse(page, 'POST', `${shop.url}/forms`);
  await pressButton(page, 'Send damage report');
  await expectText(page, /We couldn.t reach/);
  await fillFields(page, { Description: 'The handle is bent too.' });
  await pressButton(page, 'Send damage report');
  await pressButton(page, 'See what we received');
  await expect(page.getByRole('button', { name: /^Damage report/ })).toBeVisible();
  expect(await listForms()).toMatchObject([{ description: FORM_DESCRIPTION }]);
});

for (const isSameAccount of [true, false]) {
  test(`after an expired session the draft is ${isSameAccount ? 'kept for its owner' : 'hidden from another account'}`, async ({
    page,
    shop,
  }) => {
    const { customer } = await startDamageReport(page, shop);
    await customer.post('/auth/logout');
    await pressButton(page, 'Send damage report');
    await submitSignIn(page, isSameAccount ? customer : await createCustomer(shop));
    await expect(page.getByRole('heading', { name: 'Return or claim' })).toBeVisible();
    await pressButton(page, 'Back');
    await expectText(page, 'No returns or claims');
    await expect(page.getByText('Continue your draft')).toHaveCount(isSameAccount ? 1 : 0);
  });
}

test('a draft can be written offline, and discarded', async ({ page, shop }) => {
  await startDamageReport(page, shop);
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send damage report' })).toBeDisabled();
  await expect(page.getByLabel('Description')).toBeEditable();
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('button', { name: 'Discard draft' })).toHaveCount(0);
  await chooseRadio(page, 'Damage report');
  await expect(page.getByLabel('Description')).toHaveValue('');
});

test('each kind of form has its own draft, and sending one keeps the others', async ({ page, shop }) => {
  const { listForms } = await startDamageReport(page, shop);
  await choosePhotos(page, await createPngFile());
  await expectUploadCount(page, 1);
  await page.getByRole('radio', { name: /^Return/ }).click();
  await expect(page.getByLabel('Description')).toHaveValue('');
  await expectUploadCount(page, 0);
  await chooseRadio(page, 'No longer needed');
  await fillFields(page, { Description: 'Still in its box.' });
  await pressButton(page, 'Send return request');
  await expectText(page, 'We have your form');
  const [form] = await listForms();
  expect(form).toMatchObject({ kind: 'return', photoKeys: [] });

  const staff = await createStaffClient(shop);
  for (const status of ['rejected', 'closed']) {
    await staff.post(`/staff/forms/${form.id}/decision`, { status, note: 'It was used.' }).expect(303);
  }
  await page.goto('/forms');
  await expectText(page, 'Rejected and closed');
  await pressButton(page, /Continue your draft/);
  await expect(page.getByLabel('Description')).toHaveValue(FORM_DESCRIPTION);
  await expectUploadCount(page, 1);
});
