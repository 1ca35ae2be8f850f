import { createImage } from '../../support/customerRequests.js';
import { fillFields, getScreen, pressButton } from './app.js';
import { expect } from './fixtures.js';
import { openBackOffice } from './staff.js';

/** Opens the request that the app's `page` shows, from the work list at `listPath`. Returns the staff page. */
export async function openRequestAsStaff(page, shop, listPath) {
  const reference = await getScreen(page)
    .getByText(/^(QT|LR|RC)-\d+$/)
    .textContent();
  const staffPage = await openBackOffice(page, shop, listPath);
  await staffPage.getByRole('link', { name: reference }).click();
  return staffPage;
}

export async function saveDecision(staffPage, status, note) {
  await staffPage.getByLabel('Decision').selectOption(status);
  await fillFields(staffPage, { 'Note to the customer': note });
  await pressButton(staffPage, 'Save decision');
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
