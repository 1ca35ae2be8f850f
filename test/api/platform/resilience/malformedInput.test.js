import fc from 'fast-check';
import supertest from 'supertest';
import { z } from 'zod';
import { routes } from '../../../../server/modules.js';
import { staffRoutes } from '../../../../server/staff/createStaffRouter.js';
import { createProduct, RANGE_OPTIONS } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';
import { buildValidFields, createAccountResources, OWNED_PARAMETERS } from '../access/ownershipCases.js';
import { buildInputArbitrary } from './arbitraryInput.js';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.SEED ?? 20_270_107),
  numRuns: Number(process.env.RUN_COUNT ?? 80),
  endOnFailure: true,
};
const RESPONSE_TIMEOUT_MS = 15_000;
const STAFF_SECTION_RESOURCES = {
  orders: ['pendingOrder', 'completedOrder'],
  quotes: ['quote'],
  leases: ['lease'],
  forms: ['form'],
};
const RAW_BODIES = [
  ['application/json', '{"lines": ['],
  ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ['application/json', JSON.stringify({ note: 'x'.repeat(1_100_000) })],
  ['application/json; charset=unknown', '{}'],
  ['application/x-www-form-urlencoded', 'email=a&email=b&%zz'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
];

const shop = setUpShop();
let product;
let range;

beforeAll(async () => {
  product = await createProduct(shop, { stock: 100_000, depotStock: { leeds: 1000 } });
  range = await createProduct(shop, {
    options: [...RANGE_OPTIONS, { id: 'tag', name: 'Tag', kind: 'text', maxLength: 20 }],
  });
});

const listNamedRoutes = (table) => table.map((route) => [`${route.method} ${route.path}`, route]);
const encodeValue = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function listKnownValues(account, resourceNames = Object.keys(account.ids)) {
  const { ids } = account;
  return {
    ...Object.fromEntries(Object.entries(buildValidFields(account)).map(([name, value]) => [name, [value]])),
    id: resourceNames.map((name) => ids[name] ?? product.id),
    productId: [product.id, range.id],
    optionId: ['gas', 'extras', 'tag'],
    choiceId: ['lpg', 'castors', 'plinth'],
    depotId: ['leeds'],
    categoryId: ['test'],
    quoteId: [ids.quote],
    setupId: [ids.cardSetup],
    billingAddressId: [ids.address],
    replacesOrderId: [ids.pendingOrder],
    configurationId: [null],
    photoKeys: [[ids.upload]],
    email: [account.customer.email],
  };
}

/** Generates `{ url, body }` for `route`. */
function buildRequestArbitrary(route, knownValues) {
  const buildInput = (schema) =>
    schema
      ? buildInputArbitrary(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), knownValues)
      : fc.constant({});
  const segments = route.path
    .split('/')
    .map((segment) =>
      segment.startsWith(':')
        ? buildInputArbitrary({ type: 'string' }, knownValues, segment.slice(1)).map(encodeValue)
        : fc.constant(segment),
    );
  return fc
    .tuple(fc.tuple(...segments), buildInput(route.query), buildInput(route.body))
    .map(([path, query, body]) => {
      const parameters = Object.entries(query ?? {})
        .slice(0, 20)
        .map(([name, value]) => `${encodeValue(name)}=${encodeValue(value)}`);
      return { url: `${path.join('/')}?${parameters.join('&')}`, body };
    });
}

async function expectNoServerError(request) {
  const { status } = await request.timeout(RESPONSE_TIMEOUT_MS);
  expect(status).toBeLessThan(500);
}

test.each(listNamedRoutes(routes))('%s never fails on arbitrary input', async (routeName, route) => {
  const account = await createAccountResources({ shop, staff: await createStaffClient(shop), product });
  const knownValues = listKnownValues(account, [OWNED_PARAMETERS[routeName]?.id]);
  const property = fc.asyncProperty(buildRequestArbitrary(route, knownValues), ({ url, body }) => {
    const request = account.customer[route.method](url);
    return expectNoServerError(
      route.method === 'get' ? request : request.type('json').send(JSON.stringify(body)),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);

  if (route.method === 'get') return;
  const path = route.path.replace(/:\w+/g, knownValues.id[0]);
  for (const [contentType, body] of RAW_BODIES)
    await expectNoServerError(account.customer[route.method](path).type(contentType).send(body));
});

test.each(listNamedRoutes(staffRoutes))(
  'staff %s never fails on arbitrary input',
  async (routeName, route) => {
    const staff = await createStaffClient(shop);
    const account = await createAccountResources({ shop, staff, product });
    const knownValues = listKnownValues(account, STAFF_SECTION_RESOURCES[route.path.split('/')[1]]);
    const property = fc.asyncProperty(buildRequestArbitrary(route, knownValues), ({ url, body }) =>
      expectNoServerError(staff[route.method](`/staff${url}`, route.method === 'post' ? body : {})),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('an undecodable path, an unknown route and an oversized body get their own refusals', async () => {
  await supertest(shop.url).get('/products/%E0%A4%A').expect(400);
  await shop.guest.get('/no-such-route').expect(404, /not_found/);
  await shop.guest.post('/basket/price', { note: 'x'.repeat(1_100_000) }).expect(413, /The limit is 1 MB/);
});
