import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { buildPage } from '../../platform/http/pagination.js';
import { findProduct, listCategories, listReviews } from '../products/queries.js';
import { findProductList } from './listProducts.js';
import { countProductsByCategory } from './lists/categoryQueries.js';
import { serializeProductList } from './lists/productLists.js';
import { listingQuerySchema, reviewQuerySchema, searchQuerySchema } from './schemas.js';

// A shared cache may keep a response for one second, which still shows an import within two.
const CATALOGUE_ROUTE = { method: 'get', access: 'public', cacheControl: 'public, max-age=0, s-maxage=1' };

const addToday = (query, clock) => Object.assign(query, { today: getUkClock(clock.now()).date });

function createCompatibilityRoute(path, scopeName) {
  return {
    path,
    query: listingQuerySchema,
    async handle({ pool, clock }, { params, query }) {
      const list = await findProductList(pool, addToday({ ...query, [scopeName]: params.id }, clock));
      if (list.totalCount === 0) requireFound(await findProduct(pool, params.id, clock.now()), params);
      return serializeProductList(list);
    },
  };
}

async function listCountedCategories(database) {
  const [categories, countsById] = await Promise.all([
    listCategories(database),
    countProductsByCategory(database),
  ]);
  return categories.map((category) => ({ ...category, productCount: countsById.get(category.id) ?? 0 }));
}

export const catalogueRoutes = [
  {
    path: '/products',
    query: searchQuerySchema,
    handle: async ({ pool, clock }, { query }) =>
      serializeProductList(await findProductList(pool, addToday(query, clock))),
  },
  {
    path: '/products/:id',
    handle: async ({ pool, clock }, { params }) =>
      requireFound(await findProduct(pool, params.id, clock.now()), params),
  },
  {
    path: '/products/:id/reviews',
    query: reviewQuerySchema,
    handle: async ({ pool }, { params, query }) =>
      buildPage(requireFound(await listReviews(pool, params.id, query), params), query.limit),
  },
  createCompatibilityRoute('/products/:id/spares', 'modelId'),
  createCompatibilityRoute('/products/:id/models', 'spareId'),
  { path: '/categories', handle: async ({ pool }) => ({ items: await listCountedCategories(pool) }) },
].map((route) => ({ ...CATALOGUE_ROUTE, ...route }));
