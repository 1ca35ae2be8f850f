import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportCatalogue } from '../../../../server/catalogue/export/exportCatalogue.js';
import { importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { readSuccessBody } from '../../../support/apiClient.js';
import { buildRequestLine, createPaidOrder, createProduct } from '../../../support/factories.js';
import { importProducts } from '../../../support/goods.js';
import { postReview, postReviewDecision, publishReview, REVIEW_FIELDS } from '../../../support/reviews.js';
import {
  createBuyer,
  createReceivedProduct,
  groupProducts,
  readPublicReviews,
  setUpReviewShop,
} from './support.js';

const shop = setUpReviewShop();
const NO_REVIEWS = { ratingAvg: 0, ratingCount: 0, items: [] };

const buildImportedReview = (rating) => ({ authorDisplay: 'Imported', rating, createdAt: '2020-01-01' });

async function listTitlesByRating(brand) {
  const { items } = await readSuccessBody(shop.guest.get('/products', { brand, sort: 'rating' }));
  return items.map(({ title }) => title);
}

test('a review shows from approval until it is taken down, with nothing else about its author', async () => {
  const { customer, product, staff } = await createReceivedProduct(shop);
  const review = await readSuccessBody(postReview(customer, product));
  expect(await readPublicReviews(shop, product)).toEqual(NO_REVIEWS);
  expect((await staff.get('/staff/reviews')).text).toContain(review.number);

  await postReviewDecision(staff, review, 'published').expect(303);
  const { id, createdAt } = review;
  expect(await readPublicReviews(shop, product)).toEqual({
    ratingAvg: 5,
    ratingCount: 1,
    items: [{ ...REVIEW_FIELDS, id, createdAt, productId: product.id, isFromBuyer: true }],
  });

  await postReviewDecision(staff, review, 'rejected').expect(400);
  await postReviewDecision(staff, review, 'rejected', 'It names a driver.').expect(303);
  expect(await readPublicReviews(shop, product)).toEqual(NO_REVIEWS);
  await postReview(customer, product).expect(409);
  await shop.drainJobs();
  expect(shop.outbox.emails).toContainEqual(
    expect.objectContaining({
      subject: 'Your review is not published',
      text: expect.stringContaining('It names a driver.'),
    }),
  );
});

test('a stale decision is refused and keeps its note, and a repeated one applies once', async () => {
  const { customer, product, staff } = await createReceivedProduct(shop);
  const { id } = await readSuccessBody(postReview(customer, product));
  const openForm = () => staff.openForm(`/staff/reviews/${id}`, `/staff/reviews/${id}/decision`);
  const [firstForm, staleForm] = [await openForm(), await openForm()];
  await firstForm.submit({ status: 'rejected', note: 'Abusive' }).expect(303);
  await firstForm.submit({ status: 'rejected', note: 'Abusive' }).expect(303);
  await staleForm.submit({ status: 'published', note: 'Many thanks' }).expect(409, /Many thanks/);
  expect(await readPublicReviews(shop, product)).toEqual(NO_REVIEWS);
  expect(
    (await readSuccessBody(customer.get(`/products/${product.id}/review-state`))).review.events,
  ).toHaveLength(2);
});

test('markup stays text', async () => {
  const buyer = await createReceivedProduct(shop);
  const fields = { authorDisplay: '<b>Sam</b>', body: `<img src=x> It's "good" & cheap` };
  const { id } = await publishReview(buyer, buyer.product, fields);
  const { text } = await shop.staff.get(`/staff/reviews/${id}`).expect(200, /&lt;img src=x/);
  expect(text).not.toMatch(/<b>|<img src=x/);
  expect((await readPublicReviews(shop, buyer.product)).items).toMatchObject([fields]);
});

test('the rating, its sort and the list cover both kinds of review, also after an import', async () => {
  const brand = 'Sortco';
  await createProduct(shop, { brand, title: 'Rival', reviews: [buildImportedReview(3)] });
  const buyer = await createReceivedProduct(shop, {
    brand,
    title: 'Reviewed',
    reviews: [buildImportedReview(2)],
  });
  const { product } = buyer;
  expect(await listTitlesByRating(brand)).toEqual(['Rival', 'Reviewed']);

  await publishReview(buyer, product);
  expect(await readPublicReviews(shop, product)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
  expect(await listTitlesByRating(brand)).toEqual(['Reviewed', 'Rival']);
  const readPage = (cursor) =>
    readSuccessBody(shop.guest.get(`/products/${product.id}/reviews`, { limit: 1, cursor }));
  const { items, nextCursor } = await readPage();
  expect([...items, ...(await readPage(nextCursor)).items]).toMatchObject([{ rating: 5 }, { rating: 2 }]);

  await importProducts(shop, [{ sku: product.sku, reviews: [] }]);
  expect(await readPublicReviews(shop, product)).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
    items: [REVIEW_FIELDS],
  });
  expect(await listTitlesByRating(brand)).toEqual(['Reviewed', 'Rival']);
});

