import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '../../../../domain/platform/limits.js';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { createImage, HEIC_BYTES, uploadFile, uploadPhoto } from '../../../support/customerRequests.js';
import { createCustomer } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
let customer;

beforeAll(async () => {
  customer = await createCustomer(shop);
});

async function readStoredMetadata(image) {
  const { key } = await readSuccessBody(uploadFile(customer, await image.toBuffer(), 'photo.txt'));
  return sharp((await customer.get(`/uploads/${key}`)).body).metadata();
}

/** Changes the size in the JPEG frame header that starts with the hexadecimal `marker`. */
function declareSize(content, marker, { width, height }) {
  const frameHeaderOffset = content.indexOf(Buffer.from(marker, 'hex'));
  content.writeUInt16BE(height, frameHeaderOffset + 5);
  content.writeUInt16BE(width, frameHeaderOffset + 7);
  return content;
}

test('accepts a PNG whatever its name, and stores it as a JPEG of bounded size', async () => {
  const metadata = await readStoredMetadata(createImage({ format: 'png', width: 4800, height: 100 }));
  expect(metadata).toMatchObject({ format: 'jpeg', width: 2400, height: 50 });
});

test('turns a photo upright and removes its metadata', async () => {
  const { width, height, exif } = await readStoredMetadata(createImage().withMetadata({ orientation: 6 }));
  expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
});

test.each([
  ['HEIC', () => HEIC_BYTES],
  ['WebP', () => createImage({ format: 'webp' }).toBuffer()],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  [
    'truncated JPEG',
    async () => (await createImage({ width: 900, height: 900 }).toBuffer()).subarray(0, 900),
  ],
  ['empty', () => Buffer.alloc(0)],
])('refuses %s content that is named dent.jpg', async (name, getContent) => {
  expect(await readRefusal(uploadFile(customer, await getContent()))).toMatchObject({
    status: 422,
    code: 'photo_unsupported',
  });
});

test('accepts 10 MB and refuses one byte more', async () => {
  const content = await createImage().toBuffer();
  await uploadFile(customer, Buffer.concat([content], MAX_IMAGE_BYTES)).expect(201);
  const refusal = await readRefusal(uploadFile(customer, Buffer.concat([content], MAX_IMAGE_BYTES + 1)));
  expect(refusal).toMatchObject({ status: 413, message: expect.stringContaining('10 MB') });
});

test('refuses more than 60 megapixels from the header alone', async () => {
  const content = declareSize(await createImage().toBuffer(), 'ffc0', { width: 10_000, height: 6001 });
  const refusal = await readRefusal(uploadFile(customer, content));
  expect(refusal).toMatchObject({ status: 413, message: expect.stringContaining('60 megapixels') });
});

test('a progressive image, which is decoded whole, has a lower limit', async () => {
  const content = await createImage().jpeg({ progressive: true }).toBuffer();
  const refusal = await readRefusal(
    uploadFile(customer, declareSize(content, 'ffc2', { width: 7740, height: 7740 })),
  );
  expect(refusal).toMatchObject({ status: 413, message: expect.stringContaining('16 megapixels') });
});

test('abandoned uploads do not hold up the next one', async () => {
  const headers = {
    Authorization: `Bearer ${customer.token}`,
    'Content-Type': 'multipart/form-data; boundary=x',
    Expect: '100-continue',
  };
  const requests = Array.from({ length: 8 }, () =>
    sendHttpRequest(`${shop.url}/uploads`, { method: 'POST', headers }),
  );
  await Promise.all(requests.map((request) => once(request, 'continue')));
  for (const request of requests)
    request.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');
  await uploadPhoto(await createCustomer(shop));
  await Promise.all(requests.map((request) => once(request.destroy(), 'error')));
  await uploadFile(customer, await createImage().toBuffer()).expect(201);
});

test('refuses a body without a file', async () => {
  expect((await customer.post('/uploads', { file: 'dent.jpg' })).status).toBe(400);
});

test('serves a photo only to its owner, and never to a shared cache', async () => {
  const path = `/uploads/${await uploadPhoto(customer)}`;
  expect((await customer.get(path)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
  await shop.guest.get(path).expect(401);
  await (await createCustomer(shop)).get(path).expect(404);
});
