import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import {
  buildLeaseRequest,
  buildServiceForm,
  createImage,
  requestQuote,
  uploadFile,
} from '../../../support/customerRequests.js';
import {
  buildRequestLine,
  createCustomer,
  createPaidOrder,
  createProduct,
} from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
let customer, lines;

beforeAll(async () => {
  customer = await createCustomer(shop);
  lines = [buildRequestLine(await createProduct(shop))];
});

/** Posts `body` until it is refused, and returns the refusal with the `acceptedCount` before it. */
async function postUntilRefused(path, body) {
  for (let acceptedCount = 0; acceptedCount <= 100; acceptedCount += 1) {
    const refusal = await readRefusal(customer.post(path, body));
    if (refusal.code) return { ...refusal, acceptedCount };
  }
}

test('a list holds the first 10 lines of a quote, and their count', async () => {
  const owner = await createCustomer(shop);
  const quote = await requestQuote(owner, Array(200).fill(lines[0]));
  expect(quote.lines).toHaveLength(200);
  const { items } = await readSuccessBody(owner.get('/quotes'));
  expect(items).toEqual([{ ...quote, lines: quote.lines.slice(0, 10), lineCount: 200 }]);
});

test.each([
  ['/quotes', () => ({ lines })],
  ['/forms', async () => buildServiceForm(await createPaidOrder(customer, lines))],
  ['/lease-requests', () => buildLeaseRequest(customer, lines)],
])('%s holds 50 waiting requests of an account, and is rate limited', async (path, buildBody) => {
  const body = await buildBody();
  expect(await postUntilRefused(path, body)).toMatchObject({
    acceptedCount: 50,
    code: 'too_many_waiting_requests',
    message: expect.stringContaining('up to 50'),
  });
  await Promise.all(Array.from({ length: 9 }, () => customer.post(path, body)));
  await customer.post(path, body).expect(429);
});

test('public sector requests are rate limited', async () => {
  const body = { organisationName: 'Test School', reference: '1' };
  expect(await postUntilRefused('/public-sector-requests', body)).toMatchObject({
    acceptedCount: 20,
    status: 429,
  });
});

test('an account holds 100 photos that are on no form', async () => {
  await shop.context.pool.query(
    `INSERT INTO uploads (user_id, content, created_at) SELECT $1, '', now() FROM generate_series(1, 99)`,
    [customer.user.id],
  );
  const image = await createImage().toBuffer();
  await uploadFile(customer, image).expect(201);
  expect(await readRefusal(uploadFile(customer, image))).toMatchObject({
    code: 'too_many_photos',
    details: { limit: 100 },
  });
});
