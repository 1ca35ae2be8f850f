import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import { storeMedia } from '../../../server/platform/media/storeMedia.js';
import { setUpShop } from '../../support/setUpShop.js';

const BYTE_LENGTH = 24_000_001;
const manual = Buffer.concat([Buffer.from('%PDF-'), randomBytes(BYTE_LENGTH)], BYTE_LENGTH);

const shop = setUpShop({ environment: { DATABASE_POOL_SIZE: '2' } });
let path;
beforeAll(async () => void (path = await storeMedia(shop.context.pool, 'document', manual)));
afterEach(() => jest.restoreAllMocks());

const download = (headers) => shop.guest.get(path).set(headers).responseType('blob');

test.each([
  ['bytes=0-4', 0, 4],
  ['bytes=100000-400000', 100_000, 400_000],
  ['bytes=23900000-', 23_900_000, BYTE_LENGTH - 1],
  ['bytes=-10', BYTE_LENGTH - 10, BYTE_LENGTH - 1],
])('the range %s is served', async (range, start, end) => {
  const { body } = await download({ Range: range })
    .expect(206)
    .expect('Content-Range', `bytes ${start}-${end}/${BYTE_LENGTH}`);
  expect(body.equals(manual.subarray(start, end + 1))).toBe(true);
});

test('a range past the end is refused with the length', async () => {
  await download({ Range: `bytes=${BYTE_LENGTH}-` })
    .expect(416)
    .expect('Content-Range', `bytes */${BYTE_LENGTH}`);
});

test('HEAD gives the length and a validator, which a later request can name', async () => {
  const { headers } = await fetch(shop.url + path, { method: 'HEAD' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': String(BYTE_LENGTH),
    'accept-ranges': 'bytes',
  });
  await download({ 'If-None-Match': headers.get('ETag') }).expect(304);
  await download({ 'If-Range': headers.get('ETag'), Range: 'bytes=0-4' }).expect(206);
});

test('clients that do not read hold no connection, and the file is read only as they take it', async () => {
  const query = jest.spyOn(shop.context.pool, 'query');
  const openDownload = async () => (await once(sendGetRequest(shop.url + path), 'response'))[0];
  const stalledResponses = await Promise.all([openDownload(), openDownload(), openDownload()]);

  expect((await buffer(await openDownload())).equals(manual)).toBe(true);
  const results = await Promise.all(query.mock.results.map(({ value }) => value));
  const readByteCount = results.reduce((sum, { rows }) => sum + rows[0].content.length, 0);
  expect(readByteCount).toBeLessThan(3 * BYTE_LENGTH);

  expect((await buffer(stalledResponses.pop())).equals(manual)).toBe(true);
  for (const response of stalledResponses) response.destroy();
});
