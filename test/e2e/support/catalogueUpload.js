import { pressButton } from './app.js';

const JOB_TIMEOUT_MS = 60_000;

/** Waits for `text` on the upload page, which reloads itself when its job ends. */
export function waitForUploadText(staffPage, text) {
  return staffPage.getByText(text).waitFor({ timeout: JOB_TIMEOUT_MS });
}

/** In a narrow viewport, the section links are behind the Menu button. */
export async function openStaffSection(staffPage, name) {
  const menuButton = staffPage.getByRole('button', { name: /^Menu/ });
  await staffPage.waitForLoadState();
  if (await menuButton.isVisible()) await menuButton.click();
  await staffPage.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
}

/** `content` is a Buffer, or the lines of a CSV file. */
export async function uploadCatalogue(staffPage, name, content) {
  const buffer = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  await openStaffSection(staffPage, 'Catalogue');
  await staffPage
    .getByLabel('Catalogue file')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer });
  await pressButton(staffPage, 'Upload and preview');
}

export async function approvePreview(staffPage) {
  await waitForUploadText(staffPage, 'Check the preview');
  await pressButton(staffPage, 'Import this file');
  await waitForUploadText(staffPage, 'The file was imported');
}
