import { fillFields, getScreen, pressButton } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { openBackOffice } from './support/staff.js';

test('a manager adds a policy, which the app shows, and removes it', async ({ page, shop }) => {
  const staffPage = await openBackOffice(page, shop, '/staff/settings');
  await staffPage.getByRole('link', { name: 'Policies' }).click();
  await staffPage.getByText('Add a policy').click();
  const openRow = staffPage.locator('details[open]');
  await fillFields(openRow, { Text: 'We take your old fryer.\nDrain it first.' });
  await pressButton(staffPage, 'Save changes');
  await expect(openRow.getByLabel('Title')).toHaveAccessibleDescription('Fill this in.');
  await fillFields(openRow, { Title: 'Take-back scheme' });
  await pressButton(staffPage, 'Save changes');
  await expect(staffPage.getByRole('status')).toHaveText('Policies saved.');

  await page.goto('/help');
  await pressButton(page, 'Take-back scheme');
  await expect(getScreen(page).getByText(/old fryer\.\nDrain it first/)).toBeVisible();

  await pressButton(staffPage, 'Save changes');
  await expect(staffPage.getByRole('status')).toContainText('No changes');
  await staffPage.getByText('Take-back scheme').click();
  await openRow.getByRole('checkbox').check();
  await pressButton(staffPage, 'Save changes');
  await expect(staffPage.getByText('Take-back scheme')).toHaveCount(0);
});
