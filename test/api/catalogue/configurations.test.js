import { randomUUID } from 'node:crypto';
import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, createProduct } from '../../support/factories.js';
import { DISHWASHER, selectChoices, withdrawChoice } from '../../support/optionProducts.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop({
  environment: { IOS_APP_ID: 'TEAM123456.uk.co.hobandhatch.app', ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB' },
});
const SELECTIONS = selectChoices(DISHWASHER, 'three-phase', 'standard', 'pump');

const postConfiguration = (client, product, selections = SELECTIONS) =>
  client.post('/configurations', { productId: product.id, selections });

let product;
beforeEach(async () => {
  product = await createProduct(shop, DISHWASHER);
});

describe('configurations', () => {
  test("a guest opens a shared configuration at today's price and learns nothing of its owner", async () => {
    const saved = await readSuccessBody(postConfiguration(await createCustomer(shop), product));
    expect(saved).toMatchObject({
      totalExVatPence: 227_000,
      shareCode: expect.stringMatching(/^[\da-f]{32}$/),
    });

    await createProduct(shop, { ...DISHWASHER, sku: product.sku, priceExVatPence: 210_000 });
    const opened = await readSuccessBody(shop.guest.get(`/configurations/${saved.shareCode}`));
    expect(opened).toEqual({ ...saved, totalExVatPence: 237_000 });
    expect(Object.keys(opened).sort()).toEqual([
      'id',
      'problems',
      'productId',
      'selections',
      'shareCode',
      'totalExVatPence',
    ]);
  });

  test('the same selections give one configuration per owner, also when saved concurrently', async () => {
    const customer = await createCustomer(shop);
    const [first, repeated, guests] = await Promise.all(
      [
        postConfiguration(customer, product),
        postConfiguration(customer, product, SELECTIONS.toReversed()),
        postConfiguration(shop.guest, product),
      ].map(readSuccessBody),
    );
    expect(repeated).toEqual(first);
    expect(guests.shareCode).not.toBe(first.shareCode);
  });

  test('an unfinished configuration is saved with what it lacks', async () => {
    const response = await postConfiguration(shop.guest, product, SELECTIONS.slice(1));
    expect([response.status, response.body.problems]).toMatchObject([
      201,
      [{ code: 'missing', optionId: 'supply' }],
    ]);
  });

  test('an incompatible pair is refused by name', async () => {
    const { status, body } = await postConfiguration(
      shop.guest,
      product,
      selectChoices(product, 'plug', 'fast'),
    );
    expect([status, body.error.code]).toEqual([422, 'invalid_selections']);
    expect(body.error.message).toBe("13 A plug can't be combined with Fast boiler (Rinse boiler).");
  });

  test('a withdrawn choice is kept, and named by the label that the customer saw', async () => {
    const { shareCode, selections } = await readSuccessBody(postConfiguration(shop.guest, product));
    await createProduct(shop, { sku: product.sku, options: withdrawChoice(DISHWASHER.options, 'pump') });
    const message = 'Drain pump (Extras) is no longer offered.';
    expect(await readSuccessBody(shop.guest.get(`/configurations/${shareCode}`))).toMatchObject({
      selections,
      totalExVatPence: null,
      problems: [{ message }],
    });
    expect((await shop.guest.get(`/c/${shareCode}`)).text).toContain(message);
  });

  test('an unknown code or product is a 404', async () => {
    const { status, body } = await shop.guest.get('/configurations/unknown');
    expect([status, body.error.message]).toEqual([404, 'Item no longer available']);
    expect((await postConfiguration(shop.guest, { id: randomUUID() })).status).toBe(404);
  });
});

describe('links without the app', () => {
  test("a configuration's page shows its choices and price, and its text stays text", async () => {
    const selections = [...SELECTIONS, { optionId: 'tag', value: '<b>Bar</b>' }];
    const { shareCode } = await readSuccessBody(postConfiguration(shop.guest, product, selections));
    const { type, text } = await shop.guest.get(`/c/${shareCode}`);
    expect(type).toBe('text/html');
    for (const expected of [
      'Three phase',
      '£2,285.00',
      '£2,742.00',
      '&lt;b>Bar',
      `hobandhatch://c/${shareCode}`,
    ]) {
      expect(text).toContain(expected);
    }
  });

  test.each([
    [{}, '£1,000.00'],
    [{ priceExVatPence: null }, 'Price on request'],
    [{ isDiscontinued: true }, '<h1>Item no longer available</h1>'],
  ])('the page of a product with %j says %s', async (fields, expected) => {
    const { id } = await createProduct(shop, fields);
    expect((await shop.guest.get(`/p/${id}`)).text).toContain(expected);
  });

  test.each([
    '/c/',
    '/c',
    '/c/a/b',
    '/c/%00',
    '/c/%',
    '/c/abc%E2%80',
    '/p/%',
    '/c/unknown',
    '/p/',
    '/p/truncated',
    '/p/00000000-0000-4000-8000-000000000000',
  ])('%s is no longer available', async (path) => {
    const { status, text } = await shop.guest.get(path);
    expect([status, text]).toEqual([404, expect.stringContaining('<h1>Item no longer available</h1>')]);
  });

  test('the universal-link files name the configured apps', async () => {
    expect((await shop.guest.get('/.well-known/apple-app-site-association')).body.applinks.details).toEqual([
      { appIDs: ['TEAM123456.uk.co.hobandhatch.app'], components: [{ '/': '/p/*' }, { '/': '/c/*' }] },
    ]);
    expect((await shop.guest.get('/.well-known/assetlinks.json')).body).toMatchObject([
      { target: { package_name: 'uk.co.hobandhatch.app', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });
});
