import { createCompletedOrder, createImage } from '../../support/customerRequests.js';
import { createCustomer } from '../../support/factories.js';
import { createStaffClient } from '../../support/staffClient.js';
import { fillFields, getScreen, openAsCustomer, pressButton } from './app.js';
import { chooseRadio } from './checkout.js';
import { expect } from './fixtures.js';
import { openBackOffice } from './staff.js';

export const FORM_DESCRIPTION = 'The <left> door & hinge are bent.';

/** Opens the request that the app's `page` shows, from the work list at `listPath`. Returns the staff page. */
export async function openRequestAsStaff(page, shop, listPath) {
  const reference = await getScreen(page)
    .getByText(/^(QT|LR|RC)-\d+$/)
    .textContent();
  const staffPage = await openBackOffice(page, shop, listPath);
  await staffPage.getByRole('link', { name: reference }).click();
  return staffPage;
}

export async function saveDecision(staffPage, buttonName, note) {
  await fillFields(staffPage, { 'Note to the customer': note });
  await pressButton(staffPage, buttonName);
  await expect(staffPage.getByRole('status')).toContainText('Decision saved');
}

export async function createPngFile(dimensions) {
  return {
    name: 'dent.png',
    mimeType: 'image/png',
    buffer: await createImage({ format: 'png', ...dimensions }).toBuffer(),
  };
}

export async function choosePhotos(page, files, buttonName = 'Choose photos') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

export async function createDelivery(shop) {
  const customer = await createCustomer(shop);
  const order = await createCompletedOrder({ shop, customer, staff: await createStaffClient(shop) });
  return { customer, order, listForms: async () => (await customer.get('/forms')).body.items };
}

export async function startDamageReport(page, shop) {
  const delivery = await createDelivery(shop);
  await openAsCustomer(page, delivery.customer, '/forms');
  await pressButton(page, 'Start a return or claim');
  await pressButton(page, new RegExp(delivery.order.number));
  await chooseRadio(page, 'Damage report');
  await chooseRadio(page, 'Dented or scratched');
  await fillFields(page, { Description: FORM_DESCRIPTION });
  return delivery;
}

export function expectUploadCount(page, count) {
  return expect(getScreen(page).getByText('Uploaded', { exact: true })).toHaveCount(count);
}
