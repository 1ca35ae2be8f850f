import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { buildPage } from '../../platform/http/pagination.js';
import { listProducts } from './listProducts.js';
import { findProduct, listCategories, listReviews } from '../products/queries.js';
import { listingQuerySchema, reviewQuerySchema, searchQuerySchema } from './schemas.js';
import { searchProducts } from './searchProducts.js';
import { createModelsMatch, createSparesMatch } from './searchQueries.js';

// A shared cache may keep a response for one second, which still shows an import within two.
const CATALOGUE_ROUTE = { method: 'get', access: 'public', cacheControl: 'public, max-age=0, s-maxage=1' };

const addToday = (query, clock) => ({ ...query, today: getUkClock(clock.now()).date });

function createCompatibilityRoute(path, createMatch) {
  return {
    path,
    query: listingQuerySchema,
    async handle({ pool, clock }, { params, query }) {
      const list = await listProducts(pool, addToday(query, clock), createMatch(params.id));
      if (list.totalCount === 0) requireFound(await findProduct(pool, params.id, clock.now()), params);
      return list;
    },
  };
}

export const catalogueRoutes = [
  {
    path: '/products',
    query: searchQuerySchema,
    handle: ({ pool, clock }, { query }) =>
      (query.q ? searchProducts : listProducts)(pool, addToday(query, clock)),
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
  createCompatibilityRoute('/products/:id/spares', createSparesMatch),
  createCompatibilityRoute('/products/:id/models', createModelsMatch),
  { path: '/categories', handle: async ({ pool }) => ({ items: await listCategories(pool) }) },
].map((route) => ({ ...CATALOGUE_ROUTE, ...route }));
