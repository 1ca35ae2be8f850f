import { HEIC_BYTES } from '../support/customerRequests.js';
import { pressButton } from './support/app.js';
import { chooseRadio, expectText } from './support/checkout.js';
import {
  choosePhotos,
  createPngFile,
  expectUploadCount,
  FORM_DESCRIPTION,
  startDamageReport,
} from './support/customerRequests.js';
import { expect, test } from './support/fixtures.js';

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
  expect(await listForms()).toMatchObject([
    { description: FORM_DESCRIPTION, photoKeys: [expect.any(String)] },
  ]);
});

test('a photo that the server deleted as abandoned can be uploaded again', async ({ page, shop }) => {
  await startDamageReport(page, shop);
  await chooseRadio(page, 'Warranty claim');
  await chooseRadio(page, 'Leaking');
  await page.getByLabel('Description').fill('Oil drips from the tap.');
  await choosePhotos(page, await createPngFile());
  await expectUploadCount(page, 1);
  shop.clock.advanceTime({ days: 8 });
  await shop.runJob('delete-abandoned-uploads');
  await pressButton(page, 'Send warranty claim');
  await pressButton(page, 'Retry photo 1');
  await pressButton(page, 'Send warranty claim');
  await expectText(page, 'We have your form');
});
