import { createCustomer, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

const readEntityTag = async (path) => (await shop.guest.get(path).expect(200)).headers.etag;
const revalidate = (path, entityTag) => fetch(shop.url + path, { headers: { 'If-None-Match': entityTag } });

test('an unchanged public response is a 304, also after a proxy has weakened its ETag', async () => {
  const { id } = await createProduct(shop);
  for (const path of [`/products/${id}`, '/products?q=fryer', '/categories', '/depots', '/offers', '/shop']) {
    const entityTag = await readEntityTag(path);
    const responses = [await revalidate(path, entityTag), await revalidate(path, `W/${entityTag}`)];
    expect([path, ...responses.map(({ status }) => status)]).toEqual([path, 304, 304]);
    expect(responses[0].headers.get('Cache-Control')).not.toContain('no-store');
  }
});

test('a changed product is sent again', async () => {
  const { id, sku } = await createProduct(shop);
  const entityTag = await readEntityTag(`/products/${id}`);
  await createProduct(shop, { sku, stock: 49 });
  expect(await (await revalidate(`/products/${id}`, entityTag)).json()).toMatchObject({ stock: 49 });
});

test("an account's data is never stored", async () => {
  const { headers } = await (await createCustomer(shop)).get('/me').expect('Cache-Control', 'no-store');
  expect(headers.etag).toBeUndefined();
});
