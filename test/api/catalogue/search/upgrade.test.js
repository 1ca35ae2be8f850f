import { readSuccessBody } from '../../../support/apiClient.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { records, startUpgradedShop } from '../../../upgrade/releaseFixture.js';
import { createSearchClient } from './searchClient.js';

const shop = setUpShop({}, startUpgradedShop);
const { listSkus } = createSearchClient(shop);

test.each(Object.entries(records.products))(
  '%s of release 1.0.0 is found and priced with no import',
  async (_, id) => {
    const { sku, title, minPriceExVatPence } = await readSuccessBody(shop.guest.get(`/products/${id}`));
    expect((await listSkus({ q: title }))[0]).toBe(sku);
    expect(await listSkus({ barcode: sku })).toEqual([sku]);
    const pricePence = minPriceExVatPence ?? 0;
    const skusAtPrice = await listSkus({ minPricePence: pricePence, maxPricePence: pricePence });
    expect(skusAtPrice.includes(sku)).toBe(minPriceExVatPence !== null);
  },
);
