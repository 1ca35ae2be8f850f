import { pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

test('the back office asks before it drops typed text, and not before it saves it', async ({
  page,
  shop,
}) => {
  const staffPage = await openBackOffice(page, shop, '/staff/settings/contact');
  await staffPage.waitForLoadState();
  const dialogTypes = [];
  staffPage.on('dialog', (dialog) => dialog.dismiss().then(() => dialogTypes.push(dialog.type())));
  const phoneField = staffPage.getByLabel('Phone');
  const storedPhone = await phoneField.inputValue();

  await phoneField.fill('0113 496 0999');
  await staffPage.getByRole('link', { name: 'Depots' }).click();
  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(phoneField).toHaveValue('0113 496 0999');

  await phoneField.fill(storedPhone);
  await Promise.all([staffPage.waitForEvent('load'), pressButton(staffPage, 'Save changes')]);
  await staffPage.getByRole('link', { name: 'Depots' }).click();
  await expect(staffPage).toHaveURL(/\/depots$/);
  expect(dialogTypes).toEqual(['beforeunload']);
});
