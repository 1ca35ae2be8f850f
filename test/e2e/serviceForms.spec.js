import { toUkTime } from '../../domain/ukTime.js';
import { createCompletedOrder, HEIC_BYTES } from '../support/customerRequests.js';
import { createCustomer } from '../support/factories.js';
import { createStaffClient } from '../support/staffClient.js';
import { fillFields, getScreen, openAsCustomer, pressButton, submitSignIn } from './support/app.js';
import { chooseRadio, dropNextResponse, expectText } from './support/checkout.js';
import { choosePhotos, createPngFile, openRequestAsStaff, saveDecision } from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

const DESCRIPTION = 'The <left> door & hinge are bent.';

async function createDelivery(shop) {
  const customer = await createCustomer(shop);
  const order = await createCompletedOrder({ shop, customer, staff: await createStaffClient(shop) });
  return { customer, order, listForms: async () => (await customer.get('/forms')).body.items };
}

async function startDamageReport(page, shop) {
  const delivery = await createDelivery(shop);
  await openAsCustomer(page, delivery.customer, '/forms');
  await pressButton(page, 'Start a return or claim');
  await pressButton(page, new RegExp(delivery.order.number));
  await chooseRadio(page, 'Damage report');
  await chooseRadio(page, 'Dented or scratched');
  await fillFields(page, { Description: DESCRIPTION });
  return delivery;
}

function expectUploadCount(page, count) {
  return expect(getScreen(page).getByText('Uploaded', { exact: true })).toHaveCount(count);
}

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
  await fillFields(page, { Description: DESCRIPTION });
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
  await expectText(staffPage, DESCRIPTION);
  await expect(staffPage.getByRole('cell', { name: '2', exact: true })).toBeVisible();
  await expect(staffPage.getByAltText(/^Photo/)).toHaveCount(4);
  await expect(staffPage.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 2400);
  await saveDecision(staffPage, 'accepted', 'A new door is on its way.');

  await page.reload();
  await expectText(page, 'A new door is on its way.');
  await expect(page.getByAltText('Photo 4')).toHaveJSProperty('naturalWidth', 64);
});

test('a photo is sent as JPEG, and one that cannot be converted costs neither the text nor the other photos', async ({
  page,
  shop,
}) => {
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) (globalThis.uploadedFiles ??= []).push(body.get('file'));
      send.call(this, body);
    };
  });
  const { listForms } = await startDamageReport(page, shop);
  await choosePhotos(page, [
    await createPngFile(),
    { name: 'dent.jpg', mimeType: 'image/jpeg', buffer: HEIC_BYTES },
  ]);
  await expectText(page, 'We couldn’t read this photo');
  await expectUploadCount(page, 1);
  const signatures = await page.evaluate(() =>
    Promise.all(
      globalThis.uploadedFiles.map(async (file) => new DataView(await file.arrayBuffer()).getUint16(0)),
    ),
  );
  expect(signatures).toEqual([0xffd8]);

  await expect(page.getByRole('button', { name: 'Send damage report' })).toBeDisabled();
  await pressButton(page, 'Remove photo 2');
  await pressButton(page, 'Send damage report');
  await expectText(page, 'We have your form');
  expect(await listForms()).toMatchObject([{ description: DESCRIPTION, photoKeys: [expect.any(String)] }]);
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
  await expect(page.getByLabel('Description')).toHaveValue(DESCRIPTION);
  await expectUploadCount(page, 1);
  await pressButton(page, 'Send damage report');
  await expectText(page, 'We have your form');
  expect(await listForms()).toHaveLength(1);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Damage report/ })).toBeVisible();
  await expect(page.getByText('Continue your draft')).toHaveCount(0);
});

test('a photo that the server deleted as abandoned can be uploaded again', async ({ page, shop }) => {
  await startDamageReport(page, shop);
  await chooseRadio(page, 'Warranty claim');
  await chooseRadio(page, 'Leaking');
  await choosePhotos(page, await createPngFile());
  await expectUploadCount(page, 1);
  shop.clock.advanceTime({ days: 8 });
  await shop.runJob('delete-abandoned-uploads');
  await pressButton(page, 'Send warranty claim');
  await pressButton(page, 'Retry photo 1');
  await pressButton(page, 'Send warranty claim');
  await expectText(page, 'We have your form');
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
