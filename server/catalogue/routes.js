import { z } from 'zod';
import { requireFound } from '../http/errors/ApiError.js';
import { findProduct, listCategories, listProducts } from './queries.js';

export const catalogueRoutes = [
  {
    method: 'get',
    path: '/products',
    access: 'public',
    query: z.object({ categoryId: z.string().optional() }),
    handle: async ({ pool }, { query }) => ({ items: await listProducts(pool, query) }),
  },
  {
    method: 'get',
    path: '/products/:id',
    access: 'public',
    handle: async ({ pool }, { params }) => requireFound(await findProduct(pool, params.id), params),
  },
  {
    method: 'get',
    path: '/categories',
    access: 'public',
    handle: async ({ pool }) => ({ items: await listCategories(pool) }),
  },
];
