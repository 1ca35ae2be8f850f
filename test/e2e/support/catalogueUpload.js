import { pressButton } from './app.js';

const JOB_TIMEOUT_MS = 60_000;

/** Waits for `text` on the upload page, which reloads itself when its job ends. */
export function waitForUploadText(staffPage, text) {
  return staffPage.getByText(text).waitFor({ timeout: JOB_TIMEOUT_MS });
}

export async function uploadCatalogue(staffPage, name, lines) {
  await staffPage.getByRole('navigation').getByRole('link', { name: 'Catalogue' }).click();
  await staffPage
    .getByLabel('Catalogue file')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await pressButton(staffPage, 'Upload and preview');
}
