import { beforeAll } from '@jest/globals';
import { readSuccessBody } from '../../../support/apiClient.js';
import { createCompletedOrder } from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createProduct } from '../../../support/factories.js';
import { GAS_OPTION, generateSku } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

/** Like `setUpShop`, with a signed-in `staff` client. */
export function setUpReviewShop(options) {
  const shop = setUpShop(options);
  beforeAll(async () => void (shop.staff = await createStaffClient(shop)));
  return shop;
}

/** Creates a customer who has received `lines`. */
export async function createBuyer(shop, lines) {
  const buyer = { shop, staff: shop.staff, customer: await createCustomer(shop) };
  return { ...buyer, order: await createCompletedOrder(buyer, lines) };
}

export async function createReceivedProduct(shop, fields) {
  const product = await createProduct(shop, fields);
  return { product, ...(await createBuyer(shop, [buildRequestLine(product)])) };
}

export function groupProducts(shop, [naturalProduct, lpgProduct]) {
  const variants = [
    { sku: naturalProduct.sku, choiceIds: ['natural'] },
    { sku: lpgProduct.sku, choiceIds: ['lpg'] },
  ];
  return createProduct(shop, { sku: generateSku('FAMILY'), options: [GAS_OPTION], variants });
}

/** Returns what a guest sees of the reviews of `product`. */
export async function readPublicReviews(shop, product) {
  const { ratingAvg, ratingCount } = await readSuccessBody(shop.guest.get(`/products/${product.id}`));
  const { items } = await readSuccessBody(shop.guest.get(`/products/${product.id}/reviews`));
  return { ratingAvg, ratingCount, items };
}
