import { randomUUID } from 'node:crypto';
import { readSuccessBody } from '../../../support/apiClient.js';
import { buildRequestLine, createCustomer, createProduct } from '../../../support/factories.js';
import { buildGoodsLine, createHob } from '../../../support/goods.js';
import { placeHobOrder, placeTestOrder } from '../../../support/orders.js';
import { postReview, REVIEW_FIELDS } from '../../../support/reviews.js';
import { advanceOrder } from '../../../support/staffClient.js';
import { createBuyer, createReceivedProduct, groupProducts, setUpReviewShop } from './support.js';

const shop = setUpReviewShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

const listStatuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status).sort();

test('only goods that the customer has received can be reviewed, linked products included', async () => {
  const { customer, order, hob, hose, pan, staffPath } = await placeHobOrder(shop);
  await shop.staff
    .post(`${staffPath}/removals`, { [`qty-${order.lines[1].lineId}`]: '1', reason: 'Not needed' })
    .expect(303);
  await advanceOrder(shop.staff, order, ['dispatched']);
  await postReview(customer, hob).expect(403, /product_not_received/);

  await advanceOrder(shop.staff, order, ['completed']);
  await postReview(await createCustomer(shop), hob).expect(403);
  await postReview(customer, pan).expect(403);
  await postReview(customer, { id: randomUUID() }).expect(404);
  await postReview(customer, hose).expect(201);
  await postReview(customer, hob).expect(201);
  expect((await readSuccessBody(customer.get(`/orders/${order.id}/review-states`))).items).toMatchObject([
    {
      productId: order.lines[0].variantId,
      isReceived: true,
      review: { ...REVIEW_FIELDS, status: 'submitted' },
    },
    { productId: pan.id, isReceived: false, review: null },
  ]);
});

test('a lost delivery cannot be reviewed', async () => {
  const { customer, order, product, staffPath } = await placeTestOrder(shop);
  await advanceOrder(shop.staff, order, ['dispatched']);
  await shop.staff.post(`${staffPath}/loss`, { reason: 'Lost at the hub' }).expect(303);
  await postReview(customer, product).expect(403);
});

test('concurrent reviews of a family and its variants yield one', async () => {
  const hob = await createHob(shop);
  const { customer } = await createBuyer(shop, [
    buildGoodsLine(hob, 1, 'natural'),
    buildGoodsLine(hob, 1, 'lpg'),
  ]);
  const requests = [hob, ...hob.variants].map((product) => postReview(customer, product));
  expect(await listStatuses(requests)).toEqual([201, 409, 409]);
});

test('a review counts for the family that its product later joins', async () => {
  const products = [await createProduct(shop), await createProduct(shop)];
  const { customer } = await createBuyer(
    shop,
    products.map((product) => buildRequestLine(product)),
  );
  const { id } = await readSuccessBody(postReview(customer, products[0]));
  for (const product of [await groupProducts(shop, products), products[1]]) {
    await postReview(customer, product).expect(409, /already_reviewed/);
    expect(await readSuccessBody(customer.get(`/products/${product.id}/review-state`))).toMatchObject({
      review: { id },
    });
  }
});

test('a retry with the same idempotency key returns the first review', async () => {
  const { customer, product } = await createReceivedProduct(shop);
  const idempotencyKey = randomUUID();
  const sendReview = () =>
    readSuccessBody(postReview(customer, product).set('Idempotency-Key', idempotencyKey));
  expect(await sendReview()).toEqual(await sendReview());
});

test('invalid fields are named, and the text is optional', async () => {
  const { customer, product } = await createReceivedProduct(shop);
  for (const [fields, expectedMessage] of [
    [{ rating: 6 }, /1 to 5 stars/],
    [{ rating: 2.5 }, /1 to 5 stars/],
    [{ body: 'a'.repeat(2001) }, /2,000 characters/],
    [{ authorDisplay: ' ' }, /Enter a name/],
    [{ authorDisplay: 'a'.repeat(51) }, /50 characters/],
    [{ authorDisplay: 'sam@example.com' }, /email address/],
  ]) {
    await postReview(customer, product, fields).expect(400, expectedMessage);
  }
  expect(await readSuccessBody(postReview(customer, product, { body: undefined }))).toMatchObject({
    body: '',
  });
});

test('an account is limited to 60 attempts an hour', async () => {
  const customer = await createCustomer(shop);
  const product = await createProduct(shop);
  for (let attemptCount = 0; attemptCount < 60; attemptCount++)
    await postReview(customer, product).expect(403);
  await postReview(customer, product).expect(429, /Too many review attempts/);
});