test.each(['json', 'xlsx'])(
  'importing a %s export neither removes nor duplicates a review',
  async (format) => {
    const buyer = await createReceivedProduct(shop, { reviews: [buildImportedReview(2)] });
    await publishReview(buyer, buyer.product);
    const directory = await mkdtemp(join(tmpdir(), 'review-export-'));
    try {
      const filePath = join(directory, `catalogue.${format}`);
      await exportCatalogue(shop.context, { filePath, format });
      await importCatalogueFile(shop.context, filePath);
    } finally {
      await rm(directory, { recursive: true });
    }
    expect(await readPublicReviews(shop, buyer.product)).toMatchObject({
      ratingCount: 2,
      items: [{ rating: 5 }, { rating: 2 }],
    });
  },
);

test('concurrent approvals and an import each count', async () => {
  const firstBuyer = await createReceivedProduct(shop);
  const { product } = firstBuyer;
  const secondBuyer = await createBuyer(shop, [buildRequestLine(product)]);
  await Promise.all([
    publishReview(firstBuyer, product),
    publishReview(secondBuyer, product, { rating: 3 }),
    importProducts(shop, [{ sku: product.sku, reviews: [buildImportedReview(1)] }]),
  ]);
  expect(await readPublicReviews(shop, product)).toMatchObject({ ratingAvg: 3, ratingCount: 3 });
});

test('a review follows its product into a family, and out again', async () => {
  const buyer = await createReceivedProduct(shop);
  const sibling = await createProduct(shop, { reviews: [buildImportedReview(2)] });
  await publishReview(buyer, buyer.product);
  const family = await groupProducts(shop, [sibling, buyer.product]);
  expect(await readPublicReviews(shop, family)).toMatchObject({
    ratingAvg: 3.5,
    items: [{ rating: 5 }, { rating: 2 }],
  });

  await publishReview(await createBuyer(shop, [buildRequestLine(buyer.product)]), family);
  expect(await readPublicReviews(shop, family)).toMatchObject({ ratingAvg: 4, ratingCount: 3 });

  await importProducts(shop, [{ sku: family.sku, variants: [{ sku: sibling.sku, choiceIds: ['natural'] }] }]);
  expect(await readPublicReviews(shop, family)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  expect(await readPublicReviews(shop, buyer.product)).toMatchObject({ ratingAvg: 5, ratingCount: 2 });
});

test('deleting an account, even with an open order, leaves only the stars of its published reviews', async () => {
  const products = [await createProduct(shop), await createProduct(shop)];
  const lines = products.map((product) => buildRequestLine(product));
  const buyer = await createBuyer(shop, lines);
  const { customer } = buyer;
  await createPaidOrder(customer, lines);
  const publishedReview = await publishReview(buyer, products[0]);
  const waitingReview = await readSuccessBody(postReview(customer, products[1]));

  await customer.delete('/me').send({ password: customer.password }).expect(204);
  expect(await readPublicReviews(shop, products[0])).toMatchObject({
    ratingCount: 1,
    items: [{ rating: 5, authorDisplay: 'Former customer', body: '' }],
  });
  await shop.staff.get(`/staff/reviews/${waitingReview.id}`).expect(404);
  await shop.staff.get(`/staff/reviews/${publishedReview.id}`).expect(200);
});
