import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { readSuccessBody } from '../../../support/apiClient.js';

export function createSearchClient(shop) {
  const getList = (query) => readSuccessBody(shop.guest.get('/products', query));
  return {
    getList,
    listSkus: async (query) => (await getList(query)).items.map(({ sku }) => sku),
    listTitles: async (query) => (await getList(query)).items.map(({ title }) => title),
  };
}

/** Imports `productsByCategory`, which maps a category's name to its products. A product may be only its title. */
export function importCategories(shop, productsByCategory) {
  const categories = Object.keys(productsByCategory).map((name, index) => ({
    id: `category-${index}`,
    name,
  }));
  const products = categories
    .flatMap(({ id, name }) =>
      productsByCategory[name].map((product) => ({
        categoryId: id,
        ...(typeof product === 'string' ? { title: product } : product),
      })),
    )
    .map((product, index) => ({ sku: `P${1000 + index}`, priceExVatPence: 50_000, ...product }));
  return importCatalogue(shop.context, { categories, products });
}
