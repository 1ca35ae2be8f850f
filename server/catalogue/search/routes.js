import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { buildPage } from '../../platform/http/pagination.js';
import { findProduct, listCategories, listReviews } from '../products/queries.js';
import { listProducts } from './listProducts.js';
import { countProductsByCategory } from './lists/categoryQueries.js';
import { createModelsSource, createSparesSource } from './lists/relationQueries.js';
import { listingQuerySchema, reviewQuerySchema, searchQuerySchema } from './schemas.js';

// A shared cache may keep a response for one second, which still shows an import within two.
const CATALOGUE_ROUTE = { method: 'get', access: 'public', cacheControl: 'public, max-age=0, s-maxage=1' };

const addToday = (query, clock) => ({ ...query, today: getUkClock(clock.now()).date });

function createCompatibilityRoute(path, createSource) {
  return {
    path,
    query: listingQuerySchema,
    async handle({ pool, clock }, { params, query }) {
      const list = await listProducts(pool, addToday(query, clock), createSource(params.id));
      if (list.totalCount === 0) requireFound(await findProduct(pool, params.id, clock.now()), params);
      return list;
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
    handle: ({ pool, clock }, { query }) => listProducts(pool, addToday(query, clock)),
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
  createCompatibilityRoute('/products/:id/spares', createSparesSource),
  createCompatibilityRoute('/products/:id/models', createModelsSource),
  { path: '/categories', handle: async ({ pool }) => ({ items: await listCountedCategories(pool) }) },
].map((route) => ({ ...CATALOGUE_ROUTE, ...route }));
